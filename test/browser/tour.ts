import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';

import { createTranslator } from '../../src/i18n/translator';
import { openPreview } from './preview';

const ANIMATION_DURATION_MS = 500;

/** Lists visible text that leaves the window or is cut off, outside horizontal scrollers. */
function listOverflowingTexts() {
  const isInScroller = (element) =>
    element.closest('[role="group"], [role="radiogroup"]')?.scrollWidth > innerWidth;
  return [...document.querySelectorAll('[dir="auto"]:not(input)')]
    .filter((element) => element.checkVisibility() && !isInScroller(element))

    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      const isClipped = !hasEllipsis && element.scrollWidth > element.clientWidth + 1;
      return left < -1 || right > innerWidth + 1 || isClipped;
    })
    .map((element) => element.textContent);
}

/** `tour` opens the preview. Its `capture` saves a screenshot, then checks overflow and axe-core. */
export const test = base.extend({
  tour: async ({ page, locale, viewport }, provide, { project }) => {
    const t = createTranslator(locale.startsWith('fr') ? 'fr' : 'en');
    const isCrowded = project.name === 'crowded';
    const session = await page.context().newCDPSession(page);
    const insets = viewport.width === 390 ? { top: 47, bottom: 34 } : { top: 20 };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ reducedMotion: 'reduce' });

    async function capture(name) {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `dev/screenshots/${project.name}/${name}.png` });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      expect.soft(seriousViolations, name).toEqual([]);
      expect.soft(await page.evaluate(listOverflowingTexts), name).toEqual([]);
    }

    async function open(query = '', scenario = isCrowded ? 'crowded' : 'family') {
      const user = await openPreview(page, `tablet&scenario=${scenario}&${query}`);
      return {
        ...user,
        t,
        capture,
        tap: (key, values) => user.press(t(key, values)),
        tapStart: (key, values) => user.pressFirst(new RegExp(`^${t(key, values)}`)),
        tab: (name) => user.openTab(t(`tabs.${name}`)),
        selectChild: (index) => user.find('radio').nth(index).click(),
        async scrollDown(distance = 5000) {
          await page.mouse.move(viewport.width / 2, viewport.height * 0.62);
          await page.mouse.wheel(0, distance);
          await page.waitForTimeout(ANIMATION_DURATION_MS);
        },
      };
    }
    await provide(open);
  },
});
