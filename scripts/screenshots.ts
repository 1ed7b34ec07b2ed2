// Takes the README's pictures, from five years of sample data.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { createGuide } from '../e2e/flows/tour/guide';
import { MINUTE, NOW, Phone, PHONE_CONTEXT } from '../e2e/support/phone';
import { chromiumOptions } from './chromium';
import { openDevSite } from './devSite';

const FOLDER = join(__dirname, '..', 'docs', 'screenshots');
const DARK = ['create', 'reveal'];

/** Long enough for photos to decrypt and for the theme to change. */
const SETTLE_MS = 2000;

async function photograph(page: Page, name: string): Promise<void> {
  const colorScheme = DARK.includes(name) ? 'dark' : 'light';
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

async function walk(page: Page, url: string): Promise<void> {
  const { start, find, stop, search, tab, tap, back } = createGuide(
    new Phone(page, url),
    { locale: PHONE_CONTEXT.locale, onStop: name => photograph(page, name) }
  );
  const open = async (title: string): Promise<void> => {
    await search(title);
    await find('button', title).click();
  };

  await start({ samples: 'fiveYears', now: NOW + 18 * MINUTE });
  await stop('timeline', 'timeline.sections.missed');
  await tab('create.title');
  await stop('create', 'create.rituals');
  await open('For Nico, when he turns ten');
  await stop('locked', 'locked.inside');
  await back();
  await open('Open when you are thirty');
  await stop('reveal', 'reveal.writeBack');
  await back();
  await tab('more.title');
  await tap('traveler.title');
  await find('button', 'Our first living room').click();
  await stop('traveler', page.getByRole('slider'));
}

async function takeScreenshots(): Promise<void> {
  const site = await openDevSite();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({
      ...PHONE_CONTEXT,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce'
    });
    await walk(page, site.url);
  } finally {
    await browser.close();
    site.close();
  }
}

void takeScreenshots();
