// What an owner can do, each with the rule that a simple model follows.
// `run` does it on the phone. `rule` does it to the model, or names the refusal.
import { createBackup, exportCapsule } from '~/app/lib/backup/backup';
import {
  deleteCapsule,
  openCapsule,
  postponeCapsule
} from '~/app/lib/capsules/capsules';
import { attachToDraft, sealDraft, startDraft } from '~/app/lib/drafts/draft';
import {
  createPrediction,
  judgePrediction
} from '~/app/lib/predictions/predictions';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  createProject,
  deleteProject,
  setProjectPhoto
} from '~/app/lib/traveler/projects';
import { digest } from './archives';
import { bringIn, takeFile } from './faults';
import { copy, isFull, merge, noRecords } from './lifeModel';
import { DAY, letter, MINUTE, photoBytes } from './phone';
import { PASSPHRASE } from './referenceFormat';

/** The steps of each action, with its choices made by `pick`. */
export function actionsFor({ phone, journal, model, archives, pick }) {
  const now = phone.services.clock.now();
  const anyOf = kind => pick(Object.keys(model.records[kind])) ?? 'gone';
  const [capsule, project, prediction] = [
    'capsules',
    'projects',
    'predictions'
  ].map(anyOf);
  const date =
    now + pick([MINUTE - 1, MINUTE, DAY, 7 * DAY, 30 * DAY, 900 * DAY]);
  const bytes = photoBytes(200);
  const photo = () => phone.pick('photo', bytes);
  const text = digest(bytes);
  let draft = model.draft?.id ?? 'gone';

  const start = {
    run: async () => (draft = await startDraft(journal, letter())),
    rule: (model, id) => void (model.draft = { id, media: [] })
  };
  const attach = {
    run: () => attachToDraft(journal, draft, photo()),
    rule: model =>
      model.draft?.id === draft ? void model.draft.media.push(text) : 'notFound'
  };
  const seal = {
    run: () =>
      sealDraft(journal, draft, letter({ body: text, unlockAt: date })),
    rule(model) {
      const { capsules, days } = model.records;
      if (model.draft?.id !== draft)
        return capsules[draft] ? undefined : 'notFound';
      if (date < now + MINUTE) return 'dateTooSoon';
      if (isFull(model)) return 'limitReached';
      capsules[draft] = {
        body: text,
        unlockAt: date,
        media: model.draft.media,
        opened: null
      };
      days[new Date(now).toISOString().slice(0, 10)] = true;
      model.draft = null;
    }
  };
  // The life opens each new file on a spare phone, and compares it with `holds`.
  const write = (kind, make, rule) => ({
    run: async () => ({ kind, bytes: await takeFile(await make()) }),
    ...rule
  });
  const restore = (kind, mode, refusal) => {
    const file = pick(archives.filter(archive => archive.kind === kind));
    const step = {
      run: () => bringIn(phone, journal, file.bytes, mode),
      rule(model) {
        const refused = refusal(model, file.records);
        if (refused) return refused;
        if (mode === 'replace') model.records = noRecords();
        merge(model.records, copy(file.records));
      }
    };
    return file ? [step] : [];
  };
  const needsPremium = ({ premium }) => (premium ? undefined : 'premiumNeeded');
  const on = (kind, id, run, change) => [
    {
      run,
      rule: ({ records }) =>
        records[kind][id]
          ? change(records[kind][id], records[kind])
          : 'notFound'
    }
  ];
  const flag = pick([true, false]);
  const role = pick(['before', 'after']);
  const outcome = pick(['cameTrue', 'didntHappen']);

  return {
    start: [start],
    attach: [attach],
    seal: [seal],
    write: [start, attach, seal],
    open: on(
      'capsules',
      capsule,
      () => openCapsule(journal, capsule, { early: flag }),
      own => {
        const early = now < own.unlockAt;
        if (!own.opened && early && !flag) return 'stillLocked';
        own.opened ??= { at: now, early };
      }
    ),
    postpone: on(
      'capsules',
      capsule,
      () => postponeCapsule(journal, capsule, date),
      own => {
        if (own.opened) return 'alreadyOpened';
        if (date <= own.unlockAt) return 'dateNotLater';
        if (date < now + MINUTE) return 'dateTooSoon';
        own.unlockAt = date;
      }
    ),
    delete: on(
      'capsules',
      capsule,
      () => deleteCapsule(journal, capsule),
      (_, all) => void delete all[capsule]
    ),
    project: [
      {
        run: () =>
          createProject(
            journal,
            { title: text, type: 'hair', targetDate: '9000-01-01' },
            photo()
          ),
        rule: (model, id) =>
          needsPremium(model) ??
          void (model.records.projects[id] = { before: text })
      }
    ],
    photo: on(
      'projects',
      project,
      () => setProjectPhoto(journal, project, role, photo()),
      own => void (own[role] = text)
    ),
    deleteProject: on(
      'projects',
      project,
      () => deleteProject(journal, project),
      (_, all) => void delete all[project]
    ),
    predict: [
      {
        run: () =>
          createPrediction(journal, {
            statement: text,
            category: 'tech',
            years: 1,
            confidence: null
          }),
        rule: (model, { id, revealAt } = {}) =>
          needsPremium(model) ??
          void (model.records.predictions[id] = {
            statement: text,
            revealAt,
            outcome: null
          })
      }
    ],
    judge: on(
      'predictions',
      prediction,
      () => judgePrediction(journal, prediction, outcome),
      own =>
        !own.outcome && now < own.revealAt
          ? 'stillLocked'
          : void (own.outcome = outcome)
    ),
    plan: [
      {
        run: () => updateSettings(journal, { premium: flag }),
        rule: model => void (model.premium = flag)
      }
    ],
    backup: [
      write('backup', () => createBackup(journal, PASSPHRASE), {
        rule: needsPremium,
        holds: ({ records }) => records
      })
    ],
    export: [
      write('export', () => exportCapsule(journal, capsule, PASSPHRASE), {
        rule: ({ records }) =>
          records.capsules[capsule] ? undefined : 'notFound',
        holds: ({ records }) => ({
          ...noRecords(),
          capsules: { [capsule]: records.capsules[capsule] }
        })
      })
    ],
    import: restore(
      'export',
      'merge',
      (model, { capsules }) =>
        isFull(model) &&
        !model.records.capsules[Object.keys(capsules)[0]] &&
        'limitReached'
    ),
    merge: restore('backup', 'merge', needsPremium),
    replace: restore('backup', 'replace', needsPremium)
  };
}
