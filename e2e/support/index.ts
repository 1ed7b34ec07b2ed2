// Browser tests import `test` and `expect` from here, and get a `phone`:
//
//   test('a tapped alert opens its capsule', async ({ page, phone }) => {
//     await phone.start({ os: 'android', premium: true, samples: 'month' });
//     await phone.pickFiles(page.getByRole('button', { name: 'Library' }), [
//       png({ colour: [200, 80, 0] }),
//       await video(page)
//     ]);
//     await phone.background();
//     await phone.pass(2 * MINUTE);
//     await phone.tapAlert();
//     await phone.expectAccessible();
//   });
//
// `start` takes any of the handset's state (dev/handset/handset.ts), a `Setup`
// (dev/browser/storage.ts) and `now`. The clock starts at NOW, a Wednesday at
// 10:00 in New York, and runs. phone.ts has every method. `await newPhone()`
// gives a second, empty phone with a `page` of its own. For Spanish or another
// size: `test.use({ locale: 'es-ES', viewport: { width: 320, height: 568 } })`.
//
// A test fails on any page error, and on any request to another machine.
//
// A run exports the app first. To skip that, keep `npm run dev -- --port 8081`
// running and set AMBERPOST_URL=http://localhost:8081.
import { test as base, type BrowserContext, expect } from '@playwright/test';
import { watchForFaults } from './faults';
import { Phone } from './phone';

export { expect };
export { jpeg, png, sparseFile, video } from './media';
export { DAY, HOUR, MINUTE, NOW, type Phone, SECOND } from './phone';

export const test = base.extend<{
  faults: string[];
  phone: Phone;
  newPhone: () => Promise<Phone>;
}>({
  faults: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      watchForFaults(context, faults);
      await provide(faults);
      expect(faults, 'page errors and outside requests').toEqual([]);
    },
    { auto: true }
  ],

  phone: ({ page }, provide) =>
    provide(new Phone(page, process.env.AMBERPOST_URL!)),

  newPhone: async ({ browser, faults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchForFaults(context, faults);
      return new Phone(await context.newPage(), process.env.AMBERPOST_URL!);
    });
    await Promise.all(contexts.map(context => context.close()));
  }
});
