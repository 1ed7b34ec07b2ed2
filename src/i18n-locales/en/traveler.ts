export default {
  title: 'Time Traveler',
  add: 'New project',
  types: {
    fitness: 'Fitness',
    homeRenovation: 'Home Renovation',
    plantGrowth: 'Plant Growth',
    babyGrowth: 'Baby Growth',
    petGrowth: 'Pet Growth',
    hair: 'Hair',
    other: 'Other'
  },
  roles: { before: 'Before', after: 'After' },
  photos: { before: 'Before photo', after: 'After photo' },
  offer: {
    title: 'See how far you’ve come',
    pitch:
      'Change is too slow to notice. Take a photo today and another later, then slide between the two.',
    remind: 'A reminder on the day you choose.',
    ghost: 'The camera shows your first photo as a ghost, so the two line up.',
    share: 'A side-by-side picture to share, with no location in it.',
    private: 'Photos stay encrypted on this phone.',
    kept: 'Your projects are still yours to finish and share. Starting a new one needs Premium.'
  },
  empty: {
    title: 'No projects yet',
    hint: 'Photograph something that is about to change: a room, a seedling, a puppy, you. Later, slide between before and after.'
  },
  status: {
    waiting_one: '{{count, number}} day to go',
    waiting_other: '{{count, number}} days to go',
    due: 'Time for the after photo',
    sameDay: 'The same day',
    later: '{{time}} later'
  },
  span: {
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    and: ', '
  },
  form: {
    title: 'Title',
    examples: {
      fitness: 'Getting stronger',
      homeRenovation: 'The old kitchen',
      plantGrowth: 'The lemon tree',
      babyGrowth: 'The first year',
      petGrowth: 'Luna grows up',
      hair: 'Growing it out',
      other: 'My street'
    },
    type: 'Type',
    start: 'Start project',
    started: 'Project started'
  },
  target: {
    label: 'Target date',
    row: 'Date',
    presetsLabel: 'Time from today',
    presets: {
      month: '1 month',
      threeMonths: '3 months',
      sixMonths: '6 months',
      year: '1 year'
    },
    reminder: 'Reminder at {{time}} that day',
    noReminder: 'Notifications are off, so there is no reminder.',
    changed: 'Target date changed'
  },
  photo: {
    take: 'Take photo',
    choose: 'Choose photo',
    tips: {
      before: 'Pick a spot and a light that you can find again.',
      after:
        'The camera shows your before photo as a ghost, so you can match the shot.'
    },
    addAfter: 'Add after photo',
    replace: { before: 'Replace before photo', after: 'Replace after photo' },
    view: { before: 'View before photo', after: 'View after photo' },
    replaceWarning: 'The photo that it replaces will be erased.',
    use: 'Use this photo',
    saving: 'Encrypting photo',
    saved: { before: 'Before photo saved', after: 'After photo saved' },
    taken: 'Taken on',
    date: {
      before: 'Date of the before photo',
      after: 'Date of the after photo'
    },
    dateChanged: 'Photo date changed',
    trouble: {
      before: 'The before photo cannot be shown',
      after: 'The after photo cannot be shown'
    },
    troubleHint: 'Replace it below, or merge a backup to bring it back.'
  },
  compare: {
    label: 'Compare before and after',
    value: '{{before}}% before, {{after}}% after',
    hint: 'Drag across the photo to travel in time.'
  },
  align: {
    title: 'Line up',
    stage: 'The after photo, see-through over the before photo',
    hint: 'Drag, pinch and twist the after photo until the two match. Your originals stay as they are.',
    value: 'Zoom {{zoom}}%, turned {{degrees, number}}°',
    moves: {
      left: 'Move left',
      right: 'Move right',
      up: 'Move up',
      down: 'Move down',
      smaller: 'Zoom out',
      larger: 'Zoom in',
      anticlockwise: 'Turn left',
      clockwise: 'Turn right'
    },
    reset: 'Reset',
    saved: 'Photos lined up'
  },
  share: {
    title: 'Share picture',
    preview: 'The before and after photos side by side',
    drawing: 'Drawing your picture',
    privacy:
      'Only what you see is shared: no location and no camera details. The picture is not encrypted.'
  },
  delete: {
    title: 'Delete project',
    message:
      '“{{title}}” and its photos will be erased from this phone. This cannot be undone.',
    done: 'Project deleted'
  },
  gone: 'Project not found'
};
