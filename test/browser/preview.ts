import { expect } from '@playwright/test';

const EVENING = new Date('2027-01-11T18:45:00+01:00');

/** The browser keeps covered screens in the DOM, so every query is limited to visible elements. */
function createUser(page) {
  const find = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });
  return {
    find,
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    press: (name) => find('button', name).last().click(),
    confirm: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    pressFirst: (name) => find('button', name).first().click(),
    openTab: (name) => find('tab', name).click(),
    choose: (name) => find('radio', name).click(),
    toggle: (name) => find('checkbox', name).click(),
    type: (name, text) => find('textbox', name).fill(text),
    async chooseFile(buttonName, file) {
      const chooser = page.waitForEvent('filechooser');
      await find('button', buttonName).click();
      await (await chooser).setFiles(file);
    },
  };
}

export async function openPreview(page, query = '', time = EVENING) {
  await page.clock.install({ time });
  await page.goto(`/?${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  return createUser(page);
}
