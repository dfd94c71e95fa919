import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = 'src/assets/images';
const flower = readFileSync('dev/artwork/flower.svg', 'utf8');
const sprout = readFileSync('dev/artwork/sprout-silhouette.svg', 'utf8');
const backdrop = readFileSync('dev/artwork/icon-backdrop.svg', 'utf8');

/** `scale` keeps each drawing inside the area that its platform's mask leaves visible. */
const IMAGES = [
  { name: 'icon', size: 1024, artwork: flower, scale: 0.8, background: backdrop },
  { name: 'adaptive-icon', size: 1024, artwork: flower, scale: 0.54 },
  { name: 'monochrome-icon', size: 1024, artwork: sprout, scale: 0.5 },
  { name: 'notification-icon', size: 96, artwork: sprout, scale: 0.92 },
  { name: 'splash', size: 1024, artwork: flower, scale: 0.8 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, artwork, scale, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>svg { position: fixed; inset: 0; width: 100%; height: 100% } div svg { scale: ${scale} }</style>
      ${background ?? ''}<div>${artwork}</div>`);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void renderIcons();
