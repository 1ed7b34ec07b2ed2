import { format } from 'date-fns';
import { type ReactElement, useEffect } from 'react';
import { appRoot } from '../browser/outside';
import { AlertButton, newestFirst } from './AlertControls';
import { type SystemScreen, useSimulation } from './context';

/** What the phone shows instead of the app. The stylesheet shrinks the app. */
export default function AwayScreen({
  screen
}: {
  screen: SystemScreen;
}): ReactElement {
  const { state, now, resume } = useSimulation();
  useEffect(() => {
    appRoot().toggleAttribute('inert', true);
    return () => appRoot().removeAttribute('inert');
  }, []);

  return (
    <section
      className={`dev-away dev-${screen}`}
      aria-label={screen === 'home' ? 'Home screen' : 'App switcher'}
      data-shield={state.shieldHolds > 0 ? state.os : undefined}
    >
      {screen === 'home' && (
        <>
          <p>{format(now, 'EEEE d MMMM yyyy')}</p>
          <time>{format(now, 'HH:mm')}</time>
          <div className="dev-alerts">
            {newestFirst(state.shownAlerts).map((alert, index) => (
              <AlertButton key={index} alert={alert} />
            ))}
          </div>
        </>
      )}
      <button className="dev-launcher" onClick={() => resume()}>
        Open Amberpost
      </button>
    </section>
  );
}
