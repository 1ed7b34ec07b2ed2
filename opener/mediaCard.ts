import mimeTypes from 'mime';
import { fromStart } from '~/app/lib/bytes/ranges';
import { pipe } from '~/app/lib/bytes/streams';
import { Failure, failureCode } from '~/app/lib/failure';
import { button, el, saveLink } from './dom';
import { explain, format, t } from './language';
import type { ListedMedia } from './listing';
import { unshared } from './webCiphers';

/** A larger file waits until it is asked for. */
const LOAD_UNASKED_BYTES = 30_000_000;

/** Each chunk goes to the browser at once, which may keep it on disk. */
async function decrypt(
  { frame, media }: ListedMedia,
  progress: HTMLProgressElement,
  signal: AbortSignal
): Promise<Blob> {
  const parts: Blob[] = [];
  await pipe(
    fromStart(media),
    { write: async bytes => void parts.push(new Blob([unshared(bytes)])) },
    async moved => {
      progress.value += moved;
      if (signal.aborted) throw new Failure('cancelled');
    }
  );
  return new Blob(parts, { type: frame.mime });
}

/** One photo, video or voice note, decrypted once it is in view. */
export function mediaCard(
  file: ListedMedia,
  { title, name, detail }: { title: string; name: string; detail?: string },
  signal: AbortSignal
): HTMLElement {
  const { frame } = file;
  const kind = frame.frame === 'attachment' ? frame.kind : 'photo';
  const stage = el('div', { class: 'stage' });
  const problem = el('p', { class: 'problem', role: 'alert' });
  const caption = el(
    'figcaption',
    {},
    el(
      'span',
      { class: 'words' },
      el('strong', {}, name),
      el('span', { class: 'hint' }, detail ?? format.bytes(frame.bytes))
    )
  );
  const card = el('figure', { class: `card ${kind}` }, stage, problem, caption);

  const show = (blob: Blob): void => {
    const extension = mimeTypes.getExtension(frame.mime) ?? 'bin';
    const link = saveLink(
      blob,
      `${title} - ${name}.${extension}`,
      t('common.save'),
      signal
    );
    link.setAttribute('aria-label', `${t('common.save')}: ${name}`);
    const src = link.href;
    const view =
      kind === 'photo'
        ? el('img', { src, alt: name })
        : el(kind, { src, controls: '', 'aria-label': name });
    view.addEventListener('error', () => {
      stage.remove();
      problem.textContent = t('opener.unsupported');
    });
    stage.replaceChildren(view);
    caption.append(link);
  };

  const load = (): void => {
    const progress = el('progress', {
      max: `${frame.bytes}`,
      value: '0',
      'aria-label': name
    });
    stage.replaceChildren(progress);
    decrypt(file, progress, signal).then(show, error => {
      stage.remove();
      problem.textContent =
        failureCode(error) === 'passphraseOrDamage'
          ? t('opener.damagedMedia')
          : explain(error);
    });
  };

  if (frame.bytes > LOAD_UNASKED_BYTES) {
    stage.append(button('button filled', load, `${t('opener.load')}: ${name}`));
  } else {
    const watcher = new IntersectionObserver(
      entries => {
        if (!entries.some(entry => entry.isIntersecting)) return;
        watcher.disconnect();
        load();
      },
      { rootMargin: '200%' }
    );
    watcher.observe(card);
    signal.addEventListener('abort', () => watcher.disconnect());
  }
  return card;
}
