import type { Unsubscribe } from './clock';

/** `undecided`: the system would still show its prompt. */
export type Permission = 'granted' | 'denied' | 'undecided';

/**
 * iOS is `inactive` under a system prompt and in the app switcher. Android is
 * `background` under pickers and permission dialogs too.
 */
export type Presence = 'active' | 'inactive' | 'background';

export interface Region {
  /** The owner's languages as BCP 47 tags, best first. */
  languages: string[];
  /** 0 is Sunday. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
}

export interface EventLoop {
  /** How long a job runs between yields. Depends on the latency of a yield. */
  timeSliceMs: number;
  /** Lets input handling and rendering run. Resolves in the background too. */
  yieldToEventLoop(): Promise<void>;
}

export interface System extends EventLoop {
  os: 'ios' | 'android';
  region(): Region;
  presence(): Presence;
  onPresence(listener: (presence: Presence) => void): Unsubscribe;
  /** Keeps the screen on until the result is called. */
  keepAwake(): Unsubscribe;
  /** Hides the app in the app switcher until the result is called. */
  shieldScreen(): Unsubscribe;
  /**
   * Hides the share sheet, picker or popover that iOS presents above the app's
   * views, until the result is called. Does nothing on Android.
   */
  hideNativeModals(): Unsubscribe;
  /** Dismisses those modals. Their pending calls settle as cancelled. */
  dismissNativeModals(): void;
  haptic(kind: 'seal' | 'reveal'): void;
  /** `exactAlarms` is a page on Android only. */
  openSettings(page: 'app' | 'exactAlarms'): Promise<void>;
  /** Restarts the JavaScript, which is how Hermes learns a new time zone. */
  reload(): Promise<void>;
}
