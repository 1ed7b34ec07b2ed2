import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ErrorText, IconButton, Tag, Text } from '~/common/ui';
import type { Unattached } from '../../lib/drafts/attaching';

/** An attachment that is in the form but not yet in the draft. */
export default function WaitingCard({
  item: { media, failure },
  onRetry,
  onRemove
}: {
  item: Unattached;
  onRetry: () => unknown;
  onRemove: (name: string) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const name = t(`media.${media.kind}`);
  return (
    <Card className="border border-danger">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong">{name}</Text>
          <Tag mode="danger" label={t('create.attach.waiting')} />
        </View>
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('create.attach.remove', { name })}
          onPress={() => onRemove(name)}
        />
      </View>
      <ErrorText
        message={t(
          failure === 'cancelled'
            ? 'create.attach.paused'
            : `failures.${failure}`
        )}
      />
    </Card>
  );
}
