// A journal as plain data, simple enough to be right by inspection.
import { loadDraft } from '~/app/lib/drafts/draft';
import { readSettings } from '~/app/lib/settings/settings';
import { contentsOf } from './archives';

const byId = (rows, view) =>
  Object.fromEntries(rows.map(row => [row.id, view(row)]));

/** A journal in the model's shape. */
export async function viewOf(journal) {
  const all = await contentsOf(journal);
  const draft = await loadDraft(journal);
  const mediaOf = id =>
    all.attachments.filter(row => row.capsuleId === id).map(row => row.media);
  return copy({
    premium: (await journal.read(readSettings)).premium,
    draft: draft && { id: draft.id, media: mediaOf(draft.id) },
    records: {
      capsules: byId(
        all.capsules,
        ({ id, body, unlockAt, openedAt, openedEarly }) => ({
          body,
          unlockAt,
          media: mediaOf(id),
          opened: openedAt && { at: openedAt, early: openedEarly }
        })
      ),
      projects: byId(all.projects, ({ id }) =>
        Object.fromEntries(
          all.projectPhotos
            .filter(row => row.projectId === id)
            .map(row => [row.role, row.media])
        )
      ),
      predictions: byId(
        all.predictions,
        ({ statement, revealAt, outcome }) => ({ statement, revealAt, outcome })
      ),
      days: Object.fromEntries(all.sealDays.map(day => [day, true]))
    }
  });
}

export const noRecords = () => ({
  capsules: {},
  projects: {},
  predictions: {},
  days: {}
});

export const copy = value => JSON.parse(JSON.stringify(value));

export const isFull = ({ premium, records }) =>
  !premium && Object.keys(records.capsules).length >= 20;

export function merge({ capsules, projects, predictions, days }, file) {
  for (const [id, theirs] of Object.entries(file.capsules)) {
    const own = (capsules[id] ??= theirs);
    own.unlockAt = Math.max(own.unlockAt, theirs.unlockAt);
    own.opened ??= theirs.opened;
  }
  for (const [id, theirs] of Object.entries(file.projects)) {
    projects[id] = { ...theirs, ...projects[id] };
  }
  for (const [id, theirs] of Object.entries(file.predictions)) {
    (predictions[id] ??= theirs).outcome ??= theirs.outcome;
  }
  Object.assign(days, file.days);
}
