import fs from 'node:fs';
import { writeOpenerFile } from '~/app/lib/backup/openerFile';
import shipped from '../../assets/generated/opener.json';
import { createPhone } from '../support/phone';

test('the app writes out the whole opener page, and can remove it', async () => {
  const phone = createPhone();
  const file = await writeOpenerFile(phone.services);
  expect(file.uri).toMatch(/\/Amberpost-opener\.html$/);
  const page = fs.readFileSync(file.uri, 'utf8');
  expect(page.slice(0, 300)).toMatch(/^<!doctype html>.*default-src 'none'/s);
  expect(page.slice(-50)).toMatch(/<\/script>\s*<\/body>\s*<\/html>\n$/);
  await file.remove();
  expect(phone.filesIn()).toEqual([]);
});

test('the page is ASCII, which Hermes stores in one byte a letter', () => {
  expect(Buffer.byteLength(shipped)).toBe(shipped.length);
  // `import { z }` in the reader would add all of zod: 370 kB.
  expect(shipped.length).toBeLessThan(900_000);
});
