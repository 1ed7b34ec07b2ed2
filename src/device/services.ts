import QuickCrypto, { bufferToString } from 'react-native-quick-crypto';
import type { Services } from '~/app/lib/services';
import { biometrics } from './biometrics';
import { createCiphers } from './ciphers';
import { clock } from './clock';
import { files } from './files';
import { keystore } from './keystore';
import { media } from './media';
import { createNotifier } from './notifier';
import { recorder } from './recorder';
import { sharing } from './sharing';
import { sql } from './sql';
import { system } from './system';
import { voicePlayer } from './voicePlayer';

const decodeText = ({ buffer, byteOffset, length }: Uint8Array): string =>
  bufferToString(
    buffer as ArrayBuffer,
    'utf8',
    byteOffset,
    byteOffset + length
  );

export const createDeviceServices = (): Services => ({
  biometrics,
  ciphers: createCiphers(QuickCrypto, decodeText),
  clock,
  files,
  keystore,
  media,
  notifier: createNotifier(),
  // The one place where a store's `PurchaseService` plugs in.
  purchases: null,
  recorder,
  sharing,
  sql,
  system,
  voicePlayer
});
