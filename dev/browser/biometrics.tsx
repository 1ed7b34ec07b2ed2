import type { Biometrics } from '~/app/lib/services/biometrics';
import type { Handset } from '../handset/handset';
import BiometricPrompt, { type Verdict } from './BiometricPrompt';
import { showOutside } from './outside';
import { underSystemPrompt } from './systemScreens';

export function createBiometrics(handset: Handset): Biometrics {
  let isPrompting = false;
  const isAway = (): boolean => handset.get().presence === 'background';

  const prompt = (reason: string): Promise<Verdict> => {
    const { promise, resolve } = Promise.withResolvers<Verdict>();
    const hide = showOutside(
      <BiometricPrompt
        reason={reason}
        passcodeOnly={handset.get().enrollment === 'passcode'}
        onVerdict={resolve}
      />
    );
    const unsubscribe = handset.subscribe(() => {
      if (isAway()) resolve('cancelled');
    });
    return promise.finally(() => {
      isPrompting = false;
      unsubscribe();
      hide();
    });
  };

  return {
    enrollment: async () => handset.get().enrollment,
    async authenticate(reason) {
      if (handset.get().enrollment === 'none') return 'failed';
      if (isPrompting || isAway()) return 'cancelled';
      isPrompting = true;
      return underSystemPrompt(handset, () => prompt(reason));
    }
  };
}
