export default {
  title: 'Timeline',
  sections: {
    missed: 'Missed Today',
    ready: 'Ready',
    today: 'Today',
    thisWeek: 'This Week',
    later: 'Later'
  },
  tiles: {
    open: 'Open next',
    judge: 'Judge now',
    addAfter: 'Add after photo',
    predictions_one: '{{count, number}} prediction',
    predictions_other: '{{count, number}} predictions'
  },
  create: 'Create a capsule',
  empty: {
    title: 'No capsules yet',
    hint: 'Seal a letter, photos, a video or your voice for your future self. It stays locked until the day you choose.',
    privacy:
      'Encrypted on this phone, with no account. Amberpost sends nothing anywhere.'
  },
  allOpened: {
    title: 'Nothing on its way',
    hint: 'You have opened every capsule. Seal another, and have something to look forward to.',
    reread: 'Read them again'
  },
  deletedCapsule: 'That capsule was deleted.',
  deletedProject: 'That project was deleted.'
};
