import { useFocusEffect } from '@react-navigation/native';
import {
  type ComponentRef,
  type ReactElement,
  useCallback,
  useRef
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  IconBadge,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
  Touchable
} from '~/common/ui';
import DraftCard from '../components/create/DraftCard';
import RitualCard from '../components/create/RitualCard';
import { useStartCapsule } from '../hooks/useStartCapsule';
import { type TemplateId, TEMPLATES } from '../lib/capsules/templates';

export default function CreateScreen(): ReactElement {
  const { t } = useTranslation();
  const startCapsule = useStartCapsule();
  const body = useRef<ComponentRef<typeof ScrollBody>>(null);
  // Coming back from the form, the draft is at the top.
  useFocusEffect(
    useCallback(() => body.current?.scrollTo({ y: 0, animated: false }), [])
  );
  return (
    <Screen title={t('create.title')}>
      <ScrollBody ref={body}>
        <DraftCard />
        <Touchable
          aria-label={`${t('create.blank.name')}. ${t('create.blank.hint')}`}
          onPress={() => startCapsule()}
        >
          <Card className="flex-row items-center">
            <IconBadge hue="slate" icon="pencil" />
            <View className="flex-1">
              <Text variant="strong">{t('create.blank.name')}</Text>
              <Text variant="secondary" tone="muted">
                {t('create.blank.hint')}
              </Text>
            </View>
            <Icon name="chevron-right" tone="hint" />
          </Card>
        </Touchable>
        <SectionTitle>{t('create.rituals')}</SectionTitle>
        <View className="flex-row flex-wrap gap-3">
          {(Object.keys(TEMPLATES) as TemplateId[]).map(id => (
            <RitualCard key={id} id={id} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
