// The entry for a browser: the same app, on stand-ins for a phone's services.
// The stylesheet comes first, since NativeWind reads its settings as it loads.
import '../global.css';
import './browser/globals';
import './browser/standIns.css';
import { registerRootComponent } from 'expo';
import { flushSync } from 'react-dom';
import App from '~/App';
import { exposeToTests, holdPhone, restoreHandset } from './browser/handset';
import { appRoot, showOutside } from './browser/outside';
import { createStandIns } from './browser/services';
import { runSetup } from './browser/setup';
import Panel from './panel/Panel';

async function boot(): Promise<void> {
  const root = appRoot();
  root.role = 'main';
  root.dataset.notice = 'Waiting for Amberpost to close in another tab…';
  await holdPhone();
  root.dataset.notice = 'Setting up the phone…';

  const handset = restoreHandset();
  const { services, views } = createStandIns(handset);
  // The panel decides the screen's size, which the app measures once.
  flushSync(() =>
    showOutside(<Panel handset={handset} clock={services.clock} />)
  );
  await runSetup(handset, services);
  registerRootComponent(() => <App services={services} views={views} />);
  exposeToTests(handset, services);
}

void boot();
