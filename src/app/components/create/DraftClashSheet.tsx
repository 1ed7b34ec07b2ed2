import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '~/common/ui';
import type { Draft } from '../../lib/drafts/draft';
import DraftSummary from './DraftSummary';

export type DraftChoice = 'resume' | 'startOver';

export default function DraftClashSheet({
  draft,
  onChoose
}: {
  draft: Draft;
  onChoose: (choice: DraftChoice) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('create.clash.title')}
      icon="email-edit-outline"
      actions={
        <>
          <Button
            mode="warning"
            label={t('create.clash.startOver')}
            onPress={() => onChoose('startOver')}
          />
          <Button
            label={t('create.draft.resume')}
            onPress={() => onChoose('resume')}
          />
        </>
      }
    >
      <Text tone="muted">{t('create.clash.message')}</Text>
      <DraftSummary draft={draft} />
    </Sheet>
  );
}
