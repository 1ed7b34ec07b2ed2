/**
 * The same memory as a bare `Uint8Array`. Expo's native side knows typed arrays
 * by their constructor's name, and throws on the `Buffer`s that ciphers and ZIP
 * streams give.
 */
export const bareBytes = (bytes: Uint8Array): Uint8Array =>
  new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
