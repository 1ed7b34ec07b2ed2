import { files } from './files';
import { notifier } from './notifier';
import { media, sharing } from './pickers';
import { ciphers, keystore, sql } from './storage';
import { biometrics, clock, system } from './system';
import { recorder, voicePlayer } from './voice';

/** The checks of each interface, under its name in `Services`. */
export const contracts = {
  biometrics,
  ciphers,
  clock,
  files,
  keystore,
  media,
  notifier,
  recorder,
  sharing,
  sql,
  system,
  voicePlayer
};
