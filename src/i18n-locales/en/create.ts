export default {
  title: 'Create',
  blank: { name: 'Blank', hint: 'An empty page, for anything at all.' },
  rituals: 'Or start with a ritual',
  opensIn: 'Unlocks in {{time}}',
  templates: {
    weeklyReflection: {
      name: 'Weekly Reflection',
      question: 'Which moment of this week do you want to keep?',
      more: 'What gave you energy, and what drained it? Name one thing you will do differently before you read this.'
    },
    futureLetter: {
      name: 'Future Letter',
      question: 'What do you hope is still true a year from now?',
      more: 'Describe an ordinary day as it is today. Say what keeps you up at night, then ask the question that only your future self can answer.'
    },
    gratitudeSnapshot: {
      name: 'Gratitude Snapshot',
      question: 'Which small thing would you miss most if it were gone?',
      more: 'Who made today easier, perhaps without knowing? Write it for a day when you need reminding.'
    },
    goalCheckpoint: {
      name: 'Goal Checkpoint',
      question: 'What will you be proud to have done by then?',
      more: 'Say where you stand today, what is most likely to stop you, and the first step you will take tomorrow.'
    },
    familyMemory: {
      name: 'Family Memory',
      question: 'What does home sound like right now?',
      more: 'Who sits where at the table? Save the sayings, habits and jokes that nobody thinks to write down.'
    }
  },
  draft: {
    heading: 'Your draft',
    untitled: 'No title yet',
    attachments_one: '{{count}} attachment',
    attachments_other: '{{count}} attachments',
    resume: 'Resume draft',
    discard: 'Discard',
    discardTitle: 'Discard draft',
    discardMessage:
      'The draft and everything attached to it will be erased. This cannot be undone.',
    discarded: 'Draft discarded',
    saving: 'Saving…',
    saved: 'Saved',
    saveFailed: 'Your latest changes are not saved. {{reason}}',
    damaged:
      'The words of this draft were damaged and cannot be shown. Its attachments are below.'
  },
  clash: {
    title: 'You have a draft',
    message:
      'Resume it, or start over. Starting over erases this draft and everything attached to it.',
    startOver: 'Start over'
  },
  form: {
    heading: 'New capsule',
    title: 'Title',
    titleHint: 'Open when…',
    letter: 'Letter',
    letterHint: 'Dear future me,',
    category: 'Category',
    until: 'Locked until {{date}}',
    seal: 'Seal'
  },
  unlock: {
    label: 'Unlocks',
    wait: 'in {{time}}',
    presetsLabel: 'Time to wait',
    presets: {
      week: '1 week',
      month: '1 month',
      year: '1 year',
      fiveYears: '5 years'
    },
    date: 'Date',
    time: 'Time',
    dateLabel: 'Unlock date',
    timeLabel: 'Unlock time'
  },
  attach: {
    label: 'Attachments',
    sources: { photos: 'Library', camera: 'Camera', microphone: 'Voice' },
    encrypting: 'Encrypting',
    remove: 'Remove: {{name}}',
    removeTitle: 'Remove attachment',
    removeMessage:
      '“{{name}}” will be erased from this draft. If you made it in Amberpost, there is no other copy.',
    removeConfirm: 'Remove',
    refused_one: 'One file was not added. {{reason}}',
    refused_other: '{{count}} files were not added. {{reason}}',
    waiting: 'Not saved yet',
    paused: 'Encrypting was canceled. Seal will try it again.'
  },
  leave: {
    title: 'Not everything is saved',
    attachments_one:
      'One attachment is not saved in the draft yet. Leaving erases it.',
    attachments_other:
      '{{count}} attachments are not saved in the draft yet. Leaving erases them.',
    words: 'Your latest changes could not be saved. Leaving loses them.',
    stay: 'Stay',
    confirm: 'Leave'
  },
  sealed: {
    title: 'Sealed',
    until: 'Until {{date}}',
    toast: 'Capsule sealed until {{date}}'
  },
  exactAlarms: {
    title: 'Alerts on time',
    message:
      'Android can hold an alert back for up to an hour. To hear the moment a capsule is ready, allow “Alarms & reminders” for Amberpost.',
    confirm: 'Open settings',
    later: 'Not now'
  }
};
