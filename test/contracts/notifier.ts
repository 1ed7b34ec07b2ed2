import { outcome } from './support';

const HOUR = 3_600_000;

export const notifier = {
  async 'schedules nothing until the owner agrees'({
    notifier,
    clock,
    expect
  }) {
    const schedule = () => notifier.schedule('a', clock.now() + HOUR, 'Ready');
    expect(await notifier.permission()).toBe('undecided');
    expect(await schedule()).toBe('denied');
    expect(await notifier.pendingIds()).toEqual([]);
    expect(await notifier.requestPermission()).toBe('granted');
    expect(await notifier.permission()).toBe('granted');
    expect(await schedule()).toBe('scheduled');
  },

  async 'reports a refusal'({ notifier, owner, expect }) {
    await owner.refusePrompts();
    expect(await notifier.requestPermission()).toBe('denied');
    expect(await notifier.requestPermission()).toBe('denied');
    expect(await notifier.permission()).toBe('denied');
    const time = { hour: 9, minute: 0 };
    expect(await notifier.scheduleDaily('daily', time, 'Write')).toBe('denied');
  },

  async 'replaces an alert of the same id, and fires it once'({
    notifier,
    clock,
    owner,
    expect
  }) {
    await notifier.requestPermission();
    await notifier.schedule('a', clock.now() + HOUR, 'Old');
    await notifier.schedule('a', clock.now() + 3 * HOUR, 'New');
    await owner.wait(2 * HOUR);
    expect(await owner.alerts()).toEqual([]);
    await owner.wait(2 * HOUR);
    expect(await owner.alerts()).toEqual(['New']);
    expect(await notifier.pendingIds()).toEqual([]);
  },

  async 'cancels one or all'({ notifier, clock, expect }) {
    await notifier.requestPermission();
    await Promise.all(
      ['a', 'b', 'c'].map(id => notifier.schedule(id, clock.now() + HOUR, id))
    );
    await notifier.cancel('b');
    await notifier.cancel('unknown');
    expect((await notifier.pendingIds()).sort()).toEqual(['a', 'c']);
    await notifier.cancelAll();
    expect(await notifier.pendingIds()).toEqual([]);
  },

  async 'never keeps an alert for the past'({ notifier, clock, expect }) {
    await notifier.requestPermission();
    await outcome(notifier.schedule('a', clock.now() - HOUR, 'Late'));
    expect(await notifier.pendingIds()).toEqual([]);
  },

  async 'repeats a daily alert, and reports each tap once'({
    notifier,
    owner,
    expect
  }) {
    await notifier.requestPermission();
    await notifier.scheduleDaily('daily', { hour: 20, minute: 30 }, 'Write');
    const taps = [];
    const stop = notifier.onTap(id => taps.push(id));
    for (const expected of [['daily'], ['daily', 'daily']]) {
      await owner.wait(26 * HOUR);
      expect(await owner.alerts()).toContain('Write');
      await owner.tapAlert('daily');
      expect(taps).toEqual(expected);
    }
    expect(await notifier.pendingIds()).toEqual(['daily']);
    stop();
  },

  async 'reports the tap that started the app, once'({
    notifier,
    clock,
    owner,
    expect
  }) {
    await notifier.requestPermission();
    await notifier.schedule('a', clock.now() + HOUR, 'Ready');
    await owner.wait(2 * HOUR);
    await owner.tapAlert('a');
    const taps = [];
    notifier.onTap(id => taps.push(id))();
    notifier.onTap(id => taps.push(id))();
    expect(taps).toEqual(['a']);
  }
};
