// Writes backups and exports. Each is read back whole before it is offered.
import { type Summary, UNKNOWN_MIME } from '../archive/frames';
import {
  ARCHIVE_EXTENSION,
  FORMAT_VERSION,
  newArchiveEnvelope
} from '../archive/header';
import { readThrough } from '../archive/reader';
import { writeArchive } from '../archive/writer';
import { MAX_ZIP_BYTES, writeZip } from '../archive/zipWriter';
import { requireSpace } from '../bytes/fileStreams';
import type { ByteSink } from '../bytes/streams';
import { type Capsule, findCapsule } from '../capsules/capsules';
import { Failure, failureCode, unlessDamaged } from '../failure';
import { type Job, mapPaced, pace, type Step } from '../job';
import type { Journal } from '../journal/journal';
import { requirePremium } from '../premium/limits';
import {
  type FileName,
  type ScratchFile,
  writeScratchFile
} from '../storage/scratch';
import { dayOf } from '../time/days';
import { withArchive } from './archiveFile';
import { type Damage, type DamagedPart, nameDamage } from './damage';
import { type Inventory, takeInventory } from './inventory';
import { packFrames } from './packing';

export interface WriteOptions extends Job {
  /** The damage that an earlier try named, and the owner will do without. */
  leaveOut?: Damage[];
}

export type WriteResult =
  /** The caller shares or saves the file, then removes it. */
  | { status: 'written'; file: ScratchFile; mime: string; summary: Summary }
  /** No file was left. */
  | { status: 'damaged'; damage: Damage[] };

/** What a backup and an export differ in: the file around the archive. */
interface Wrapping {
  name: FileName;
  mime: string;
  wrap(
    output: ByteSink,
    step: Step,
    produce: (payload: ByteSink) => Promise<void>
  ): Promise<void>;
}

const writeVerified = (
  journal: Journal,
  capsuleId: string | null,
  passphrase: string,
  { leaveOut = [], ...job }: WriteOptions,
  prepare: (inventory: Inventory) => Promise<Wrapping>
): Promise<WriteResult> =>
  journal.exclusively(async () => {
    const { services } = journal;
    const leftOut = new Set(leaveOut.map(({ place }) => place));
    const inventory = await takeInventory(journal, capsuleId, leftOut);
    const { summary, bytes } = inventory;
    const { name, mime, wrap } = await prepare(inventory);
    await requireSpace(services.files, bytes);
    const envelope = await newArchiveEnvelope(services.ciphers, passphrase);
    const step = pace(services, 2 * bytes, job);

    let damaged: DamagedPart[] = [];
    const pack = (payload: ByteSink): Promise<void> =>
      writeArchive(envelope, payload, summary, step, async writer => {
        damaged = await packFrames(journal, inventory, leftOut, writer, step);
        if (damaged.length > 0) throw new Failure('damaged');
      });
    const file = await unlessDamaged(
      writeScratchFile(services, name, output => wrap(output, step, pack))
    );
    if (!file) {
      if (damaged.length === 0) throw new Failure('damaged');
      const damage = await mapPaced(services, damaged, part =>
        nameDamage(journal, part)
      );
      return { status: 'damaged', damage };
    }

    try {
      await withArchive(
        services,
        { uri: file.uri, key: envelope.key },
        archive => readThrough(archive, step)
      );
      await step(Infinity);
    } catch (error) {
      await file.remove();
      throw failureCode(error) === 'cancelled'
        ? error
        : new Failure('readBackFailed');
    }
    return { status: 'written', file, mime, summary };
  });

/** Everything but the draft, as one .amberpost file. It needs premium. */
export const createBackup = (
  journal: Journal,
  passphrase: string,
  options: WriteOptions = {}
): Promise<WriteResult> =>
  writeVerified(journal, null, passphrase, options, async ({ summary }) => {
    await journal.read(requirePremium);
    return {
      name: {
        stem: `Amberpost-${dayOf(summary.createdAt)}`,
        extension: ARCHIVE_EXTENSION
      },
      mime: UNKNOWN_MIME,
      wrap: (output, _step, produce) => produce(output)
    };
  });

const manifestOf = (
  capsule: Capsule,
  { summary, media }: Inventory
): object => ({
  app: 'Amberpost',
  formatVersion: FORMAT_VERSION,
  title: capsule.title,
  category: capsule.category,
  createdAt: new Date(capsule.createdAt),
  unlockAt: new Date(capsule.unlockAt),
  exportedAt: new Date(summary.createdAt),
  mimeTypes: media.map(item => item.mime)
});

/** One capsule as a ZIP, without opening it. It is free. */
export const exportCapsule = (
  journal: Journal,
  id: string,
  passphrase: string,
  options: WriteOptions = {}
): Promise<WriteResult> =>
  writeVerified(journal, id, passphrase, options, async inventory => {
    const capsule = await findCapsule(journal, id);
    if (!capsule) throw new Failure('notFound');
    requireFitsZip(inventory);
    const cover = {
      manifest: manifestOf(capsule, inventory),
      date: new Date(inventory.summary.createdAt)
    };
    return {
      name: { stem: capsule.title ?? '', extension: 'zip' },
      mime: 'application/zip',
      wrap: (output, step, produce) => writeZip(output, cover, step, produce)
    };
  });

function requireFitsZip({ bytes }: Inventory): void {
  if (bytes > MAX_ZIP_BYTES) throw new Failure('exportTooLarge');
}

/** Refuses a capsule too large for a ZIP, before a passphrase is asked for. */
export async function requireExportable(
  journal: Journal,
  id: string
): Promise<void> {
  requireFitsZip(await takeInventory(journal, id, new Set()));
}
