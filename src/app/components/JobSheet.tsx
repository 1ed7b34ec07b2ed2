import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useState
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressRing, Sheet, Text } from '~/common/ui';

export interface JobDisplay {
  showProgress(share: number): void;
}

/** Holds the progress state, so that an update does not re-render the sheet. */
function JobProgress({
  ref,
  label
}: {
  ref: Ref<JobDisplay>;
  label: string;
}): ReactElement {
  // Whole percents, so that a job of any size re-renders at most 100 times.
  const [percent, setPercent] = useState(0);
  useImperativeHandle(ref, () => ({
    showProgress: share => setPercent(Math.floor(share * 100))
  }));
  return <ProgressRing share={percent / 100} label={label} />;
}

export default function JobSheet({
  ref,
  title,
  onCancel
}: {
  ref: Ref<JobDisplay>;
  title: string;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      compact
      title={title}
      icon="timer-sand"
      actions={
        <Button mode="tinted" label={t('common.cancel')} onPress={onCancel} />
      }
    >
      <JobProgress ref={ref} label={title} />
      <Text variant="secondary" tone="muted" className="text-center">
        {t('common.keepOpen')}
      </Text>
    </Sheet>
  );
}
