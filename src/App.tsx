import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context';
import { JournalProvider } from './app/contexts/JournalContext';
import { LocaleProvider } from './app/contexts/LocaleContext';
import { LockProvider } from './app/contexts/LockContext';
import { type Handed, ServicesProvider } from './app/contexts/ServicesContext';
import { SettingsProvider } from './app/contexts/SettingsContext';
import CrashScreen from './app/screens/CrashScreen';
import LockScreen from './app/screens/LockScreen';
import RecoveryScreen from './app/screens/RecoveryScreen';
import Shell from './app/Shell';
import { Overlays, ThemeProvider } from './common/ui';

// The error boundary lies inside the journal and outside the lock, so carrying
// on opens no second connection and starts locked.
function Launcher(): ReactElement {
  const [launches, setLaunches] = useState(0);
  return (
    <JournalProvider
      key={launches}
      renderTrouble={trouble => (
        <ErrorBoundary key="trouble" FallbackComponent={CrashScreen}>
          <Overlays>
            <RecoveryScreen
              trouble={trouble}
              onRelaunch={() => setLaunches(launches + 1)}
            />
          </Overlays>
        </ErrorBoundary>
      )}
    >
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SettingsProvider>
          <LockProvider renderCover={state => <LockScreen state={state} />}>
            <Shell />
          </LockProvider>
        </SettingsProvider>
      </ErrorBoundary>
    </JournalProvider>
  );
}

export default function App(handed: Handed): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ThemeProvider>
            <ServicesProvider {...handed}>
              <LocaleProvider>
                <Launcher />
              </LocaleProvider>
            </ServicesProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
