import { desc, eq } from 'drizzle-orm';
import { Failure, unlessDamaged } from '../failure';
import { enforce } from '../input';
import { mapPaced } from '../job';
import type { Journal } from '../journal/journal';
import { requirePremium } from '../premium/limits';
import { sealField, unsealField } from '../storage/fields';
import { predictions } from '../storage/schema';
import type { Outcome } from './kinds';
import {
  type PredictionFields,
  predictionRules,
  type PredictionState,
  predictionState,
  revealTime
} from './rules';

export interface Prediction extends Omit<
  typeof predictions.$inferSelect,
  'statement'
> {
  /** At the time it was read. */
  state: PredictionState;
  /** Null while it is locked, and when it is damaged. */
  statement: string | null;
}

export const createPrediction = (
  journal: Journal,
  input: PredictionFields
): Promise<Pick<Prediction, 'id' | 'revealAt'>> =>
  journal.write('records', async db => {
    const { statement, years, ...fields } = enforce(predictionRules(), input);
    await requirePremium(db);
    const id = journal.services.ciphers.randomId();
    const createdAt = journal.services.clock.now();
    const revealAt = revealTime(createdAt, years);
    await db.insert(predictions).values({
      ...fields,
      id,
      createdAt,
      revealAt,
      statement: await sealField(
        journal,
        `predictions/${id}/statement`,
        statement
      )
    });
    return { id, revealAt };
  });

/** The latest verdicts first, then the soonest due. */
export async function listPredictions(journal: Journal): Promise<Prediction[]> {
  const rows = await journal.read(db =>
    db
      .select()
      .from(predictions)
      .orderBy(desc(predictions.judgedAt), predictions.revealAt)
  );
  const now = journal.services.clock.now();
  return mapPaced(journal.services, rows, async row => {
    const state = predictionState(row, now);
    const statement =
      state === 'locked'
        ? null
        : await unlessDamaged(
            unsealField(
              journal,
              `predictions/${row.id}/statement`,
              row.statement
            )
          );
    return { ...row, state, statement };
  });
}

/** Gives or changes a verdict. Null takes it back. */
export const judgePrediction = (
  journal: Journal,
  id: string,
  outcome: Outcome | null
): Promise<void> =>
  journal.write('records', async db => {
    const now = journal.services.clock.now();
    const [row] = await db
      .select()
      .from(predictions)
      .where(eq(predictions.id, id));
    if (!row) throw new Failure('notFound');
    if (predictionState(row, now) === 'locked')
      throw new Failure('stillLocked');
    await db
      .update(predictions)
      .set({ outcome, judgedAt: outcome && now })
      .where(eq(predictions.id, id));
  });

export async function deletePrediction(
  journal: Journal,
  id: string
): Promise<void> {
  await journal.write('records', db =>
    db.delete(predictions).where(eq(predictions.id, id))
  );
}
