import type { Unsubscribe } from '~/app/lib/services/clock';
import type { EventLoop, System } from '~/app/lib/services/system';
import type { Handset } from './handset';

/** What the machine that runs the simulation supplies. */
type Host = EventLoop & Pick<System, 'region' | 'reload'>;

export function createSystem(handset: Handset, host: Host): System {
  const hold = (counter: 'awakeHolds' | 'shieldHolds'): Unsubscribe => {
    const count = (change: number): void =>
      handset.set({ [counter]: handset.get()[counter] + change });
    count(1);
    return () => count(-1);
  };
  return {
    ...host,
    os: handset.get().os,
    presence: () => handset.get().presence,
    onPresence(listener) {
      let known = handset.get().presence;
      return handset.subscribe(() => {
        const { presence } = handset.get();
        if (presence !== known) listener((known = presence));
      });
    },
    keepAwake: () => hold('awakeHolds'),
    shieldScreen: () => hold('shieldHolds'),
    // The simulated phone presents no native modals.
    hideNativeModals: () => () => {},
    dismissNativeModals: () => {},
    haptic: () => {},
    openSettings: async settingsPage => handset.set({ settingsPage })
  };
}
