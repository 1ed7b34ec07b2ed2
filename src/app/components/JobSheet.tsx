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
  // Whole percents, so that a job of any size redraws a hundred times at most.
  const [percent, setPercent] = useState(0);
  useImperativeHandle(ref, () => ({
    showProgress: share => setPercent(Math.floor(share * 100))
  }));
  return (
    <Sheet
      compact
      title={title}
      icon="timer-sand"
      actions={
        <Button mode="tinted" label={t('common.cancel')} onPress={onCancel} />
      }
    >
      <ProgressRing share={percent / 100} label={title} />
      <Text variant="secondary" tone="muted" className="text-center">
        {t('common.keepOpen')}
      </Text>
    </Sheet>
  );
}
