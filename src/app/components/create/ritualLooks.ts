import type { Look } from '~/common/ui';
import type { TemplateId } from '../../lib/capsules/templates';

export const RITUAL_LOOKS: Record<TemplateId, Look> = {
  weeklyReflection: { hue: 'teal', icon: 'calendar-week' },
  futureLetter: { hue: 'amber', icon: 'email-fast' },
  gratitudeSnapshot: { hue: 'violet', icon: 'hand-heart' },
  goalCheckpoint: { hue: 'green', icon: 'flag-variant' },
  familyMemory: { hue: 'pink', icon: 'home-heart' }
};
