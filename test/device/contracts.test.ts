import './native';
import { createDeviceServices } from '~/device/services';
import { contracts } from '../contracts';
import { handsetOwner } from '../contracts/handsetOwner';
import { createPhone } from '../support/phone';
import { owner } from './native/owner';
import { isIos } from './native/phone';

/** The rest need a person, so only the browser has stand-ins for them. */
const IN_NODE = [
  'ciphers',
  'clock',
  'files',
  'keystore',
  'notifier',
  'sql',
  'system'
];

function runContracts(names, setUp) {
  describe.each(names)('%s', name => {
    test.each(Object.entries(contracts[name]))('%s', (_, check) =>
      check({ ...setUp(), expect })
    );
  });
}

describe('the device adapter', () =>
  runContracts(Object.keys(contracts), () => ({
    ...createDeviceServices(),
    owner
  })));

describe('the stand-in', () =>
  runContracts(IN_NODE, () => {
    const { services, handset } = createPhone({
      os: isIos ? 'ios' : 'android'
    });
    return { ...services, owner: handsetOwner(handset) };
  }));
