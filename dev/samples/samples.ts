import { toCapsuleRow } from '~/app/lib/capsules/capsules';
import type { Journal } from '~/app/lib/journal/journal';
import { capsules, sealDays } from '~/app/lib/storage/schema';
import { dayOf } from '~/app/lib/time/days';
import { composeCapsules } from './composed';
import type { Photograph } from './scenes';
import type { SamplePlan } from './sizes';
import { addStory } from './story';

const BATCH_ROWS = 250;

function* inBatches<Item>(items: Iterable<Item>): Generator<Item[]> {
  const batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) === BATCH_ROWS) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Adds sample records in one transaction, dated back from the journal's clock.
 * Without `photograph`, as in Node, there are no photos and so no projects.
 */
export function addSamples(
  journal: Journal,
  plan: SamplePlan,
  photograph?: Photograph
): Promise<void> {
  const { ciphers, clock } = journal.services;
  const now = clock.now();
  return journal.write('records', async db => {
    await addStory({ journal, db, now, photograph }, plan.storyDays ?? 0);
    for (const batch of inBatches(composeCapsules(plan, now))) {
      const rows = batch.map(capsule =>
        toCapsuleRow(journal, { ...capsule, id: ciphers.randomId() })
      );
      await db.insert(capsules).values(await Promise.all(rows));
    }

    const sealed = await db.select({ at: capsules.createdAt }).from(capsules);
    for (const days of inBatches(new Set(sealed.map(({ at }) => dayOf(at))))) {
      await db
        .insert(sealDays)
        .values(days.map(day => ({ day })))
        .onConflictDoNothing();
    }
  });
}
