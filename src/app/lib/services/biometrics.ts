/** The strongest check that the owner has set up on this phone. */
export type Enrollment = 'biometric' | 'passcode' | 'none';

export interface Biometrics {
  enrollment(): Promise<Enrollment>;
  /** The system prompt. It falls back to the device passcode by itself. */
  authenticate(reason: string): Promise<'success' | 'cancelled' | 'failed'>;
}
