import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '~/common/ui';
import { useDeleteCapsule } from '../hooks/useDeleteCapsule';
import { useExportCapsule } from '../hooks/useExportCapsule';
import type { Capsule } from '../lib/capsules/capsules';

/** The foot of a capsule's own screens, locked or opened. */
export default function ExportOrDelete({
  capsule
}: {
  capsule: Capsule;
}): ReactElement {
  const { t } = useTranslation();
  const exportCapsule = useExportCapsule();
  const deleteCapsule = useDeleteCapsule();
  return (
    <ButtonRow>
      <Button
        mode="tinted"
        icon="export-variant"
        label={t('backup.export.action')}

        onPress={() => exportCapsule(capsule)}
      />
      <Button
        mode="warning"
        icon="trash-can-outline"
        label={t('common.delete')}

        onPress={() => deleteCapsule(capsule)}
      />
    </ButtonRow>
  );
}
