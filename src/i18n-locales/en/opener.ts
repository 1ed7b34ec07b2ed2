export default {
  title: 'Amberpost opener',
  intro:
    'Read a backup or an exported capsule in this browser, without the app.',
  private:
    'This page works offline and sends nothing anywhere. It never changes your file.',
  choose: 'Choose a backup or export',
  chooseHint: 'An .amberpost or .zip file. You can also drop it here.',
  chosenHint: '{{size}} · Choose another file',
  passphrase: 'Passphrase',
  showPassphrase: 'Show',
  hidePassphrase: 'Hide',
  unlock: 'Unlock',
  reading: 'Reading the file',
  newer:
    'A newer Amberpost made this file. Use the opener that came with that version.',
  kinds: { backup: 'Your backup', export: 'Exported capsule' },
  made: 'Made on {{date}}',
  closeFile: 'Close file',
  partial: 'This file is damaged. Only what could be read is shown.',
  empty: 'This backup holds no capsules, projects or predictions.',
  capsules: 'Capsules',
  search: 'Search titles',
  noMatches: 'No matches',
  showMore: 'Show more',
  sealed: 'Sealed on {{date}}',
  opens: 'Opens on {{date}}',
  early: {
    title: 'Open early?',
    message:
      '“{{title}}” is meant for {{date}}, {{distance}} from now. Reading it here leaves it sealed in the app.',
    keep: 'Keep sealed',
    open: 'Open early'
  },
  saveLetter: 'Save letter',
  lost: 'This part was already damaged when the file was made.',
  media: { photo: 'Photo', video: 'Video', audio: 'Voice note' },
  load: 'Load',
  damagedMedia: 'This file is damaged and cannot be opened.',
  unsupported:
    'This browser cannot show it. Save it, and open it with another program.',
  target: 'Target date: {{date}}',
  inProgress: 'In progress',
  complete: 'Complete',
  lockedPrediction: 'Sealed prediction'
};
