export default {
  photo: 'Photo',
  audio: 'Voice note',
  video: 'Video',
  numbered: '{{name}} {{number}}',
  photoOf: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  play: 'Play: {{name}}',
  pause: 'Pause: {{name}}',
  share: 'Share: {{name}}',
  seek: 'Position: {{name}}',
  position: '{{at}} of {{total}}',
  preparing: 'Preparing to share',
  unsealing: {
    audio: 'Unsealing voice note',
    video: 'Unsealing video'
  },
  damaged:
    '“{{name}}” is damaged and cannot be opened. Merging a backup can bring it back.',
  unplayable:
    'This phone cannot play “{{name}}”. The file is intact, and another app may play it.',
  photoTrouble: {
    damaged: 'Damaged photo',
    noSpace: 'Not enough space',
    unshowable: 'Cannot be shown'
  }
};
