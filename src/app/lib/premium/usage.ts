import type { Journal } from '../journal/journal';
import { capsules, drafts } from '../storage/schema';

export interface PlanUsage {
  /** In any state: the free plan counts opened capsules too. */
  capsules: number;
  hasDraft: boolean;
}

export const readPlanUsage = (journal: Journal): Promise<PlanUsage> =>
  journal.read(async db => ({
    capsules: await db.$count(capsules),
    hasDraft: (await db.$count(drafts)) > 0
  }));
