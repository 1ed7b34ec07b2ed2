import mimeTypes from 'mime';
import { requireSpace } from '../bytes/fileStreams';
import { type Job, pace } from '../job';
import type { Journal } from '../journal/journal';
import { type ScratchFile, writeScratchFile } from '../storage/scratch';
import { readSealedFile, type SealedFile } from '../storage/sealedFiles';

/** Decrypts a file to show or share it. The caller removes the copy. */
export async function makePlainCopy(
  journal: Journal,
  sealed: SealedFile,
  job?: Job
): Promise<ScratchFile> {
  const { services } = journal;
  await requireSpace(services.files, sealed.bytes);
  // Players on iOS choose their decoder by the extension.
  const extension = mimeTypes.getExtension(sealed.mime) ?? 'bin';
  return writeScratchFile(
    services,
    { stem: `Amberpost-${sealed.file.slice(0, 8)}`, extension },
    sink =>
      readSealedFile(journal, sealed, sink, pace(services, sealed.bytes, job))
  );
}
