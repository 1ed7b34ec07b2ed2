export interface SamplePlan {
  /** How many capsules to compose. */
  count: number;
  /** How many of them are opened. Half, unless given. */
  opened?: number;
  /** The least number of characters in a letter. */
  letterLength?: number;
  seed?: number;
  /** How far back the written story goes, which adds to `count`. */
  storyDays?: number;
}

export const FIVE_YEARS = 1826;

export const SAMPLE_SIZES = {
  month: { count: 0, storyDays: 30 },
  fiveYears: { count: 160, opened: 135, storyDays: FIVE_YEARS },
  tenThousand: { count: 10_000 }
} satisfies Record<string, SamplePlan>;

export type SampleSize = keyof typeof SAMPLE_SIZES;
