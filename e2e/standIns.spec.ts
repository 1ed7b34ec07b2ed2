// The browser's stand-ins, called as the app calls them.
import { createCipheriv, pbkdf2Sync } from 'node:crypto';
import { expect, jpeg, NOW, png, sparseFile, test, video } from './support';
import { leavesMachine } from './support/faults';

test('the ciphers agree with OpenSSL', async ({ page, phone }) => {
  await phone.start();
  const sealed = await page.evaluate(async () => {
    const { ciphers } = window.services;
    const bytes = (text: string) => new TextEncoder().encode(text);
    const params = {
      key: await ciphers.deriveKey(bytes('secret'), bytes('salt'), 1000),
      nonce: bytes('twelve bytes'),
      associatedData: bytes('place')
    };
    const message: number[] = [];
    await ciphers.encrypt(params, [bytes('Dear '), bytes('me')], {
      write: async output => void message.push(...output)
    });
    return message;
  });

  const key = pbkdf2Sync('secret', 'salt', 1000, 32, 'sha256');
  const cipher = createCipheriv('aes-256-gcm', key, 'twelve bytes');
  cipher.setAAD(Buffer.from('place'));
  expect(sealed).toEqual([
    ...cipher.update('Dear me'),
    ...cipher.final(),
    ...cipher.getAuthTag()
  ]);
});

test('rows, files and the clock survive a relaunch', async ({
  page,
  phone,
  newPhone
}) => {
  await phone.start({ premium: true });
  await page.evaluate(async () => {
    const { files, sql } = window.services;
    const writer = await files.create(`${files.documents}/notes/a`);
    await writer.write(new TextEncoder().encode('in a file'));
    await writer.close();
    const database = await sql.open('notes.db');
    await database.query("CREATE TABLE notes AS SELECT 'in a row' AS text");
  });
  await phone.relaunch();

  const rows = await page.evaluate(async () =>
    (await window.services.sql.open('notes.db')).query('SELECT * FROM notes')
  );
  expect(rows).toEqual([['in a row']]);
  const stored = await phone.storedBytes();
  expect([stored.includes('in a row'), stored.includes('in a file')]).toEqual([
    true,
    true
  ]);
  expect(new Date(await phone.now()).getUTCDate()).toBe(
    new Date(NOW).getUTCDate()
  );

  const other = await newPhone();
  await other.start();
  expect((await other.storedBytes()).includes('in a row')).toBe(false);
  expect(other.page.viewportSize()).toEqual(page.viewportSize());
});

test('picking pauses an Android app and gives files of its own', async ({
  page,
  phone
}) => {
  await phone.start({ os: 'android' });
  const pick = async (files: Parameters<typeof phone.pickFiles>[1]) => {
    let picked;
    await phone.pickFiles(async () => {
      picked = page.evaluate(async () => {
        const { files, media } = window.services;
        return Promise.all(
          (await media.pick('photosAndVideos')).map(async item => {
            const bytes = await files.size(item.uri);
            const url = await files.displayUri(item.uri, item.mime);
            await files.remove(item.uri);
            const gone = await fetch(url).catch(() => true);
            return [item.kind, bytes, item.durationSec !== null, gone];
          })
        );
      });
      await expect
        .poll(() => phone.state())
        .toMatchObject({ presence: 'background' });
    }, files);
    return picked;
  };

  const inputs = [png(), await jpeg(page), await video(page)];
  const [first, second, third] = inputs.map(({ buffer }) => buffer.length);
  expect(await pick(inputs)).toEqual([
    ['photo', first, false, true],
    ['photo', second, false, true],
    ['video', third, true, true]
  ]);
  expect(await pick([await sparseFile('long.mp4', 500_000_001)])).toEqual([
    ['video', 500_000_001, false, true]
  ]);
  expect(await pick([])).toEqual([]);
  expect((await phone.state()).presence).toBe('active');
});

