import { Semaphore } from 'async-mutex';
import { Failure } from '../failure';
import type { Job } from '../job';
import type { Journal } from '../journal/journal';
import type { ScratchFile } from '../storage/scratch';
import type { SealedFile } from '../storage/sealedFiles';
import { makePlainCopy } from './plainCopy';

/** Fifty photos at once would hold fifty chunks, and show none until the end. */
const turns = new Semaphore(3);

/**
 * Decrypts a file for an image view or a player, and gives the URI that they
 * load. The copy is removed when `job.signal` aborts, finished or not.
 */
export async function makeDisplayCopy(
  journal: Journal,
  sealed: SealedFile,
  job: Job & { signal: AbortSignal }
): Promise<string> {
  const { signal } = job;
  let copy: ScratchFile | undefined;
  const stopIfCancelled = (): void => {
    if (signal.aborted) throw new Failure('cancelled');
  };
  try {
    stopIfCancelled();
    copy = await makePlainCopy(journal, sealed, job);
    const uri = await journal.services.files.displayUri(copy.uri, sealed.mime);
    stopIfCancelled();
    signal.addEventListener('abort', copy.remove);
    return uri;
  } catch (error) {
    await copy?.remove();
    throw error;
  }
}

/** Like `makeDisplayCopy`, a few at a time. An `urgent` one goes first. */
export const queueDisplayCopy = (
  journal: Journal,
  sealed: SealedFile,
  { signal, urgent }: { signal: AbortSignal; urgent: boolean }
): Promise<string> =>
  turns.runExclusive(
    async () => {
      // A small file ends before its pacing would let the screen draw.
      if (!signal.aborted) await journal.services.system.yieldToEventLoop();
      return makeDisplayCopy(journal, sealed, { signal });
    },
    1,
    Number(urgent)
  );
