import fc from 'fast-check';
import { createLock } from '~/app/lib/lock/lock';
import {
  atLaunch,
  isCovered,
  isPromptDue,
  nextState
} from '~/app/lib/lock/rules';
import { createPhone } from '../support/phone';

const PRESENCES = ['active', 'inactive', 'background'];

/** Steps are presences, `prompted`, answers, and seconds on one or both clocks. */
function after(steps, enabled = true) {
  let state = atLaunch(enabled, 'active');
  let now = { wall: 0, sinceBoot: 0 };
  for (const step of steps) {
    if (typeof step !== 'string') {
      const { wall = step, sinceBoot = step } = step;
      now = {
        wall: now.wall + wall * 1000,
        sinceBoot: now.sinceBoot + sinceBoot * 1000
      };
    } else if (PRESENCES.includes(step)) {
      state = nextState(state, { type: 'presence', presence: step }, now);
    } else {
      const event =
        step === 'prompted'
          ? { type: step }
          : { type: 'answered', answer: step };
      state = nextState(state, event, now);
    }
  }
  if (state.locked) return isPromptDue(state) ? 'prompts' : 'locked';
  return isCovered(state) ? 'covered' : 'open';
}

const IN = ['prompted', 'success'];
const away = time => ['background', time, 'active'];

test.each([
  ['launch', [], 'prompts'],
  ['a launch in the background', ['background'], 'locked'],
  ['Face ID', ['prompted', 'inactive', 'success', 'active'], 'open'],
  [
    'a cancelled Face ID',
    ['prompted', 'inactive', 'cancelled', 'active'],
    'locked'
  ],
  [
    'a cancel and a short absence',
    ['prompted', 'cancelled', ...away(5)],
    'locked'
  ],
  [
    'a cancel and a long absence',
    ['prompted', 'cancelled', ...away(60)],
    'prompts'
  ],
  ['the app switcher', [...IN, 'inactive'], 'covered'],
  [
    'an hour under a system prompt',
    [...IN, 'inactive', 3600, 'active'],
    'open'
  ],
  ['59.999 seconds away', [...IN, ...away(59.999)], 'open'],
  ['60 seconds away', [...IN, ...away(60)], 'prompts'],
  ['two short absences', [...IN, ...away(40), ...away(40)], 'open'],
  [
    'a look at the switcher while away',
    [...IN, 'background', 40, 'inactive', ...away(40)],
    'prompts'
  ],
  [
    'a clock moved forward',
    [...IN, ...away({ wall: 600, sinceBoot: 1 })],
    'prompts'
  ],
  [
    'a clock moved back',
    [...IN, ...away({ wall: -1, sinceBoot: 5 })],
    'prompts'
  ],
  [
    'a clock put back to just after leaving',
    [...IN, ...away({ wall: 5, sinceBoot: 600 })],
    'prompts'
  ],
  [
    'a slow passcode, answered before the return',
    ['prompted', 'background', 90, 'success', 'active'],
    'open'
  ],
  [
    'a slow passcode, answered after it',
    ['prompted', ...away(90), 'success'],
    'open'
  ],
  [
    'a slow passcode, cancelled before the return',
    ['prompted', 'background', 90, 'cancelled', 'active'],
    'locked'
  ],
  [
    'a slow passcode, cancelled after it',
    ['prompted', ...away(90), 'cancelled'],
    'locked'
  ],
  [
    'a success on the way out',
    ['prompted', 'background', 'success', 60, 'active'],
    'prompts'
  ],
  [
    'the setting’s prompt left up for an hour',
    [...IN, 'prompted', 'background', 3600, 'cancelled', 'active'],
    'locked'
  ],
  [
    'the setting’s prompt cancelled halfway through a minute',
    [...IN, 'prompted', 'background', 30, 'cancelled', 30, 'active'],
    'prompts'
  ]
])('%s', (_, steps, expected) => {
  expect(after(steps)).toBe(expected);
});

test('only a success opens it, and while off it never shuts', () => {
  const steps = fc.array(
    fc.oneof(
      fc.constantFrom(
        ...PRESENCES,
        'prompted',
        'cancelled',
        'failed',
        'noPasscode'
      ),
      fc.record({
        wall: fc.integer({ min: -99, max: 99 }),
        sinceBoot: fc.nat(99)
      })
    ),
    { size: 'medium' }
  );
  fc.assert(
    fc.property(steps, steps => {
      expect(['locked', 'prompts']).toContain(after(steps));
      expect(after(steps, false)).toBe('open');
    }),
    { seed: 6 }
  );
});

describe('the prompt', () => {
  function lockWith(authenticate, state = {}) {
    const phone = createPhone(state);
    phone.services.biometrics.authenticate = authenticate;
    return { ...phone, lock: createLock(phone.services, true) };
  }

  test('two requests share one, since Android cancels overlapping ones', async () => {
    const authenticate = jest.fn(async () => 'success');
    const { lock } = lockWith(authenticate);
    await Promise.all([lock.ask('a'), lock.ask('b')]);
    expect(authenticate.mock.calls).toEqual([['a']]);
    expect(lock.state().locked).toBe(false);
  });

  test('one that throws has failed', async () => {
    const { lock } = lockWith(() => Promise.reject(new Error('No activity')));
    expect(await lock.ask('a')).toBe('failed');
    expect(lock.state().locked).toBe(true);
  });

  test('a passcode set since the explanation is asked for', async () => {
    const { lock, handset } = lockWith(async () => 'cancelled', {
      enrollment: 'none'
    });
    expect(await lock.ask('a')).toBe('noPasscode');
    handset.set({ enrollment: 'passcode' });
    expect(await lock.ask('a', 'success')).toBe('cancelled');
    expect(lock.state().locked).toBe(true);
  });
});
