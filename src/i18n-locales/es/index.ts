import type en from '../en';
import alerts from './alerts';
import backup from './backup';
import camera from './camera';
import capsule from './capsule';
import capsules from './capsules';
import checkup from './checkup';
import common from './common';
import create from './create';
import dashboard from './dashboard';
import failures from './failures';
import lock from './lock';
import locked from './locked';
import media from './media';
import more from './more';
import opener from './opener';
import paywall from './paywall';
import predictions from './predictions';
import privacy from './privacy';
import recovery from './recovery';
import reveal from './reveal';
import settings from './settings';
import timeline from './timeline';
import traveler from './traveler';

export default {
  alerts,
  backup,
  camera,
  capsule,
  capsules,
  checkup,
  common,
  create,
  dashboard,
  failures,
  lock,
  locked,
  media,
  more,
  opener,
  paywall,
  predictions,
  privacy,
  recovery,
  reveal,
  settings,
  timeline,
  traveler
} satisfies typeof en;
