export default {
  title: 'Amberpost is locked',
  cover: 'Amberpost',
  reason: 'Unlock Amberpost',
  passcodeReason: 'Unlock Amberpost with this phone’s passcode',
  failed: 'Your phone could not confirm that it is you.',
  usePasscode: 'Use device passcode',
  notEnrolled:
    'No face or fingerprint is available on this phone. Use its passcode instead.',
  noPasscode:
    'This phone no longer has a passcode, so Amberpost cannot check who is holding it. Set one in system settings and the lock will work again.',
  continue: 'Continue',
  setting: {
    group: 'Security',
    label: 'Biometric lock',
    hint: 'Asks for your face or fingerprint on launch, and after a minute away',
    onReason: 'Turn on the lock',
    offReason: 'Turn off the lock',
    failed: 'Your phone could not confirm that it is you. Nothing was changed.',
    noPasscode:
      'Set a passcode for this phone in system settings, then turn on the lock.'
  }
};
