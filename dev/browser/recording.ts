import { writeFile } from '~/app/lib/bytes/fileStreams';
import type { Files } from '~/app/lib/services/files';
import type { Recording } from '~/app/lib/services/voice';
import type { Handset } from '../handset/handset';
import { bytesOf, newPickedUri } from './files';

const SLICE_MS = 250;

export const stopTracks = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

/** Records into a file until it is stopped, full or the app is left. */
export function recordStream(
  handset: Handset,
  files: Files,
  stream: MediaStream,
  maxBytes = Infinity
): Recording {
  const kind = stream.getVideoTracks().length > 0 ? 'video' : 'audio';
  const mime = `${kind}/webm`;
  const uri = newPickedUri(mime);
  const recorder = new MediaRecorder(stream, { mimeType: mime });
  const stop = (): void => recorder.stop();
  const slices = new ReadableStream<Blob>({
    start(queue) {
      recorder.ondataavailable = ({ data }) => queue.enqueue(data);
      recorder.onstop = () => queue.close();
    }
  }).getReader();
  const unsubscribe = handset.subscribe(() => {
    if (handset.get().presence === 'background') stop();
  });
  const startedAt = performance.now();
  recorder.start(SLICE_MS);

  const written = writeFile(files, uri, async sink => {
    let room = maxBytes;
    for (;;) {
      const { value: slice } = await slices.read();
      if (!slice || slice.size > room) return;
      room -= slice.size;
      await sink.write(await bytesOf(slice));
    }
  }).finally(() => {
    unsubscribe();
    stop();
  });

  return {
    stop,
    finished: written.then(() => ({
      kind,
      uri,
      mime,
      durationSec: Math.round((performance.now() - startedAt) / 1000)
    }))
  };
}
