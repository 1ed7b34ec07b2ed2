import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DismissContext } from '../contexts/SheetContext';
import IconButton from './IconButton';
import Text from './Text';

/** A black stage for the camera and for photos. Show it through `useSheets`. */
export default function FullScreen({
  title,
  right,
  onClose,
  children
}: {
  title: string;
  right?: ReactNode;
  /** For a stage that cannot simply be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const dismiss = useContext(DismissContext);
  const { top, bottom } = useSafeAreaInsets();
  const handleClose = (): void => (onClose ?? dismiss)?.();
  return (
    <View
      // Flattened, it would not hear VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={title}
      className="flex-1 bg-black"
      style={{ paddingTop: top, paddingBottom: bottom }}
      onAccessibilityEscape={handleClose}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2 p-2">
        <IconButton
          icon="close"
          tone="white"
          label={t('common.close')}
          onPress={handleClose}
        />
        <Text variant="strong" tone="white" level={1} className="flex-1">
          {title}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}
