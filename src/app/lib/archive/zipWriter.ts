import { type ByteSink, concat, utf8 } from '../bytes/streams';
import type { Step } from '../job';
import { PAYLOAD_NAME } from './header';

/** Past this, a ZIP's 32-bit sizes wrap, and jszip does not notice. */
export const MAX_ZIP_BYTES = 0xffff_fffe;

/** jszip computes its checksum in JavaScript: this much fits in a frame. */
const CRC_BATCH_BYTES = 32_768;

/**
 * Writes an export's ZIP around all that `produce` writes. jszip passes each
 * slice straight through and is never paused, so it holds no data, and no error
 * has to travel through it.
 */
export async function writeZip(
  output: ByteSink,
  { manifest, date }: { manifest: object; date: Date },
  step: Step,
  produce: (payload: ByteSink) => Promise<void>
): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loads on first use, with no split bundle for the dev server to serve.
  const JSZip: typeof import('jszip') = require('jszip');
  const zipped: Uint8Array[] = [];
  const flush = (): Promise<void> => output.write(concat(zipped.splice(0)));

  // As much of a Node stream as jszip uses.
  const listeners: Record<string, (slice?: Uint8Array) => void> = {};
  const stream = {
    on(event: string, listener: () => void) {
      listeners[event] = listener;
      return stream;
    },
    pause() {},
    resume() {}
  };
  const started = new Promise<void>(resolve => (stream.resume = resolve));
  const ended = new Promise<void>((resolve, reject) => {
    new JSZip()
      .file(PAYLOAD_NAME, stream as unknown as NodeJS.ReadableStream, { date })
      .file(
        'manifest.json',
        plainView(utf8(JSON.stringify(manifest, null, 2))),
        { date }
      )
      .generateInternalStream({
        type: 'uint8array',
        compression: 'STORE',
        streamFiles: true
      })
      .on('data', bytes => zipped.push(bytes))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });

  await Promise.race([started, ended]);
  await produce({
    async write(bytes) {
      const view = plainView(bytes);
      for (let start = 0; start < view.length; start += CRC_BATCH_BYTES) {
        listeners.data?.(view.subarray(start, start + CRC_BATCH_BYTES));
        await step(0);
      }
      await flush();
    }
  });
  listeners.end?.();
  await ended;
  await flush();
}

/** jszip copies a `Buffer` byte by byte, and takes a plain array as it is. */
const plainView = (bytes: Uint8Array): Uint8Array =>
  new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
