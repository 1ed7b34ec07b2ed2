import type { Services } from '~/app/lib/services';
import { MAX_TITLE_SCALE } from '~/common/components/Text';
import { passTime } from '../handset/clock';
import { createHandset, type Handset } from '../handset/handset';
import { tapAlert } from '../handset/notifier';
import { HANDSET_KEY } from './storage';

const TICK_MS = 1000;

declare global {
  interface Window {
    services: Services;
    handset: Handset & {
      pass(milliseconds: number): void;
      tapAlert(id: string): void;
    };
  }
}

/** Waits until no other tab has the phone, and keeps it until this one closes. */
export const holdPhone = (): Promise<void> =>
  new Promise(resolve => {
    void navigator.locks.request(HANDSET_KEY, () => {
      resolve();
      return new Promise(() => {});
    });
  });

/** The phone as the last page left it, with the app freshly launched. */
export function restoreHandset(): Handset {
  const handset = createHandset({
    ...JSON.parse(localStorage.getItem(HANDSET_KEY) ?? '{}'),
    presence: 'active',
    awakeHolds: 0,
    shieldHolds: 0
  });
  handset.subscribe(() => {
    const state = handset.get();
    localStorage.setItem(HANDSET_KEY, JSON.stringify(state));
    // The app sizes its text, and nothing else, in rem.
    const { style } = document.documentElement;
    style.fontSize = `${100 * state.textScale}%`;
    style.setProperty(
      '--title-zoom',
      `${Math.min(1, MAX_TITLE_SCALE / state.textScale)}`
    );
  });
  handset.set({});
  // Real time passes too, and listeners deliver the alerts that fall due.
  setInterval(() => handset.set({}), TICK_MS);
  return handset;
}

export function exposeToTests(handset: Handset, services: Services): void {
  window.services = services;
  window.handset = {
    ...handset,
    pass: milliseconds => passTime(handset, milliseconds),
    tapAlert: id => tapAlert(handset, id)
  };
}
