export interface GcmParams {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface GcmMessage {
  ciphertext: Uint8Array;
  /** Always 16 bytes. */
  tag: Uint8Array;
}

export interface Ciphers {
  randomBytes(length: number): Uint8Array;
  /** A random version 4 UUID in lower case. */
  randomId(): string;
  /** AES-256-GCM. Neither the plaintext nor the associated data is empty. */
  encrypt(params: GcmParams, plaintext: Uint8Array): Promise<GcmMessage>;
  /** The plaintext, or null when the message does not verify. */
  decrypt(params: GcmParams, message: GcmMessage): Promise<Uint8Array | null>;
  /** 32 bytes of PBKDF2-SHA256, computed off the JavaScript thread. */
  deriveKey(
    secret: Uint8Array,
    salt: Uint8Array,
    iterations: number
  ): Promise<Uint8Array>;
  /** Decodes UTF-8 natively: the phone's `TextDecoder` is slow JavaScript. */
  decodeText(bytes: Uint8Array): string;
}
