import type { ByteRange } from '../bytes/ranges';
import type { ByteSink } from '../bytes/streams';

export interface GcmParams {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Ciphers {
  randomBytes(length: number): Uint8Array;
  /** A random version 4 UUID in lower case. */
  randomId(): string;
  /**
   * Consumes all of `slices`, encrypts them as one AES-256-GCM message, and
   * writes the ciphertext and then the 16-byte tag to `output`. No input may be
   * empty.
   */
  encrypt(
    params: GcmParams,
    slices: Iterable<Uint8Array>,
    output: ByteSink
  ): Promise<void>;
  /**
   * Decrypts the output of `encrypt`. Returns the plaintext in slices, or null
   * when `message` fails authentication. Read errors propagate.
   */
  decrypt(params: GcmParams, message: ByteRange): Promise<Uint8Array[] | null>;
  /** 32 bytes of PBKDF2-SHA256, computed off the JavaScript thread. */
  deriveKey(
    secret: Uint8Array,
    salt: Uint8Array,
    iterations: number
  ): Promise<Uint8Array>;
  /** Decodes UTF-8 natively: the phone's `TextDecoder` is slow JavaScript. */
  decodeText(bytes: Uint8Array): string;
}
