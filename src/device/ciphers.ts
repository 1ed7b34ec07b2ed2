import { readPart } from '~/app/lib/bytes/ranges';
import { SLICE_BYTES } from '~/app/lib/bytes/slices';
import type { Ciphers } from '~/app/lib/services/ciphers';

interface Transform {
  setAAD(associatedData: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The part of Node's crypto API that react-native-quick-crypto mirrors. */
export interface OpenSsl {
  randomBytes(length: number): Uint8Array;
  randomUUID(): string;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array
  ): Transform & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array
  ): Transform & { setAuthTag(tag: Uint8Array): unknown };
  pbkdf2(
    secret: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    length: number,
    digest: 'sha256',
    done: (error: Error | null, key?: Uint8Array) => void
  ): void;
}

const KEY_BYTES = 32;
const TAG_BYTES = 16;

export const createCiphers = (
  crypto: OpenSsl,
  decodeText: Ciphers['decodeText']
): Ciphers => ({
  decodeText,
  randomBytes: length => crypto.randomBytes(length),
  randomId: () => crypto.randomUUID(),

  async encrypt({ key, nonce, associatedData }, slices, output) {
    const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
    cipher.setAAD(associatedData);
    for (const slice of slices) await output.write(cipher.update(slice));
    cipher.final();
    await output.write(cipher.getAuthTag());
  },

  async decrypt({ key, nonce, associatedData }, message) {
    const tagOffset = message.size - TAG_BYTES;
    if (tagOffset < 0 || key.length !== KEY_BYTES) return null;
    const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(associatedData);

    const slices: Uint8Array[] = [];
    for (let offset = 0; offset < tagOffset;) {
      const length = Math.min(SLICE_BYTES, tagOffset - offset);
      const ciphertext = await message.read(offset, length);
      if (ciphertext.length === 0) return null;
      slices.push(decipher.update(ciphertext));
      offset += ciphertext.length;
    }

    // A separate read: the library copies input that is a view of a larger buffer.
    const tag = await readPart(message, tagOffset, TAG_BYTES);
    // The library would accept a shorter tag, which is easier to forge.
    if (tag.length !== TAG_BYTES) return null;
    decipher.setAuthTag(tag);
    try {
      decipher.final();
    } catch {
      return null;
    }
    return slices;
  },

  deriveKey: (secret, salt, iterations) =>
    new Promise((resolve, reject) => {
      crypto.pbkdf2(
        secret,
        salt,
        iterations,
        KEY_BYTES,
        'sha256',
        (error, key) => (key ? resolve(key) : reject(error))
      );
    })
});
