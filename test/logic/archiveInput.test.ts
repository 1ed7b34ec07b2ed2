import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { newPassphraseRules } from '~/app/lib/archive/passphrase';
import { inspectFile } from '~/app/lib/backup/archiveFile';
import { openPhone } from '../support/archives';
import { photoBytes, sealCapsule } from '../support/phone';
import {
  CHUNK,
  encryptFile,
  fileOf,
  frame,
  idOf,
  oneOfEach,
  plaintextOf,
  readFrames,
  summarized
} from '../support/referenceFormat';

const good = fileOf(oneOfEach());

let phone;
beforeAll(async () => {
  phone = await openPhone();
  await sealCapsule(phone.journal, {}, [phone.pick()]);
});

async function expectRefused(files, code, options = {}) {
  const before = phone.disk();
  for (const file of files) {
    await expect(phone.restore(file, 'replace', options)).rejects.toThrow(code);
    await expect(phone.restore(file, 'merge', options)).rejects.toThrow(code);
  }
  expect(phone.disk()).toEqual(before);
}

const withByte = (file, index, byte) =>
  Buffer.from(file).fill(byte, index, index + 1);

describe('before a passphrase is asked for', () => {
  test.each([
    ['an empty file', 'fileEmpty', Buffer.of()],
    ['a photo', 'archiveForeign', photoBytes()],
    ['text that starts like a ZIP', 'archiveForeign', Buffer.from('PK')],
    [
      'another ZIP',
      'archiveForeign',
      new JSZip()
        .file('manifest.json', '{}')
        .generateAsync({ type: 'nodebuffer' })
    ],
    ['version 2', 'archiveNewer', withByte(good, 9, 2)],
    ['version 0', 'passphraseOrDamage', withByte(good, 9, 0)],
    ['half a header', 'passphraseOrDamage', good.subarray(0, 15)]
  ])('%s gives %s', async (_, code, bytes) => {
    await expect(
      phone.withPicked(await bytes, uri => inspectFile(phone.services, uri))
    ).rejects.toThrow(code);
  });

  test('a file that has gone says so', async () => {
    await expect(
      inspectFile(phone.services, `${phone.root}/gone`)
    ).rejects.toThrow('fileVanished');
  });
});

describe('passphrases', () => {
  test.each(['Correct horse battery', 'correct  horse battery', '', ' '])(
    '"%s" is wrong',
    passphrase => expectRefused([good], 'passphraseOrDamage', { passphrase })
  );

  test('any keyboard opens the file', async () => {
    const other = await openPhone();
    const file = await other.backUp({
      passphrase: 'Mama\u0301’s “nin\u0303o” '
    });
    for (const passphrase of [`Mamá's "niño"`, '\u00A0Mamá‘s ”niño“\n']) {
      await other.restore(file, 'replace', { passphrase });
      expect(readFrames(file, passphrase)).toHaveLength(2);
    }
  });

  test.each([
    ['1234567 ', '1234567', [['passphrase', 'passphraseTooShort']]],
    [
      'e\u0301'.repeat(7),
      'é'.repeat(7),
      [['passphrase', 'passphraseTooShort']]
    ],
    ['🎈'.repeat(7), '🎈'.repeat(7), [['passphrase', 'passphraseTooShort']]],
    ['12345678', '12345679', [['repeated', 'passphrasesDiffer']]],
    ['it’s me!', "it's me! ", []]
  ])('the form judges "%s" and "%s"', (passphrase, repeated, errors) => {
    const { error } = newPassphraseRules.safeParse({ passphrase, repeated });
    expect(
      (error?.issues ?? []).map(({ path, message }) => [...path, message])
    ).toEqual(errors);
  });
});

describe('outside the encryption', () => {
  const small = fileOf([frame.capsule(), frame.attachment()]);
  const places = [...small.keys()].slice(10);

  test('every flipped byte after the version', () =>
    expectRefused(
      places.map(at => withByte(small, at, small[at] ^ 0x10)),
      'passphraseOrDamage'
    ));

  test('every cut', () =>
    expectRefused(
      places.map(at => small.subarray(0, at)),
      'passphraseOrDamage'
    ));

  test('every added byte', () =>
    expectRefused(
      [...places, small.length].map(at =>
        Buffer.concat([small.subarray(0, at), Buffer.of(7), small.subarray(at)])
      ),
      'passphraseOrDamage'
    ));

  test('whole chunks dropped, swapped or followed by a few bytes', () => {
    const withVideo = length =>
      plaintextOf(
        summarized([
          frame.capsule(),
          frame.attachment({ media: randomBytes(length) })
        ])
      );
    const file = encryptFile(withVideo(5 * CHUNK - withVideo(CHUNK).length));
    const head = file.subarray(0, 38);
    const [a, b, c, d] = [0, 1, 2, 3].map(index =>
      file.subarray(38 + index * (CHUNK + 16)).subarray(0, CHUNK + 16)
    );
    expect(file.length).toBe(38 + 4 * (CHUNK + 16));
    return expectRefused(
      [
        [a, b, c],
        [a, c, d],
        [a, c, b, d],
        ...[1, 16, 17].map(length => [a, b, c, d, Buffer.alloc(length)])
      ].map(parts => Buffer.concat([head, ...parts])),
      'passphraseOrDamage'
    );
  });

  test('an export that was cut short or lengthened', async () => {
    const zip = await phone.export((await phone.contents()).capsules[0].id);
    await expectRefused(
      [
        zip.subarray(0, -1),
        zip.subarray(0, 500),
        Buffer.concat([zip, Buffer.of(0)])
      ],
      'passphraseOrDamage'
    );
  });
});

