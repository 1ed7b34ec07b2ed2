export default {
  title: 'Sealed capsule',
  units: {
    days_one: 'day',
    days_other: 'days',
    hours_one: 'hour',
    hours_other: 'hours',
    minutes_one: 'minute',
    minutes_other: 'minutes'
  },
  created: 'Created',
  unlocks: 'Unlocks',
  inside: 'Sealed inside',
  counts: {
    letter_one: '{{count}} letter',
    letter_other: '{{count}} letters',
    photo_one: '{{count}} photo',
    photo_other: '{{count}} photos',
    video_one: '{{count}} video',
    video_other: '{{count}} videos',
    audio_one: '{{count}} voice note',
    audio_other: '{{count}} voice notes'
  },
  waitOver: 'The wait is over',
  open: 'Open',
  early: {
    title: 'Open early',
    message:
      'This capsule unlocks on {{date}}, with {{time}} still to go. Once opened, it cannot be sealed again.',
    confirm: 'Open now',
    cancel: 'Keep waiting'
  },
  postpone: {
    title: 'Change unlock date',
    hint: 'It now unlocks on {{date}}. You can make the wait longer, but never shorter.',
    done: 'It now unlocks on {{date}}'
  },
  calendar: 'Add to calendar',
  calendarHint: 'Shares a calendar file with only the date',
  event: {
    title: 'Amberpost: a capsule is ready to open',
    description:
      'Open Amberpost to read it. On a new phone, restore your backup or import the capsule first.'
  }
};
