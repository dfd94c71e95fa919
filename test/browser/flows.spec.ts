import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

async function dragHandle(page, index, distance) {
  const handle = await page
    .getByTestId(/^drag-handle/)
    .nth(index)
    .boundingBox();
  const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x, y + distance, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

/** Browsers have no system font scale, so this scales each text by 2, with no limit per style. */
function doubleFontSizes() {
  const texts = [...document.querySelectorAll('[dir="auto"]:not([aria-hidden])')];
  const sizes = texts
    .map((text) => getComputedStyle(text))
    .map(({ fontSize, lineHeight }) => [parseFloat(fontSize), parseFloat(lineHeight)]);
  texts.forEach((text, index) =>
    Object.assign(text.style, {
      fontSize: `${sizes[index][0] * 2}px`,
      lineHeight: `${sizes[index][1] * 2}px`,
    }),
  );
}

test('the daily loop works from an empty start and survives a reload', async ({ page }) => {
  const { press, type, toggle, find } = await openPreview(page);
  await press('Add first child');
  await type('First name', 'Léa');
  await press('Save');
  await press('Add mission');
  await type('Title', 'Pack bag');
  await press('Save');
  await press('Evening review');
  await toggle('Pack bag');
  await press('Finish review');
  await press('Done');
  await page.reload();
  await expect(find('group', '1 seed')).toBeVisible();
});

test('the app makes no request outside its own origin', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const { openTab } = await openPreview(page, 'scenario=family');
  for (const name of ['Missions', 'Progress', 'Rewards', 'Settings']) await openTab(name);
  expect([...origins]).toEqual([baseURL]);
});

test('dragging a mission reorders it for good', async ({ page }) => {
  const { openTab, find } = await openPreview(page, 'scenario=family');
  await openTab('Missions');
  await dragHandle(page, 0, 190);
  await expect(find('button', /Every day|Mon to Fri/).nth(2)).toHaveAccessibleName(/^Brush teeth/);
  await page.waitForTimeout(500);
  await page.reload();
  await expect(find('button', /Not yet/).first()).toHaveAccessibleName(/^Pack bag/);
});

test('an exported file restores the family on an empty preview', async ({ page }) => {
  const user = await openPreview(page, 'scenario=family');
  const balanceLabel = await user.find('group', /seeds$/).getAttribute('aria-label');
  await user.openTab('Settings');
  const downloading = page.waitForEvent('download');
  await user.press('Export data');
  const download = await downloading;
  const file = {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };

  await page.goto('/?scenario=empty');
  await user.chooseFile('Restore a backup', file);
  await user.press('Restore');
  await expect(user.find('group', balanceLabel)).toBeVisible();
});

test('the reminder appears at 19:30 and opens Review', async ({ page }) => {
  const { press, find } = await openPreview(page, 'scenario=family');
  await page.clock.fastForward('46:00');
  await press('Time for the evening review');
  await expect(find('heading', 'How was today?')).toBeVisible();
});

test('a 40-character title at 320 points and font scale 2 leaves the thumb usable', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { press, find } = await openPreview(page, 'scenario=crowded');
  await press('Evening review');
  const card = find('checkbox', 'W'.repeat(40)).first();
  await card.waitFor();
  await page.evaluate(doubleFontSizes);
  await card.getByTestId('thumb').click();
  await expect(card.getByTestId('thumb')).toBeInViewport({ ratio: 0.99 });
  await expect(card).toBeChecked();
});

test('a wide window shows the app at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  const { find } = await openPreview(page, 'scenario=family');
  expect((await find('tablist').boundingBox()).width).toBe(390);
});
