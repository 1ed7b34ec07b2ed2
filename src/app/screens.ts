import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TIMELINE = 'TIMELINE';
export const CAPSULES = 'CAPSULES';
export const CREATE = 'CREATE';
export const DASHBOARD = 'DASHBOARD';
export const MORE = 'MORE';

export const HOME = 'HOME';
export const COMPOSE = 'COMPOSE';
export const LOCKED_DETAIL = 'LOCKED_DETAIL';
export const REVEAL = 'REVEAL';
export const TRAVELER = 'TRAVELER';
export const NEW_PROJECT = 'NEW_PROJECT';
export const PROJECT = 'PROJECT';
export const PREDICTIONS = 'PREDICTIONS';
export const NEW_PREDICTION = 'NEW_PREDICTION';
export const SETTINGS = 'SETTINGS';
export const BACKUP = 'BACKUP';
export const PAYWALL = 'PAYWALL';
export const PRIVACY = 'PRIVACY';

export type TabParams = {
  TIMELINE: undefined;
  CAPSULES: undefined;
  CREATE: undefined;
  DASHBOARD: undefined;
  MORE: undefined;
};

/** Params carry ids, never content. */
export type StackParams = {
  HOME: NavigatorScreenParams<TabParams> | undefined;
  /** Edits the one draft. */
  COMPOSE: undefined;
  LOCKED_DETAIL: { id: string };
  /** `early` follows the owner's yes to Open early. */
  REVEAL: { id: string; early?: boolean };
  TRAVELER: undefined;
  NEW_PROJECT: undefined;
  PROJECT: { id: string };
  PREDICTIONS: { tab: 'locked' | 'toJudge' | 'judged' } | undefined;
  NEW_PREDICTION: undefined;
  SETTINGS: undefined;
  BACKUP: undefined;
  PAYWALL: undefined;
  PRIVACY: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

// React Navigation reads the app's routes from this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
