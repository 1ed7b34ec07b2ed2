// Runs one check on the browser's stand-ins, inside a page. e2e/contracts.spec.ts
// bundles this file, plays the owner's part and judges the expectations.
import { createBiometrics } from '../../dev/browser/biometrics';
import { ciphers } from '../../opener/webCiphers';
import { createBrowserFiles } from '../../dev/browser/files';
import { createMedia } from '../../dev/browser/media';
import { createSharing } from '../../dev/browser/sharing';
import { createRecorder, voicePlayer } from '../../dev/browser/voice';
import { createClock } from '../../dev/handset/clock';
import { createHandset } from '../../dev/handset/handset';
import { contracts } from '.';
import { handsetOwner } from './handsetOwner';

window.runCheck = async (name, title) => {
  const handset = createHandset();
  const files = createBrowserFiles(handset);
  const { choose, received, answerBiometrics } = window;
  const expectations = [];
  const note =
    actual =>
    (_, matcher) =>
    (...expected) =>
      void expectations.push(structuredClone({ actual, matcher, expected }));

  await contracts[name][title]({
    biometrics: createBiometrics(handset),
    ciphers,
    files,
    media: createMedia(handset, files),
    recorder: createRecorder(handset, files, createClock(handset)),
    sharing: createSharing(handset, files),
    system: { os: handset.get().os },
    voicePlayer,
    owner: { ...handsetOwner(handset), choose, received, answerBiometrics },
    expect: actual => new Proxy({}, { get: note(actual) })
  });
  return expectations;
};
