import fs from 'node:fs';
import fc from 'fast-check';
import { shareUnlockEvent } from '~/app/lib/calendar/unlockEvent';
import { listAttachments } from '~/app/lib/capsules/attachments';
import { findCapsule } from '~/app/lib/capsules/capsules';
import { MAX_PASSAGE_LENGTH, toPassages } from '~/app/lib/capsules/passages';
import { replyTitle } from '~/app/lib/capsules/reply';
import { revealCapsule } from '~/app/lib/capsules/reveal';
import { makeDisplayCopy, queueDisplayCopy } from '~/app/lib/media/displayCopy';
import {
  createPhone,
  DAY,
  MINUTE,
  photoBytes,
  sealCapsule,
  START
} from '../support/phone';
import { times } from '../support/stock';

async function sealed(pick = () => [], changes = {}) {
  const phone = createPhone();
  const journal = await phone.open();
  const id = await sealCapsule(journal, changes, pick(phone));
  return { phone, journal, id, files: await listAttachments(journal, id) };
}

describe('revealing', () => {
  test('only the first opening writes, and none reads an attachment', async () => {
    const { phone, journal, id } = await sealed(phone => [phone.pick('video')]);
    phone.pass(8 * DAY);
    const write = jest.spyOn(journal, 'write');
    const open = jest.spyOn(phone.services.files, 'open');
    const capsule = { openedAt: START + 8 * DAY, openedEarly: false };

    for (const firstOpening of [true, false]) {
      expect(await revealCapsule(journal, id, { early: false })).toMatchObject({
        capsule,
        body: 'Remember the lake.',
        attachments: [{ kind: 'video' }],
        firstOpening
      });
      phone.pass(DAY);
    }
    expect(write).toHaveBeenCalledTimes(1);
    expect(open).not.toHaveBeenCalled();
  });

  test('a yes to Open early that comes after the date flags nothing', async () => {
    const { phone, journal, id } = await sealed();
    await expect(revealCapsule(journal, id, { early: false })).rejects.toThrow(
      'stillLocked'
    );
    phone.pass(7 * DAY);
    const { capsule } = await revealCapsule(journal, id, { early: true });
    expect(capsule.openedEarly).toBe(false);
  });

  test.each([
    ['Lake', 'Re: Lake'],
    ['Re: Lake', 'Re: Lake'],
    ['🌊'.repeat(76), `Re: ${'🌊'.repeat(76)}`],
    ['a'.repeat(77), 'a'.repeat(77)],
    [null, '']
  ])('Write back suggests a title that fits (%#)', (title, expected) => {
    expect(replyTitle('Re:', title)).toBe(expected);
  });
});

describe('setting a letter', () => {
  const texts = body => toPassages(body).map(({ text }) => text);

  test('each line takes the direction of its first letter, or of the line above', () => {
    expect(
      toPassages('Dear me,\r\n\r\nhello.\n\n1. שלום, Dana\n🎉\n«مرحبا»\n你好\n')
    ).toEqual([
      { direction: 'ltr', text: 'Dear me,\n\nhello.' },
      { direction: 'rtl', text: '\n1. שלום, Dana\n🎉\n«مرحبا»' },
      { direction: 'ltr', text: '你好' }
    ]);
  });

  test('the passages, one under another, are the letter', () => {
    const lines = fc
      .tuple(fc.constantFrom('Lake. ', 'שלום ', '湖。', '👩🏽‍🚀', ''), fc.nat(150))
      .map(([word, count]) => word.repeat(count));
    fc.assert(
      fc.property(fc.array(lines, { maxLength: 19, size: 'max' }), all => {
        const body = all.join('\n');
        expect(texts(body).join('\n')).toBe(body.trim());
      }),
      { seed: 7, numRuns: 200 }
    );
  });

  test.each([
    'A whole sentence. ',
    'word ',
    '湖のほとりで。',
    '👩🏽‍🚀',
    'e\u0301',
    '🇪🇸'
  ])('one endless line of “%s” is cut only between them', unit => {
    const body = unit.repeat(20_000 / [...unit].length).trimEnd();
    const parts = texts(body);
    expect(parts.join('')).toBe(body);
    for (const part of parts) {
      expect(part.startsWith(unit.trimEnd())).toBe(true);
      expect([...part].length).toBeLessThanOrEqual(MAX_PASSAGE_LENGTH);
    }
  });
});

describe('plain copies', () => {
  test('one that is cancelled halfway leaves nothing', async () => {
    const { phone, journal, files } = await sealed(phone => [
      phone.pick('video', photoBytes(3_000_000))
    ]);
    const controller = new AbortController();
    const job = {
      signal: controller.signal,
      onProgress: () => controller.abort()
    };
    await expect(makeDisplayCopy(journal, files[0], job)).rejects.toThrow(
      'cancelled'
    );
    expect(phone.filesIn('cache')).toEqual([]);
  });

  test('photos wait their turn, an urgent one overtakes, and one no longer wanted is never read', async () => {
    const { phone, journal, files } = await sealed(phone =>
      times(8, () => phone.pick())
    );
    const open = jest.spyOn(phone.services.files, 'open');
    const leases = files.map(() => new AbortController());
    const copies = files.map((file, index) =>
      queueDisplayCopy(journal, file, {
        signal: leases[index].signal,
        urgent: index === 7
      })
    );
    leases[5].abort();
    await Promise.allSettled(copies);
    const order = open.mock.calls.map(([uri]) =>
      files.findIndex(({ file }) => uri.endsWith(file))
    );
    expect(order).toEqual([0, 1, 2, 7, 3, 4, 6]);
  });
});

test('the calendar event holds the date and nothing that the owner wrote', async () => {
  const unlockAt = Date.parse('2035-03-14T09:29:59.001Z');
  const { phone, journal, id } = await sealed(undefined, {
    unlockAt,
    category: 'family'
  });
  const shared = [];
  phone.services.sharing.shareFile = async (uri, mime) => {
    shared.push({
      uri,
      mime,
      lines: fs.readFileSync(uri, 'utf8').split('\r\n')
    });
    return { stillNeeded: false };
  };
  const share = async () =>
    shareUnlockEvent(phone.services, await findCapsule(journal, id), {
      title: 'It is ready',
      description: 'Open it, then read'
    });
  await share();
  phone.pass(MINUTE);
  await share();

  const [{ uri, mime, lines }] = shared;
  expect([uri.split('/').at(-1), mime]).toEqual([
    'Amberpost.ics',
    'text/calendar'
  ]);
  expect(lines).toEqual(
    expect.arrayContaining([
      `UID:${id}`,
      'DTSTART:20350314T093000Z',
      'TRIGGER;VALUE=DATE-TIME:20350314T093000Z',
      'SUMMARY:It is ready',
      'DESCRIPTION:Open it\\, then read'
    ])
  );
  expect(lines.join()).not.toMatch(/later|lake|family/i);
  const [earlier, later] = shared.map(({ lines }) =>
    Number(/SEQUENCE:(\d+)/.exec(lines.join())[1])
  );
  expect(later).toBeGreaterThan(earlier);
  expect(phone.filesIn('cache')).toEqual([]);
});
