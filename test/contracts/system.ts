async function overlapHolds(hold, isHeld, expect) {
  const releases = [hold(), hold()];
  const seen = [await isHeld()];
  for (const release of releases) {
    release();
    seen.push(await isHeld());
  }
  const again = hold();
  seen.push(await isHeld());
  again();
  expect(seen).toEqual([true, true, false, true]);
}

export const system = {
  async 'reports leaving and returning'({ system, owner, expect }) {
    const heard = [];
    const stop = system.onPresence(presence => heard.push(presence));
    expect(system.presence()).toBe('active');
    await owner.leave();
    expect(system.presence()).toBe('background');
    await system.yieldToEventLoop();
    await owner.comeBack();
    stop();
    await owner.leave();
    expect(heard).toEqual(['background', 'active']);
  },

  'stays awake until the last hold ends': ({ system, owner, expect }) =>
    overlapHolds(system.keepAwake, owner.isAwake, expect),

  'stays shielded until the last hold ends': ({ system, owner, expect }) =>
    overlapHolds(system.shieldScreen, owner.isShielded, expect),

  async 'opens the settings'({ system, owner, expect }) {
    await system.openSettings('app');
    expect(await owner.settingsPage()).toBe('app');
  },

  async 'knows an American phone by its region'({ system, expect }) {
    const { languages, ...rest } = system.region();
    expect(languages[0]).toBe('en-US');
    expect(rest).toEqual({ weekStartsOn: 0, uses24HourClock: false });
  }
};

export const clock = {
  async 'gives milliseconds and a known zone'({ clock, system, expect }) {
    const before = clock.uptime();
    await system.yieldToEventLoop();
    expect(clock.uptime()).toBeGreaterThanOrEqual(before);
    const year = new Date(clock.now()).toLocaleString('en', {
      year: 'numeric',
      timeZone: clock.timeZone()
    });
    expect(year).toMatch(/^20\d\d$/);
  },

  async 'counts the time since boot in milliseconds'({ clock, owner, expect }) {
    const startTime = clock.getTimeSinceBootMs();
    await owner.wait(60_000);
    expect(clock.getTimeSinceBootMs() - startTime).toBeGreaterThanOrEqual(
      59_999
    );
  }
};

export const biometrics = {
  async 'names the strongest check'({ biometrics, owner, expect }) {
    for (const enrollment of ['biometric', 'passcode', 'none']) {
      await owner.enrol(enrollment);
      expect(await biometrics.enrollment()).toBe(enrollment);
    }
  },

  async 'gives the verdict of each prompt'({ biometrics, owner, expect }) {
    for (const verdict of ['failed', 'cancelled', 'success']) {
      await owner.answerBiometrics(verdict);
      expect(await biometrics.authenticate('Unlock')).toBe(verdict);
    }
  },

  async 'never succeeds without a passcode'({ biometrics, owner, expect }) {
    await owner.enrol('none');
    expect(await biometrics.authenticate('Unlock')).toBe('failed');
  }
};
