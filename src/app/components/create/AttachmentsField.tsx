import { type ReactElement, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText, Field, useConfirm } from '~/common/ui';
import type { Attaching } from '../../hooks/useAttaching';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { type Draft, removeFromDraft } from '../../lib/drafts/draft';
import AttachmentPreviews from './AttachmentPreviews';
import AttachmentSources from './AttachmentSources';
import WaitingCard from './WaitingCard';

export default function AttachmentsField({
  draft,
  attaching,
  beforeAdding
}: {
  draft: Draft;
  attaching: Attaching;
  /** Runs before a prompt or picker, beneath which Android may kill the app. */
  beforeAdding: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const confirm = useConfirm();
  // A batch arrives in one update. Input can interrupt a deferred render.
  const attachments = useDeferredValue(draft.attachments);
  const refusals = attaching.refused.map(({ failure }) => failure);

  const removeIfSure = useCallback(
    (name: string, remove: () => Promise<void>) =>
      attempt(async () => {
        const confirmed = await confirm({
          title: t('create.attach.removeTitle'),
          icon: 'trash-can-outline',
          message: t('create.attach.removeMessage', { name }),
          confirmLabel: t('create.attach.removeConfirm'),
          destructive: true
        });
        if (confirmed) await remove();
      }),
    [attempt, confirm, t]
  );
  const handleRemove = useCallback(
    (id: string, name: string) =>
      removeIfSure(name, () => removeFromDraft(journal, id)),
    [journal, removeIfSure]
  );

  return (
    <Field label={t('create.attach.label')}>
      <AttachmentPreviews attachments={attachments} onRemove={handleRemove} />
      <AttachmentSources
        busy={attaching.source}
        onAdd={(source, obtain) =>
          attempt(() =>
            attaching.add(draft.id, source, () => beforeAdding().then(obtain))
          )
        }
      />
      {[...new Set(refusals)].map(failure => (
        <ErrorText
          key={failure}
          message={t('create.attach.refused', {
            count: refusals.filter(other => other === failure).length,
            reason: t(`failures.${failure}`)
          })}
        />
      ))}
      {attaching.waiting.map(item => (
        <WaitingCard
          key={item.media.uri}
          item={item}
          onRetry={() => attempt(() => attaching.retry(draft.id))}
          onRemove={name => removeIfSure(name, () => attaching.drop(item))}
        />
      ))}
    </Field>
  );
}
