import {
  expectSealed,
  fillCapsule,
  pressSeal,
  startCapsule
} from './flows/compose';
import { createGuide, TOUR } from './flows/tour';
import { expect, test } from './support';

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
