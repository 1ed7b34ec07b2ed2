import type { Journal } from '../journal/journal';
import type { Unsubscribe } from '../services/clock';
import { type AlertTexts, createRescheduler, type Scope } from './apply';

/** Also how long an alert is given to leave the phone's list. */
const CHECK_MS = 2000;

/**
 * Applies the plan now, on resume and after any change. While the app stays
 * open, it does so too when an alert has freed its place or the clock went back.
 */
export function keepAlertsCurrent(
  journal: Journal,
  texts: AlertTexts
): Unsubscribe {
  const { clock, system } = journal.services;
  const reschedule = createRescheduler(journal, texts);
  let checkedAt = clock.now();
  let refillAt = Infinity;

  const apply = (scope: Scope): void => {
    refillAt = Infinity;
    reschedule(scope).then(
      ({ upcoming: [first] }) => {
        refillAt = (first?.fireAt ?? Infinity) + CHECK_MS;
      },
      // A run that fails leaves the earlier alerts, and the next makes it up.
      () => {}
    );
  };

  apply('all');
  const timer = setInterval(() => {
    const now = clock.now();
    const stale = now >= refillAt || now < checkedAt;
    checkedAt = now;
    if (stale && system.presence() === 'active') apply('all');
  }, CHECK_MS);
  const stopChanges = journal.onChange('records', () => apply('changes'));
  const stopPresence = system.onPresence(presence => {
    if (presence === 'active') apply('all');
  });
  return () => {
    clearInterval(timer);
    stopChanges();
    stopPresence();
  };
}
