import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollBody, Skeleton } from '~/common/ui';
import type { Loaded } from '../hooks/useLoaded';

/** A screen's body until its data is there: a skeleton, or what went wrong. */
export default function Pending({
  failure,
  retry
}: Omit<Loaded<unknown>, 'data'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      {failure ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.loadFailed')}
          hint={t(`failures.${failure}`)}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </ScrollBody>
  );
}
