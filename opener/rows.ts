import { CATEGORY_LOOKS } from '~/app/components/categoryLooks';
import { PREDICTION_LOOKS } from '~/app/components/predictions/predictionLooks';
import { PROJECT_LOOKS } from '~/app/components/traveler/projectLooks';
import { type FrameOf, textOf } from '~/app/lib/archive/frames';
import { capsuleState } from '~/app/lib/capsules/rules';
import { predictionState } from '~/app/lib/predictions/rules';
import { dayStart } from '~/app/lib/time/days';
import type { Hue } from '~/common/palette';
import { button, el, waxSeal } from './dom';
import { format, t } from './language';
import type { Listed } from './listing';

/** How a record is introduced, in its row and at the head of its own view. */
export interface Heading {
  hue: Hue;
  title: string;
  detail: string;
}

const titleOf = (frame: FrameOf<'capsule' | 'project'>): string =>
  textOf(frame, 'title') ?? t('capsule.damagedTitle');

const dateLine = (createdAt: number, lockedUntil: number | false): string =>
  lockedUntil === false
    ? t('opener.sealed', { date: format.date(createdAt) })
    : t('opener.opens', { date: format.date(lockedUntil) });

export const isLocked = (frame: FrameOf<'capsule'>): boolean =>
  capsuleState(frame, Date.now()) === 'locked';

export const capsuleHeading = (
  frame: FrameOf<'capsule'>,
  locked = false
): Heading => ({
  hue: CATEGORY_LOOKS[frame.category].hue,
  title: titleOf(frame),
  detail: [
    t(`capsule.categories.${frame.category}`),
    dateLine(frame.createdAt, locked && frame.unlockAt)
  ].join(' · ')
});

export const projectHeading = (frame: FrameOf<'project'>): Heading => ({
  hue: PROJECT_LOOKS[frame.type].hue,
  title: titleOf(frame),
  detail: [
    t(`traveler.types.${frame.type}`),
    t('opener.target', { date: format.date(dayStart(frame.targetDate)) })
  ].join(' · ')
});

const rowParts = (
  { hue, title, detail }: Heading,
  tag: string,
  tone = ''
): Element[] => [
  waxSeal(hue),
  el(
    'span',
    { class: 'summary' },
    el(
      'span',
      { class: 'words' },
      el('strong', { dir: 'auto' }, title),
      el('span', { class: 'hint' }, detail)
    ),
    el('span', { class: `tag ${tone}` }, tag)
  )
];

export function capsuleRow(
  { frame }: Listed<'capsule'>,
  onPress: () => void
): HTMLElement {
  const state = capsuleState(frame, Date.now());
  const tag = t(
    frame.openedEarly ? 'capsule.openedEarly' : `capsule.states.${state}`
  );
  return button(
    'card row',
    onPress,
    ...rowParts(capsuleHeading(frame, isLocked(frame)), tag, state)
  );
}

export function projectRow(
  { frame, files }: Listed<'project'>,
  onPress: () => void
): HTMLElement {
  const complete = files.some(
    file => 'role' in file.frame && file.frame.role === 'after'
  );
  const state = complete ? 'complete' : 'inProgress';
  return button(
    'card row',
    onPress,
    ...rowParts(projectHeading(frame), t(`opener.${state}`), state)
  );
}

/** A locked statement never reaches the page. */
export function predictionRow(frame: FrameOf<'prediction'>): HTMLElement {
  const { category, confidence, createdAt, outcome, revealAt } = frame;
  const locked = predictionState(frame, Date.now()) === 'locked';
  const heading: Heading = {
    hue: PREDICTION_LOOKS[category].hue,
    title: locked
      ? t('opener.lockedPrediction')
      : (textOf(frame, 'statement') ?? t('opener.lost')),
    detail: [
      t(`predictions.categories.${category}`),
      dateLine(createdAt, locked && revealAt),
      ...(locked || confidence === null
        ? []
        : [t('predictions.accuracy.level', { percent: confidence })])
    ].join(' · ')
  };
  const parts = locked
    ? rowParts(heading, t('capsule.states.locked'))
    : rowParts(
        heading,
        t(
          outcome
            ? `predictions.outcomes.${outcome}`
            : 'predictions.tabs.toJudge'
        ),
        outcome ?? 'ready'
      );
  return el('div', { class: 'card row' }, ...parts);
}
