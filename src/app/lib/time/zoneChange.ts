import type { Services } from '../services';
import type { Unsubscribe } from '../services/clock';
import type { UnfinishedWork } from '../unfinishedWork';

/** Long enough for the tap or picker result that resumed the app to arrive. */
const CHECK_MS = 1000;

/**
 * Hermes keeps the zone that it started in. After a resume in another, this
 * reloads once, at the first moment when nothing would be interrupted.
 */
export function reloadInNewTimeZone(
  { clock, system }: Pick<Services, 'clock' | 'system'>,
  unfinished: UnfinishedWork
): Unsubscribe {
  const startedIn = clock.timeZone();
  let timer: ReturnType<typeof setInterval> | undefined;
  const stop = (): void => {
    clearInterval(timer);
    unsubscribe();
  };
  const unsubscribe = system.onPresence(presence => {
    clearInterval(timer);
    if (presence !== 'active' || clock.timeZone() === startedIn) return;
    timer = setInterval(() => {
      if (!unfinished.isIdle()) return;
      stop();
      void system.reload();
    }, CHECK_MS);
  });
  return stop;
}
