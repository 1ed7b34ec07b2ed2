import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  Text,
  useConfirm,
  useToast
} from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { useRecords } from '../../hooks/useRecords';
import { discardDraft, loadDraft } from '../../lib/drafts/draft';
import { COMPOSE } from '../../screens';
import DraftSummary from './DraftSummary';

/** The draft, once it holds something of the owner's. */
export default function DraftCard(): ReactElement | null {
  const { t } = useTranslation();
  const journal = useJournal();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { data: draft, retry: reload } = useRecords(loadDraft, 'draft');
  // Sealing ends the draft, as a change to the records.
  useEffect(() => journal.onChange('records', reload), [journal, reload]);

  const handleDiscard = (): Promise<void> =>
    attempt(async () => {
      const confirmed = await confirm({
        title: t('create.draft.discardTitle'),
        icon: 'trash-can-outline',
        message: t('create.draft.discardMessage'),
        confirmLabel: t('create.draft.discard'),
        destructive: true
      });
      if (!confirmed) return;
      await discardDraft(journal);
      toast(t('create.draft.discarded'));
    });

  if (!draft?.hasOwnContent) return null;
  return (
    <Card>
      <Text variant="label" tone="muted" level={2}>
        {t('create.draft.heading')}
      </Text>
      <DraftSummary draft={draft} />
      <ButtonRow>
        <Button
          mode="warning"
          label={t('create.draft.discard')}
          onPress={handleDiscard}
        />
        <Button
          label={t('create.draft.resume')}
          onPress={() => navigation.navigate(COMPOSE)}
        />
      </ButtonRow>
    </Card>
  );
}
