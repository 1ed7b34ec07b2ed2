import type { Biometrics } from './biometrics';
import type { Ciphers } from './ciphers';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Keystore } from './keystore';
import type { Media } from './media';
import type { Notifier } from './notifier';
import type { PurchaseService } from './purchases';
import type { Sharing } from './sharing';
import type { Sql } from './sql';
import type { System } from './system';
import type { Recorder, VoicePlayer } from './voice';

/** Everything that the app needs from outside. An entry point hands it in. */
export interface Services {
  biometrics: Biometrics;
  ciphers: Ciphers;
  clock: Clock;
  files: Files;
  keystore: Keystore;
  media: Media;
  notifier: Notifier;
  /** Null while no store is connected: the app then calls it unreachable. */
  purchases: PurchaseService | null;
  recorder: Recorder;
  sharing: Sharing;
  sql: Sql;
  system: System;
  voicePlayer: VoicePlayer;
}
