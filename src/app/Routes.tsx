import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Concealed } from '~/common/ui';
import HomeTabBar from './components/HomeTabBar';
import { useInterruptedPick } from './hooks/useInterruptedPick';
import { useAlertTaps } from './hooks/useAlertTaps';
import * as routes from './screens';
import TimelineScreen from './screens/TimelineScreen';

// Every screen but the first loads when it is first shown.
/* eslint-disable @typescript-eslint/no-require-imports */
const TAB_SCREENS = {
  [routes.CAPSULES]: () => require('./screens/CapsulesScreen').default,
  [routes.CREATE]: () => require('./screens/CreateScreen').default,
  [routes.DASHBOARD]: () => require('./screens/DashboardScreen').default,
  [routes.MORE]: () => require('./screens/MoreScreen').default
} satisfies Record<
  Exclude<keyof routes.TabParams, typeof routes.TIMELINE>,
  unknown
>;

const STACK_SCREENS = {
  [routes.COMPOSE]: () => require('./screens/ComposeScreen').default,
  [routes.LOCKED_DETAIL]: () => require('./screens/LockedDetailScreen').default,
  [routes.REVEAL]: () => require('./screens/RevealScreen').default,
  [routes.TRAVELER]: () => require('./screens/TravelerScreen').default,
  [routes.NEW_PROJECT]: () => require('./screens/NewProjectScreen').default,
  [routes.PROJECT]: () => require('./screens/ProjectScreen').default,
  [routes.PREDICTIONS]: () => require('./screens/PredictionsScreen').default,
  [routes.NEW_PREDICTION]: () =>
    require('./screens/NewPredictionScreen').default,
  [routes.SETTINGS]: () => require('./screens/SettingsScreen').default,
  [routes.BACKUP]: () => require('./screens/BackupScreen').default,
  [routes.PAYWALL]: () => require('./screens/PaywallScreen').default,
  [routes.PRIVACY]: () => require('./screens/PrivacyScreen').default
} satisfies Record<
  Exclude<keyof routes.StackParams, typeof routes.HOME>,
  unknown
>;
/* eslint-enable @typescript-eslint/no-require-imports */

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** Tabs stay mounted, so those out of view are kept from keyboard focus. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <Concealed when={!useIsFocused()}>{children}</Concealed>;
}

function Home(): ReactElement {
  useInterruptedPick();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={props => <HomeTabBar {...props} />}
    >
      <Tabs.Screen name={routes.TIMELINE} component={TimelineScreen} />
      {Object.entries(TAB_SCREENS).map(([name, load]) => (
        <Tabs.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tabs.Navigator>
  );
}

export default function Routes(): ReactElement {
  useAlertTaps();
  return (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere goes back, which would take a slider's drag.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name={routes.HOME} component={Home} />
      {Object.entries(STACK_SCREENS).map(([name, load]) => (
        <Stack.Screen key={name} name={name} getComponent={load} />
      ))}
    </Stack.Navigator>
  );
}
