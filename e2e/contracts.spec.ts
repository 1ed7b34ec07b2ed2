// The contracts of the stand-ins that exist only in a browser. Jest runs the
// same checks on the other stand-ins and on the device adapters.
import { readFile } from 'node:fs/promises';
import { buildSync } from 'esbuild';
import { contracts } from '../test/contracts';
import { expect, test } from './support';

const IN_BROWSER = [
  'biometrics',
  'ciphers',
  'files',
  'media',
  'recorder',
  'sharing',
  'voicePlayer'
];
const BUTTONS = { success: 'Recognise', failed: 'Fail', cancelled: 'Cancel' };

/** Answered by the test itself. Storage and the microphone need an origin. */
const EMPTY_PAGE = 'http://localhost/contracts';

const bundle = path =>
  buildSync({
    entryPoints: [require.resolve(path)],
    bundle: true,
    jsx: 'automatic',
    write: false
  }).outputFiles[0].text;

let script, worker;
test.beforeAll(() => {
  script = bundle('../test/contracts/inPage');
  worker = bundle('../dev/browser/writing.worker');
});

test.beforeEach(async ({ page, phone }) => {
  let choice = [];
  const received = [];
  page.on('filechooser', chooser =>
    chooser.setFiles(
      choice.map(({ name, mime, content }) => ({
        name,
        mimeType: mime,
        buffer: Buffer.from(content)
      }))
    )
  );
  page.on('download', async download => {
    const content = await readFile(await download.path(), 'utf8');
    received.push({ name: download.suggestedFilename(), content });
  });
  await page.exposeFunction('choose', files => (choice = files));
  await page.exposeFunction('received', () => received);
  let answering = Promise.resolve();
  await page.exposeFunction('answerBiometrics', async verdict => {
    await answering;
    answering = phone.answerPrompt(BUTTONS[verdict]);
  });
  await page.route('**/*', route =>
    route.fulfill({ contentType: 'text/html' })
  );
  await page.route('**/writing.worker', route =>
    route.fulfill({ contentType: 'text/javascript', body: worker })
  );
  await page.goto(EMPTY_PAGE);
  await page.addScriptTag({ content: script });
});

for (const name of IN_BROWSER) {
  for (const title of Object.keys(contracts[name])) {
    test(`the ${name} stand-in ${title}`, async ({ page }) => {
      const expectations = await page.evaluate(
        check => window.runCheck(...check),
        [name, title]
      );
      expect(expectations).not.toEqual([]);
      for (const { actual, matcher, expected } of expectations) {
        expect(actual)[matcher](...expected);
      }
    });
  }
}
