export default {
  title: 'More',
  lookAhead: 'Look ahead',
  thisPhone: 'On this phone',
  app: 'Amberpost',
  travelerHint: 'Compare before and after photos',
  predictionsHint: 'Guess today, find out in years',
  usage: '{{used, number}} of {{max}} free capsules',
  full: 'Free plan is full',
  owned: 'Yours for life',
  promise: 'Amberpost sends nothing anywhere.'
};
