// Each check runs inside the write that stores the record, so that two writes
// cannot both slip past it.
import { Failure } from '../failure';
import { readSettings } from '../settings/settings';
import type { Db } from '../storage/database';
import { capsules } from '../storage/schema';

export const FREE_CAPSULES = 20;

export async function requireCapsuleSlot(db: Db): Promise<void> {
  if ((await readSettings(db)).premium) return;
  if ((await db.$count(capsules)) >= FREE_CAPSULES) {
    throw new Failure('limitReached');
  }
}

export async function requirePremium(db: Db): Promise<void> {
  if (!(await readSettings(db)).premium) throw new Failure('premiumNeeded');
}
