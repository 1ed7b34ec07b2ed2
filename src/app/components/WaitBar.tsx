import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Look, ProgressBar } from '~/common/ui';
import { useNow } from '../hooks/useNow';
import { waitProgress } from '../lib/time/countdown';

/** How much of a wait has passed. It redraws once for each percent. */
function WaitBar({
  from,
  until,
  hue
}: Pick<Look, 'hue'> & { from: number; until: number }): ReactElement {
  const { t } = useTranslation();
  const percent = useNow(now =>
    Math.floor(waitProgress(from, until, now) * 100)
  );
  return (
    <ProgressBar
      share={percent / 100}
      hue={hue}
      label={t('capsule.waitProgress')}
    />
  );
}

export default memo(WaitBar);
