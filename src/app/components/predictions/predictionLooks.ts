import type { Look } from '~/common/ui';
import type { PredictionCategory } from '../../lib/predictions/kinds';
import { CATEGORY_LOOKS } from '../categoryLooks';

export const PREDICTION_LOOKS: Record<PredictionCategory, Look> = {
  personal: CATEGORY_LOOKS.personal,
  career: CATEGORY_LOOKS.work,
  world: { hue: 'teal', icon: 'earth' },
  money: { hue: 'green', icon: 'cash-multiple' },
  health: { hue: 'pink', icon: 'heart-pulse' },
  tech: { hue: 'violet', icon: 'chip' },
  other: CATEGORY_LOOKS.other
};
