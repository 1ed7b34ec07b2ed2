interface Beat {
  from: number;
  to: number;
}

/** In milliseconds. The scene slides in before the first one. */
export const BEATS = {
  letter: { from: 280, to: 720 },
  flap: { from: 660, to: 1000 },
  wax: { from: 940, to: 1180 },
  settle: { from: 1180, to: 1560 }
} satisfies Record<string, Beat>;

export const END_MS = 2100;

/** How far a beat has come at `time`, from 0 to 1, easing in and out. */
export function through(time: number, { from, to }: Beat): number {
  'worklet';
  const share = Math.min(1, Math.max(0, (time - from) / (to - from)));
  return share * share * (3 - 2 * share);
}
