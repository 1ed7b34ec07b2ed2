import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge } from '~/common/ui';
import Notice, { Explanation } from '../components/Notice';

/** It never shows the error, whose text could quote the owner's. */
export default function CrashScreen({
  resetErrorBoundary
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      picture={<IconBadge hue="slate" icon="wrench-outline" size={88} />}
      title={t('recovery.crash.title')}
      actions={
        <Button
          label={t('recovery.crash.carryOn')}
          onPress={() => resetErrorBoundary()}
        />
      }
    >
      <Explanation text={t('recovery.crash.text')} />
    </Notice>
  );
}
