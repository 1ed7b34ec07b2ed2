// What the simulated phone keeps in localStorage. Browser tests write it too.
import type { SamplePlan, SampleSize } from '../samples/sizes';

export const HANDSET_KEY = 'amberpost.handset';
export const SETUP_KEY = 'amberpost.setup';

/** Done once at the next launch, before the app opens its database. */
export interface Setup {
  /** Erasing only the app keeps the clock, the keystore and the purchase. */
  erase?: 'app' | 'phone';
  /** The wall time at which the app launches. */
  now?: number;
  /** The id of the alert whose tap launches the app. */
  tappedAlert?: string;
  premium?: boolean;
  biometricLock?: boolean;
  /**
   * Replaces every record. A named size brings premium, unless that is set
   * above. A number gives that many text capsules, half of them opened.
   */
  samples?: SampleSize | SamplePlan | number;
  damage?: 'unreadableDatabase' | 'newerDatabase' | 'storedFile';
}
