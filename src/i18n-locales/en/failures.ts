export default {
  cancelled: 'Canceled. Nothing was changed.',
  damaged:
    'This item is damaged and cannot be opened. Merging a backup can bring it back.',
  readFailed: 'This phone could not read the file. Restart it and try again.',
  noSpace: 'Not enough space. Free some storage and try again.',
  notFound: 'This is no longer on this phone.',
  stillLocked: 'This is still locked.',
  alreadyOpened: 'This capsule has already been opened.',
  limitReached: 'The free plan holds 20 capsules. Delete one, or get Premium.',
  premiumNeeded: 'This needs Premium.',
  titleEmpty: 'Give it a title.',
  titleTooLong: 'A title can have up to 80 characters.',
  bodyTooLong: 'A letter can have up to 20,000 characters.',
  contentMissing: 'Write something, or add a photo, video or voice note.',
  dateTooSoon: 'Choose a time at least 1 minute from now.',
  dateTooFar: 'Choose a date before the year 9999.',
  dateNotLater: 'Choose a time later than the current unlock date.',
  dayInPast: 'Choose today or a later day.',
  dayInFuture: 'Choose today or an earlier day.',
  daysOutOfOrder: 'The before photo cannot be newer than the after photo.',
  photoMissing: 'Take a photo, or choose one from your library.',
  statementEmpty: 'Write your prediction.',
  statementIncomplete: 'Finish the sentence.',
  statementTooLong: 'A prediction can have up to 500 characters.',
  passphraseTooShort: 'Use at least 8 characters.',
  passphrasesDiffer: 'The two passphrases do not match.',
  fileEmpty: 'This file is empty.',
  fileVanished: 'This file is no longer there. Choose it again.',
  videoTooLarge:
    'A video can be up to 500 MB. Trim it, or choose a shorter one.',
  notAPicture: 'This file is not a picture.',
  passphraseOrDamage: 'Passphrase incorrect or file damaged',
  archiveNewer: 'A newer Amberpost made this file. Update the app to open it.',
  archiveForeign: 'This is not an Amberpost backup or export.',
  archiveRepacked:
    'This ZIP was packed again. Unzip it and pick the payload.amberpost file inside.',
  archiveInvalid:
    'This file holds a record that is not valid. Nothing was changed.',
  readBackFailed:
    'The file did not read back correctly, so it was discarded. Try again.',
  exportTooLarge:
    'This capsule is too large for a ZIP file, which holds 4 GB. Use Backup instead.',
  storeUnreachable:
    'The store could not be reached. Your plan has not changed.',
  purchaseCancelled: 'Purchase canceled. Your plan has not changed.',
  purchaseRefused:
    'The store declined the purchase. Your plan has not changed.',
  nothingToRestore:
    'The store has no purchase to restore. Your plan has not changed.',
  unexpected: 'Something went wrong. Try again.'
};
