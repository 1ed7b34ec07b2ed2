import { PREDICTION_CATEGORIES, type PredictionCategory } from './kinds';
import type { Prediction } from './predictions';

/** Fewer verdicts than this say little about the owner. */
export const TREND_VERDICTS = 10;

export interface Score {
  right: number;
  judged: number;
  /** Null when nothing was judged. */
  percent: number | null;
}

export interface Accuracy {
  overall: Score;
  byCategory: (Score & { category: PredictionCategory })[];
  /** Only the levels that have a verdict, lowest first. */
  byConfidence: (Score & { confidence: number })[];
}

type Verdict = Pick<Prediction, 'category' | 'confidence' | 'outcome'>;

function score(verdicts: Verdict[]): Score {
  const judged = verdicts.length;
  const right = verdicts.filter(({ outcome }) => outcome === 'cameTrue').length;
  return {
    right,
    judged,
    percent: judged ? Math.round((100 * right) / judged) : null
  };
}

export function measureAccuracy(predictions: Verdict[]): Accuracy {
  const judged = predictions.filter(({ outcome }) => outcome !== null);
  const levels = new Set(judged.flatMap(({ confidence }) => confidence ?? []));
  return {
    overall: score(judged),
    byCategory: PREDICTION_CATEGORIES.map(category => ({
      category,
      ...score(judged.filter(verdict => verdict.category === category))
    })),
    byConfidence: [...levels]
      .sort((a, b) => a - b)
      .map(confidence => ({
        confidence,
        ...score(judged.filter(verdict => verdict.confidence === confidence))
      }))
  };
}

/** The level with the most verdicts behind it, and of equals the surest. */
export const bestAttested = ({
  byConfidence
}: Accuracy): Accuracy['byConfidence'][number] | undefined =>
  [...byConfidence].sort(
    (a, b) => b.judged - a.judged || b.confidence - a.confidence
  )[0];
