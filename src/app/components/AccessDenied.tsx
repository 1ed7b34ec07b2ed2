import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '~/common/ui';
import { useAttempt } from '../hooks/useAttempt';
import { useServices } from '../hooks/useServices';
import type { MediaAccess } from '../lib/services/media';

const ICONS = {
  photos: 'image-off-outline',
  camera: 'camera-off-outline',
  microphone: 'microphone-off'
} as const;

/** Explains the options that are disabled. It draws nothing when none is. */
export default function AccessDenied(
  denied: Partial<Record<MediaAccess, boolean>>
): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const attempt = useAttempt();
  const accesses = (Object.keys(ICONS) as MediaAccess[]).filter(
    access => denied[access]
  );
  if (accesses.length === 0) return null;
  return (
    <View className="gap-3 rounded-xl bg-card p-4">
      {accesses.map(access => (
        <View key={access} className="flex-row gap-3">
          <Icon name={ICONS[access]} tone="muted" />
          <Text variant="secondary" tone="muted" className="flex-1">
            {t(`camera.denied.${access}`)}
          </Text>
        </View>
      ))}
      <Button
        mode="tinted"
        label={t('common.openSettings')}
        onPress={() => attempt(() => system.openSettings('app'))}
      />
    </View>
  );
}
