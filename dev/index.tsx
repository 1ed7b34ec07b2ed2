// The entry for a browser: the same app, on stand-ins for a phone's services.
// NativeWind reads its settings from the stylesheet as it loads.
import '../global.css';
import './browser/globals';
import './browser/standIns.css';
import { registerRootComponent } from 'expo';
import App from '~/App';
import { exposeToTests, restoreHandset } from './browser/handset';
import { createStandIns } from './browser/services';
import { runSetup } from './browser/setup';

async function boot(): Promise<void> {
  const handset = restoreHandset();
  const { services, views } = createStandIns(handset);
  await runSetup(handset, services);
  document.getElementById('root')?.setAttribute('role', 'main');
  registerRootComponent(() => <App services={services} views={views} />);
  exposeToTests(handset, services);
}

void boot();
