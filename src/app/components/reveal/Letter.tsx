import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { Capsule } from '../../lib/capsules/capsules';
import { toPassages } from '../../lib/capsules/passages';
import WaxSeal from '../WaxSeal';

export default function Letter({
  capsule: { title, createdAt },
  body
}: {
  capsule: Capsule;
  body: string;
}): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const attempt = useAttempt();
  const dateline = useFormat().longDate(createdAt);
  const passages = useMemo(() => toPassages(body), [body]);
  const handleShare = (): Promise<void> =>
    attempt(() =>
      sharing.shareText(`${title ?? ''}\n${dateline}\n\n${body}`.trimStart())
    );

  return (
    <View className="gap-3 rounded-3xl bg-paper px-6 pb-6 pt-3">
      <View className="flex-row items-center gap-2">
        <Text tone="hint" className="flex-1 font-serif italic">
          {dateline}
        </Text>
        <IconButton
          icon="share-variant-outline"
          label={t('reveal.shareLetter')}
          className="-mr-2"
          onPress={handleShare}
        />
      </View>
      <View>
        {passages.map(({ text, direction }, index) => (
          <Text
            key={index}
            selectable
            variant="letter"
            style={styles[direction]}
          >
            {text}
          </Text>
        ))}
      </View>
      <View className="items-center pt-3">
        <WaxSeal size={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' }
});
