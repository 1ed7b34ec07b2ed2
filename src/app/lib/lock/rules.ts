import type { Presence } from '../services/system';

const LOCK_AFTER_MS = 60_000;

/** Two clock readings in milliseconds. The user can change only `wall`. */
export interface Moment {
  wall: number;
  sinceBoot: number;
}

/** `noPasscode`: the phone has nothing left to check its owner with. */
export type Answer = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface LockState {
  enabled: boolean;
  locked: boolean;
  presence: Presence;
  /** Set from going to the background until the app is active again. */
  leftAt: Moment | null;
  /** A lock is `due` one prompt. Any more are the owner's to ask for. */
  prompt: 'due' | 'showing' | Answer;
}

export type LockEvent =
  | { type: 'setting'; enabled: boolean }
  | { type: 'presence'; presence: Presence }
  | { type: 'prompted' }
  | { type: 'answered'; answer: Answer };

export const atLaunch = (enabled: boolean, presence: Presence): LockState => ({
  enabled,
  locked: enabled,
  presence,
  leftAt: null,
  prompt: 'due'
});

/** Covering on the way out leaves no frame to show on the way back. */
export const isCovered = ({ enabled, locked, presence }: LockState): boolean =>
  locked || (enabled && presence !== 'active');

export const isPromptDue = ({ locked, presence, prompt }: LockState): boolean =>
  locked && prompt === 'due' && presence === 'active';

function hasLapsed({ enabled, leftAt }: LockState, now: Moment): boolean {
  if (!enabled || !leftAt) return false;
  const wallElapsed = now.wall - leftAt.wall;
  const monotonicElapsed = now.sinceBoot - leftAt.sinceBoot;
  return (
    wallElapsed < 0 || Math.max(wallElapsed, monotonicElapsed) >= LOCK_AFTER_MS
  );
}

function afterMove(
  state: LockState,
  presence: Presence,
  now: Moment
): LockState {
  const moved = { ...state, presence };
  if (presence === 'inactive') return moved;
  if (presence === 'background') {
    return { ...moved, leftAt: state.leftAt ?? now };
  }
  if (!hasLapsed(state, now)) return { ...moved, leftAt: null };
  const prompt = state.prompt === 'showing' ? 'showing' : 'due';
  return { ...moved, leftAt: null, locked: true, prompt };
}

// Android's passcode screen keeps the app in the background, and can answer
// before the app is back. Time spent there must not earn a second prompt.
function afterAnswer(state: LockState, answer: Answer, now: Moment): LockState {
  const passed = answer === 'success';
  const locked = !passed && (state.locked || hasLapsed(state, now));
  const leftAt = state.leftAt && (passed || locked) ? now : state.leftAt;
  return { ...state, locked, leftAt, prompt: answer };
}

export function nextState(
  state: LockState,
  event: LockEvent,
  now: Moment
): LockState {
  switch (event.type) {
    case 'setting':
      return { ...state, enabled: event.enabled };
    case 'presence':
      return afterMove(state, event.presence, now);
    case 'prompted':
      return { ...state, prompt: 'showing' };
    case 'answered':
      return afterAnswer(state, event.answer, now);
  }
}
