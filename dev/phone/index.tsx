// The entry for a phone's development build: its real services and a test store.
import '~/device/globals';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { DevSettings } from 'react-native';
import App from '~/App';
import { createDeviceServices } from '~/device/services';
import { deviceViews } from '~/device/views';
import { createHandset } from '../handset/handset';
import { createTestStore } from '../handset/store';

const OUTCOMES = ['working', 'unreachable', 'cancels', 'refuses'] as const;

const handset = createHandset();
const services = {
  ...createDeviceServices(),
  purchases: createTestStore(handset)
};

// These appear in the developer menu that opens when the phone is shaken.
for (const store of OUTCOMES) {
  DevSettings.addMenuItem(`Test store: ${store}`, () => handset.set({ store }));
}
DevSettings.addMenuItem('Test store: bought earlier', () =>
  handset.set({ purchased: true })
);

registerRootComponent(function Amberpost(): ReactElement {
  return <App services={services} views={deviceViews} />;
});
