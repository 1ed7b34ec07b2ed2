import { readPart } from '~/app/lib/bytes/ranges';
import { concat } from '~/app/lib/bytes/streams';
import type { Ciphers, GcmParams } from '~/app/lib/services/ciphers';

const KEY_BYTES = 32;

const decoder = new TextDecoder();

/** The app never shares memory with a worker, which is all the types fear. */
export const unshared = (bytes: Uint8Array): Uint8Array<ArrayBuffer> =>
  bytes as Uint8Array<ArrayBuffer>;

/** Importing a key takes as long as decrypting a title with it. */
const importedKeys = new WeakMap<Uint8Array, Promise<CryptoKey>>();

function importKey(key: Uint8Array): Promise<CryptoKey> {
  const imported =
    importedKeys.get(key) ??
    crypto.subtle.importKey('raw', unshared(key), 'AES-GCM', false, [
      'encrypt',
      'decrypt'
    ]);
  importedKeys.set(key, imported);
  return imported;
}

async function runGcm(
  direction: 'encrypt' | 'decrypt',
  { key, nonce, associatedData }: GcmParams,
  input: Uint8Array
): Promise<Uint8Array> {
  const output = await crypto.subtle[direction](
    {
      name: 'AES-GCM',
      iv: unshared(nonce),
      additionalData: unshared(associatedData)
    },
    await importKey(key),
    unshared(input)
  );
  return new Uint8Array(output);
}

export const ciphers: Ciphers = {
  randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  randomId: () => crypto.randomUUID(),
  decodeText: bytes => decoder.decode(bytes),

  async encrypt(params, slices, output) {
    await output.write(await runGcm('encrypt', params, concat([...slices])));
  },

  async decrypt(params, message) {
    if (params.key.length !== KEY_BYTES) return null;
    const input = await readPart(message, 0, message.size);
    try {
      return [await runGcm('decrypt', params, input)];
    } catch {
      return null;
    }
  },

  async deriveKey(secret, salt, iterations) {
    const bits = await crypto.subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: unshared(salt), iterations },
      await crypto.subtle.importKey('raw', unshared(secret), 'PBKDF2', false, [
        'deriveBits'
      ]),
      8 * KEY_BYTES
    );
    return new Uint8Array(bits);
  }
};
