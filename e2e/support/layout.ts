// These run in the page, so each holds all that it needs.

/** Controls under 44 points, and anything past either side of the screen. */
export function findLayoutFaults() {
  const MIN_TARGET = 44;
  const ROLES = 'button checkbox link menuitem radio slider switch tab';
  const controls = ROLES.split(' ')
    .map(role => `[role=${role}]`)
    .concat('a[href]', 'button', 'input', 'select', 'textarea')
    .join();
  const app = document.getElementById('root') ?? document.body;
  const frame = app.getBoundingClientRect();
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    element !== app &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  const faults: string[] = [];
  if (document.documentElement.scrollWidth > innerWidth) {
    faults.push('The page scrolls sideways');
  }
  for (const element of app.querySelectorAll('*')) {
    const isControl = element.matches(controls);
    const hasText = [...element.childNodes].some(node => node instanceof Text);
    if (
      !(isControl || hasText) ||
      element.closest('[aria-hidden=true], [inert]') ||
      !element.checkVisibility({ visibilityProperty: true })
    ) {
      continue;
    }
    const name = element.ariaLabel ?? element.textContent.slice(0, 60);
    const box = element.getBoundingClientRect();
    const size = [box.width, box.height].map(Math.round);
    if (isControl && Math.min(...size) < MIN_TARGET) {
      faults.push(`"${name}" is only ${size.join(' by ')} points`);
    }
    const sticksOut = box.left < frame.left - 1 || box.right > frame.right + 1;
    if (sticksOut && !scrollsSideways(element.parentElement)) {
      faults.push(`"${name}" runs off the side of the screen`);
    }
  }
  return faults;
}

/** Words that are cut off, split between lines, or drawn over other words. */
export function findTextFaults() {
  /** A longer word is the owner's, and has to break somewhere. */
  const LONGEST_WORD = 20;
  const SLACK = 2;
  const app = document.getElementById('root') ?? document.body;
  const faults = new Set<string>();
  const drawn: { word: string; box: DOMRect; node: Node; pane: Element }[] = [];

  const nodes = document.createTreeWalker(app, NodeFilter.SHOW_TEXT);
  for (let node; (node = nodes.nextNode());) {
    const element = node.parentElement!;
    if (
      element.closest('[aria-hidden=true], [inert], textarea') ||
      !element.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true
      }) ||
      getComputedStyle(element).webkitLineClamp !== 'none'
    ) {
      continue;
    }

    // What scrolls hides nothing for good, and a toast lies above on purpose.
    const frames: Element[] = [];
    let pane = element;
    for (; pane !== app; pane = pane.parentElement!) {
      const { overflow, position } = getComputedStyle(pane);
      if (/auto|scroll/.test(overflow) || position === 'fixed') break;
      if (overflow !== 'visible' || pane.role) frames.push(pane);
    }

    for (const match of node.textContent!.matchAll(/[\p{sc=Latin}\d]+/gu)) {
      const [word] = match;
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + word.length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width);
      const lines = new Set(pieces.map(({ top }) => Math.round(top)));
      if (lines.size > 1 && word.length <= LONGEST_WORD) {
        faults.add(`"${word}" is split between lines`);
      }
      for (const { x, y, width, height } of pieces) {
        // The letters fill only the middle of their line.
        const box = new DOMRect(x, y + height / 4, width, height / 2);
        const shared = (other: DOMRect) => ({
          x: Math.min(box.right, other.right) - Math.max(box.x, other.x),
          y: Math.min(box.bottom, other.bottom) - Math.max(box.y, other.y)
        });
        for (const frame of frames) {
          const { x, y } = shared(frame.getBoundingClientRect());
          if (x < box.width - SLACK || y < box.height - SLACK) {
            faults.add(`"${word}" is cut off`);
          }
        }
        for (const other of drawn) {
          if (other.pane !== pane || other.node === node) continue;
          const { x, y } = shared(other.box);
          if (x > SLACK && y > SLACK) {
            faults.add(`"${word}" overlaps "${other.word}"`);
          }
        }
        drawn.push({ word, box, node, pane });
      }
    }
  }
  return [...faults];
}

/** Returns a fault for each single-line input whose placeholder overflows it. */
export function findClippedPlaceholders() {
  const context = document.createElement('canvas').getContext('2d')!;
  const faults: string[] = [];
  for (const input of document.querySelectorAll('input')) {
    if (!input.placeholder || !input.checkVisibility()) continue;
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    context.font = font;
    const contentWidth =
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (context.measureText(input.placeholder).width > contentWidth) {
      faults.push(`The placeholder "${input.placeholder}" is clipped`);
    }
  }
  return faults;
}
