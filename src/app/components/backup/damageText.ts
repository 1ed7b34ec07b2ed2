import type { TFunction } from 'i18next';
import type { Format } from '~/i18n-locales/format';
import type { Damage } from '../../lib/backup/damage';

/** Names a damaged part by what the owner knows its record by. */
export const damageText = (
  t: TFunction,
  format: Format,
  { kind, title, part, createdAt }: Damage
): string =>
  t('backup.damage.line', {
    record:
      title === null
        ? t(`backup.damage.untitled.${kind}`, { date: format.date(createdAt) })
        : t('backup.damage.titled', { title }),
    part: t(`backup.damage.parts.${part}`)
  });
