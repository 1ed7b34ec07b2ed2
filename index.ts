import '~/device/globals';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import App from '~/App';
import { createDeviceServices } from '~/device/services';
import { deviceViews } from '~/device/views';

const services = createDeviceServices();

registerRootComponent(function Amberpost(): ReactElement {
  return createElement(App, { services, views: deviceViews });
});
