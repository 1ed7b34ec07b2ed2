import type { Look } from '~/common/ui';
import type { ProjectType } from '../../lib/traveler/kinds';

export const PROJECT_LOOKS: Record<ProjectType, Look> = {
  fitness: { hue: 'blue', icon: 'dumbbell' },
  homeRenovation: { hue: 'amber', icon: 'hammer-wrench' },
  plantGrowth: { hue: 'green', icon: 'sprout' },
  babyGrowth: { hue: 'pink', icon: 'baby-face-outline' },
  petGrowth: { hue: 'gold', icon: 'paw' },
  hair: { hue: 'violet', icon: 'content-cut' },
  other: { hue: 'slate', icon: 'shape' }
};
