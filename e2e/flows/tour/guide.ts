import type { Locator } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { createI18n } from '~/i18n-locales/init';
import type { Phone } from '../../support';

type Start = NonNullable<Parameters<Phone['start']>[0]>;

/** A row's name goes on with its value and its hint. */
const named = (text: string) =>
  new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|[,.:] )`);

/** Finds its way through the app in any language, by the catalogue's names. */
export function createGuide(
  phone: Phone,
  {
    locale,
    handset,
    onStop
  }: {
    locale: string;
    handset?: Start;
    onStop: (name: string) => Promise<unknown>;
  }
) {
  const { page } = phone;
  const i18n = createI18n([locale]);
  const t = (key: ParseKeys, values = {}) => String(i18n.t(key, values));
  const find = (role: Parameters<Locator['getByRole']>[0], text: string) =>
    page
      .getByRole(role, { name: named(text) })
      .and(page.locator(':not([inert] *)'))
      .first();
  const button = (key: ParseKeys, values = {}) =>
    find('button', t(key, values));
  const text = (key: ParseKeys, values = {}) =>
    page.getByText(t(key, values)).filter({ visible: true }).last();

  /** Stops to look, once `sign` shows and nothing is loading. */
  const stop = async (name: string, sign: ParseKeys | Locator) => {
    await (typeof sign === 'string' ? text(sign) : sign).waitFor();
    await find('progressbar', t('common.loading')).waitFor({ state: 'hidden' });
    await onStop(name);
  };

  /** Presses a button of the top sheet, and waits for that sheet to leave. */
  const answer = async (key: ParseKeys = 'common.close') => {
    const control = await button(key).elementHandle();
    await control!.click();
    await control!.waitForElementState('hidden');
  };

  return {
    phone,
    page,
    t,
    find,
    button,
    text,
    stop,
    answer,
    start: (setup: Start = {}) => phone.start({ ...handset, ...setup }),
    tap: (key: ParseKeys, values = {}) => button(key, values).click(),
    tab: (key: ParseKeys) => find('tab', t(key)).click(),
    type: (key: ParseKeys, typed: string) =>
      find('textbox', t(key)).fill(typed),
    back: () => answer('common.back'),

    async search(words: string) {
      await find('tab', t('capsules.title')).click();
      await page.getByRole('searchbox').fill(words);
    },
    /** Stops at the sheet with this title, then leaves it by a button. */
    async sheet(name: string, title: ParseKeys, exit?: ParseKeys) {
      await stop(name, find('dialog', t(title)));
      await answer(exit);
    }
  };
}

export type Guide = ReturnType<typeof createGuide>;
