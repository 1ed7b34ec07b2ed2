import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText, Icon, Text } from '~/common/ui';
import { useRecords } from '../../hooks/useRecords';
import { listAttachments } from '../../lib/capsules/attachments';
import type { Capsule } from '../../lib/capsules/capsules';

const KINDS = [
  ['letter', 'email-outline'],
  ['photo', 'image-outline'],
  ['video', 'video-outline'],
  ['audio', 'microphone-outline']
] as const;

/** How many of each thing a capsule holds. None of them is decrypted. */
export default function Contents({
  capsule: { id, hasText }
}: {
  capsule: Capsule;
}): ReactElement {
  const { t } = useTranslation();
  const { data = [], failure } = useRecords(
    useCallback(journal => listAttachments(journal, id), [id])
  );
  const counts = { letter: Number(hasText), photo: 0, video: 0, audio: 0 };
  for (const { kind } of data) counts[kind] += 1;
  return (
    <View className="gap-1.5">
      <Text variant="secondary" tone="hint">
        {t('locked.inside')}
      </Text>
      <View className="min-h-6 flex-row flex-wrap gap-x-5 gap-y-2">
        {KINDS.filter(([kind]) => counts[kind] > 0).map(([kind, icon]) => (
          <View key={kind} className="max-w-full flex-row items-center gap-1.5">
            <Icon name={icon} />
            <Text className="shrink">
              {t(`locked.counts.${kind}`, { count: counts[kind] })}
            </Text>
          </View>
        ))}
      </View>
      {failure && <ErrorText message={t(`failures.${failure}`)} />}
    </View>
  );
}
