import { readFile, removeQuietly } from '../bytes/fileStreams';
import { readUpTo } from '../bytes/ranges';
import { type ByteSink, type ByteSource, concat, pipe } from '../bytes/streams';
import { Failure } from '../failure';
import type { Services } from '../services';
import { type ScratchFile, writeScratchFile } from '../storage/scratch';

export const PICTURE_MIME = 'image/jpeg';

const START_OF_SCAN = 0xda;

/** EXIF and XMP, Photoshop's block, and comments. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

/** An iPhone's encoder adds an EXIF block even to a picture that it drew. */
async function copyWithoutMetadata(
  jpeg: ByteSource,
  sink: ByteSink
): Promise<void> {
  await sink.write(await readUpTo(jpeg, 2));
  for (let marker = 0; marker !== START_OF_SCAN;) {
    const head = await readUpTo(jpeg, 4);
    const [lead, kind = 0, high = 0, low = 0] = head;
    if (lead !== 0xff) throw new Failure('unexpected');
    marker = kind;
    const body = await readUpTo(jpeg, high * 256 + low - 2);
    if (!METADATA_MARKERS.includes(marker)) {
      await sink.write(concat([head, body]));
    }
  }
  await pipe(jpeg, sink);
}

/** Turns a captured JPEG into the file to share, and removes the capture. */
export const finishPicture = (
  services: Services,
  captured: string,
  title: string
): Promise<ScratchFile> =>
  writeScratchFile(services, { stem: title, extension: 'jpg' }, sink =>
    readFile(services.files, captured, jpeg => copyWithoutMetadata(jpeg, sink))
  ).finally(() => removeQuietly(services.files, captured));
