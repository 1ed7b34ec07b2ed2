import type { Look } from '~/common/ui';
import type { Category } from '../lib/capsules/categories';

export const CATEGORY_LOOKS: Record<Category, Look> = {
  personal: { hue: 'amber', icon: 'feather' },
  goals: { hue: 'green', icon: 'flag-variant' },
  memories: { hue: 'violet', icon: 'image-multiple' },
  achievements: { hue: 'gold', icon: 'trophy' },
  work: { hue: 'blue', icon: 'briefcase' },
  travel: { hue: 'teal', icon: 'airplane' },
  family: { hue: 'pink', icon: 'home-heart' },
  other: { hue: 'slate', icon: 'shape' }
};
