import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ColorCard,
  IconBadge,
  type IconName,
  type Look,
  Screen,
  ScrollBody,
  SectionTitle,
  Text
} from '~/common/ui';
import type catalogue from '~/i18n-locales/en/privacy';
import { FEATURE_LOOKS } from '../components/featureLooks';
import { useServices } from '../hooks/useServices';
import type { System } from '../lib/services/system';

interface Section {
  name: keyof typeof catalogue.sections;
  hue: Look['hue'];
  points: [keyof typeof catalogue.points, IconName][];
}

/** Each system hears only of itself, as the App Store requires. */
const sectionsOn = (os: System['os']): Section[] => [
  {
    name: 'protected',
    hue: 'green',
    points: [
      ['encrypted', 'key-variant'],
      ['lock', 'fingerprint'],
      ['alerts', 'bell-outline'],
      ['files', 'archive-lock-outline']
    ]
  },
  {
    name: 'limits',
    hue: 'slate',
    points: [
      ['dateLock', 'calendar-lock-outline'],
      ['readable', 'eye-outline'],
      ['shared', 'export-variant'],
      ['phone', 'cellphone-key']
    ]
  },
  {
    name: 'moving',
    hue: 'blue',
    points: [[os === 'ios' ? 'iphone' : 'android', 'cellphone-arrow-down']]
  }
];

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        <ColorCard {...FEATURE_LOOKS.privacy}>
          <Text variant="title" tone="white" level={2} className="uppercase">
            {t('privacy.promise')}
          </Text>
          <Text tone="white">{t('privacy.summary')}</Text>
        </ColorCard>
        {sectionsOn(system.os).map(({ name, hue, points }) => (
          <View key={name} className="gap-2">
            <SectionTitle>{t(`privacy.sections.${name}`)}</SectionTitle>
            <Card>
              {points.map(([point, icon]) => (
                <View key={point} className="flex-row gap-3 py-1">
                  <IconBadge hue={hue} icon={icon} size={36} />
                  <View className="flex-1 gap-0.5">
                    <Text variant="strong" level={3}>
                      {t(`privacy.points.${point}.title`)}
                    </Text>
                    <Text variant="secondary" tone="muted">
                      {t(`privacy.points.${point}.text`)}
                    </Text>
                  </View>
                </View>
              ))}
            </Card>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
