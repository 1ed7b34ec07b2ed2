export default {
  title: 'Your capsule',
  writtenAgo: 'Written {{time}} ago',
  writtenOn: 'Written {{date}}',
  openedOn: 'Opened {{date}}',
  shareLetter: 'Share letter',
  damagedLetter:
    'The letter in this capsule is damaged and cannot be shown. Merging a backup can bring it back.',
  writeBack: 'Write back',
  writeBackHint: 'What would you tell the next you?',
  replyPrefix: 'Re:'
};
