import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

const NAMES = ['Léa', 'Noah', 'Inès'];
const FORGOTTEN_DAY = 14;
const SICK_DAYS = [18, 19, 20, 21, 22, 23, 24];

test('a month with three children ends with the totals that its events add up to', async ({
  page,
}) => {
  const { press, confirm, pressFirst, type, toggle, choose, openTab, find, findText, chooseFile } =
    await openPreview(page);

  async function resumeOnDay(dayOfJanuary) {
    await page.clock.setSystemTime(new Date(Date.UTC(2027, 0, dayOfJanuary, 18)));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async function reviewChildren(names, startButton = 'Evening review') {
    await choose(names[0]);
    await press(startButton);
    for (const nextName of [...names.slice(1), null]) {
      await toggle('Brush teeth');
      await press('Finish review');
      await press(nextName ? `Next: ${nextName}` : 'Done');
    }
  }

  await test.step('set-up', async () => {
    for (const name of NAMES) {
      await press(name === NAMES[0] ? 'Add first child' : 'Add child');
      await type('First name', name);
      await press('Save');
    }
    await press('Add mission');
    await press('Brush teeth');
    await toggle('Léa');
    await toggle('Noah');
    await press('Save');
  });

  for (let day = 11; day <= 41; day += 1) {
    await resumeOnDay(day);
    if (day === FORGOTTEN_DAY) continue;
    if (day === FORGOTTEN_DAY + 1) await reviewChildren(NAMES, 'Review yesterday');
    if (day === SICK_DAYS[0]) {
      await choose('Noah');
      await press('Day off');
      await toggle('Monday 18 January');
      await toggle('Sunday 24 January');
      await press('Save');
    }
    await reviewChildren(SICK_DAYS.includes(day) ? ['Léa', 'Inès'] : NAMES);
  }

  await test.step('a wrong tick', () => reviewChildren(['Inès']));

  await test.step('a mastery across the sick week', async () => {
    await choose('Noah');
    await openTab('Progress');
    await expect(findText('24 days in a row').last()).toBeVisible();
    await press('Validate');
    await confirm('Validate');
    await press('Keep this one going');
  });

  await test.step('a redemption, its undo and another', async () => {
    await openTab('Rewards');
    await pressFirst('Add reward');
    await press('Board game night');
    await press('Save');
    for (let count = 0; count < 2; count += 1) {
      await press('Redeem for Noah');
      await press('Redeem');
      await press('Done');
    }
    await pressFirst(/^Undo/);
    await press('Give the seeds back');
  });

  await test.step('a new phone', async () => {
    await openTab('Settings');
    const downloading = page.waitForEvent('download');
    await press('Export data');
    const filePath = await (await downloading).path();
    await page.goto('/?scenario=empty');
    await chooseFile('Restore a backup', filePath);
    await press('Restore');
  });

  for (const [name, balance] of Object.entries({ Léa: 31, Noah: 14, Inès: 30 })) {
    await choose(name);
    await expect(find('group', `${balance} seeds`)).toBeVisible();
  }
});
