export const CATEGORIES = [
  'personal',
  'goals',
  'memories',
  'achievements',
  'work',
  'travel',
  'family',
  'other'
] as const;

export type Category = (typeof CATEGORIES)[number];
