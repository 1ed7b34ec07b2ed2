import { removeQuietly } from '../bytes/fileStreams';
import { Failure, type FailureCode, failureCode } from '../failure';
import type { Job } from '../job';
import type { Journal } from '../journal/journal';
import type { PlainMedia } from '../services/media';
import { attachToDraft, loadDraft } from './draft';

/** A file that is not in the draft, and why. */
export interface Unattached {
  media: PlainMedia;
  failure: FailureCode;
}

export interface Leftovers {
  /** Still plain files, to try again or to `dropPlainFiles`. */
  waiting: Unattached[];
  /** Already removed. */
  refused: Unattached[];
}

const NOTHING_THERE: FailureCode[] = ['fileEmpty', 'fileVanished'];
const UNWANTED: FailureCode[] = ['cancelled', 'notAPicture', 'videoTooLarge'];

export const mediaOf = (items: Unattached[]): PlainMedia[] =>
  items.map(({ media }) => media);

export async function dropPlainFiles(
  { services }: Journal,
  batch: PlainMedia[]
): Promise<void> {
  for (const { uri } of batch) await removeQuietly(services.files, uri);
}

interface AttachOptions extends Job {
  /**
   * The files have no original in the library, or are in the form already, so
   * they wait even when they were refused or cancelled.
   */
  precious?: boolean;
}

async function attachSequentially(
  journal: Journal,
  draftId: string,
  batch: PlainMedia[],
  { precious = false, ...job }: AttachOptions
): Promise<Leftovers> {
  const { files } = journal.services;
  const items = await Promise.all(
    batch.map(async media => ({
      media,
      weight: (await files.size(media.uri).catch(() => null)) || 1
    }))
  );
  const total = items.reduce((sum, { weight }) => sum + weight, 0);
  const leftovers: Leftovers = { waiting: [], refused: [] };
  let done = 0;
  for (const { media, weight } of items) {
    try {
      if (job.signal?.aborted) throw new Failure('cancelled');
      await attachToDraft(journal, draftId, media, {
        ...job,
        onProgress: share => job.onProgress?.((done + share * weight) / total)
      });
    } catch (error) {
      const failure = failureCode(error);
      const waits =
        !NOTHING_THERE.includes(failure) &&
        (precious || !UNWANTED.includes(failure));
      if (waits) {
        leftovers.waiting.push({ media, failure });
      } else {
        await removeQuietly(files, media.uri);
        if (failure !== 'cancelled') leftovers.refused.push({ media, failure });
      }
    }
    done += weight;
  }
  return leftovers;
}

/**
 * Encrypts files into the draft as one job. One that fails never holds up the
 * rest. Listeners are notified at the end, because the form's renders and its
 * decrypted previews would compete with the batch for CPU time and free space.
 */
export const attachAll = (
  journal: Journal,
  draftId: string,
  batch: PlainMedia[],
  options: AttachOptions = {}
): Promise<Leftovers> =>
  journal.batchNotifications(batchJournal =>
    attachSequentially(batchJournal, draftId, batch, options)
  );

/** Ends what failed when no form is open to hold it: throws the first reason. */
export async function giveUp(
  journal: Journal,
  { waiting, refused }: Leftovers
): Promise<void> {
  await dropPlainFiles(journal, mediaOf(waiting));
  const [first] = [...waiting, ...refused];
  if (first) throw new Failure(first.failure);
}

/**
 * Puts what was picked while Android had destroyed the app into the draft, and
 * says whether there is one. The library still has whatever does not land.
 */
export async function attachInterruptedPick(
  journal: Journal,
  picked: PlainMedia[],
  job?: Job
): Promise<boolean> {
  const draft = await loadDraft(journal);
  if (draft) {
    await giveUp(journal, await attachAll(journal, draft.id, picked, job));
  } else {
    await dropPlainFiles(journal, picked);
  }
  return draft !== null;
}
