import type { Page } from '@playwright/test';

/** A capsule's row, whose name starts with its title. */
export const capsuleRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title},`) });

/** Headings and titles from the top down: the list reuses its elements. */
export const timelineOutline = (page: Page) =>
  page
    .getByRole('heading', { level: 2 })
    .or(page.getByRole('button', { name: /, (Locked|Ready),/ }))
    .evaluateAll(elements =>
      elements
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y
        )
        .map(element => element.ariaLabel?.split(',')[0] ?? element.textContent)
    );
