import type { Look } from '~/common/ui';

export const FEATURE_LOOKS = {
  traveler: { hue: 'teal', icon: 'compare' },
  predictions: { hue: 'violet', icon: 'crystal-ball' },
  backup: { hue: 'blue', icon: 'backup-restore' },
  premium: { hue: 'amber', icon: 'crown-outline' },
  privacy: { hue: 'amber', icon: 'shield-lock-outline' }
} satisfies Record<string, Look>;
