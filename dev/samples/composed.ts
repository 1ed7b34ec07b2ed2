// Any number of everyday capsules, spread over five years.
import { addDays, addHours, addMinutes, startOfDay, subDays } from 'date-fns';
import type { PlainCapsule } from '~/app/lib/capsules/capsules';
import { CATEGORIES, type Category } from '~/app/lib/capsules/categories';
import { ASIDES, CLOSINGS, DETAILS, GREETINGS, SUBJECTS } from './phrases';
import { type Random, seededRandom } from './random';
import { FIVE_YEARS, type SamplePlan } from './sizes';

export type SampleCapsule = Omit<PlainCapsule, 'id'>;

const LOCK_DAYS = [7, 30, 90, 365, 730, 1096, 1826, 3652];
const SHORTEST_AGE_DAYS = 9;

export const daysBefore = (now: number, days: number, minute: number): number =>
  addMinutes(startOfDay(subDays(now, days)), minute).getTime();

function composeLetter(
  random: Random,
  category: Category,
  length: number
): Pick<SampleCapsule, 'title' | 'body'> {
  const details: Record<string, string> = {};
  const fill = (text: string): string =>
    text.replace(
      /\{(\w+)\}/g,
      (_, name: string) => (details[name] ??= random.pick(DETAILS[name] ?? []))
    );
  const twoOf = (sentences: string[]): string => {
    const first = random.pick(sentences);
    const others = sentences.filter(sentence => sentence !== first);
    return fill(`${first} ${random.pick(others)}`);
  };
  const { titles, news } = SUBJECTS[category];
  let body = `${random.pick(GREETINGS)}\n\n${twoOf(news)}`;
  do body += `\n\n${twoOf(ASIDES)}`;
  while (body.length < length);
  return {
    title: fill(random.pick(titles)),
    body: `${body}\n\n${fill(random.pick(CLOSINGS))}`
  };
}

function composeFate(
  random: Random,
  state: 'opened' | 'ready' | 'locked',
  createdAt: number,
  now: number
): Pick<SampleCapsule, 'unlockAt' | 'openedAt' | 'openedEarly'> {
  const dates = LOCK_DAYS.map(days => addDays(createdAt, days).getTime());
  const unopened = {
    unlockAt: random.pick(dates.filter(date => date > now).slice(0, 3)),
    openedAt: null,
    openedEarly: false
  };
  if (state === 'locked') return unopened;
  if (state === 'ready') {
    return { ...unopened, unlockAt: daysBefore(now, 1 + random.below(7), 540) };
  }
  if (random.below(12) === 0) {
    const openedAt = createdAt + random.below(now - createdAt);
    return { ...unopened, openedAt, openedEarly: true };
  }
  const yesterday = subDays(now, 1).getTime();
  const unlockAt = random.pick(dates.filter(date => date < yesterday));
  const openedAt = addHours(unlockAt, random.below(20)).getTime();
  return { unlockAt, openedAt, openedEarly: false };
}

export function* composeCapsules(
  {
    count,
    opened = Math.floor(count / 2),
    letterLength = 0,
    seed = 1
  }: SamplePlan,
  now: number
): Generator<SampleCapsule> {
  const random = seededRandom(seed);
  const firstLocked = opened + Math.round((count - opened) / 100);
  let age = 0;
  for (let index = 0; index < count; index++) {
    // Most follow the one before by a day, which makes streaks.
    age =
      age > SHORTEST_AGE_DAYS && random.below(10) < 6
        ? age - 1
        : SHORTEST_AGE_DAYS + random.below(FIVE_YEARS - SHORTEST_AGE_DAYS);
    const createdAt = daysBefore(now, age, 7 * 60 + random.below(15 * 60));
    const category = random.pick(CATEGORIES);
    const unopened = index < firstLocked ? 'ready' : 'locked';
    yield {
      category,
      createdAt,
      templateId: null,
      ...composeLetter(random, category, letterLength),
      ...composeFate(
        random,
        index < opened ? 'opened' : unopened,
        createdAt,
        now
      )
    };
  }
}
