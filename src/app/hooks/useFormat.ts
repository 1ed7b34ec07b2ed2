import { useProvided } from '~/common/ui';
import type { Format } from '~/i18n-locales/format';
import { LocaleContext } from '../contexts/LocaleContext';

export const useFormat = (): Format => useProvided(LocaleContext);
