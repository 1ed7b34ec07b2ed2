// Seeded mutations of the app's own backups and exports. Each must end in a clear
// error that changed nothing, or in exactly what the file says.
import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import JSZip from 'jszip';
import { failureCode } from '~/app/lib/failure';
import { openPhone } from '../support/archives';
import {
  CHUNK,
  decryptFile,
  encryptFile,
  fileOf,
  frame,
  idOf,
  oneOfEach,
  plaintextOf,
  readFrames,
  summarized
} from '../support/referenceFormat';

const CLEAR_ERRORS = [
  'passphraseOrDamage',
  'archiveInvalid',
  'archiveForeign',
  'archiveNewer',
  'archiveRepacked',
  'fileEmpty'
];

const OWN = fileOf([
  frame.capsule({ id: idOf(20) }),
  frame.attachment({ id: idOf(21), capsuleId: idOf(20) }),
  frame.settings()
]);

const originals = {};
const outcomes = {};
let phone, before;
let largestRead = 0;

beforeAll(async () => {
  const source = await openPhone();
  await source.restore(
    fileOf([...oneOfEach(), frame.attachment({ id: idOf(6), kind: 'video' })])
  );
  originals.backup = await source.backUp();
  originals.export = await source.export(idOf(1));
  originals.payload = await (
    await JSZip.loadAsync(originals.export)
  )
    .file('payload.amberpost')
    .async('nodebuffer');
  await source.restore(
    fileOf(oneOfEach({ attachment: { media: randomBytes(2.2e6) } }))
  );
  originals['large backup'] = await source.backUp();
  originals['large export'] = await source.export(idOf(1));

  phone = await openPhone();
  const { ciphers, files } = phone.services;
  const [{ open }, { decodeText }] = [files, ciphers];
  const note = length => (largestRead = Math.max(largestRead, length));
  ciphers.decodeText = bytes => (note(bytes.length), decodeText(bytes));
  files.open = async uri => {
    const reader = await open(uri);
    return {
      ...reader,
      read: (offset, length) => (note(length), reader.read(offset, length))
    };
  };
  await reset();
});

afterAll(() =>
  process.stdout.write(`Mutated files: ${JSON.stringify(outcomes)}\n`)
);

async function reset() {
  await phone.restore(OWN);
  before = phone.disk();
}

/** The contents that a file leads to, or its error. */
async function attempt(name, file) {
  largestRead = 0;
  const code = await phone
    .restore(file, name.endsWith('backup') ? 'replace' : 'merge')
    .catch(failureCode);
  expect(largestRead).toBeLessThanOrEqual(CHUNK + 16);
  if (code) {
    expect(CLEAR_ERRORS).toContain(code);
    expect(phone.disk()).toEqual(before);
    return { code };
  }
  const contents = await phone.contents();
  await reset();
  return { contents };
}

/** `truthFor` gives the sound file that an accepted mutant must amount to. */
const prove = (name, numRuns, mutations, mutate, truthFor) =>
  fc.assert(
    fc.asyncProperty(mutations, async mutation => {
      const mutant = mutate(mutation);
      const { code = 'accepted', contents } = await attempt(name, mutant);
      outcomes[code] = (outcomes[code] ?? 0) + 1;
      if (contents)
        expect({ contents }).toEqual(await attempt(name, truthFor(mutant)));
    }),
    { seed: 6, numRuns, endOnFailure: true }
  );

const EDITS = {
  flip: (bytes, at, value) => [
    bytes.subarray(0, at),
    Buffer.of(bytes[at] ^ (1 << (value % 8))),
    bytes.subarray(at + 1)
  ],
  cut: (bytes, at) => [bytes.subarray(0, at)],
  drop: (bytes, at, value) => [
    bytes.subarray(0, at),
    bytes.subarray(at + 1 + (value % 40))
  ],
  add: (bytes, at, value) => [
    bytes.subarray(0, at + 1),
    Buffer.of(value),
    bytes.subarray(at + 1)
  ],
  repeat: (bytes, at, value) => [
    bytes.subarray(0, at + 1 + value),
    bytes.subarray(at)
  ],
  saturate: (bytes, at) => [
    bytes.subarray(0, at),
    Buffer.alloc(4, 0xff),
    bytes.subarray(at + 4)
  ]
};

const evenly = (min, max) => fc.noBias(fc.integer({ min, max }));

/** Headers and directories lie at the ends, so those get most of the edits. */
const editsOf = ({ length }) =>
  fc.record({
    kind: fc.constantFrom(...Object.keys(EDITS)),
    at: fc.oneof(
      evenly(0, length - 1),
      evenly(0, 100),
      evenly(length - 150, length - 1)
    ),
    value: evenly(0, 255)
  });

const edited = (bytes, { kind, at, value }) =>
  Buffer.concat(EDITS[kind](bytes, at, value));

/** The mutant as the independent reader sees it, whose totals must be true. */
function rebuilt(mutant) {
  const [summary, ...frames] = readFrames(mutant);
  const [{ counts, mediaBytes }] = summarized(frames);
  expect(summary).toMatchObject({ counts, mediaBytes });
  return fileOf(frames, { kind: summary.kind });
}

test.each([
  ['backup', 300],
  ['export', 600],
  ['large backup', 40],
  ['large export', 120]
])('outside the encryption of a %s', (name, runs) =>
  prove(
    name,
    runs,
    editsOf(originals[name]),
    edit => edited(originals[name], edit),
    () => originals[name]
  )
);

describe.each(['backup', 'payload'])('inside the encryption of a %s', name => {
  test('bytes', () => {
    const plain = decryptFile(originals[name]);
    return prove(
      name,
      300,
      editsOf(plain),
      edit => encryptFile(edited(plain, edit)),
      rebuilt
    );
  });

  test('fields and frames', () => {
    const frames = readFrames(originals[name]);
    const mutations = fc.record({
      index: evenly(0, frames.length - 1),
      pick: evenly(0, 99),
      kind: fc.constantFrom('set', 'set', 'set', 'remove', 'double', 'move'),
      value: fc.oneof(
        fc.jsonValue({ maxDepth: 2 }),
        fc.constantFrom(
          undefined,
          -1,
          0,
          2 ** 32,
          1e300,
          '../x',
          idOf(1),
          idOf(21)
        )
      )
    });
    const mutate = ({ index, pick, kind, value }) => {
      const list = [...frames];
      const chosen = frames[index];
      const fields = Object.keys(chosen).filter(field => field !== 'media');
      if (kind === 'set')
        list[index] = { ...chosen, [fields[pick % fields.length]]: value };
      if (kind === 'remove' || kind === 'move') list.splice(index, 1);
      if (kind === 'double' || kind === 'move')
        list.splice(pick % frames.length, 0, chosen);
      return encryptFile(plaintextOf(list));
    };
    return prove(name, 300, mutations, mutate, rebuilt);
  });
});

test('inside the encryption of a large backup: frame lengths', () => {
  const frames = readFrames(originals['large backup']);
  const mutations = fc.tuple(evenly(0, frames.length - 1), evenly(0, 31));
  const mutate = ([index, bit]) => {
    const plain = plaintextOf(frames);
    const at = plaintextOf(frames.slice(0, index)).length;
    plain.writeInt32BE(plain.readInt32BE(at) ^ (1 << bit), at);
    return encryptFile(plain);
  };
  return prove('large backup', 60, mutations, mutate, rebuilt);
});
