import { Failure } from '../failure';
import type { Journal } from '../journal/journal';
import { type Attachment, listAttachments } from './attachments';
import { type Capsule, findCapsule, openCapsule } from './capsules';

export interface Revealed {
  capsule: Capsule;
  /** Null when the stored letter is damaged. */
  body: string | null;
  /** Still sealed: each decrypts when it is shown or played. */
  attachments: Attachment[];
  firstOpening: boolean;
}

/** Opens a capsule, and gives all that Reveal shows of it. */
export async function revealCapsule(
  journal: Journal,
  id: string,
  options: { early: boolean }
): Promise<Revealed> {
  const before = await findCapsule(journal, id);
  const attachments = await listAttachments(journal, id);
  const body = await openCapsule(journal, id, options);
  const firstOpening = before?.openedAt === null && body !== null;
  const capsule = firstOpening ? await findCapsule(journal, id) : before;
  if (!capsule) throw new Failure('notFound');
  return { capsule, body, attachments, firstOpening };
}
