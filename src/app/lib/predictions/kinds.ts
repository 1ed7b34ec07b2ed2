export const PREDICTION_CATEGORIES = [
  'personal',
  'career',
  'world',
  'money',
  'health',
  'tech',
  'other'
] as const;

export type PredictionCategory = (typeof PREDICTION_CATEGORIES)[number];

export const OUTCOMES = ['cameTrue', 'didntHappen'] as const;

export type Outcome = (typeof OUTCOMES)[number];

export const MAX_STATEMENT_LENGTH = 500;

export const CONFIDENCE = { min: 50, max: 99 };
