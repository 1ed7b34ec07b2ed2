import './frame.css';
import './panel.css';
import { format } from 'date-fns';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import type { Clock } from '~/app/lib/services/clock';
import type { Handset } from '../handset/handset';
import { tapAlert } from '../handset/notifier';
import AlertControls from './AlertControls';
import AppControls from './AppControls';
import AwayScreen from './AwayScreen';
import ClockControls from './ClockControls';
import { SimulationContext, type SystemScreen } from './context';
import { FaultControls, SampleControls } from './DataControls';
import PhoneControls from './PhoneControls';

export default function Panel({
  handset,
  clock
}: {
  handset: Handset;
  clock: Clock;
}): ReactElement | null {
  // The state is renewed every second, which keeps the time below fresh.
  const state = useSyncExternalStore(handset.subscribe, handset.get);
  const now = clock.now();
  const [isOpen, setIsOpen] = useState(false);
  const [isHidden, setIsHidden] = useState(false);
  const [away, setAway] = useState<SystemScreen | null>(null);
  if (away && state.presence === 'active') setAway(null);
  if (!state.showsPanel || isHidden) return null;

  const leave = (screen: SystemScreen): void => {
    const staysInView = screen === 'switcher' && state.os === 'ios';
    handset.set({
      presence:
        staysInView && state.presence !== 'background'
          ? 'inactive'
          : 'background'
    });
    setAway(screen);
    setIsOpen(false);
  };
  const resume = (alertId?: string): void => {
    if (alertId) tapAlert(handset, alertId);
    else handset.set({ presence: 'active' });
    setIsOpen(false);
  };
  const alerts = state.shownAlerts.length;

  return (
    <SimulationContext value={{ handset, state, now, leave, resume }}>
      {away && <AwayScreen screen={away} />}
      <aside
        className="dev-panel"
        aria-label="Dev panel"
        onKeyDown={({ key }) => key === 'Escape' && setIsOpen(false)}
      >
        <button
          className="dev-handle"
          aria-expanded={isOpen}
          onClick={() => setIsOpen(!isOpen)}
        >
          <time>{format(now, 'd MMM yyyy, HH:mm')}</time>
          {alerts > 0 && <b>{alerts === 1 ? '1 alert' : `${alerts} alerts`}</b>}
          <span>Dev panel</span>
        </button>
        <div className="dev-drawer">
          <div className="dev-groups">
            <ClockControls />
            <AppControls />
            <AlertControls />
            <SampleControls />
            <PhoneControls />
            <FaultControls />
          </div>
          <button className="dev-hide" onClick={() => setIsHidden(true)}>
            Hide until the next reload
          </button>
        </div>
      </aside>
    </SimulationContext>
  );
}
