import fs from 'node:fs';
import { bestAttested, measureAccuracy } from '~/app/lib/predictions/accuracy';
import { PREDICTION_CATEGORIES } from '~/app/lib/predictions/kinds';
import {
  createPrediction,
  deletePrediction,
  judgePrediction,
  listPredictions
} from '~/app/lib/predictions/predictions';
import { revealTime } from '~/app/lib/predictions/rules';
import { createRescheduler } from '~/app/lib/reminders/apply';
import { updateSettings } from '~/app/lib/settings/settings';
import en from '~/i18n-locales/en';
import es from '~/i18n-locales/es';
import { createPhone, DAY, START } from '../support/phone';

const YEAR = 365 * DAY;

let phone, journal;
beforeEach(async () => {
  phone = createPhone();
  journal = await phone.open();
  await updateSettings(journal, { premium: true });
});

const predict = (changes = {}) =>
  createPrediction(journal, {
    statement: ' I will live in Lisbon\n',
    category: 'personal',
    years: 1,
    confidence: 90,
    ...changes
  });
const only = async () => (await listPredictions(journal))[0];

test('a statement stays sealed until its lock ends, and when the clock goes back', async () => {
  const { id } = await predict();
  expect(
    phone.filesIn().some(path => fs.readFileSync(path).includes('Lisbon'))
  ).toBe(false);

  phone.pass(YEAR - 1);
  expect(await only()).toMatchObject({ state: 'locked', statement: null });
  await expect(judgePrediction(journal, id, 'cameTrue')).rejects.toThrow(
    'stillLocked'
  );
  phone.pass(1);
  expect(await only()).toMatchObject({
    state: 'toJudge',
    statement: 'I will live in Lisbon'
  });
  phone.handset.set({ clockOffset: 0 });
  expect(await only()).toMatchObject({ state: 'locked', statement: null });
});

test('a verdict can be changed or taken back, with or without premium', async () => {
  const { id } = await predict();
  await updateSettings(journal, { premium: false });
  await expect(predict()).rejects.toThrow('premiumNeeded');
  phone.pass(YEAR);

  await judgePrediction(journal, id, 'cameTrue');
  await judgePrediction(journal, id, 'didntHappen');
  expect(await only()).toMatchObject({
    state: 'judged',
    outcome: 'didntHappen',
    judgedAt: START + YEAR
  });
  await judgePrediction(journal, id, null);
  expect(await only()).toMatchObject({ state: 'toJudge', judgedAt: null });
});

test.each([
  [{ statement: ' \n' }, 'statementEmpty'],
  [{ statement: '🔮'.repeat(501) }, 'statementTooLong'],
  [{ years: 6 }, 'unexpected'],
  [{ confidence: 100 }, 'unexpected']
])('bad input %# is refused', async (changes, code) => {
  await expect(predict(changes)).rejects.toThrow(code);
  await predict({ statement: '🔮'.repeat(500), years: 5, confidence: null });
  expect(await listPredictions(journal)).toHaveLength(1);
});

test('an alert waits for the lock to end, and goes with the prediction', async () => {
  await phone.services.notifier.requestPermission();
  const reschedule = createRescheduler(journal, en.alerts);
  const { id } = await predict();
  await reschedule();
  expect(phone.handset.get().pendingAlerts).toMatchObject([
    { fireAt: START + YEAR, text: 'A prediction is ready to judge.' }
  ]);
  await deletePrediction(journal, id);
  await reschedule();
  expect(phone.handset.get().pendingAlerts).toEqual([]);
});

test('a lock from 29 February ends on the last day of February', () => {
  expect(revealTime(Date.UTC(2028, 1, 29, 12), 1)).toBe(
    Date.UTC(2029, 1, 28, 12)
  );
});

test('accuracy counts judged predictions only', () => {
  const accuracy = measureAccuracy(
    [
      ['career', 90, 'cameTrue'],
      ['career', 90, 'cameTrue'],
      ['career', 90, 'didntHappen'],
      ['tech', 99, 'didntHappen'],
      ['tech', null, 'didntHappen'],
      ['world', 50, null]
    ].map(([category, confidence, outcome]) => ({
      category,
      confidence,
      outcome
    }))
  );
  expect(accuracy.overall).toEqual({ right: 2, judged: 5, percent: 40 });
  expect(accuracy.byCategory.map(score => score.percent)).toEqual([
    null,
    67,
    null,
    null,
    null,
    0,
    null
  ]);
  expect(accuracy.byConfidence.map(score => score.confidence)).toEqual([
    90, 99
  ]);
  expect(bestAttested(accuracy)).toMatchObject({
    confidence: 90,
    right: 2,
    judged: 3
  });
  expect(measureAccuracy([]).overall.percent).toBeNull();
});

test.each(PREDICTION_CATEGORIES)(
  '%s has four templates in each language',
  category => {
    for (const { predictions } of [en, es]) {
      expect(new Set(predictions.templates[category]).size).toBe(4);
    }
  }
);
