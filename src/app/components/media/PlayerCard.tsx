import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ErrorText, Text } from '~/common/ui';
import type { Attachment } from '../../lib/capsules/attachments';
import type { FailureCode } from '../../lib/failure';

export interface PlayerProps {
  attachment: Attachment;
  /** Tells one of several apart, such as "Video 2". */
  name?: string;
  /** A button beside the name: Share, or Remove. */
  action?: ReactNode;
}

/** The card around a voice or video player. */
export default function PlayerCard({
  name,
  detail,
  action,
  failure,
  children
}: {
  name: string;
  detail: string;
  action: ReactNode;
  failure: FailureCode | 'unplayable' | null;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const message =
    failure === 'damaged' || failure === 'unplayable'
      ? t(`media.${failure}`, { name })
      : failure && t(`failures.${failure}`);
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="mono" tone="hint">
            {detail}
          </Text>
        </View>
        {action}
      </View>
      {failure !== 'damaged' && children}
      <ErrorText message={message ?? undefined} />
    </Card>
  );
}
