import { AxeBuilder } from '@axe-core/playwright';

import { controlsOf, hiddenControls, measure } from './support/controls';
import { expect, test } from './support/test';
import { TOURS } from './support/tour';

test.use({ viewport: { width: 360, height: 640 } });

const textColour = (page) =>
  page
    .locator('h1')
    .last()
    .evaluate((heading) => getComputedStyle(heading).color);

async function violations(page) {
  // This mode runs the same rules, without opening a second page to merge frames in.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const results = await axe.options({ resultTypes: ['violations'] }).analyze();
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** As a browser's "zoom text only" does. */
function scaleText(factor) {
  for (const { style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
    if (style?.fontSize?.endsWith('px'))
      style.fontSize = `${factor * parseFloat(style.fontSize)}px`;
  }
}

for (const [part, tour] of Object.entries(TOURS)) {
  test(`axe in light and dark, a thumb and doubled text find no fault in ${part}`, async ({
    page,
  }) => {
    let colorScheme = 'light';

    await tour(page, async (sight) => {
      const controls = await measure(controlsOf(page));
      const small = controls.filter(
        ({ width, height }) => Math.round(Math.min(width, height)) < 44,
      );
      expect(controls.length).toBeGreaterThan(0);
      expect.soft(small, sight).toEqual([]);
      expect.soft(await violations(page), `${sight}, ${colorScheme}`).toEqual([]);

      const before = await textColour(page);
      colorScheme = colorScheme === 'light' ? 'dark' : 'light';
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => textColour(page)).not.toBe(before);
      expect.soft(await violations(page), `${sight}, ${colorScheme}`).toEqual([]);

      await page.evaluate(scaleText, 2);
      await expect.poll(() => hiddenControls(page), `${sight}, doubled text`).toEqual([]);
      await page.evaluate(scaleText, 0.5);
    });
  });
}
