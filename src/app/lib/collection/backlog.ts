import { desc, sql } from 'drizzle-orm';
import type { Db } from '../storage/database';
import { capsules } from '../storage/schema';

const PAGE_IDS = 100;

/** The capsules that the collection has yet to read. At first, all of them. */
export interface Backlog {
  isEmpty(): boolean;
  addChanged(ids: string[]): void;
  /** Changed capsules first, then the others from the newest down. */
  takePage(db: Db): Promise<string[]>;
}

export function createBacklog(): Backlog {
  let changed: string[] = [];
  /** How far the one pass over the table has come. Null once it is over. */
  let pass: { createdAt: number; rowid: number; skip: Set<string> } | null = {
    createdAt: Number.MAX_SAFE_INTEGER,
    rowid: 0,
    skip: new Set()
  };
  return {
    isEmpty: () => changed.length === 0 && !pass,
    addChanged(ids) {
      changed = [...new Set(ids.concat(changed))];
      for (const id of ids) pass?.skip.add(id);
    },
    async takePage(db) {
      if (changed.length > 0 || !pass) return changed.splice(0, PAGE_IDS);
      const { createdAt, rowid, skip } = pass;
      const rows = await db
        .select({
          id: capsules.id,
          createdAt: capsules.createdAt,
          rowid: sql<number>`rowid`
        })
        .from(capsules)
        .where(sql`(${capsules.createdAt}, rowid) < (${createdAt}, ${rowid})`)
        .orderBy(desc(capsules.createdAt), sql`rowid DESC`)
        .limit(PAGE_IDS);
      const last = rows[PAGE_IDS - 1];
      pass = last ? { ...last, skip } : null;
      return rows.map(({ id }) => id).filter(id => !skip.has(id));
    }
  };
}
