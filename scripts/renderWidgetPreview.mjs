// Renders the Android picker's image from the widget's real tree, as the built preview draws it.
// Run it with `npm run build:widget-preview`.
import { chromium } from '@playwright/test';

import { openBuiltPreview } from './openBuiltPreview.mjs';
import { findChromium } from '../test/support/findChromium.js';

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ deviceScaleFactor: 3 });
await openBuiltPreview(page, '/gallery/widgets');
await page.addStyleTag({ content: 'section { background: none !important }' });

const widget = page.getByLabel('In progress: Android light').getByTestId('android-widget').first();
await widget.screenshot({ path: 'assets/widget-preview.png', omitBackground: true });
await browser.close();
