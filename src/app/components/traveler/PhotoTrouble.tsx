import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '~/common/ui';
import type { FailureCode } from '../../lib/failure';
import type { PhotoRole } from '../../lib/traveler/kinds';

export default function PhotoTrouble({
  of,
  failure
}: {
  of: PhotoRole;
  failure: FailureCode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="py-0">
      <EmptyState
        icon="image-broken-variant"
        title={t(`traveler.photo.trouble.${of}`)}
        hint={t(
          failure === 'damaged' || failure === 'notAPicture'
            ? 'traveler.photo.troubleHint'
            : `failures.${failure}`
        )}
      />
    </Card>
  );
}
