import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '~/common/ui';

export default function CameraFailed({
  onRetry
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-4 p-6">
      <Icon name="camera-off-outline" size={48} tone="white" />
      <Text role="alert" tone="white" className="text-center">
        {t('camera.failed')}
      </Text>
      <Button label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
