import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { collect } from '~/app/lib/bytes/streams';
import { attachToDraft, sealDraft, startDraft } from '~/app/lib/drafts/draft';
import { launch } from '~/app/lib/journal/launch';
import { readSealedFile } from '~/app/lib/storage/sealedFiles';
import { passTime } from '../../dev/handset/clock';
import { createHandset } from '../../dev/handset/handset';
import { createNodeServices } from '../../dev/node/services';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Where every test phone's clock stands until the test moves it. */
export const START = Date.UTC(2030, 2, 14, 10, 0);

const roots = [];
afterAll(() => {
  for (const root of roots) fs.rmSync(root, { recursive: true, force: true });
});

/** Random bytes that start like a JPEG. */
export const photoBytes = (length = 2000) =>
  Buffer.concat([Buffer.of(0xff, 0xd8, 0xff, 0xe0), randomBytes(length - 4)]);

/** A phone with real files and SQLite in a temporary folder. */
export function createPhone(state = {}) {
  const root = fs.mkdtempSync(join(tmpdir(), 'amberpost-'));
  roots.push(root);
  const handset = createHandset(state);
  const services = createNodeServices(handset, root, () => START);
  return {
    root,
    handset,
    services,
    pass: milliseconds => passTime(handset, milliseconds),

    /** Starts the app and gives its journal. */
    async open() {
      const result = await launch(services);
      expect(result.status).toBe('ready');
      await result.sweep();
      return result.journal;
    },

    /** Leaves a plain file where a picker would. */
    pick(kind = 'photo', bytes = photoBytes()) {
      const uri = `${root}/cache/picked/${randomUUID()}`;
      fs.mkdirSync(`${root}/cache/picked`, { recursive: true });
      fs.writeFileSync(uri, bytes);
      return kind === 'photo'
        ? { kind, uri, mime: 'image/jpeg', durationSec: null }
        : { kind, uri, mime: `${kind}/mp4`, durationSec: 12 };
    },

    /** The path of every file below one of the phone's folders. */
    filesIn(folder = '') {
      const top = join(root, folder);
      if (!fs.existsSync(top)) return [];
      return [...fs.readdirSync(top, { recursive: true })]
        .map(name => join(top, name))
        .filter(path => fs.statSync(path).isFile());
    }
  };
}

export const letter = (changes = {}) => ({
  templateId: null,
  title: 'To me, later',
  category: 'personal',
  unlockAt: START + 7 * DAY,
  body: 'Remember the lake.',
  ...changes
});

/** Seals a capsule the way the form does, and gives its id. */
export async function sealCapsule(journal, changes = {}, media = []) {
  const fields = letter(changes);
  const id = await startDraft(journal, fields);
  for (const item of media) await attachToDraft(journal, id, item);
  await sealDraft(journal, id, fields);
  return id;
}

/** The decrypted bytes of an attachment or project photo. */
export const plainBytes = async (journal, sealed) =>
  Buffer.from(
    await collect(sink => readSealedFile(journal, sealed, sink, async () => {}))
  );
