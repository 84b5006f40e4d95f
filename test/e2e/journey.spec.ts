import { expect, test } from '@playwright/test';

const AFTERNOON = 'now=2027-01-14T14:10';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getVessel = (page) => page.getByRole('progressbar', { name: 'Water' });
const expectWaterTotal = (page, text) =>
  expect(getVessel(page)).toHaveAttribute('aria-valuetext', text);

async function drag(page, locator, { deltaX = 0, deltaY = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, {
    steps: 12,
  });
  await page.mouse.up();
}

test('checks 1 to 5: a new user onboards, logs water and swipes a supplement', async ({ page }) => {
  await page.goto(`/?${AFTERNOON}`);

  await test.step('check 1', async () => {
    await getButton(page, 'Get started').click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('70');
    await page.getByRole('radio', { name: 'Moderate' }).click();
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('heading', { name: 'Your day' })).toBeVisible();
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('textbox', { name: 'Water goal' })).toHaveValue('2800');
    await expect(page.getByRole('textbox', { name: 'Protein goal' })).toHaveValue('84');
    await getButton(page, 'Start tracking').click();
  });

  await test.step('check 2', async () => {
    await getButton(page, 'Add 250 ml').click();
    await expectWaterTotal(page, '250 of 2,800 ml');
    await getButton(page, 'Undo').click();
    await expectWaterTotal(page, '0 of 2,800 ml');
  });

  const row = page.getByRole('button', { name: /^Vitamin D, 1,000 IU/ });
  await test.step('check 3', async () => {
    await page.getByRole('tab', { name: 'Supplements' }).click();
    await getButton(page, 'Add supplement').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Vitamin D');
    await page.getByRole('textbox', { name: 'Dose' }).fill('1000');
    await getButton(page, 'Unit, mg').click();
    await page.getByRole('radio', { name: 'IU' }).click();
    await getButton(page, 'Save').click();
    await expect(row).toContainText('0/1');
  });

  await test.step('check 4', async () => {
    await drag(page, row, { deltaX: 120 });
    await expect(row).toContainText('1/1');
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByRole('button', { name: /^Vitamin D, 14:1/ })).toBeVisible();
    await page.getByRole('tab', { name: 'Supplements' }).click();
    await drag(page, row, { deltaX: -120 });
    await expect(row).toContainText('0/1');
  });

  await test.step('check 5', async () => {
    await drag(page, row, { deltaX: 120 });
    await expect(row).toContainText('1/1');
    await drag(page, row, { deltaX: 120 });
    await expect(page.getByRole('heading', { name: 'Extra dose?' })).toBeVisible();
    await getButton(page, 'Cancel').click();
    await expect(row).toContainText('1/1');
  });
});

test('logs the middle amount when the vessel is dragged upward', async ({ page }) => {
  await page.goto(`/?scenario=onboarded&${AFTERNOON}`);
  await drag(page, getVessel(page), { deltaY: -90 });
  await expectWaterTotal(page, '250 of 2,800 ml');
});

test('closes a sheet when its header is dragged down', async ({ page }) => {
  await page.goto(`/?scenario=onboarded&${AFTERNOON}`);
  await getButton(page, 'Protein').click();
  await drag(page, page.getByRole('heading', { name: 'Protein' }), { deltaY: 160 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('keeps twenty fast taps across a reload', async ({ page }) => {
  await page.goto(`/?${AFTERNOON}`);
  await getButton(page, 'Skip').click();
  await getButton(page, 'Add 150 ml').click({ clickCount: 20 });
  await page.goto(`/?${AFTERNOON}`);
  await expectWaterTotal(page, '3,000 of 2,000 ml');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
]) {
  test(`the toast covers no logging control at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto(`/?scenario=typical&${AFTERNOON}`);
    await getButton(page, 'Add 250 ml').click();
    const toast = await page.getByRole('status').boundingBox();

    const controls = await page.getByRole('button', { name: /^(Add \d|Other|Protein|Take)/ }).all();
    const boxes = await Promise.all(controls.map((control) => control.boundingBox()));

    expect(boxes).toHaveLength(6);
    expect(
      boxes.filter(({ y, height }) => y < toast.y + toast.height && y + height > toast.y),
    ).toEqual([]);
  });
}

test('a desktop window shows the app in a frame, with working notification controls', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1400, height: 950 });
  await page.goto('/?scenario=onboarded&now=2027-01-14T08:10');
  await expect(page.getByText('0 delivered, 64 pending')).toBeVisible();
  await getButton(page, '+30 min').click();
  await getButton(page, 'Add 250 ml').and(page.locator('.control')).click();
  await expectWaterTotal(page.frameLocator('iframe'), '250 of 2,800 ml');
});

for (const platform of ['iOS', 'Android']) {
  test(`the ${platform} widget beside the framed app logs a drink`, async ({ page }) => {
    await page.setViewportSize({ width: 1400, height: 950 });
    await page.goto(`/?scenario=onboarded&${AFTERNOON}`);
    await getButton(page.getByLabel(`${platform} widgets`), 'Add 500 ml of water')
      .first()
      .click();
    await expectWaterTotal(page.frameLocator('iframe'), '500 of 2,800 ml');
  });
}
