import { passTime } from '../../dev/handset/clock';
import { tapAlert } from '../../dev/handset/notifier';

/** The owner of the simulated phone, short of its pickers and prompts. */
export const handsetOwner = handset => ({
  leave: () => handset.set({ presence: 'background' }),
  comeBack: () => handset.set({ presence: 'active' }),
  wait: milliseconds => passTime(handset, milliseconds),
  refusePrompts: () => handset.set({ promptAnswer: 'denied' }),
  cancelSheets: () => handset.set({ shareSheet: 'cancels' }),
  leaveFree: freeBytes => handset.set({ freeBytes }),
  lockKeystore: () => handset.set({ keystore: 'busy' }),
  enrol: enrollment => handset.set({ enrollment }),
  tapAlert: id => tapAlert(handset, id),
  alerts: () => handset.get().shownAlerts.map(({ text }) => text),
  isAwake: () => handset.get().awakeHolds > 0,
  isShielded: () => handset.get().shieldHolds > 0,
  settingsPage: () => handset.get().settingsPage
});
