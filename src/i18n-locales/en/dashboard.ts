export default {
  title: 'Dashboard',
  streaks: {
    title: 'Streaks',
    current: 'Current streak',
    longest: 'Longest streak',
    about:
      'A streak counts the days in a row on which you sealed at least one capsule. You have until midnight to keep it going.\n\nEach day is counted where you were when you sealed. Travel, daylight saving time and deleting a capsule never take one away.'
  },
  nudges: {
    first: 'Seal your first capsule, and today becomes day one.',
    again: 'Seal a capsule today to start a new streak.',
    keep: 'Seal a capsule before midnight to keep it going.',
    done: 'Today is sealed. See you tomorrow.'
  },
  create: 'Write today’s capsule',
  week: 'This week',
  month: 'This month',
  chart: '{{title}}, bar chart. {{bars}}',
  noBars: 'No capsules so far.',
  span: '{{first}} to {{last}}',
  next: 'Next unlocks',
  noneLocked:
    'Nothing is locked right now. Your next five unlocks will count down here.'
};
