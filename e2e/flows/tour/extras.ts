import { png } from '../../support';
import { LONG_TITLES } from './capsules';
import type { Guide } from './guide';

export async function traveler(guide: Guide) {
  const { phone, t, find, button, stop, sheet, tap, back } = guide;
  await guide.start({ samples: 'month', os: 'ios' });
  await guide.tab('more.title');
  await tap('traveler.title');
  await stop('Time Traveler', 'traveler.add');
  await find('button', 'Basil on the windowsill').click();
  await stop('complete project', find('slider', t('traveler.compare.label')));
  await tap('traveler.align.title');
  await sheet('Line up', 'traveler.align.title');
  await tap('common.share');
  await find('img', t('traveler.share.preview')).waitFor();
  await sheet('Share picture', 'traveler.share.title');
  await tap('traveler.delete.title');
  await sheet('Delete project', 'traveler.delete.title');
  await back();

  await tap('traveler.add');
  await tap('traveler.form.start');
  await stop('new project with errors', 'failures.photoMissing');
  await guide.type('traveler.form.title', LONG_TITLES.unbroken);
  await phone.pickFiles(button('traveler.photo.choose'), [png()]);
  await tap('common.back');
  await sheet('leaving a form', 'common.leave.title');
  await tap('traveler.form.start');
  await stop('project in progress', 'traveler.photo.addAfter');
  await tap('traveler.photo.addAfter');
  await sheet('After photo', 'traveler.photos.after');
}

export async function predictions(guide: Guide) {
  const { t, stop, sheet, tab, tap } = guide;
  await guide.start({ samples: 'fiveYears' });
  await tab('more.title');
  await tap('predictions.title');
  await stop('To Judge', 'predictions.outcomes.didntHappen');
  await tab('predictions.tabs.locked');
  await stop('Locked', guide.page.getByRole('timer').first());
  await tap('predictions.delete.title');
  await sheet('Delete prediction', 'predictions.delete.title');
  await tab('predictions.tabs.judged');
  await stop('Judged', 'predictions.accuracy.byCategory');
  await tap('common.about', { topic: t('predictions.accuracy.byConfidence') });
  await sheet('about confidence', 'predictions.accuracy.byConfidence');
  await tap('predictions.change.title');
  await sheet('Change verdict', 'predictions.change.title');
  await tap('predictions.add');
  await tap('predictions.form.seal');
  await stop('new prediction with an error', 'failures.statementEmpty');
}
