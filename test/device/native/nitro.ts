// After react-native-quick-crypto's HybridCipher.cpp, HybridPbkdf2.cpp,
// HybridRandom.cpp and HybridUtils.cpp. They take and give whole ArrayBuffers.
import { Buffer } from 'node:buffer';
import crypto from 'node:crypto';

function read(buffer) {
  if (ArrayBuffer.isView(buffer)) throw new Error('Not an ArrayBuffer');
  return Buffer.from(buffer);
}

const give = bytes => Uint8Array.from(bytes).buffer;

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
  const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const cipher = create(cipherType, read(cipherKey), read(iv));
  return {
    setAAD: data => Boolean(cipher.setAAD(read(data))),
    // A short tag is accepted, whatever length was asked for.
    setAuthTag: tag => Boolean(cipher.setAuthTag(read(tag))),
    getAuthTag: () => give(cipher.getAuthTag()),
    update: data => give(cipher.update(read(data))),
    final: () => give(cipher.final())
  };
}

const HYBRIDS = {
  CipherFactory: { createCipher },
  Cipher: {
    getCipherInfo: (name, keyLength, ivLength) =>
      crypto.getCipherInfo(name, { keyLength, ivLength })
  },
  Pbkdf2: {
    pbkdf2: async (secret, salt, ...rest) =>
      give(crypto.pbkdf2Sync(read(secret), read(salt), ...rest))
  },
  Random: {
    randomFillSync: (buffer, offset, size) =>
      crypto.randomFillSync(read(buffer), offset, size).buffer
  },
  Utils: {
    bufferToString: (buffer, ...rest) => read(buffer).toString(...rest)
  }
};

export const NitroModules = { createHybridObject: name => HYBRIDS[name] ?? {} };
