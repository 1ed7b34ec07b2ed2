import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '~/common/ui';

const CENTRES = {
  photo: 'size-16 rounded-full bg-white',
  video: 'size-16 rounded-full bg-red-600',
  stop: 'size-8 rounded-md bg-red-600'
};

export default function Shutter({
  action,
  disabled,
  onPress
}: {
  action: keyof typeof CENTRES;
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`camera.shutter.${action}`)}
      className="size-20 items-center justify-center rounded-full border-4 border-white"
      disabled={disabled}
      onPress={onPress}
    >
      <View className={CENTRES[action]} />
    </Touchable>
  );
}
