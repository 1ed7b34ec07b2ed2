export interface Keystore {
  /** Null when the key is gone. Throws when the keystore cannot answer now. */
  read(keyId: string): Promise<Uint8Array | null>;
  /** Android may drop the write silently: read the key back before using it. */
  write(keyId: string, key: Uint8Array): Promise<void>;
}
