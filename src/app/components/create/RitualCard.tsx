import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorCard, Icon, Text, Touchable } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useStartCapsule } from '../../hooks/useStartCapsule';
import { type TemplateId, TEMPLATES } from '../../lib/capsules/templates';
import { RITUAL_LOOKS } from './ritualLooks';

export default function RitualCard({ id }: { id: TemplateId }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  const startCapsule = useStartCapsule();
  const name = t(`create.templates.${id}.name`);
  const question = t(`create.templates.${id}.question`);
  const wait = t('create.opensIn', {
    time: format.distance(
      0,
      TEMPLATES[id].defaultOffsetDays * millisecondsInDay
    )
  });
  const handlePress = (): Promise<void> =>
    startCapsule({
      templateId: id,
      title: `${name} · ${format.date(clock.now())}`
    });
  return (
    <Touchable
      aria-label={`${name}. ${question} ${wait}`}
      className="shrink grow basis-72"
      onPress={handlePress}
    >
      <ColorCard compact className="grow" {...RITUAL_LOOKS[id]}>
        <Text variant="subtitle" tone="white" className="uppercase">
          {name}
        </Text>
        <Text tone="white">{question}</Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock-clock" size={16} tone="white" />
          <Text variant="button" tone="white" className="shrink">
            {wait}
          </Text>
        </View>
      </ColorCard>
    </Touchable>
  );
}
