import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

function findLayoutFaults() {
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

async function findAxeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('body')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
  );
}

export async function expectAccessible(page: Page) {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches
  );
  // The current theme comes last, so that it stays.
  for (const dark of [!isDark, isDark]) {
    const colorScheme = dark ? 'dark' : 'light';
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    // Polled, since a sheet that is still fading in has too little contrast.
    await expect
      .poll(
        async () => [
          ...(await findAxeFaults(page)),
          ...(await page.evaluate(findLayoutFaults))
        ],
        `accessibility in the ${colorScheme} theme`
      )
      .toEqual([]);
  }
}
