import { getLocales } from 'expo-localization';
import en from '~/i18n-locales/app.en.json';
import es from '~/i18n-locales/app.es.json';

const TEXTS = new Map<string | null, typeof en>(Object.entries({ en, es }));

/** What the phone's own dialogs and settings say for the app. */
export const systemTexts = (): typeof en =>
  getLocales()
    .map(({ languageCode }) => TEXTS.get(languageCode))
    .find(Boolean) ?? en;
