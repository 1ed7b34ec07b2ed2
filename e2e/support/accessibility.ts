import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import {
  findClippedPlaceholders,
  findLayoutFaults,
  findTextFaults
} from './layout';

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
          ...(await page.evaluate(findLayoutFaults)),
          ...(await page.evaluate(findTextFaults)),
          ...(await page.evaluate(findClippedPlaceholders))
        ],
        `accessibility in the ${colorScheme} theme`
      )
      .toEqual([]);
  }
}
