import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { createStateUrl, GALLERY_SECTIONS } from '../../dev/gallery/galleryStates';

const VARIANTS = [
  { theme: 'light', fontScale: 1 },
  { theme: 'dark', fontScale: 2 },
];

/** Runs in the page. Lists the visible controls that are narrower or shorter than 44. */
function findSmallTargets() {
  return [
    ...document.querySelectorAll(
      'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]',
    ),
  ]
    .filter((element) => element.checkVisibility())
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => `${element.ariaLabel}: ${element.offsetWidth} × ${element.offsetHeight}`);
}

/** Runs in the page. Lists the visible text that extends beyond the window's left or right edge. */
function findOverflowingText() {
  const range = document.createRange();
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .filter((element) => {
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      return left < 0 || right > innerWidth;
    })
    .map((element) => element.textContent);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [section, states] of Object.entries(GALLERY_SECTIONS)) {
  for (const state of states) {
    for (const { theme, fontScale } of VARIANTS) {
      test(`${section}: ${state.title} has no defect in ${theme} at ${fontScale * 100}% text`, async ({
        page,
        baseURL,
      }) => {
        const errors = [];
        const externalRequests = [];
        page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
        page.on('pageerror', (error) => errors.push(error.message));
        page.on(
          'request',
          (request) => request.url().startsWith(baseURL) || externalRequests.push(request.url()),
        );

        await page.goto(createStateUrl(state, theme, fontScale));
        await page.locator('body[data-ready]').waitFor();
        await page.evaluate(() =>
          Promise.all(document.getAnimations().map((animation) => animation.finished)),
        );

        expect({
          errors: errors.filter((error) => !error.includes('simulated render error')),
          externalRequests,
          overflowingText: await page.evaluate(findOverflowingText),
          smallTargets: await page.evaluate(findSmallTargets),
          violations: await findSeriousViolations(page),
        }).toEqual({
          errors: [],
          externalRequests: [],
          overflowingText: [],
          smallTargets: [],
          violations: [],
        });
      });
    }
  }
}
