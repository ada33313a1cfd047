import { aPattern, aSequence, aLink } from '../builders';
import { button, open, sheet } from './support/app';
import { controlsOf, hiddenControls, measure, setInsets } from './support/controls';
import { numbered, row } from './support/libraryActions';
import { expect, test } from './support/test';
import { densest, openSheet, TOURS } from './support/tour';

const PORTRAIT = { width: 360, height: 640 };
const LANDSCAPE = { width: 640, height: 360 };
const ZOOMED = { width: 180, height: 320 };
const NOTCHED = {
  upright: [
    { width: 375, height: 812 },
    { top: 50, right: 0, bottom: 34, left: 0 },
  ],
  sideways: [
    { width: 812, height: 375 },
    { top: 0, right: 50, bottom: 21, left: 50 },
  ],
};

for (const [part, tour] of Object.entries(TOURS)) {
  test(`zoom at 200% hides no control of ${part}`, async ({ page }) => {
    await page.setViewportSize(ZOOMED);
    await tour(page, (sight) => expect.poll(() => hiddenControls(page), sight).toEqual([]));
  });

  test(`a notch and a home bar hide no control of ${part}`, async ({ page }) => {
    await tour(page, async (sight) => {
      for (const held of ['sideways', 'upright']) {
        const [viewport, insets] = NOTCHED[held];
        await page.setViewportSize(viewport);
        await setInsets(page, insets);
        await expect.poll(() => hiddenControls(page, insets), `${sight}, ${held}`).toEqual([]);
      }
    });
  });
}

for (const [held, viewport] of Object.entries({ upright: PORTRAIT, sideways: LANDSCAPE })) {
  test(`a small phone held ${held} shows the whole Player, which stays put`, async ({ page }) => {
    const single = aPattern({ beats: 1 });
    const piece = aSequence([aLink(densest), aLink(single)]);
    await page.setViewportSize(viewport);
    await open(page, `/player?sequence=${piece.id}`, {
      patterns: [densest, single],
      sequences: [piece],
    });

    const grid = page.getByRole('img', { name: 'Beat grid, 20/4' });
    await expect(grid.getByText(/^\d+$/)).toHaveCount(20);
    await expect(grid).toBeInViewport({ ratio: 1 });
    const room = await grid.boundingBox();
    const lanes = await measure(grid.locator('> *'));
    expect(lanes).toHaveLength(4);
    for (const { y, height } of lanes) {
      expect(Math.abs(y - room.y - room.height / 2) + height / 2).toBeLessThan(room.height / 2 + 1);
    }
    const controls = await measure(controlsOf(page));
    expect(controls.filter(({ exposed, whole }) => !exposed || !whole)).toEqual([]);
    await expect(page.getByRole('slider')).toBeInViewport({ ratio: 0.99 });

    const play = await button(page, 'Play').boundingBox();
    await button(page, 'Skip to next step').tap();
    await page.getByRole('img', { name: 'Beat grid, 1/4' }).waitFor();
    expect(await button(page, 'Play').boundingBox()).toEqual(play);
  });
}

test('a long Library keeps room for its rows while it plays, sideways or zoomed', async ({
  page,
}) => {
  await open(page, '/', { patterns: numbered(12) });
  await button(page, 'Play Grid 1').tap();

  await page.setViewportSize(LANDSCAPE);
  await expect(row(page, 'Grid 2')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(ZOOMED);
  await expect.poll(() => hiddenControls(page)).toEqual([]);
});

test('a grid is no wider than its screen, however wide its cells', async ({ page }) => {
  const single = aPattern({ beats: 1 });
  await open(page, `/pattern/${single.id}`, { patterns: [single] });
  const caption = await page.getByText('1', { exact: true }).boundingBox();
  expect(caption.x).toBeGreaterThan(0);
  expect(caption.x + caption.width).toBeLessThan(page.viewportSize().width);
});

test('a low field of a sheet stays in view when the keyboard takes its room', async ({ page }) => {
  await open(page, `/pattern/${densest.id}`, { patterns: [densest] });
  await openSheet(page, page.getByRole('button', { name: /^Layers/ }));
  const lowest = sheet(page).getByRole('textbox').last();
  await lowest.tap();
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(lowest).toBeInViewport({ ratio: 1 });
});
