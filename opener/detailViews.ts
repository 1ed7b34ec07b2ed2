import type { FrameOf } from '~/app/lib/archive/frames';
import type { Archive } from '~/app/lib/archive/reader';
import { isBlank } from '~/app/lib/input';
import { banner, button, el, saveLink } from './dom';
import { explain, format, t } from './language';
import { type Listed, readLetter } from './listing';
import { mediaCard } from './mediaCard';
import { capsuleHeading, type Heading, projectHeading } from './rows';

const detailView = (
  { hue, title, detail }: Heading,
  lead: HTMLElement | null,
  cards: HTMLElement[]
): HTMLElement =>
  el(
    'main',
    {},
    button('button back', () => history.back(), t('common.back')),
    banner(hue, title, detail),
    lead,
    el('div', { class: 'gallery' }, ...cards)
  );

const problem = (message: string): HTMLElement =>
  el('p', { class: 'problem' }, message);

function letterCard(
  title: string,
  letter: string | null,
  signal: AbortSignal
): HTMLElement | null {
  if (letter === null) return problem(t('opener.lost'));
  if (isBlank(letter)) return null;
  const file = new Blob([letter], { type: 'text/plain;charset=utf-8' });
  return el(
    'article',
    { class: 'card letter' },
    el('p', { dir: 'auto' }, letter),
    saveLink(file, `${title}.txt`, t('opener.saveLetter'), signal)
  );
}

export async function capsuleView(
  archive: Archive,
  capsule: Listed<'capsule'>,
  signal: AbortSignal
): Promise<HTMLElement> {
  const heading = capsuleHeading(capsule.frame);
  const { title } = heading;
  const letter = await readLetter(archive, capsule).then(
    text => letterCard(title, text, signal),
    error => problem(explain(error))
  );
  const numbers = { photo: 0, video: 0, audio: 0 };
  const cards = capsule.files.map(file => {
    const { kind } = file.frame as FrameOf<'attachment'>;
    const name = `${t(`opener.media.${kind}`)} ${++numbers[kind]}`;
    return mediaCard(file, { title, name }, signal);
  });
  return detailView(heading, letter, cards);
}

export function projectView(
  { frame, files }: Listed<'project'>,
  signal: AbortSignal
): HTMLElement {
  const heading = projectHeading(frame);
  const cards = files.map(file => {
    const { role, addedAt } = file.frame as FrameOf<'projectPhoto'>;
    const name = t(`traveler.roles.${role}`);
    return mediaCard(
      file,
      { title: heading.title, name, detail: format.date(addedAt) },
      signal
    );
  });
  const lost = frame.lost?.includes('before')
    ? problem(`${t('traveler.roles.before')}: ${t('opener.lost')}`)
    : null;
  return detailView(heading, lost, cards);
}

/** Calls `onConfirm` only if the owner chooses not to wait. */
export function askToOpenEarly(
  frame: FrameOf<'capsule'>,
  onConfirm: () => void
): void {
  const message = t('opener.early.message', {
    title: capsuleHeading(frame).title,
    date: format.longDate(frame.unlockAt),
    distance: format.distance(Date.now(), frame.unlockAt)
  });
  const dialog = el(
    'dialog',
    { 'aria-labelledby': 'question', 'aria-describedby': 'reason' },
    el('h2', { id: 'question' }, t('opener.early.title')),
    el('p', { id: 'reason' }, message),
    el(
      'div',
      { class: 'choices' },
      button('button', () => dialog.close(), t('opener.early.keep')),
      button(
        'button filled',
        () => {
          dialog.close();
          onConfirm();
        },
        t('opener.early.open')
      )
    )
  );
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}
