// Only a worker may write a file directly, as a phone does. The page's own
// streams are five times slower, and show nothing of a file until it closes.

/** A file to open, then bytes to append, then null to close it. */
export type Request = FileSystemFileHandle | Uint8Array | null;

/** TypeScript's DOM types leave out what only a worker has. */
interface DirectFile {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array): number;
    close(): void;
  }>;
}

// Each file has a port of its own, and each request one answer: null or an error.
self.onmessage = ({ data: port }: MessageEvent<MessagePort>) => {
  let file: Awaited<ReturnType<DirectFile['createSyncAccessHandle']>>;
  port.onmessage = async ({
    data
  }: MessageEvent<DirectFile | Uint8Array | null>) => {
    try {
      if (data === null) file.close();
      else if (!ArrayBuffer.isView(data)) {
        file = await data.createSyncAccessHandle();
      } else if (file.write(data) !== data.length) {
        throw new Error('No space left on device');
      }
      port.postMessage(null);
    } catch (error) {
      port.postMessage(String(error));
    }
  };
};
