// Long seeded lives of overlapping actions, clock jumps and relaunches. After
// each round, some order of its steps must explain every answer and the data.
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { Failure } from '~/app/lib/failure';
import { startOver } from '~/app/lib/journal/contents';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  bringIn,
  countingIds,
  createQuickPhone,
  reschedule
} from '../support/faults';
import { actionsFor } from '../support/lifeActions';
import { copy, noRecords, viewOf } from '../support/lifeModel';
import { DAY, MINUTE } from '../support/phone';

const SEEDS = [1, 2, 3, 4];
const ROUNDS = 150;
const DRAWS = 20_000;

const JUMPS = [MINUTE, DAY, 40 * DAY, 400 * DAY, -MINUTE, -60 * DAY];
const RACES = [
  ['backup', 'delete'],
  ['replace', 'write'],
  ['merge', 'write', 'delete'],
  ['write', 'write'],
  ['seal', 'seal'],
  ['write', 'import', 'import'],
  ['export', 'delete'],
  ['photo', 'deleteProject', 'backup']
];

/** The model after an order of the threads' steps that ends as `actual`. */
function explain(model, threads, actual) {
  if (threads.every(thread => thread.length === 0)) {
    return isDeepStrictEqual(model, actual) ? model : null;
  }
  for (const [index, [step, ...rest]] of threads.entries()) {
    if (!step) continue;
    const next = copy(model);
    if (step.rule(next, step.value) !== step.refusal) continue;
    const file = step.holds && step.value;
    if (file && !isDeepStrictEqual(step.holds(next), file.records)) continue;
    const end = explain(next, threads.with(index, rest), actual);
    if (end) return end;
  }
  return null;
}

async function runThread(name, steps, delay) {
  const done = [];
  for (const step of steps) {
    for (let tick = 0; tick < delay; tick++) await null;
    try {
      done.push({ name, ...step, value: await step.run() });
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      done.push({ name, ...step, refusal: error.code });
    }
  }
  return done;
}

/** Only the seed decides a life: ids count up, and pacing sees no real time. */
function createSeededPhone() {
  const phone = createQuickPhone();
  let uptime = 0;
  phone.services.ciphers.randomId = countingIds();
  phone.services.clock.uptime = () => uptime++;
  return phone;
}

async function expectTidy(phone, journal, { draft, records }) {
  const files = [
    ...(draft?.media ?? []),
    ...Object.values(records.capsules).flatMap(({ media }) => media),
    ...Object.values(records.projects).flatMap(Object.values)
  ];
  expect(await phone.services.files.list(journal.mediaFolder)).toHaveLength(
    files.length
  );
  expect(phone.filesIn('cache/scratch')).toEqual([]);

  await reschedule(journal);
  const now = phone.services.clock.now();
  const alerts = phone.handset
    .get()
    .pendingAlerts.filter(({ id }) => id.startsWith('capsule:'));
  expect(new Set(alerts.map(({ id, fireAt }) => `${id} ${fireAt}`))).toEqual(
    new Set(
      Object.entries(records.capsules)
        .filter(([, { opened, unlockAt }]) => !opened && unlockAt > now)
        .map(([id, { unlockAt }]) => `capsule:${id} ${unlockAt}`)
    )
  );
}

const met = new Set();

test.each(SEEDS)('life %i follows the model', async seed => {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: DRAWS });
  const pick = choices => choices[draws.pop() % choices.length];
  const phone = createSeededPhone();
  const spare = createQuickPhone();
  const spareJournal = await spare.open();
  await updateSettings(spareJournal, { premium: true });

  const archives = [];
  let journal = await phone.open();
  let model = { premium: false, draft: null, records: noRecords() };
  const actions = () => actionsFor({ phone, journal, model, archives, pick });
  const any = () => pick(Object.keys(actions()));

  for (let round = 0; round < ROUNDS; round++) {
    // Every life starts by nearly filling the free plan.
    const names =
      round < 20
        ? ['write']
        : pick([[any()], [any(), any(), any()], pick(RACES)]);
    const threads = await Promise.all(
      names.map(name =>
        runThread(name, actions()[name], pick([0, 20, 150, 600]))
      )
    );
    for (const { name, holds, value, refusal } of threads.flat()) {
      met.add(`${name} ${refusal ?? 'done'}`);
      if (!holds || refusal) continue;
      await startOver(spareJournal);
      await bringIn(spare, spareJournal, value.bytes, 'merge');
      value.records = (await viewOf(spareJournal)).records;
      archives.push(value);
    }

    const relaunches = round % 10 === 9;
    if (relaunches) {
      await journal.close();
      journal = await phone.open();
      expect(phone.filesIn('cache')).toEqual([]);
    }
    model = explain(model, threads, await viewOf(journal));
    const story = threads
      .flat()
      .map(({ name, refusal }) => `${name} ${refusal ?? 'done'}`);
    expect(model ? 'explained' : `round ${round}: ${story.join(', ')}`).toBe(
      'explained'
    );

    if (pick([true, false, false, false])) {
      phone.handset.set({
        clockOffset: phone.handset.get().clockOffset + pick(JUMPS)
      });
    }
    await expectTidy(phone, journal, model);
  }
  expect(draws).not.toEqual([]);
});

test('the lives met every action, and the free limit both ways', () => {
  const phone = createQuickPhone();
  const names = Object.keys(
    actionsFor({
      phone,
      model: { records: noRecords() },
      archives: [],
      pick: ([first]) => first
    })
  );
  const wanted = [
    ...names.map(name => `${name} done`),
    'write limitReached',
    'import limitReached',
    'open stillLocked'
  ];
  expect(wanted.filter(outcome => !met.has(outcome))).toEqual([]);
});
