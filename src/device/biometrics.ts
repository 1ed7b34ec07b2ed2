import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel
} from 'expo-local-authentication';
import type { Biometrics } from '~/app/lib/services/biometrics';
import { systemTexts } from './systemTexts';

const CANCELS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const biometrics: Biometrics = {
  async enrollment() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },

  async authenticate(reason) {
    const result = await authenticateAsync({
      promptMessage: reason,
      // The library's own label is English in every language.
      cancelLabel: systemTexts().cancel
    });
    if (result.success) return 'success';
    return CANCELS.includes(result.error) ? 'cancelled' : 'failed';
  }
};
