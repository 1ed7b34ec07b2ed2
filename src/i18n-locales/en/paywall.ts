export default {
  title: 'Premium',
  offer: {
    title: 'Room for a lifetime',
    lead: 'Pay once, keep it for good.',
    text: 'No subscription and no account.'
  },
  thanks: {
    title: 'Thank you',
    lead: 'Premium is yours for life.',
    text: 'Your purchase keeps Amberpost free of ads and tracking.'
  },
  full: {
    title: 'Your free plan is full',
    text_one:
      'It holds {{max}} capsules. To add another, get Premium or delete one.',
    text_other:
      'It holds {{max}} capsules. All of yours stay readable, but adding another takes Premium or deleting {{count, number}}.',
    kept: 'Your letter is kept, whatever you choose.'
  },
  unlimited: 'Unlimited capsules',
  hints: {
    capsules: 'Seal as many as your phone can hold',
    traveler: 'Compare before and after with a slider',
    predictions: 'Lock a guess for years, then score it',
    backup: 'One encrypted file that outlives this phone'
  },
  themes: 'Premium themes',
  later: 'Coming later',
  price: '{{price}}, one time',
  buy: 'Buy',
  restore: 'Restore purchase',
  done: {
    buy: 'Premium is yours. Thank you!',
    restore: 'Your purchase was restored.'
  }
};
