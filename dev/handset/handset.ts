// The state of a simulated phone. The stand-ins read it, and tests and the dev
// panel change it. It is plain JSON, so the browser can keep it over a reload.
import type { Enrollment } from '~/app/lib/services/biometrics';
import type { Unsubscribe } from '~/app/lib/services/clock';
import type { MediaAccess } from '~/app/lib/services/media';
import type { Permission, Presence, System } from '~/app/lib/services/system';

export type Access = MediaAccess | 'notifications';

export interface Alert {
  id: string;
  text: string;
  fireAt: number;
  daily?: { hour: number; minute: number };
}

export interface HandsetState {
  os: System['os'];
  presence: Presence;
  /** Added to the machine's wall time and uptime. */
  clockOffset: number;
  uptimeOffset: number;
  permissions: Record<Access, Permission>;
  /** What the owner answers at the next permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Null leaves the real disk's figure. Writes use it up. */
  freeBytes: number | null;
  keys: Record<string, number[]>;
  keystore: 'working' | 'busy' | 'dropsWrites';
  pendingAlerts: Alert[];
  shownAlerts: Alert[];
  /** A tap that the app has not heard of yet. */
  unheardTap: string | null;
  store: 'working' | 'unreachable' | 'cancels' | 'refuses';
  purchased: boolean;
  enrollment: Enrollment;
  /** What the owner does at a share sheet or a folder picker. */
  shareSheet: 'saves' | 'cancels';
  textScale: 1 | 2;
  /** Whether the dev panel or its handle is on screen. */
  showsPanel: boolean;
  awakeHolds: number;
  shieldHolds: number;
  /** The system settings page that the app opened last. */
  settingsPage: Parameters<System['openSettings']>[0] | null;
}

export interface Handset {
  get(): HandsetState;
  set(changes: Partial<HandsetState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

const NEW_HANDSET: HandsetState = {
  os: 'ios',
  presence: 'active',
  clockOffset: 0,
  uptimeOffset: 0,
  permissions: {
    camera: 'undecided',
    microphone: 'undecided',
    notifications: 'undecided',
    photos: 'granted'
  },
  promptAnswer: 'granted',
  freeBytes: null,
  keys: {},
  keystore: 'working',
  pendingAlerts: [],
  shownAlerts: [],
  unheardTap: null,
  store: 'working',
  purchased: false,
  enrollment: 'biometric',
  shareSheet: 'saves',
  textScale: 1,
  showsPanel: true,
  awakeHolds: 0,
  shieldHolds: 0,
  settingsPage: null
};

export function createHandset(initial: Partial<HandsetState> = {}): Handset {
  let state = { ...NEW_HANDSET, ...initial };
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    set(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }
  };
}
