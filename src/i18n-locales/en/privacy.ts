export default {
  title: 'About privacy',
  promise: 'Amberpost sends nothing anywhere.',
  summary:
    'No account, no cloud, no analytics and no tracking. Nobody who makes Amberpost can read, or recover, what you seal.',
  sections: {
    protected: 'What is protected',
    limits: 'What is not',
    moving: 'Changing phones'
  },
  points: {
    encrypted: {
      title: 'Everything you write or record',
      text: 'Titles, letters, drafts, predictions, photos, videos and voice notes are encrypted with AES-256. The key is in this phone’s secure storage, so a copy of the files alone opens nothing.'
    },
    lock: {
      title: 'From someone holding your phone',
      text: 'Turn on the biometric lock in Settings. Amberpost then asks who you are on launch and after a minute away, and hides in the app switcher.'
    },
    alerts: {
      title: 'Alerts',
      text: 'A notification never shows a title, or any of your words.'
    },
    files: {
      title: 'Backups and exports',
      text: 'They are encrypted with a passphrase that you choose. A long one is hard to guess, and nobody can reset it.'
    },
    dateLock: {
      title: 'The date is a promise',
      text: 'The app keeps a capsule shut until its date, not the encryption. You can always open it early, and so can anyone who is using the app.'
    },
    readable: {
      title: 'Dates, categories and sizes',
      text: 'These are stored without encryption. An exported ZIP also shows its capsule’s title, category, dates and file types without the passphrase.'
    },
    shared: {
      title: 'What you share, and your originals',
      text: 'A photo or letter that you share is no longer encrypted. A shared file’s copy can stay in Amberpost’s private cache until the next launch. What you add from your library stays in your library.'
    },
    phone: {
      title: 'Someone who knows your passcode',
      text: 'Your phone’s passcode also opens the lock. Software that has taken over the phone could read what you can.'
    },
    iphone: {
      title: 'On an iPhone',
      text: 'The iPhone’s own backup, to iCloud or a computer, includes Amberpost’s encrypted files. The key may not reach a new phone, so make an Amberpost backup too.'
    },
    android: {
      title: 'On Android',
      text: 'Amberpost stays out of Google’s backup and of phone-to-phone transfer. An Amberpost backup is the only way to take everything with you.'
    }
  }
};
