import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every field that is left out, so all are given each time. */
export const setAudioMode = (use: 'recording' | 'playing'): Promise<void> =>
  setAudioModeAsync({
    allowsRecording: use === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix'
  });
