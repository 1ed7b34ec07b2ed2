// One record from a file and the phone's own row, if it has one, give the row to
// keep. Opened and judged win, as do the later unlock date and a sound text.
// Everything else stays as the phone has it.
import { type FrameOf, textOf } from '../archive/frames';
import { unlessDamaged } from '../failure';
import { isBlank } from '../input';
import type { Journal } from '../journal/journal';
import { type Place, sealField, unsealField } from '../storage/fields';
import type { capsules, predictions, projects } from '../storage/schema';
import { LOST_TEXT } from './lost';

type CapsuleRow = typeof capsules.$inferSelect;
type ProjectRow = typeof projects.$inferSelect;
type PredictionRow = typeof predictions.$inferSelect;

async function mergeText(
  journal: Journal,
  place: Place,
  incoming: string | null,
  own: Uint8Array | undefined
): Promise<Uint8Array> {
  if (incoming === null) return own ?? LOST_TEXT;
  if (own && (await unlessDamaged(unsealField(journal, place, own))) !== null) {
    return own;
  }
  return sealField(journal, place, incoming);
}

export async function mergeCapsule(
  journal: Journal,
  frame: FrameOf<'capsule'>,
  own: CapsuleRow | undefined
): Promise<CapsuleRow> {
  const merge = (field: 'title' | 'body'): Promise<Uint8Array> =>
    mergeText(
      journal,
      `capsules/${frame.id}/${field}`,
      textOf(frame, field),
      own?.[field]
    );
  const body = await merge('body');
  const { openedAt, openedEarly } = own && own.openedAt !== null ? own : frame;
  return {
    ...(own ?? frame),
    unlockAt: Math.max(frame.unlockAt, (own ?? frame).unlockAt),
    openedAt,
    openedEarly,
    hasText: body === own?.body ? own.hasText : !isBlank(frame.body),
    title: await merge('title'),
    body
  };
}

export const mergeProject = async (
  journal: Journal,
  frame: FrameOf<'project'>,
  own: ProjectRow | undefined
): Promise<ProjectRow> => ({
  ...(own ?? frame),
  title: await mergeText(
    journal,
    `projects/${frame.id}/title`,
    textOf(frame, 'title'),
    own?.title
  )
});

export async function mergePrediction(
  journal: Journal,
  frame: FrameOf<'prediction'>,
  own: PredictionRow | undefined
): Promise<PredictionRow> {
  const { outcome, judgedAt } = own?.outcome ? own : frame;
  return {
    ...(own ?? frame),
    revealAt: Math.max(frame.revealAt, (own ?? frame).revealAt),
    outcome,
    judgedAt,
    statement: await mergeText(
      journal,
      `predictions/${frame.id}/statement`,
      textOf(frame, 'statement'),
      own?.statement
    )
  };
}
