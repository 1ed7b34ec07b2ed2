// What the system puts over the app, and how the app hears of it.
import type { Presence, System } from '~/app/lib/services/system';
import type { Access, Handset } from '../handset/handset';

const coveredOn =
  (os: System['os'], presence: Presence) =>
  async <T>(handset: Handset, show: () => Promise<T>): Promise<T> => {
    const before = handset.get();
    if (before.os !== os || before.presence !== 'active') return show();
    handset.set({ presence });
    try {
      return await show();
    } finally {
      if (handset.get().presence === presence) {
        handset.set({ presence: 'active' });
      }
    }
  };

/** Pickers and share sheets pause an Android app. */
export const underSystemScreen = coveredOn('android', 'background');

export const underSystemPrompt = coveredOn('ios', 'inactive');

export function requirePermission(handset: Handset, access: Access): void {
  if (handset.get().permissions[access] !== 'granted') {
    throw new Error(`The ${access} permission is missing`);
  }
}

/** The browser's file chooser. Cancelling gives an empty list. */
export const chooseFiles = (
  handset: Handset,
  options: { accept?: string; multiple?: boolean } = {}
): Promise<File[]> =>
  underSystemScreen(
    handset,
    () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        Object.assign(input, options, { type: 'file', hidden: true });
        input.onchange = input.oncancel = () => {
          resolve([...(input.files ?? [])]);
          input.remove();
        };
        document.body.append(input);
        input.click();
      })
  );
