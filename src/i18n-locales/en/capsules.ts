export default {
  title: 'Capsules',
  count_one: '{{count, number}} capsule',
  count_other: '{{count, number}} capsules',
  menu: 'Capsule',
  export: 'Export',
  search: { label: 'Search capsules', hint: 'Search', clear: 'Clear search' },
  reading: {
    titles: 'Loading more capsules…',
    letters: 'Still searching opened letters…'
  },
  filters: {
    title: 'Filters',
    active: 'Active filters',
    clear: 'Clear filters',
    state: 'State',
    content: 'Content',
    category: 'Category'
  },
  contents: { text: 'Text', photo: 'Photo', video: 'Video', audio: 'Voice' },
  sort: {
    title: 'Sort',
    current: 'Sort: {{order}}',
    keys: {
      createdAt: 'Created date',
      unlockAt: 'Unlock date',
      title: 'Title'
    },
    names: {
      newest: 'Newest first',
      oldest: 'Oldest first',
      soonest: 'Earliest unlock',
      latest: 'Latest unlock',
      aToZ: 'A to Z',
      zToA: 'Z to A'
    }
  },
  empty: {
    title: 'Your collection starts here',
    hint: 'Every capsule that you seal is kept here, locked or opened, ready to be found again.'
  },
  noMatches: {
    title: 'No matches',
    words:
      'Search looks in titles and in letters that you have opened. Sealed letters keep their secrets.',
    filters: 'No capsule fits all of these filters.'
  }
};
