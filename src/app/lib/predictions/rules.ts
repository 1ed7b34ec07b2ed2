import { addYears } from 'date-fns/addYears';
import { enum as oneOf, int, literal, object, string, type ZodType } from 'zod';
import { because, isBlank, textLength } from '../input';
import {
  CONFIDENCE,
  MAX_STATEMENT_LENGTH,
  type Outcome,
  PREDICTION_CATEGORIES,
  type PredictionCategory
} from './kinds';

export const LOCK_YEARS = [1, 2, 3, 4, 5] as const;

export const PREDICTION_STATES = ['locked', 'toJudge', 'judged'] as const;

export type PredictionState = (typeof PREDICTION_STATES)[number];

export interface PredictionFields {
  statement: string;
  category: PredictionCategory;
  years: (typeof LOCK_YEARS)[number];
  confidence: number | null;
}

export const predictionRules = (): ZodType<
  PredictionFields,
  PredictionFields
> =>
  object({
    statement: string()
      .trim()
      .refine(statement => !isBlank(statement), because('statementEmpty'))
      .refine(
        statement => textLength(statement) <= MAX_STATEMENT_LENGTH,
        because('statementTooLong')
      ),
    category: oneOf(PREDICTION_CATEGORIES),
    years: literal(LOCK_YEARS),
    confidence: int().min(CONFIDENCE.min).max(CONFIDENCE.max).nullable()
  });

export const revealTime = (createdAt: number, years: number): number =>
  addYears(createdAt, years).getTime();

export function predictionState(
  { revealAt, outcome }: { revealAt: number; outcome: Outcome | null },
  now: number
): PredictionState {
  if (outcome !== null) return 'judged';
  return now >= revealAt ? 'toJudge' : 'locked';
}
