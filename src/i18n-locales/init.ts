// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import en from './en';
import es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, es: { translation: es } };

/** Speaks the first of the owner's languages that has a catalogue. */
export function createI18n(languages: string[]): i18n {
  const instance = createInstance({
    resources,
    // The whole tag, so that dates and numbers follow the region too.
    lng:
      languages.find(tag =>
        Object.hasOwn(resources, tag.split('-')[0] ?? '')
      ) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Nothing is ever rendered as HTML.
    interpolation: { escapeValue: false }
  });
  void instance.init();
  // i18next's own makes and keeps a native formatter for every new value, which
  // under a letter's counter is two for each keystroke.
  const numbers = new Intl.NumberFormat(instance.language);
  instance.services.formatter?.add('number', value => numbers.format(value));
  return instance;
}
