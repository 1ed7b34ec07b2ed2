import { fold } from '~/app/lib/search/fold';
import { banner, button, el } from './dom';
import { format, t } from './language';
import type { Listed, Listing } from './listing';
import { capsuleRow, predictionRow, projectRow } from './rows';

const PAGE_ROWS = 50;
const SEARCH_FROM = 10;

/** A list that grows a page at a time. */
function pagedList<Item>(
  items: Item[],
  toRow: (item: Item) => HTMLElement
): HTMLElement {
  const list = el('ul');
  const addPage = (): HTMLElement[] => {
    const shown = list.childElementCount;
    const rows = items.slice(shown, shown + PAGE_ROWS).map(toRow);
    list.append(...rows.map(row => el('li', {}, row)));
    more.hidden = list.childElementCount === items.length;
    return rows;
  };
  const more = button(
    'button',
    () => addPage()[0]?.focus(),
    t('opener.showMore')
  );
  addPage();
  return el('div', { class: 'stack' }, list, more);
}

function searchableList(
  capsules: Listed<'capsule'>[],
  toRow: (capsule: Listed<'capsule'>) => HTMLElement
): HTMLElement {
  let results = pagedList(capsules, toRow);
  if (capsules.length < SEARCH_FROM) return results;

  const label = t('opener.search');
  const search = el('input', {
    type: 'search',
    autocomplete: 'off',
    spellcheck: 'false',
    placeholder: label,
    'aria-label': label
  });
  const status = el('p', { class: 'note', role: 'status' });
  search.addEventListener('input', () => {
    const query = fold(search.value).trim();
    const found = capsules.filter(({ frame }) =>
      fold(frame.title).includes(query)
    );
    const next = pagedList(found, toRow);
    results.replaceWith(next);
    results = next;
    status.textContent = found.length === 0 ? t('opener.noMatches') : '';
  });
  return el('div', { class: 'stack' }, search, status, results);
}

const section = (
  title: string,
  { length }: unknown[],
  list: HTMLElement
): HTMLElement | false =>
  length > 0 &&
  el(
    'section',
    {},
    el(
      'h2',
      { class: 'label' },
      `${title} · ${length.toLocaleString(format.locale)}`
    ),
    list
  );

export function listView(
  { archive, capsules, projects, predictions, partial }: Listing,
  onCapsule: (capsule: Listed<'capsule'>) => void,
  onProject: (project: Listed<'project'>) => void
): HTMLElement {
  const { kind, createdAt } = archive.summary;
  const isEmpty = capsules.length + projects.length + predictions.length === 0;
  return el(
    'main',
    {},
    button('button back', () => location.reload(), t('opener.closeFile')),
    banner(
      'amber',
      t(`opener.kinds.${kind}`),
      t('opener.made', { date: format.dateTime(createdAt) })
    ),
    partial &&
      el('p', { class: 'problem', role: 'alert' }, t('opener.partial')),
    isEmpty && !partial && el('p', { class: 'note' }, t('opener.empty')),
    section(
      t('opener.capsules'),
      capsules,
      searchableList(capsules, each => capsuleRow(each, () => onCapsule(each)))
    ),
    section(
      t('traveler.title'),
      projects,
      pagedList(projects, each => projectRow(each, () => onProject(each)))
    ),
    section(
      t('predictions.title'),
      predictions,
      pagedList(predictions, predictionRow)
    )
  );
}
