export default {
  title: 'Camera',
  mode: 'Camera mode',
  modes: { photo: 'Photo', video: 'Video' },
  shutter: {
    photo: 'Take photo',
    video: 'Start recording',
    stop: 'Stop recording'
  },
  flipFrom: { back: 'Use the front camera', front: 'Use the back camera' },
  silent: 'The microphone is not allowed, so this video will have no sound.',
  failed: 'The camera did not start. Another app may be using it.',
  voice: {
    title: 'Voice note',
    level: 'Sound level',
    limit: 'Recording. It stops by itself after {{time}}.',
    failed: 'Nothing was recorded. Another app may be using the microphone.'
  },
  denied: {
    photos:
      'Amberpost is not allowed to see your photo library, so you cannot choose from it.',
    camera:
      'Amberpost is not allowed to use the camera, so you cannot take photos or videos.',
    microphone:
      'Amberpost is not allowed to use the microphone, so you cannot record your voice.'
  }
};
