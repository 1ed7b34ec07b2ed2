import { DAY, expect, png, video } from '../../support';
import type { Guide } from './guide';

export const LONG_TITLES = {
  sentence:
    'Everything that I want you to remember about the summer we moved across the sea.',
  unbroken: 'Wow'.padEnd(80, 'w'),
  rightToLeft: 'رسالة إلى نفسي في المستقبل، بعد خمس سنوات من هذا اليوم الجميل!',
  emoji: '🎂👨‍👩‍👧‍👦🏳️‍🌈🇪🇸'.repeat(5)
};

export async function writing(guide: Guide) {
  const { phone, page, t, button, stop, sheet, tap, type } = guide;
  await guide.start({ os: 'android' });
  await guide.tab('create.title');
  await tap('create.blank.name');
  await stop('blank form', 'create.attach.label');
  await tap('create.form.seal');
  await stop('form with errors', 'failures.contentMissing');
  await type('create.form.title', LONG_TITLES.sentence);
  await type('create.form.letter', LONG_TITLES.rightToLeft);
  await guide.back();
  await stop('Create with a draft', 'create.draft.resume');
  await tap('create.draft.discard');
  await sheet('Discard draft', 'create.draft.discardTitle');
  await tap('create.templates.gratitudeSnapshot.name');
  await sheet('draft clash', 'create.clash.title', 'create.clash.startOver');
  await stop('ritual form', 'create.templates.gratitudeSnapshot.more');

  await tap('create.attach.sources.camera');
  await sheet('Camera', 'camera.title');
  await tap('create.attach.sources.microphone');
  await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
  await sheet('voice recorder', 'camera.voice.title', 'camera.shutter.stop');
  const library = button('create.attach.sources.photos');
  await phone.pickFiles(library, [png(), await video(page, { seconds: 1 })]);
  const remove = button('create.attach.remove', { name: t('media.video') });
  await remove.click();
  await sheet('Remove attachment', 'create.attach.removeTitle');
  await stop('form with attachments', remove);

  const large = png();
  large.buffer = Buffer.concat([large.buffer], 2_000_000);
  await phone.set({ freeBytes: 3_000_000 });
  await phone.pickFiles(library, [large]);
  await guide.text('create.attach.waiting').scrollIntoViewIfNeeded();
  await phone.background();
  await phone.set({ permissions: { camera: 'denied', microphone: 'denied' } });
  await phone.foreground();
  await stop('form with no space or access', 'camera.denied.camera');
  await tap('common.back');
  await sheet('leaving the form', 'create.leave.title', 'create.leave.stay');
  await phone.set({ freeBytes: null });
  await tap('create.form.seal');
  await sheet('exact alarms', 'create.exactAlarms.title');

  await phone.pass(31 * DAY);
  await tap('timeline.tiles.open');
  await stop('Reveal with media', 'reveal.writeBack');
  await guide.back();
  await stop('Timeline with all opened', 'timeline.allOpened.title');
}

export async function collection(guide: Guide) {
  const { page, t, find, stop, sheet, search, tab, tap, back } = guide;
  await guide.start({ samples: 'fiveYears' });
  await stop('Timeline', 'timeline.sections.missed');
  await tab('dashboard.title');
  await stop('Dashboard', 'dashboard.next');
  await tap('common.about', { topic: t('dashboard.streaks.title') });
  await sheet('about streaks', 'dashboard.streaks.title');

  await tab('capsules.title');
  await stop('Capsules', 'capsules.filters.title');
  await tap('capsules.sort.current', {
    order: t('capsules.sort.names.newest')
  });
  await sheet('Sort', 'capsules.sort.title');
  await tap('capsules.filters.title');
  await find('checkbox', t('capsule.categories.family')).click();
  await sheet('Filters', 'capsules.filters.title', 'common.done');
  await search('vinegar');
  await stop('a match', find('button', 'Grandma Rosa’s lentil soup'));
  await search('zebra');
  await stop('no matches', 'capsules.noMatches.title');
  await tap('capsules.filters.clear');

  await search('Nico, when');
  const locked = find('button', 'For Nico, when he turns ten');
  await locked.click({ delay: 900 });
  await sheet('capsule menu', 'capsules.menu');
  await locked.click();
  await stop('Locked Detail', 'locked.inside');
  await tap('locked.early.title');
  await sheet('Open early', 'locked.early.title');
  await tap('locked.postpone.title');
  await sheet('Change unlock date', 'locked.postpone.title');
  await tap('common.delete');
  await sheet('Delete capsule', 'capsule.delete.title');
  await back();

  await search('thirty');
  await find('button', 'Open when you are thirty').click();
  await stop('Reveal', 'reveal.writeBack');
  await tap('media.photoOf', { number: 1, total: 4 });
  await stop('photo viewer', page.getByRole('dialog').last());
}

export async function longTitles(guide: Guide) {
  const { phone, find, stop, sheet, tab, tap, type, back } = guide;
  await guide.start({ os: 'ios' });
  for (const title of Object.values(LONG_TITLES)) {
    await tab('create.title');
    await tap('create.blank.name');
    await type('create.form.title', title);
    await type('create.form.letter', Object.values(LONG_TITLES).join('\n\n'));
    await tap('create.form.seal');
  }
  await stop('Timeline', find('heading', guide.t('timeline.sections.later')));
  await guide.search('wow');
  await find('button', LONG_TITLES.unbroken).click();
  await stop('Locked Detail', 'locked.inside');
  await tap('common.delete');
  await sheet('Delete capsule', 'capsule.delete.title');
  await phone.pass(400 * DAY);
  await stop('Locked Detail, once due', 'locked.waitOver');
  await back();
  await guide.search('رسالة');
  await find('button', LONG_TITLES.rightToLeft).click();
  await stop('Reveal', 'reveal.writeBack');
  await back();
  await tab('timeline.title');
  await stop('Timeline, once due', 'timeline.sections.missed');
}

export async function visitSealingScene(guide: Guide) {
  await guide.start({ os: 'ios' });
  await guide.tab('create.title');
  await guide.tap('create.blank.name');
  await guide.type('create.form.title', 'Title');
  await guide.type('create.form.letter', 'Letter');
  await guide.page.evaluate(() => {
    // Drops the timer that closes the scene: STILL_END in SealingScene.tsx.
    const SCENE_DURATION_MS = 600;
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) =>
      delayMs === SCENE_DURATION_MS ? 0 : setTimeout(callback, delayMs);
  });
  await guide.tap('create.form.seal');
  const scene = guide.find('dialog', guide.t('create.sealed.title'));
  await guide.stop('sealing scene', scene);
  await expect(scene).toBeVisible();
}
