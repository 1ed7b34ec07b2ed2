export default {
  title: 'Backup and Restore',
  offer: {
    title: 'Keep them for life',
    pitch:
      'You will change phones before a five-year capsule unlocks. Take every one with you.',
    points: [
      'One encrypted file holds every letter, photo, video and voice note.',
      'You choose the passphrase, and where the file is kept.',
      'Each backup is read back whole before you get it.'
    ]
  },
  last: 'Last backup',
  never: 'None yet',
  since: 'Sealed since: {{records}}',
  onlyHere: 'Only on this phone: {{records}}',
  upToDate: 'Nothing new was sealed since.',
  nothingYet: 'There is nothing to back up yet.',
  backUp: 'Back up now',
  copying: 'Reading the file',
  bringBack: 'Bring back',
  makeSure: 'Make sure',
  records: {
    capsules_one: '{{count, number}} capsule',
    capsules_other: '{{count, number}} capsules',
    projects_one: '{{count, number}} project',
    projects_other: '{{count, number}} projects',
    predictions_one: '{{count, number}} prediction',
    predictions_other: '{{count, number}} predictions'
  },
  summary: {
    made: 'Made {{date}}',
    media_one: '{{count, number}} media file, {{size}}',
    media_other: '{{count, number}} media files, {{size}}'
  },
  passphrase: {
    label: 'Passphrase',
    repeat: 'Repeat passphrase',
    show: 'Show what I type',
    choose:
      'Choose a passphrase of 8 characters or more, and write it down somewhere safe.',
    info: 'The passphrase is the only key to this file. Amberpost does not keep it, and nobody can recover it, not even us.\n\nFour or five unrelated words are easy to remember and hard to guess.',
    enter: 'Enter the passphrase that this file was made with.',
    unlockTitle: 'Unlock file',
    unlock: 'Unlock'
  },
  backup: {
    title: 'New backup',
    action: 'Back up',
    working: 'Backing up',
    ready: 'Backup ready',
    without: 'Back up the rest',
    failed: 'No backup made',
    saved: 'Backup saved',
    notSaved: 'The backup was not saved.'
  },
  export: {
    title: 'Export capsule',
    action: 'Export',
    working: 'Exporting',
    ready: 'Export ready',
    without: 'Export the rest',
    failed: 'Not exported',
    saved: 'Export saved',
    notSaved: 'The export was not saved.',
    readable:
      'Exporting does not open the capsule. Its title, category, dates and file types can be read without the passphrase. Everything else is encrypted.'
  },
  deliver: {
    verified:
      'The file was read back whole. Now keep it somewhere other than this phone.',
    share: 'Save or share',
    toFolder: 'Save to folder',
    askTitle: 'Is it saved?',
    ask: 'Amberpost cannot see what happened in the share sheet. Did the file reach a safe place?',
    yes: 'Yes, it is saved',
    no: 'Not yet'
  },
  damage: {
    title: 'Damage found',
    intro: 'These can no longer be read:',
    rest: 'Everything else is intact, and can be saved without them.',
    line: '{{record}}: {{part}}',
    titled: '“{{title}}”',
    untitled: {
      capsule: 'The capsule of {{date}}',
      project: 'The project of {{date}}',
      prediction: 'The prediction of {{date}}'
    },
    parts: {
      title: 'its title',
      body: 'its letter',
      statement: 'its text',
      photo: 'a photo',
      video: 'a video',
      audio: 'a voice note',
      before: 'the before photo',
      after: 'the after photo'
    }
  },
  restore: {
    row: 'Restore a backup',
    title: 'Restore',
    working: 'Restoring',
    done: 'Backup restored',
    failed: 'Nothing changed',
    merge: 'Merge',
    replace: 'Replace all',
    mergeHint: 'Merge adds this to what is on this phone, and deletes nothing.',
    replaceHint: 'Replace all first erases what is on this phone: {{records}}.',
    replaceNothing:
      'Replace all also brings back your daily reminder. Nothing on this phone would be lost.',
    replaceUnreadable:
      'This backup takes the place of the data that can no longer be opened.',
    eraseTitle: 'Replace all?',
    erase:
      'This erases {{records}} from this phone. Whatever is not in the backup is lost for good.',
    eraseConfirm: 'Erase and restore'
  },
  import: {
    row: 'Import a capsule',
    title: 'Import capsule',
    action: 'Import',
    working: 'Importing',
    done: 'Capsule imported',
    hint: 'The capsule comes back as it was. If it was sealed, it stays sealed until its date.',
    notNow:
      'This file is one exported capsule, not a backup. Restore a backup or start over first, then import it from More.'
  },
  test: {
    row: 'Test a backup',
    hint: 'Reads a file through and changes nothing',
    working: 'Testing',
    passed: 'The file is intact',
    detail: 'The passphrase is right, and every byte was verified.',
    failed: 'Test failed'
  },
  opener: {
    row: 'Share the opener',
    hint: 'A page that opens your backups in any browser, without this app. Keep it beside them.'
  }
};
