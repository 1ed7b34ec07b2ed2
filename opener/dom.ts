import { MARK } from '~/app/components/mark';
import { type Hue, HUES } from '~/common/palette';

type Child = Node | string | false | null;

/** Strings become text nodes, so the owner's words are never read as HTML. */
export function el<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  element.append(
    ...children.filter(child => child !== false && child !== null)
  );
  return element;
}

export function button(
  look: string,
  onPress: () => void,
  ...children: Child[]
): HTMLButtonElement {
  const element = el('button', { type: 'button', class: look }, ...children);
  element.addEventListener('click', onPress);
  return element;
}

export function waxSeal(hue: Hue): SVGElement {
  const SVG = 'http://www.w3.org/2000/svg';
  const seal = document.createElementNS(SVG, 'svg');
  seal.setAttribute('viewBox', '0 0 100 100');
  seal.setAttribute('aria-hidden', 'true');
  for (const [part, outline] of Object.entries(MARK)) {
    const path = seal.appendChild(document.createElementNS(SVG, 'path'));
    path.setAttribute('d', outline);
    path.setAttribute('fill', HUES[hue][part === 'disc' ? 'bright' : 'deep']);
  }
  return seal;
}

/** The coloured card at the head of a view. */
export function banner(
  hue: Hue,
  title: string,
  ...lines: string[]
): HTMLElement {
  const card = el(
    'header',
    { class: 'banner' },
    waxSeal(hue),
    el('h1', { tabindex: '-1', dir: 'auto' }, title),
    ...lines.map(line => el('p', {}, line))
  );
  card.style.background = HUES[hue].deep;
  return card;
}

/** A link that saves `blob`, until the view that `signal` belongs to closes. */
export function saveLink(
  blob: Blob,
  fileName: string,
  label: string,
  signal: AbortSignal
): HTMLAnchorElement {
  const href = URL.createObjectURL(blob);
  signal.addEventListener('abort', () => URL.revokeObjectURL(href));
  return el('a', { class: 'button', href, download: fileName }, label);
}
