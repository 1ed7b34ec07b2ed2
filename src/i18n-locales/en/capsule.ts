export default {
  categories: {
    personal: 'Personal',
    goals: 'Goals',
    memories: 'Memories',
    achievements: 'Achievements',
    work: 'Work',
    travel: 'Travel',
    family: 'Family',
    other: 'Other'
  },
  states: {
    locked: 'Locked',
    ready: 'Ready',
    opened: 'Opened'
  },
  openedEarly: 'Opened early',
  damagedTitle: 'Damaged title',
  opensIn: 'Locked, opens in {{time}}',
  waitProgress: 'Time waited',
  delete: {
    title: 'Delete capsule',
    message:
      '“{{title}}” and everything in it will be erased from this phone. This cannot be undone.',
    done: 'Capsule deleted'
  }
};
