export default {
  about: 'About: {{topic}}',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  getPremium: 'Get Premium',
  gotIt: 'Got it',
  leave: {
    title: 'Discard this?',
    message: 'What you have entered here is not saved yet.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing'
  },
  loading: 'Loading',
  percent: '{{percent}}%',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  openSettings: 'Enable in system settings',
  keepOpen: 'Keep Amberpost open until this finishes.',
  loadFailed: 'This could not be loaded',
  length: '{{length, number}} / {{max, number}}',
  days_one: '{{count, number}} day',
  days_other: '{{count, number}} days',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  short: {
    days: '{{count}}d',
    hours: '{{count}}h',
    minutes: '{{count}}m'
  }
};
