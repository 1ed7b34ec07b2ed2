import crypto from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { TextDecoder } from 'node:util';
import type { Services } from '~/app/lib/services';
import { createCiphers } from '~/device/ciphers';
import { createClock } from '../handset/clock';
import { withDiskLimit } from '../handset/disk';
import type { Handset } from '../handset/handset';
import { createKeystore } from '../handset/keystore';
import { createNotifier } from '../handset/notifier';
import { createPermissions } from '../handset/permissions';
import { createTestStore } from '../handset/store';
import { createSystem } from '../handset/system';
import { createNodeFiles } from './files';
import { createNodeSql } from './sql';

const decoder = new TextDecoder();

const needsPerson = (): never => {
  throw new Error('Nobody holds this phone: hand in what the owner would do');
};

/** A phone for tests and the benchmark, with its files under `root`. */
export function createNodeServices(
  handset: Handset,
  root: string,
  wallTime?: () => number
): Services {
  const clock = createClock(handset, wallTime);
  const files = withDiskLimit(handset, createNodeFiles(root));
  return {
    clock,
    files,
    ciphers: createCiphers(crypto, bytes => decoder.decode(bytes)),
    sql: createNodeSql(`${files.documents}/SQLite`),
    keystore: createKeystore(handset),
    notifier: createNotifier(handset, clock),
    purchases: createTestStore(handset),
    system: createSystem(handset, {
      region: () => ({
        languages: ['en-US'],
        weekStartsOn: 0,
        uses24HourClock: false
      }),
      // As on Android.
      timeSliceMs: 2,
      yieldToEventLoop: () => setImmediate(),
      reload: needsPerson
    }),
    biometrics: {
      enrollment: async () => handset.get().enrollment,
      authenticate: needsPerson
    },
    media: {
      ...createPermissions(handset),
      pick: needsPerson,
      interruptedPick: async () => []
    },
    recorder: { start: needsPerson },
    voicePlayer: { load: needsPerson },
    sharing: {
      shareFile: needsPerson,
      shareText: needsPerson,
      saveToFolder: needsPerson,
      pickFile: needsPerson
    }
  };
}
