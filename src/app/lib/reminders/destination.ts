import { findCapsule } from '../capsules/capsules';
import { capsuleState } from '../capsules/rules';
import type { Journal } from '../journal/journal';
import type { AlertTarget } from './plan';
import { findProject } from '../traveler/projects';

export type Destination =
  | { to: 'reveal' | 'locked' | 'project'; id: string }
  | { to: 'predictions' | 'create' | 'deletedCapsule' | 'deletedProject' };

/** Where a tap leads now. An alert can outlive its record, or its date. */
export async function alertDestination(
  journal: Journal,
  target: AlertTarget
): Promise<Destination> {
  if (target.kind === 'daily') return { to: 'create' };
  const { kind, id } = target;
  if (kind === 'prediction') return { to: 'predictions' };
  if (kind === 'project') {
    const project = await findProject(journal, id);
    return project ? { to: 'project', id } : { to: 'deletedProject' };
  }
  const capsule = await findCapsule(journal, id);
  if (!capsule) return { to: 'deletedCapsule' };
  const state = capsuleState(capsule, journal.services.clock.now());
  return { to: state === 'locked' ? 'locked' : 'reveal', id };
}
