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
  Text
} from '~/common/ui';
import type catalogue from '~/i18n-locales/en/privacy';

interface Section {
  name: keyof typeof catalogue.sections;
  hue: Look['hue'];
  points: [keyof typeof catalogue.points, IconName][];
}

const SECTIONS: Section[] = [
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
    points: [
      ['iphone', 'apple'],
      ['android', 'android']
    ]
  }
];

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        <ColorCard hue="amber" icon="shield-lock-outline">
          <Text variant="title" tone="white" level={2} className="uppercase">
            {t('privacy.promise')}
          </Text>
          <Text tone="white">{t('privacy.summary')}</Text>
        </ColorCard>
        {SECTIONS.map(({ name, hue, points }) => (
          <View key={name} className="gap-2">
            <Text variant="label" tone="muted" level={2} className="px-4 pt-2">
              {t(`privacy.sections.${name}`)}
            </Text>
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
