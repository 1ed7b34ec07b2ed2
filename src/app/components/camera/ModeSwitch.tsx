import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HUES, Text, Touchable } from '~/common/ui';
import type { CameraProps } from '../../nativeViews';

const MODES = ['photo', 'video'] as const;

export default function ModeSwitch({
  value,
  onChange
}: {
  value: CameraProps['mode'];
  onChange: (mode: CameraProps['mode']) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('camera.mode')}
      className="flex-row rounded-full bg-neutral-800"
    >
      {MODES.map(mode => (
        <Touchable
          key={mode}
          role="radio"
          aria-label={t(`camera.modes.${mode}`)}
          aria-checked={mode === value}
          className="justify-center rounded-full px-5"
          style={{
            backgroundColor: mode === value ? HUES.amber.deep : 'transparent'
          }}
          onPress={() => onChange(mode)}
        >
          <Text variant="button" tone="white">
            {t(`camera.modes.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
