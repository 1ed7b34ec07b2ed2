import type { Keystore } from '~/app/lib/services/keystore';
import type { Handset } from './handset';

export function createKeystore(handset: Handset): Keystore {
  const entries = (): Record<string, number[]> => {
    const { keystore, keys } = handset.get();
    if (keystore === 'busy') throw new Error('The keystore is locked');
    return keys;
  };
  return {
    async read(keyId) {
      const key = entries()[keyId];
      return key ? Uint8Array.from(key) : null;
    },
    async write(keyId, key) {
      const keys = { ...entries(), [keyId]: [...key] };
      if (handset.get().keystore === 'working') handset.set({ keys });
    }
  };
}
