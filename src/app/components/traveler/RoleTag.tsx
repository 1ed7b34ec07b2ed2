import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/common/ui';
import type { PhotoRole } from '../../lib/traveler/kinds';

/** Before or After, in the corner of a photo. */
export default function RoleTag({ of }: { of: PhotoRole }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className={`absolute top-3 rounded-xl bg-black/70 px-2.5 py-1 ${of === 'before' ? 'left-3' : 'right-3'}`}
    >
      <Text
        variant="caption"
        tone="white"
        maxFontSizeMultiplier={1.5}
        className="font-bold uppercase"
      >
        {t(`traveler.roles.${of}`)}
      </Text>
    </View>
  );
}
