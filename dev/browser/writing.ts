import { Mutex } from 'async-mutex';
import type { FileWriter } from '~/app/lib/services/files';
import type { Request } from './writing.worker';

// It loads with the page, so that the app keeps working offline.
const worker = new Worker(new URL('./writing.worker', window.location.href));

export async function writerOf(
  file: FileSystemFileHandle
): Promise<FileWriter> {
  const { port1: port, port2 } = new MessageChannel();
  worker.postMessage(port2, [port2]);
  const turns = new Mutex();
  let closed = false;
  const ask = (request: Request, given: ArrayBuffer[] = []): Promise<void> =>
    turns.runExclusive(async () => {
      if (closed) throw new Error('The file is closed');
      closed = request === null;
      const { data: error } = await new Promise<MessageEvent>(resolve => {
        port.onmessage = resolve;
        port.postMessage(request, given);
      });
      if (closed) port.close();
      if (error) throw new Error(error);
    });

  await ask(file);
  return {
    write(bytes) {
      const copy = new Uint8Array(bytes);
      return ask(copy, [copy.buffer]);
    },
    close: () => ask(null)
  };
}
