import { requireNativeModule } from 'expo';

/** The JavaScript interface of the local Expo module in `modules/app-lock`. */
interface AppLockModule {
  getTimeSinceBootMs(): number;
  /** iOS only. */
  setModalsHiddenAsync(isHidden: boolean): Promise<void>;
  /** iOS only. */
  dismissModalsAsync(): Promise<void>;
}

export const appLockModule = requireNativeModule<AppLockModule>('AppLock');
