import { damageText } from '~/app/components/backup/damageText';
import { createI18n } from '~/i18n-locales/init';

const TITLES = [
  '{{part}} {{date}} {{title}}',
  '{{- part}} {{count, number}}',
  '$t(common.delete)',
  '$t(common.delete, {"count": {{part}} })',
  "$& $' $$ $1",
  '<b>Tom & Jo/e</b>'
];

test.each(['en', 'es'])('a title stays text inside a message in %s', tag => {
  const { t } = createI18n([tag]);
  const messages = title => [
    t('capsule.delete', { returnObjects: true, title }).message,
    t('traveler.delete', { returnObjects: true, title }).message,
    t('opener.early.message', { title, date: 'May 1', distance: 'a year' }),
    damageText(t, null, { title, part: 'body' })
  ];
  for (const title of TITLES) {
    expect(messages(title)).toEqual(
      messages('Lake').map(message => message.split('Lake').join(title))
    );
  }
});
