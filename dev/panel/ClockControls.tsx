import { add, type Duration, format } from 'date-fns';
import type { ReactElement } from 'react';
import { passTime } from '../handset/clock';
import { useSimulation } from './context';
import { Actions, Group } from './controls';

export default function ClockControls(): ReactElement {
  const { handset, state, now } = useSimulation();
  const pass = (duration: Duration) => (): void =>
    passTime(handset, add(now, duration).getTime() - now);
  const setTo = (time: Date): void =>
    handset.set({ clockOffset: state.clockOffset + time.getTime() - now });

  return (
    <Group title="Clock">
      <time className="dev-time">{format(now, 'EEE d MMM yyyy, HH:mm')}</time>
      <Actions
        actions={{
          '+1 minute': pass({ minutes: 1 }),
          '+1 hour': pass({ hours: 1 }),
          '+1 day': pass({ days: 1 }),
          '+1 week': pass({ weeks: 1 }),
          '+1 month': pass({ months: 1 }),
          '+1 year': pass({ years: 1 }),
          'Set back an hour': () => setTo(add(now, { hours: -1 })),
          'Set back a day': () => setTo(add(now, { days: -1 })),
          'Real time': () => handset.set({ clockOffset: 0 })
        }}
      />
      <form
        className="dev-choice"
        action={form => setTo(new Date(String(form.get('time'))))}
      >
        <input
          name="time"
          type="datetime-local"
          aria-label="Clock setting"
          max="9999-12-31T23:59"
          required
        />
        <button>Set clock</button>
      </form>
    </Group>
  );
}
