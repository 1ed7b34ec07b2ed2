import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '~/common/ui';
import { usePlainCopy } from '../../hooks/usePlainCopy';
import type { SealedFile } from '../../lib/storage/sealedFiles';
import PrivateImage from './PrivateImage';

/** Fills its parent with a stored photo, or says why it cannot be shown. */
export default function SealedPhoto({
  sealed,
  urgent = false,
  ...image
}: Omit<ComponentProps<typeof CopiedPhoto>, 'copy'> & {
  sealed: SealedFile;
  /** Decrypts ahead of the photos that are waiting. */
  urgent?: boolean;
}): ReactElement {
  return <CopiedPhoto copy={usePlainCopy(sealed, urgent)} {...image} />;
}

/** `SealedPhoto` for a caller that needs to know how decrypting went. */
export function CopiedPhoto({
  copy: { uri, failure },
  ...image
}: Omit<ComponentProps<typeof PrivateImage>, 'uri' | 'onError'> & {
  copy: ReturnType<typeof usePlainCopy>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [undecodable, setUndecodable] = useState<string>();

  if (failure || uri === undecodable) {
    const named = failure === 'damaged' || failure === 'noSpace';
    return (
      <View className="absolute inset-0 items-center justify-center gap-1 bg-dangerTint p-1">
        <Icon name="image-broken-variant" size={24} tone="danger" />
        <Text
          variant="caption"
          tone="danger"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {t(`media.photoTrouble.${named ? failure : 'unshowable'}`)}
        </Text>
      </View>
    );
  }
  if (uri === null) return null;
  return (
    <PrivateImage uri={uri} onError={() => setUndecodable(uri)} {...image} />
  );
}
