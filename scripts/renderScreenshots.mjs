// Renders the README's image from the built preview. Run it with `npm run build:screenshots`.
import { chromium } from '@playwright/test';

import { openBuiltPreview } from './openBuiltPreview.mjs';
import { findChromium } from '../test/support/findChromium.js';

const SAMPLE_QUERY = 'scenario=typical&now=2027-01-14T14:10';
const SCREEN_PATHS = [
  `/?${SAMPLE_QUERY}&step=Add 250`,
  `/supplements?${SAMPLE_QUERY}`,
  `/history?${SAMPLE_QUERY}&theme=dark&step=Month`,
  `/insights?${SAMPLE_QUERY}&theme=dark`,
  `/reminders?${SAMPLE_QUERY}`,
];
const ANIMATION_DURATION_MS = 1800;

const browser = await chromium.launch({ executablePath: findChromium() });
const images = [];
for (const path of SCREEN_PATHS) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await openBuiltPreview(page, path);
  await page.locator('body[data-ready]').waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const source = `data:image/png;base64,${(await page.screenshot()).toString('base64')}`;
  images.push(`<img src="${source}" width="390" style="border-radius: 44px">`);
}

const page = await browser.newPage({ viewport: { width: 2094, height: 892 } });
await page.setContent(
  `<body style="display: flex; gap: 24px; margin: 24px; background: #d8d4cc">${images.join('')}`,
);
await page.screenshot({ path: 'docs/screenshots.png' });
await browser.close();
