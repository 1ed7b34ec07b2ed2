// The opener: one page that reads backups and exports with the app's own reader.
import './noEval';
import { askToOpenEarly, capsuleView, projectView } from './detailViews';
import { i18n, t } from './language';
import type { Listing } from './listing';
import { listView } from './listView';
import { isLocked } from './rows';
import { startView } from './startView';

function show(view: HTMLElement): void {
  document.body.replaceChildren(view);
  view.querySelector('h1')?.focus();
  scrollTo(0, 0);
}

function browse(listing: Listing): void {
  let inDetail = false;

  /** Going back releases all that the view decrypted, through its signal. */
  const showDetail = async (
    build: (signal: AbortSignal) => HTMLElement | Promise<HTMLElement>
  ): Promise<void> => {
    if (inDetail) return;
    inDetail = true;
    const closing = new AbortController();
    const [row, top] = [document.activeElement, scrollY];
    const view = await build(closing.signal);
    history.pushState(null, '');
    show(view);
    addEventListener(
      'popstate',
      () => {
        closing.abort();
        inDetail = false;
        show(list);
        if (row instanceof HTMLElement) row.focus();
        scrollTo(0, top);
      },
      { once: true }
    );
  };

  const list = listView(
    listing,
    capsule => {
      const open = (): void =>
        void showDetail(signal =>
          capsuleView(listing.archive, capsule, signal)
        );
      if (isLocked(capsule.frame)) askToOpenEarly(capsule.frame, open);
      else open();
    },
    project => void showDetail(signal => projectView(project, signal))
  );
  show(list);
}

document.documentElement.lang = i18n.language;
document.title = t('opener.title');
show(startView(browse));
