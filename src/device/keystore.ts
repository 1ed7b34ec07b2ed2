import { getItemAsync, setItemAsync, WHEN_UNLOCKED } from 'expo-secure-store';
import { Buffer } from 'react-native-quick-crypto';
import type { Keystore } from '~/app/lib/services/keystore';

// A `THIS_DEVICE_ONLY` key would not follow its owner to a new iPhone, and
// `requireAuthentication` would lose the key when a fingerprint is added.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED };

const entryName = (keyId: string): string => `master-key.${keyId}`;

export const keystore: Keystore = {
  async read(keyId) {
    const hex = await getItemAsync(entryName(keyId), OPTIONS);
    return hex === null ? null : Buffer.from(hex, 'hex');
  },
  write: (keyId, key) =>
    setItemAsync(entryName(keyId), Buffer.from(key).toString('hex'), OPTIONS)
};
