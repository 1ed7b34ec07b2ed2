import { randomUUID } from 'node:crypto';
import { toCapsuleRow } from '~/app/lib/capsules/capsules';
import { capsules } from '~/app/lib/storage/schema';
import { letter, START } from './phone';

/** Stores many capsules in one write, the last as the newest. Gives the ids. */
export const stockCapsules = (journal, list) =>
  journal.write('records', async db => {
    const ids = [];
    for (const [index, changes] of list.entries()) {
      const row = await toCapsuleRow(journal, {
        id: randomUUID(),
        createdAt: START - list.length + index,
        openedAt: null,
        openedEarly: false,
        ...letter(changes)
      });
      await db.insert(capsules).values(row);
      ids.push(row.id);
    }
    return ids;
  });

export const times = (length, make = () => ({})) =>
  Array.from({ length }, (_, index) => make(index));

/** Sets a test phone's clock by hand, in either direction. */
export const setClock = (phone, instant) =>
  phone.handset.set({ clockOffset: new Date(instant).getTime() - START });
