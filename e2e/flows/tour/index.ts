// A tour of every screen and sheet. Each leg starts on a new phone.
import { backups, damage } from './archives';
import { collection, longTitles, visitSealingScene, writing } from './capsules';
import { predictions, traveler } from './extras';
import {
  faults,
  visitCorruptDatabaseScreen,
  visitCrashScreen,
  visitMissingProjectScreen
} from './faults';
import { firstLaunch, lockAndRecovery, plans } from './plans';

export { createGuide } from './guide';

export const TOUR = {
  firstLaunch,
  writing,
  sealingScene: visitSealingScene,
  collection,
  longTitles,
  traveler,
  predictions,
  plans,
  backups,
  damage,
  faults,
  crashScreen: visitCrashScreen,
  corruptDatabase: visitCorruptDatabaseScreen,
  missingProject: visitMissingProjectScreen,
  lockAndRecovery
};
