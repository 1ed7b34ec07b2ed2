// Draws the app's icons and splash images from its mark.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { MARK } from '~/app/components/mark';
import { HUES, PALETTES } from '~/common/palette';
import { chromiumOptions } from './chromium';

interface Picture {
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  mark: string;
  ground?: string;
}

const FOLDER = join(__dirname, '..', 'assets', 'icons');
const { deep, bright } = HUES.amber;

const SEAL = `
  <path d="${MARK.wax}" fill="${deep}"/>
  <path d="${MARK.disc}" fill="${bright}"/>
  <path d="${MARK.envelope}" fill="${deep}"/>`;

/** Android keeps only the shape, so the disc is cut out. */
const STENCIL = `<path d="${MARK.wax}${MARK.disc}${MARK.envelope}" fill="#fff" fill-rule="evenodd"/>`;

/** Android shows the middle two thirds of an adaptive icon at most. */
const ADAPTIVE = { pixels: 1024, share: 0.52 };

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.74, mark: SEAL, ground: PALETTES.light.paper },
  'icon-dark': { pixels: 1024, share: 0.74, mark: SEAL },
  adaptive: { ...ADAPTIVE, mark: SEAL },
  monochrome: { ...ADAPTIVE, mark: STENCIL },
  notification: { pixels: 96, share: 0.94, mark: STENCIL },
  splash: { pixels: 1024, share: 1, mark: SEAL }
};

function toPage({ share, mark, ground = 'none' }: Picture): string {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  return `<body style="margin: 0; background: ${ground}">
    <svg display="block" viewBox="${corner} ${corner} ${side} ${side}">${mark}</svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const [name, picture] of Object.entries(PICTURES)) {
      const { pixels, ground } = picture;
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(toPage(picture));
      await page.screenshot({
        path: join(FOLDER, `${name}.png`),
        omitBackground: !ground
      });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
