import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/common/ui';
import CapsuleForm from '../components/create/CapsuleForm';
import Pending from '../components/Pending';
import { useAttaching } from '../hooks/useAttaching';
import { useRecords } from '../hooks/useRecords';
import { type Draft, loadDraft } from '../lib/drafts/draft';

export default function ComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const attaching = useAttaching();
  const { data, failure, retry } = useRecords(loadDraft, 'draft');
  // Neither a failed read nor sealing takes the form away from its owner.
  const [draft, setDraft] = useState<Draft>();
  if (data && data !== draft) setDraft(data);

  if (draft) {
    return <CapsuleForm key={draft.id} draft={draft} attaching={attaching} />;
  }
  return (
    <Screen title={t('create.form.heading')}>
      <Pending failure={data === null ? 'notFound' : failure} retry={retry} />
    </Screen>
  );
}