test('a recording needs permission, ends on leaving, and seeks', async ({
  page,
  phone
}) => {
  await phone.start({ permissions: { microphone: 'denied' } });
  await expect(
    page.evaluate(() => window.services.recorder.start(600, () => {}))
  ).rejects.toThrow('microphone permission');

  await phone.set({ permissions: { microphone: 'granted' } });
  const status = await page.evaluate(async () => {
    const { files, recorder, voicePlayer } = window.services;
    let heard = false;
    const recording = await recorder.start(600, ({ seconds, level }) => {
      heard ||= level > 0;
      if (heard && seconds > 3) window.handset.set({ presence: 'background' });
    });
    const { uri, mime } = await recording.finished;
    const url = await files.displayUri(uri, mime);
    return new Promise(resolve => {
      const playback = voicePlayer.load(url, status => {
        if (status.playing) resolve(status);
      });
      playback.seek(1);
      playback.play();
    });
  });
  expect(status).toEqual({
    playing: true,
    seconds: expect.closeTo(1, 0),
    durationSec: expect.any(Number)
  });
});

test('a shared file arrives whole though the app removes it', async ({
  page,
  phone
}) => {
  await phone.start();
  const { name, bytes } = await phone.shared(() =>
    page.evaluate(async () => {
      const { files, sharing } = window.services;
      const uri = `${files.cache}/out/Año.bin`;
      const writer = await files.create(uri);
      await writer.write(new Uint8Array(3_000_000).fill(7));
      await writer.close();
      await sharing.shareFile(uri, 'application/octet-stream');
      await files.remove(uri);
    })
  );
  expect(name).toBe('Año.bin');
  expect(bytes.equals(Buffer.alloc(3_000_000, 7))).toBe(true);
});

test('the biometric prompt gives each verdict', async ({ page, phone }) => {
  await phone.start();
  const authenticate = () =>
    page.evaluate(() => window.services.biometrics.authenticate('Unlock'));

  for (const [answer, verdict] of [
    ['Recognise', 'success'],
    ['Fail', 'failed'],
    ['Cancel', 'cancelled'],
    ['Passcode', 'success']
  ] as const) {
    const answered = authenticate();
    await expect(phone.prompt).toContainText('Unlock');
    expect((await phone.state()).presence).toBe('inactive');
    await phone.answerPrompt(answer);
    expect(await answered).toBe(verdict);
  }

  await phone.set({ enrollment: 'passcode' });
  const answered = authenticate();
  await phone.prompt.getByLabel('Passcode').fill('0000');
  await expect(phone.prompt).toContainText('Wrong passcode');
  await phone.expectAccessible();
  await phone.background();
  expect(await answered).toBe('cancelled');
});

test('the guards see page errors and tell this machine from others', async ({
  page,
  phone,
  faults
}) => {
  await phone.start();
  await page.evaluate(() => void Promise.reject(new Error('Unhandled')));
  await expect.poll(() => faults).toHaveLength(1);
  expect(faults.pop()).toContain('Unhandled');

  expect(
    [page.url(), 'blob:http://localhost/1', 'https://example.invalid/'].map(
      leavesMachine
    )
  ).toEqual([false, false, true]);
});

test('each row keeps its own BLOB, in the order asked', async ({
  page,
  phone
}) => {
  await phone.start();
  const rows = await page.evaluate(async () => {
    const { query } = await window.services.sql.open('blobs.db');
    await query('CREATE TABLE items (n, data)');
    for (const n of [1, 3, 2]) {
      await query('INSERT INTO items VALUES (?, ?)', [n, Uint8Array.of(n, 0)]);
    }
    return query('SELECT n, n, data, ?, NULL FROM items ORDER BY n DESC', [
      'b'
    ]);
  });
  expect(rows).toEqual(
    [3, 2, 1].map(n => [n, n, Uint8Array.of(n, 0), 'b', null])
  );
});

test('a click passes through a toast to the Back button', async ({
  page,
  phone
}) => {
  await phone.start();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await phone.answerPrompt('Fail');
  await page.getByRole('alert').waitFor();

  // Without `force`, Playwright would wait for an intercepting toast to expire.
  await page
    .getByRole('button', { name: 'Back', exact: true })
    .click({ force: true });

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});
