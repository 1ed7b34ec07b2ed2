import { failureCode } from '~/app/lib/failure';
import { createFormat } from '~/i18n-locales/format';
import { createI18n } from '~/i18n-locales/init';

export const i18n = createI18n([...navigator.languages]);

export const { t } = i18n;

const { hour12 } = new Intl.DateTimeFormat(i18n.language, {
  hour: 'numeric'
}).resolvedOptions();

export const format = createFormat(i18n, !hour12);

export function explain(error: unknown): string {
  const code = failureCode(error);
  return t(code === 'archiveNewer' ? 'opener.newer' : `failures.${code}`);
}
