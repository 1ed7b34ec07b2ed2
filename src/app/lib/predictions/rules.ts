import { addYears } from 'date-fns';
import { z } from 'zod';
import { because, isBlank, textLength } from '../input';
import {
  CONFIDENCE,
  MAX_STATEMENT_LENGTH,
  type Outcome,
  PREDICTION_CATEGORIES
} from './kinds';

export const LOCK_YEARS = [1, 2, 3, 4, 5] as const;

export const PREDICTION_STATES = ['locked', 'toJudge', 'judged'] as const;

export type PredictionState = (typeof PREDICTION_STATES)[number];

export const predictionRules = z.object({
  statement: z
    .string()
    .trim()
    .refine(statement => !isBlank(statement), because('statementEmpty'))
    .refine(
      statement => textLength(statement) <= MAX_STATEMENT_LENGTH,
      because('statementTooLong')
    ),
  category: z.enum(PREDICTION_CATEGORIES),
  years: z.literal(LOCK_YEARS),
  confidence: z.int().min(CONFIDENCE.min).max(CONFIDENCE.max).nullable()
});

export type PredictionFields = z.infer<typeof predictionRules>;

export const revealTime = (createdAt: number, years: number): number =>
  addYears(createdAt, years).getTime();

export function predictionState(
  { revealAt, outcome }: { revealAt: number; outcome: Outcome | null },
  now: number
): PredictionState {
  if (outcome !== null) return 'judged';
  return now >= revealAt ? 'toJudge' : 'locked';
}
