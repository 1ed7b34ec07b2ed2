import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState
} from '@react-navigation/native';
import { type ReactElement, useMemo, useRef } from 'react';
import { Overlays, useTheme } from '~/common/ui';
import { useReminders } from './hooks/useReminders';
import { useUnfinishedWork } from './hooks/useServices';
import { useTimeZoneReload } from './hooks/useTimeZoneReload';
import type { Unsubscribe } from './lib/services/clock';
import Routes from './Routes';

/** The app around an open journal: its screens, and what runs behind them. */
export default function Shell(): ReactElement {
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.page }
    }),
    [colors, dark]
  );
  useReminders();
  useTimeZoneReload();

  // A reload would close a form or a letter, so it waits for the home tabs.
  const unfinished = useUnfinishedWork();
  const release = useRef<Unsubscribe>(null);
  const handleStateChange = (state?: NavigationState): void => {
    release.current?.();
    release.current = state?.index ? unfinished.hold() : null;
  };

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <Overlays>
        <Routes />
      </Overlays>
    </NavigationContainer>
  );
}
