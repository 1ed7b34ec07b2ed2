export default {
  title: 'Future Predictions',
  offer: {
    title: 'Call it now',
    pitch:
      'Say what you think will happen. Find out, years later, how right you were.',
    points: [
      'Lock a prediction for one to five years. Not even you can peek.',
      'When its day comes, judge it: Came True or Didn’t Happen.',
      'See your accuracy by category, and whether feeling sure means being right.'
    ]
  },
  add: 'New prediction',
  tabs: {
    locked: 'Locked',
    toJudge: 'To Judge',
    judged: 'Judged'
  },
  empty: {
    locked: {
      title: 'No locked predictions',
      hint: 'What will be true a year from now? Write it down before you know.'
    },
    toJudge: {
      title: 'Nothing to judge',
      hint: 'A prediction comes here when its lock ends.'
    },
    judged: {
      title: 'No verdicts yet',
      hint: 'Predictions that you have judged are kept here.'
    }
  },
  categories: {
    personal: 'Personal',
    career: 'Career',
    world: 'World',
    money: 'Money',
    health: 'Health',
    tech: 'Tech',
    other: 'Other'
  },
  outcomes: {
    cameTrue: 'Came True',
    didntHappen: 'Didn’t Happen'
  },
  written: 'Written {{date}}',
  sure: 'You were {{percent}}% sure.',
  lockedUntil: 'Locked until {{date}}',
  judged: 'Marked as {{outcome}}. You can change it under Judged.',
  change: {
    title: 'Change verdict',
    later: 'Judge later'
  },
  delete: {
    title: 'Delete prediction',
    message:
      'The prediction that you wrote on {{date}} will be erased. This cannot be undone.',
    done: 'Prediction deleted'
  },
  form: {
    category: 'Category',
    templates: 'Need a start?',
    statement: 'Your prediction',
    placeholder: 'Something that will clearly be true or false',
    lock: 'Lock for',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    hidden: 'You will not see it again until {{date}}.',
    confidence: 'How sure are you?',
    skip: 'Skip',
    seal: 'Lock prediction',
    done: 'Prediction locked until {{date}}'
  },
  accuracy: {
    title: 'Accuracy',
    info: 'The share of your judged predictions that came true. Locked ones, and those that you have not judged yet, do not count.',
    score: '{{right}} of {{judged}}',
    overall: '{{right}} of {{judged}} came true',
    none: 'Nothing judged yet',
    byCategory: 'By category',
    categoryInfo:
      'Your accuracy within each category, with how many predictions it rests on. A dash means that none was judged yet.',
    byConfidence: 'By confidence',
    confidenceInfo:
      'If you judge yourself well, about 9 in 10 of the things that you were 90% sure of come true. Fewer means that you tend to be too sure, and more that you could trust yourself further.',
    sentence_one:
      'When you were {{percent}}% sure, you were right {{count}} time in {{judged}}.',
    sentence_other:
      'When you were {{percent}}% sure, you were right {{count}} times in {{judged}}.',
    tooFew: 'That is too few to call a trend.',
    level: '{{percent}}% sure'
  },
  templates: {
    personal: [
      'I will be living in',
      'The person I talk to most will be',
      'I will finally have learned to',
      'I will no longer worry about'
    ],
    career: [
      'My job title will be',
      'I will be working at',
      'I will have finished and shared',
      'The skill I am known for will be'
    ],
    world: [
      'The next election will be won by',
      'Nobody will be talking anymore about',
      'My town will finally have',
      'Scientists will have found'
    ],
    money: [
      'I will have saved at least',
      'I will have paid off',
      'A cup of coffee will cost more than',
      'My biggest purchase will have been'
    ],
    health: [
      'Without stopping, I will be able to run',
      'I will have given up',
      'On most nights I will be asleep by',
      'Every week I will still be'
    ],
    tech: [
      'The device I use most will be',
      'Computers will still be unable to',
      'I will have stopped using',
      'Most new cars will'
    ],
    other: [
      'My team will have won',
      'I will have traveled to',
      'My favorite song will still be',
      'The next of my friends to move away will be'
    ]
  }
};
