// Renders the images in assets/ from one SVG tumbler. Run it with `npm run build:icons`.
import { chromium } from '@playwright/test';

import { findChromium } from '../test/support/findChromium.js';

const GLASS = 'M18 2H154Q171 2 170 19L156 238Q154 274 120 274H52Q18 274 16 238L2 19Q1 2 18 2Z';
const LIQUID = 'M22 104Q54 88 86 101T150 96L141 236Q139.5 258 118 258H54Q32.5 258 31 236Z';
const BACK_WAVE = 'M21.5 92Q54 108 86 96T150 102L148 130H24Z';
const BUBBLES =
  '<circle cx="104" cy="214" r="10"/><circle cx="72" cy="178" r="6.5"/><circle cx="108" cy="152" r="5"/>';
const GRADIENT = `<linearGradient id="water" x2="0" y2="1">
  <stop stop-color="#6CCBFA"/><stop offset="1" stop-color="#1B7FE3"/></linearGradient>`;
const BACKGROUND = '<rect width="1024" height="1024" fill="url(#water)"/>';

/** Returns the tumbler, `height` units tall, centred on the 1024-unit canvas. */
function drawTumbler({ height, glassColor, liquidColor, backWaveOpacity = 0.45 }) {
  const scale = height / 276;
  return `<g transform="translate(${512 - 86 * scale} ${512 - height / 2}) scale(${scale})">
    <mask id="bubbles"><rect width="172" height="276" fill="#fff"/>${BUBBLES}</mask>
    <path d="${GLASS}" fill="none" stroke="${glassColor}" stroke-width="10"/>
    <path d="${BACK_WAVE}" fill="${liquidColor}" opacity="${backWaveOpacity}"/>
    <path d="${LIQUID}" fill="${liquidColor}" mask="url(#bubbles)"/></g>`;
}

const WHITE = { glassColor: '#fff', liquidColor: '#fff' };
const SILHOUETTE = { ...WHITE, backWaveOpacity: 0 };
const SPLASH = { height: 780, liquidColor: 'url(#water)' };

const IMAGES = {
  icon: { size: 1024, content: BACKGROUND + drawTumbler({ ...WHITE, height: 640 }) },
  'adaptive-background': { size: 1024, content: BACKGROUND },
  'adaptive-foreground': { size: 1024, content: drawTumbler({ ...WHITE, height: 450 }) },
  'adaptive-monochrome': { size: 1024, content: drawTumbler({ ...SILHOUETTE, height: 450 }) },
  'notification-icon': { size: 96, content: drawTumbler({ ...SILHOUETTE, height: 880 }) },
  'splash-light': { size: 1024, content: drawTumbler({ ...SPLASH, glassColor: '#A9DEFB' }) },
  'splash-dark': { size: 1024, content: drawTumbler({ ...SPLASH, glassColor: '#36688A' }) },
};

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, { size, content }] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 1024 1024" display="block">${GRADIENT}${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
