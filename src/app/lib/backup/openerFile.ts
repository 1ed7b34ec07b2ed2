import page from '../../../../assets/generated/opener.json';
import { utf8 } from '../bytes/streams';
import type { Services } from '../services';
import { type ScratchFile, writeScratchFile } from '../storage/scratch';

export const OPENER_MIME = 'text/html';

/** The page that opens backups without the app. The caller removes the file. */
export const writeOpenerFile = (services: Services): Promise<ScratchFile> =>
  writeScratchFile(
    services,
    { stem: 'Amberpost-opener', extension: 'html' },
    sink => sink.write(utf8(page))
  );
