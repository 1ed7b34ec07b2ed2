import { millisecondsInMinute } from 'date-fns/constants';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorText, ScrollBody, Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useStartCapsule } from '../../hooks/useStartCapsule';
import type { Capsule } from '../../lib/capsules/capsules';
import { replyTitle } from '../../lib/capsules/reply';
import type { Revealed } from '../../lib/capsules/reveal';
import CapsuleCover from '../CapsuleCover';
import { CATEGORY_LOOKS } from '../categoryLooks';
import ExportOrDelete from '../ExportOrDelete';
import Players from '../media/Players';
import Letter from './Letter';
import PhotoGrid from './PhotoGrid';
import Unsealing from './Unsealing';

function Postmark({ createdAt, openedAt }: Capsule): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const age = useNow(now =>
    now - createdAt < millisecondsInMinute
      ? null
      : format.distance(createdAt, now)
  );
  return (
    <View className="gap-1">
      <Text variant="subtitle" tone="white">
        {age === null
          ? t('reveal.writtenOn', { date: format.longDate(createdAt) })
          : t('reveal.writtenAgo', { time: age })}
      </Text>
      {openedAt !== null && (
        <Text variant="secondary" tone="white">
          {t('reveal.openedOn', { date: format.longDate(openedAt) })}
        </Text>
      )}
    </View>
  );
}

function OpenedCapsule({
  capsule,
  body,
  attachments,
  firstOpening
}: Revealed): ReactElement {
  const { t } = useTranslation();
  const startCapsule = useStartCapsule();
  const { title, category, hasText } = capsule;
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const handleWriteBack = (): Promise<void> =>
    startCapsule({
      category,
      title: replyTitle(t('reveal.replyPrefix'), title)
    });

  return (
    <>
      <ScrollBody>
        <CapsuleCover capsule={capsule}>
          <Postmark {...capsule} />
        </CapsuleCover>
        {body === null ? (
          <Card>
            <ErrorText message={t('reveal.damagedLetter')} />
          </Card>
        ) : (
          hasText && <Letter capsule={capsule} body={body} />
        )}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
        <Players kind="video" attachments={attachments} />
        <Players kind="audio" attachments={attachments} />
        <View className="gap-3 pt-4">
          <Text tone="muted" className="text-center">
            {t('reveal.writeBackHint')}
          </Text>
          <Button
            icon="feather"
            label={t('reveal.writeBack')}
            onPress={handleWriteBack}
          />
          <ExportOrDelete capsule={capsule} />
        </View>
      </ScrollBody>
      {firstOpening && <Unsealing hue={CATEGORY_LOOKS[category].hue} />}
    </>
  );
}

export default memo(OpenedCapsule);
