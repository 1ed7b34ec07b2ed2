// Runs Expo's command line without letting it reach past this machine.
// Every npm script that needs Expo goes through this file.
const { createRequire } = require('node:module');

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No DevTools download and no Bonjour advertising.
  EXPO_UNSTABLE_HEADLESS: '1'
});

// Expo has no switch for its default-route lookup, which probes a public
// address and broadcasts for DHCP. The package behind it has one.
const cli = createRequire(require.resolve('expo')).resolve('@expo/cli');
const routes = createRequire(cli)('lan-network');
for (const name of ['lanNetwork', 'lanNetworkSync']) {
  const lookUp = routes[name];
  routes[name] = () => lookUp({ noProbe: true, noDhcp: true });
}

require(cli);
