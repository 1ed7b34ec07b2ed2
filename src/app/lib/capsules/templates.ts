import type { Category } from './categories';

interface Template {
  defaultCategory: Category;
  defaultOffsetDays: number;
}

/** The five rituals. Their names and prompts are in the catalogues. */
export const TEMPLATES = {
  weeklyReflection: { defaultCategory: 'personal', defaultOffsetDays: 7 },
  futureLetter: { defaultCategory: 'personal', defaultOffsetDays: 365 },
  gratitudeSnapshot: { defaultCategory: 'memories', defaultOffsetDays: 30 },
  goalCheckpoint: { defaultCategory: 'goals', defaultOffsetDays: 90 },
  familyMemory: { defaultCategory: 'family', defaultOffsetDays: 1826 }
} as const satisfies Record<string, Template>;

export type TemplateId = keyof typeof TEMPLATES;

/** A restored capsule may name a ritual that this release does not know. */
export const isTemplateId = (id: string | null): id is TemplateId =>
  id !== null && Object.hasOwn(TEMPLATES, id);
