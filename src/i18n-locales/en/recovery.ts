export default {
  failed: {
    title: 'Amberpost could not start',
    text: 'Nothing that you stored has been changed.'
  },
  keystoreBusy: {
    title: 'Your key is out of reach',
    text: 'This phone’s secure storage did not answer. Nothing has been changed.\n\nTry again. If it keeps happening, restart the phone. Do not delete the app, which would delete your capsules too.'
  },
  keyLost: {
    title: 'This phone lost your key',
    text: 'This can happen after a phone is reset or replaced. Without that key your data cannot be decrypted, by you or anyone else.\n\nAn Amberpost backup and its passphrase will bring your capsules back.'
  },
  unreadable: {
    title: 'Your capsules could not be read',
    text: 'The file that lists them is missing or damaged. Amberpost has erased nothing.\n\nIf Retry does not help after you restart the phone, restore a backup.'
  },
  partlyUnreadable: {
    title: 'Some capsules could not be read',
    text: 'Part of the file that lists them is damaged. Amberpost has erased nothing.\n\nExport whatever still opens and is not in a backup, then restore that backup.'
  },
  newer: {
    title: 'Update Amberpost',
    text: 'A newer version of Amberpost saved your capsules. Update the app from your app store to open them. Nothing has been changed.\n\nDo not delete the app, which would delete your capsules too.'
  },
  restore: 'Restore a backup',
  carryOn: 'Open what is left',
  startOver: {
    label: 'Start over',
    title: 'Start over?',
    message:
      'Amberpost will start empty. You give up every capsule, project and prediction on this phone, and only a backup can bring them back.',
    confirm: 'Start empty'
  },
  crash: {
    title: 'Something went wrong',
    text: 'This screen had to close. Everything that you sealed is safe.',
    carryOn: 'Continue'
  }
};
