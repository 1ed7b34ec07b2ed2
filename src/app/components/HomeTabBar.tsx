import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, TabList, Text, Touchable } from '~/common/ui';
import { CREATE, type TabParams } from '../screens';

const TABS = {
  TIMELINE: { icon: 'timeline-clock-outline', label: 'timeline.title' },
  CAPSULES: { icon: 'email-multiple-outline', label: 'capsules.title' },
  CREATE: { icon: 'plus', label: 'create.title' },
  DASHBOARD: { icon: 'chart-box-outline', label: 'dashboard.title' },
  MORE: { icon: 'dots-horizontal', label: 'more.title' }
} as const;

export default function HomeTabBar({
  state,
  navigation,
  insets
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <TabList className="w-full max-w-content flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const { icon, label } = TABS[name as keyof TabParams];
          const selected = index === state.index;
          const tone = selected ? 'primary' : 'hint';
          const fill = selected ? 'bg-tint' : 'bg-card';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={t(label)}
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(label)}
              className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
              onPress={() => navigation.navigate(name)}
            >
              <View
                className={`h-8 items-center justify-center rounded-2xl ${name === CREATE ? 'w-8 bg-primary' : `w-14 ${fill}`}`}
              >
                <Icon
                  name={icon}
                  size={24}
                  tone={name === CREATE ? 'onPrimary' : tone}
                />
              </View>
              {/* Like the system's tab bars, it keeps its size. */}
              <Text
                variant="button"
                tone={tone}
                allowFontScaling={false}
                style={{ fontSize: 11, lineHeight: 14 }}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}
