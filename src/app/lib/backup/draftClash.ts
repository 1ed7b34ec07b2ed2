// A draft has the id of the capsule that it becomes. So a phone that was cloned,
// or put back to an earlier day, can hold as a draft what a file holds as a
// capsule. Both are kept: the draft gives way by taking new ids.
import { eq } from 'drizzle-orm';
import type { Frame } from '../archive/frames';
import type { Draft } from '../drafts/draft';
import { unlessDamaged } from '../failure';
import type { Step } from '../job';
import type { Journal } from '../journal/journal';
import { sealField } from '../storage/fields';
import { attachments, drafts } from '../storage/schema';
import {
  openSealedFile,
  sweepFiles,
  writeSealedFile
} from '../storage/sealedFiles';

export const clashesWith = (draft: Draft, frame: Frame): boolean =>
  (frame.frame === 'capsule' && frame.id === draft.id) ||
  (frame.frame === 'attachment' &&
    draft.attachments.some(({ id }) => id === frame.id));

/** Sealed bytes are tied to their id, so all of the draft is sealed anew. */
export async function renameDraft(
  journal: Journal,
  draft: Draft,
  step: Step
): Promise<void> {
  const { ciphers } = journal.services;
  const capsuleId = ciphers.randomId();
  const copies: Draft['attachments'] = [];
  try {
    for (const original of draft.attachments) {
      const copy = { ...original, id: ciphers.randomId(), capsuleId };
      const written = await unlessDamaged(
        openSealedFile(journal, original, plain =>
          writeSealedFile(journal, copy, plain, () => step(0))
        )
      );
      copies.push({ ...copy, ...written });
    }
    const fields =
      draft.fields &&
      (await sealField(journal, `drafts/${capsuleId}/fields`, draft.fields));
    await journal.write('draft', async db => {
      await db.update(drafts).set({ id: capsuleId, ...(fields && { fields }) });
      await db.delete(attachments).where(eq(attachments.capsuleId, draft.id));
      for (const copy of copies) await db.insert(attachments).values(copy);
    });
  } finally {
    await sweepFiles(
      journal,
      [...draft.attachments, ...copies].map(({ file }) => file)
    );
  }
}
