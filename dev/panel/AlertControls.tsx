import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { relaunch } from '../browser/setup';
import { passTime } from '../handset/clock';
import type { Alert } from '../handset/handset';
import { useSimulation } from './context';
import { Actions, Group } from './controls';

const when = (instant: number): string => format(instant, 'd MMM yyyy, HH:mm');

export const newestFirst = (alerts: Alert[]): Alert[] =>
  [...alerts].sort((one, other) => other.fireAt - one.fireAt);

export function AlertButton({ alert }: { alert: Alert }): ReactElement {
  const { resume } = useSimulation();
  return (
    <button className="dev-alert" onClick={() => resume(alert.id)}>
      {alert.text} <small>{when(alert.fireAt)}</small>
    </button>
  );
}

export default function AlertControls(): ReactElement {
  const { handset, state, now } = useSimulation();
  const { pendingAlerts, shownAlerts } = state;
  const next = Math.min(...pendingAlerts.map(alert => alert.fireAt));

  return (
    <Group title="Notifications">
      {shownAlerts.length > 0 && (
        <div className="dev-alerts">
          {newestFirst(shownAlerts).map((alert, index) => (
            <div key={index} className="dev-choice">
              <AlertButton alert={alert} />
              <button onClick={() => relaunch({ tappedAlert: alert.id })}>
                Cold start
              </button>
            </div>
          ))}
        </div>
      )}
      <p>
        {pendingAlerts.length > 0
          ? `${pendingAlerts.length} scheduled. The next is at ${when(next)}.`
          : 'None is scheduled.'}
        {state.permissions.notifications !== 'granted' &&
          ' The app has no permission to show any.'}
      </p>
      <Actions
        actions={{
          ...(pendingAlerts.length > 0 && {
            'Skip to the next': () => passTime(handset, next - now)
          }),
          ...(shownAlerts.length > 0 && {
            'Dismiss all': () => handset.set({ shownAlerts: [] })
          })
        }}
      />
    </Group>
  );
}
