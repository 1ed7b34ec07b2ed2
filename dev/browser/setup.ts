import { type SQL, sql } from 'drizzle-orm';
import { startOver } from '~/app/lib/journal/contents';
import type { Journal } from '~/app/lib/journal/journal';
import { launch } from '~/app/lib/journal/launch';
import type { Services } from '~/app/lib/services';
import { updateSettings } from '~/app/lib/settings/settings';
import { MIGRATIONS } from '~/app/lib/storage/migrations';
import {
  attachments,
  masterKey,
  projectPhotos
} from '~/app/lib/storage/schema';
import { createHandset, type Handset } from '../handset/handset';
import { tapAlert } from '../handset/notifier';
import { addSamples } from '../samples/samples';
import { SAMPLE_SIZES, type SamplePlan } from '../samples/sizes';
import { fileAt, namesIn, removeAt } from './opfs';
import { photograph } from './pictures';
import { type Setup, SETUP_KEY } from './storage';

/** Past the IV, so inside the first chunk. */
const DAMAGE = { position: 12, data: new Uint8Array(16) };

async function damageNewestFile(journal: Journal): Promise<void> {
  for (const table of [attachments, projectPhotos]) {
    const [row] = await journal.read(db =>
      db
        .select({ file: table.file })
        .from(table)
        .orderBy(sql`rowid DESC`)
        .limit(1)
    );
    if (!row) continue;
    const file = await fileAt(`${journal.mediaFolder}/${row.file}`);
    const stream = await file.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', ...DAMAGE });
    return stream.close();
  }
}

const run = (journal: Journal, statement: SQL): Promise<unknown> =>
  journal.write('records', db => db.run(statement));

const DAMAGES: Record<
  NonNullable<Setup['damage']>,
  (journal: Journal) => Promise<unknown>
> = {
  storedFile: damageNewestFile,
  unreadableDatabase: journal => run(journal, sql`DROP TABLE ${masterKey}`),
  newerDatabase: journal =>
    run(journal, sql.raw(`PRAGMA user_version = ${MIGRATIONS.length + 1}`))
};

function planOf(samples: NonNullable<Setup['samples']>): SamplePlan {
  if (typeof samples === 'string') return SAMPLE_SIZES[samples];
  return typeof samples === 'number' ? { count: samples } : samples;
}

async function setUpJournal(
  handset: Handset,
  journal: Journal,
  { samples, biometricLock, damage, ...plan }: Setup
): Promise<void> {
  const isNamedSize = typeof samples === 'string';
  if (samples !== undefined) {
    await startOver(journal);
    await addSamples(journal, planOf(samples), photograph);
  }
  const premium = plan.premium ?? (isNamedSize || undefined);
  if (premium !== undefined) {
    if (premium) handset.set({ purchased: true });
    const purchaseToken = premium ? 'test-purchase' : '';
    await updateSettings(journal, { premium, purchaseToken });
  }
  if (biometricLock !== undefined) {
    await updateSettings(journal, { biometricLock });
  }
  if (damage) await DAMAGES[damage](journal);
}

async function wipe(handset: Handset, what: Setup['erase']): Promise<void> {
  for (const name of await namesIn('/')) await removeAt(`/${name}`);
  const fresh = createHandset({ showsPanel: handset.get().showsPanel }).get();
  const { permissions, pendingAlerts, shownAlerts } = fresh;
  handset.set(
    what === 'phone' ? fresh : { permissions, pendingAlerts, shownAlerts }
  );
}

export function relaunch(setup: Setup = {}): void {
  localStorage.setItem(SETUP_KEY, JSON.stringify(setup));
  location.reload();
}

/** Does what was asked of this launch. It runs before the app does. */
export async function runSetup(
  handset: Handset,
  services: Services
): Promise<void> {
  const { erase, now, tappedAlert, ...journalSetup }: Setup = JSON.parse(
    localStorage.getItem(SETUP_KEY) ?? '{}'
  );
  localStorage.removeItem(SETUP_KEY);
  const setClock = (): void => {
    if (now !== undefined) handset.set({ clockOffset: now - Date.now() });
  };

  if (erase) await wipe(handset, erase);
  if (Object.keys(journalSetup).length > 0) {
    setClock();
    const launched = await launch(services);
    if (launched.status === 'ready') {
      const { journal } = launched;
      await setUpJournal(handset, journal, journalSetup).finally(journal.close);
    }
  }
  // However long the above took, the app starts at the time that was asked.
  setClock();
  if (tappedAlert) tapAlert(handset, tappedAlert);
}