describe('inside the encryption', () => {
  const refused = file => expectRefused([file], 'archiveInvalid');

  test.each([
    ['capsule', 'title', ['', ' ', 'x'.repeat(81), 7, undefined]],
    ['capsule', 'body', ['x'.repeat(20_001), null]],
    ['capsule', 'category', ['Travel', '__proto__']],
    [
      'capsule',
      'unlockAt',
      ['2030-02-30T00:00:00Z', '2030-01-01', '2030-01-01T00:00:00', 0]
    ],
    ['capsule', 'openedEarly', [true, 0]],
    ['attachment', 'id', ['../../journal-1.db', '', idOf('A')]],
    ['attachment', 'capsuleId', [idOf(3), idOf(99)]],
    ['attachment', 'kind', ['document']],
    [
      'attachment',
      'mime',
      ['text/html', 'image/svg+xml', 'image/../x', 'image/png;a,text/html', '']
    ],
    ['attachment', 'bytes', [0, -1, 6, 8, 7.5, 2 ** 53]],
    ['attachment', 'durationSec', [-1, '3']],
    ['project', 'type', ['garden']],
    ['project', 'targetDate', ['2031-02-29', '2031-6-1']],
    ['project', 'lost', [['before']]],
    ['projectPhoto', 'role', ['after', 'during']],
    ['projectPhoto', 'adjustment', [{}, { x: 0, y: 0, scale: 0, degrees: 0 }]],
    ['prediction', 'statement', ['', 'x'.repeat(501)]],
    ['prediction', 'confidence', [49, 100, 75.5]],
    ['prediction', 'outcome', ['maybe', 'cameTrue']],
    ['sealDay', 'day', ['yesterday']],
    ['sealDay', 'frame', ['summary', 'theme']],
    ['settings', 'reminderTime', ['24:00', '7:30', '07:30:00']]
  ])('a bad %s %s', (kind, field, values) =>
    expectRefused(
      values.map(value => fileOf(oneOfEach({ [kind]: { [field]: value } }))),
      'archiveInvalid'
    )
  );

  test.each(Object.keys(frame))('a repeated %s', kind =>
    refused(fileOf([...oneOfEach(), frame[kind]()]))
  );

  test('a second before photo', () =>
    refused(fileOf([...oneOfEach(), frame.projectPhoto({ id: idOf(9) })])));

  test('a child before its parent', () =>
    refused(fileOf([frame.attachment(), frame.capsule()])));

  test.each([
    { counts: { capsule: 1 } },
    { counts: { capsule: 2, attachment: 1 } },
    { counts: { capsule: 1, attachment: 1, sealDay: 2 ** 50 } },
    { mediaBytes: 6 },
    { mediaBytes: 8 },
    { mediaBytes: 2 ** 50 },
    { kind: 'sync' }
  ])('a summary with %j', changes =>
    refused(fileOf([frame.capsule(), frame.attachment()], changes))
  );

  test('an export of anything but one capsule', () =>
    expectRefused(
      [
        [],
        [frame.capsule(), frame.capsule({ id: idOf(9) })],
        [frame.capsule(), frame.prediction()]
      ].map(frames => fileOf(frames, { kind: 'export' })),
      'archiveInvalid'
    ));

  test('false lengths, no summary and trailing bytes', () => {
    const plain = plaintextOf(summarized(oneOfEach()));
    const length = plain.readUInt32BE(0);
    const withLength = claimed => {
      const copy = Buffer.from(plain);
      copy.writeUInt32BE(claimed);
      return copy;
    };
    return expectRefused(
      [
        ...[0, length - 1, length + 1, CHUNK, 2 ** 32 - 1].map(withLength),
        ...[1, 4, 9].map(extra => Buffer.concat([plain, Buffer.alloc(extra)])),
        plain.subarray(0, -1),
        plaintextOf(oneOfEach())
      ].map(bytes => encryptFile(bytes)),
      'archiveInvalid'
    );
  });

  test('a frame may be 1 MiB, with unknown fields, and no longer', async () => {
    const room = CHUNK - JSON.stringify(frame.capsule({ mood: '' })).length;
    await refused(fileOf([frame.capsule({ mood: 'x'.repeat(room + 1) })]));
    const other = await openPhone();
    await other.restore(fileOf([frame.capsule({ mood: 'x'.repeat(room) })]));
    expect((await other.contents()).capsules).toMatchObject([
      { title: 'Lake' }
    ]);
  });

  test('limits count code points, and extra fields set nothing', async () => {
    const other = await openPhone();
    const texts = { title: '🎈'.repeat(80), body: '🎈'.repeat(20_000) };
    await other.restore(
      fileOf(
        oneOfEach({
          capsule: { ...texts, hasText: false },
          attachment: { file: '../escape' }
        })
      )
    );
    expect((await other.contents()).capsules).toMatchObject([
      { ...texts, hasText: true }
    ]);
    expect(other.filesIn().join()).not.toMatch(/escape|00000000-/);
  });
});
