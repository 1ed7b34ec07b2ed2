export default {
  title: 'Settings',
  daily: {
    title: 'Reflection',
    toggle: 'Daily reminder',
    hint: 'A gentle nudge to write, once a day',
    silenced: 'Silent until you allow notifications',
    time: 'Reminder time'
  },
  alerts: {
    title: 'Notifications',
    permission: 'Permission',
    allow: 'Allow notifications',
    statuses: {
      granted: 'Allowed',
      denied: 'Turned off',
      undecided: 'Not allowed yet'
    },
    hints: {
      granted:
        'You get an alert when a capsule unlocks. It never shows your words.',
      denied:
        'Capsules still unlock on time, but you will only find out in Timeline.',
      undecided:
        'Get an alert when a capsule unlocks. It never shows your words.'
    }
  },
  android: {
    title: 'Alerts years from now',
    exact: 'Deliver alerts on time',
    exactHint:
      'Allow “Alarms & reminders” for Amberpost, or an alert can be an hour late.',
    awake: 'Keep alerts through long breaks',
    awakeHint:
      'Turn off “Pause app activity if unused”, or Android cancels alerts after a few months away.'
  }
};
