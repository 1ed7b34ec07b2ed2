import { type ReactElement, useState } from 'react';
import type { Biometrics } from '~/app/lib/services/biometrics';

export type Verdict = Awaited<ReturnType<Biometrics['authenticate']>>;

const TEST_PASSCODE = '1234';

const showModal = (dialog: HTMLDialogElement | null): void =>
  dialog?.showModal();

export default function BiometricPrompt({
  reason,
  passcodeOnly,
  onVerdict
}: {
  reason: string;
  passcodeOnly: boolean;
  onVerdict: (verdict: Verdict) => void;
}): ReactElement {
  const [asksPasscode, setAsksPasscode] = useState(passcodeOnly);
  const [passcode, setPasscode] = useState('');
  const [wasWrong, setWasWrong] = useState(false);

  const handlePasscode = (typed: string): void => {
    if (typed === TEST_PASSCODE) return onVerdict('success');
    const isWrong = typed.length >= TEST_PASSCODE.length;
    setWasWrong(isWrong);
    setPasscode(isWrong ? '' : typed);
  };

  return (
    <dialog
      ref={showModal}
      className="dev-prompt"
      aria-label="System prompt"
      onCancel={() => onVerdict('cancelled')}
    >
      <h2>{asksPasscode ? 'Device passcode' : 'Face or fingerprint'}</h2>
      <p>{reason}</p>
      {asksPasscode ? (
        <>
          <input
            type="password"
            inputMode="numeric"
            aria-label="Passcode"
            autoComplete="off"
            autoFocus
            value={passcode}
            onChange={event => handlePasscode(event.target.value)}
          />
          <p role="status">
            {wasWrong && 'Wrong passcode. '}The test passcode is {TEST_PASSCODE}
            .
          </p>
        </>
      ) : (
        <>
          <button onClick={() => onVerdict('success')}>Recognise</button>
          <button onClick={() => onVerdict('failed')}>Fail</button>
          <button onClick={() => setAsksPasscode(true)}>Use passcode</button>
        </>
      )}
      <button onClick={() => onVerdict('cancelled')}>Cancel</button>
    </dialog>
  );
}
