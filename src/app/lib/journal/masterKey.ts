import { Failure, unlessDamaged } from '../failure';
import type { Services } from '../services';
import type { Db } from '../storage/database';
import { sealField, unsealField } from '../storage/fields';
import { masterKey } from '../storage/schema';
import type { Journal, MasterKey } from './journal';

const KEY_BYTES = 32;

/** Stores a new key under a new id, so that no key is ever overwritten. */
export async function createMasterKey({
  ciphers,
  keystore
}: Services): Promise<MasterKey> {
  const key = { id: ciphers.randomId(), bytes: ciphers.randomBytes(KEY_BYTES) };
  await keystore.write(key.id, key.bytes);
  const stored = await keystore.read(key.id);
  if (stored?.join() !== key.bytes.join()) throw new Failure('unexpected');
  return key;
}

/** Makes the journal's key the one that the database names. */
export async function nameMasterKey(journal: Journal, db: Db): Promise<void> {
  const { id } = journal.key;
  const checkValue = await sealField(journal, `masterKey/${id}/checkValue`, id);
  await db.delete(masterKey);
  await db.insert(masterKey).values({ id, checkValue });
}

export async function opensCheckValue(
  journal: Journal,
  checkValue: Uint8Array
): Promise<boolean> {
  const { id } = journal.key;
  const opened = unsealField(journal, `masterKey/${id}/checkValue`, checkValue);
  return (await unlessDamaged(opened)) === id;
}
