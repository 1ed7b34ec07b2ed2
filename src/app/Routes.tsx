import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Concealed } from '~/common/ui';
import HomeTabBar from './components/HomeTabBar';
import { useInterruptedPick } from './hooks/useInterruptedPick';
import { useAlertTaps } from './hooks/useAlertTaps';
import { HOME, type StackParams, type TabParams, TIMELINE } from './screens';
import TimelineScreen from './screens/TimelineScreen';

// Every screen but the first loads when it is first shown.
/* eslint-disable @typescript-eslint/no-require-imports */
const TAB_SCREENS = {
  CAPSULES: () => require('./screens/CapsulesScreen').default,
  CREATE: () => require('./screens/CreateScreen').default,
  DASHBOARD: () => require('./screens/DashboardScreen').default,
  MORE: () => require('./screens/MoreScreen').default
} satisfies Record<Exclude<keyof TabParams, typeof TIMELINE>, unknown>;

const STACK_SCREENS = {
  COMPOSE: () => require('./screens/ComposeScreen').default,
  LOCKED_DETAIL: () => require('./screens/LockedDetailScreen').default,
  REVEAL: () => require('./screens/RevealScreen').default,
  TRAVELER: () => require('./screens/TravelerScreen').default,
  NEW_PROJECT: () => require('./screens/NewProjectScreen').default,
  PROJECT: () => require('./screens/ProjectScreen').default,
  PREDICTIONS: () => require('./screens/PredictionsScreen').default,
  NEW_PREDICTION: () => require('./screens/NewPredictionScreen').default,
  SETTINGS: () => require('./screens/SettingsScreen').default,
  BACKUP: () => require('./screens/BackupScreen').default,
  PAYWALL: () => require('./screens/PaywallScreen').default,
  PRIVACY: () => require('./screens/PrivacyScreen').default
} satisfies Record<Exclude<keyof StackParams, typeof HOME>, unknown>;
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
      <Tabs.Screen name={TIMELINE} component={TimelineScreen} />
      {Object.entries(TAB_SCREENS).map(([name, load]) => (
        <Tabs.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tabs.Navigator>
  );
}

export default function Routes(): ReactElement {
  useAlertTaps();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={HOME} component={Home} />
      {Object.entries(STACK_SCREENS).map(([name, load]) => (
        <Stack.Screen key={name} name={name} getComponent={load} />
      ))}
    </Stack.Navigator>
  );
}
