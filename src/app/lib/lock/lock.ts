import type { Services } from '../services';
import type { Unsubscribe } from '../services/clock';
import {
  type Answer,
  atLaunch,
  isCovered,
  type LockEvent,
  type LockState,
  nextState
} from './rules';

/** The lock's rules, run against the phone's clocks and its prompt. */
export interface Lock {
  state(): LockState;
  subscribe(listener: () => void): Unsubscribe;
  tell(event: LockEvent & { type: 'setting' | 'presence' }): void;
  /**
   * Shows the system prompt, or joins the one that is showing. On a phone with
   * no passcode, nothing can be asked and the answer is `withoutPasscode`.
   */
  ask(reason: string, withoutPasscode?: Answer): Promise<Answer>;
  /** Resolves once `isCovered` is false, immediately if it already is. */
  waitUntilUncovered(): Promise<void>;
}

export function createLock(
  { biometrics, clock, system }: Services,
  enabled: boolean
): Lock {
  let state = atLaunch(enabled, system.presence());
  let asking: Promise<Answer> | null = null;
  const listeners = new Set<() => void>();

  const tell = (event: LockEvent): void => {
    const now = { wall: clock.now(), sinceBoot: clock.getTimeSinceBootMs() };
    state = nextState(state, event, now);
    listeners.forEach(listener => listener());
  };

  const ask: Lock['ask'] = async (reason, withoutPasscode = 'noPasscode') => {
    tell({ type: 'prompted' });
    const answer = await biometrics
      .enrollment()
      .then<Answer>(enrollment =>
        enrollment === 'none'
          ? withoutPasscode
          : biometrics.authenticate(reason)
      )
      .catch((): Answer => 'failed');
    asking = null;
    tell({ type: 'answered', answer });
    return answer;
  };

  const waitUntilUncovered = (): Promise<void> =>
    new Promise(resolve => {
      const checkState = (): void => {
        if (isCovered(state)) return;
        listeners.delete(checkState);
        resolve();
      };
      listeners.add(checkState);
      checkState();
    });

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell,
    waitUntilUncovered,
    ask: (...question) => (asking ??= ask(...question))
  };
}
