import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { createEvent } from 'ics';
import { utf8 } from '../bytes/streams';
import type { Capsule } from '../capsules/capsules';
import { Failure } from '../failure';
import type { Services } from '../services';
import { shareAndRemove, writeScratchFile } from '../storage/scratch';

const EVENT_MINUTES = 15;

/**
 * Offers the unlock date as a calendar file. A calendar leaves the phone, so
 * `wording` is fixed text and the event says nothing else of the capsule.
 */
export async function shareUnlockEvent(
  services: Services,
  { id, unlockAt }: Pick<Capsule, 'id' | 'unlockAt'>,
  wording: { title: string; description: string }
): Promise<void> {
  const now = services.clock.now();
  const start =
    Math.ceil(unlockAt / millisecondsInSecond) * millisecondsInSecond;
  const { value } = createEvent({
    ...wording,
    productId: '-//Amberpost//Amberpost//EN',
    // With these two, adding a postponed capsule again moves its event.
    uid: id,
    sequence: Math.floor(now / millisecondsInMinute),
    start,
    duration: { minutes: EVENT_MINUTES },
    classification: 'PRIVATE',
    transp: 'TRANSPARENT',
    alarms: [{ action: 'display', description: wording.title, trigger: start }]
  });
  if (!value) throw new Failure('unexpected');
  const file = await writeScratchFile(
    services,
    { stem: 'Amberpost', extension: 'ics' },
    sink => sink.write(utf8(value))
  );
  await shareAndRemove(services, file, 'text/calendar');
}
