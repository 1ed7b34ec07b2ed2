import { createI18n } from '~/i18n-locales/init';

test.each([
  ['en-US', '12,345 / 20,000'],
  ['es-ES', '12.345 / 20.000']
])('in %s, a new number needs no new formatter', (language, text) => {
  const { t } = createI18n([language]);
  const made = jest.spyOn(Intl, 'NumberFormat');
  expect(t('common.length', { length: 12_345, max: 20_000 })).toBe(text);
  expect(made).not.toHaveBeenCalled();
  made.mockRestore();
});
