import { PROJECT_TYPES } from '~/app/lib/traveler/kinds';
import {
  expectSealed,
  fillCapsule,
  pressSeal,
  startCapsule
} from './flows/compose';
import { createGuide, TOUR } from './flows/tour';
import { expect, test } from './support';
import { findClippedPlaceholders } from './support/layout';

const PHONES = {
  'a small Android phone, in Spanish, with doubled text': {
    viewport: { width: 320, height: 568 },
    locale: 'es-ES',
    handset: { os: 'android', textScale: 2 }
  },
  'a large iPhone': {
    viewport: { width: 430, height: 932 },
    locale: 'en-US',
    handset: {}
  },
  'a tablet, with doubled text': {
    viewport: { width: 820, height: 1180 },
    locale: 'en-GB',
    handset: { textScale: 2 }
  }
} as const;

for (const [name, { handset, ...context }] of Object.entries(PHONES)) {
  test.describe(`on ${name}`, () => {
    test.use({ ...context, contextOptions: { reducedMotion: 'reduce' } });

    for (const [leg, walk] of Object.entries(TOUR)) {
      test(`${leg} is accessible and fits`, ({ phone }) =>
        walk(
          createGuide(phone, {
            locale: context.locale,
            handset,
            onStop: stop => test.step(stop, () => phone.expectAccessible())
          })
        ));
    }
  });
}

for (const locale of ['en-US', 'es-ES']) {
  test.describe(`at 320 points with doubled text, in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    async function startGuide(phone) {
      const guide = createGuide(phone, { locale, onStop: async () => {} });
      await guide.start({ premium: true, textScale: 2 });
      return guide;
    }

    test('the capsule title placeholder fits', async ({ page, phone }) => {
      const guide = await startGuide(phone);
      await guide.tab('create.title');
      await guide.tap('create.blank.name');
      await page.getByPlaceholder(guide.t('create.form.titleHint')).waitFor();

      expect(await page.evaluate(findClippedPlaceholders)).toEqual([]);
    });

    test('every project title placeholder fits', async ({ page, phone }) => {
      const guide = await startGuide(phone);
      await guide.tab('more.title');
      await guide.tap('traveler.title');
      await guide.tap('traveler.add');

      for (const type of PROJECT_TYPES) {
        await guide.find('radio', guide.t(`traveler.types.${type}`)).click();
        await page
          .getByPlaceholder(guide.t(`traveler.form.examples.${type}`))
          .waitFor();
        expect(await page.evaluate(findClippedPlaceholders)).toEqual([]);
      }
    });
  });
}

test('no permission is asked before the first capsule is sealed', async ({
  phone
}) => {
  const permissions = async () => (await phone.state()).permissions;
  const unasked = {
    camera: 'undecided',
    microphone: 'undecided',
    notifications: 'undecided',
    photos: 'undecided'
  } as const;
  await TOUR.firstLaunch(
    createGuide(phone, {
      locale: 'en-US',
      handset: { permissions: unasked },
      onStop: async () => {}
    })
  );
  await startCapsule(phone);
  await fillCapsule(phone, { title: 'First words', letter: 'Hello.' });
  expect(await permissions()).toEqual(unasked);

  await pressSeal(phone);
  await expectSealed(phone);
  await expect
    .poll(permissions)
    .toEqual({ ...unasked, notifications: 'granted' });
});
