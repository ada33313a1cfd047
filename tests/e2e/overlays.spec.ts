import { aPattern } from '../builders';
import { button, field, open, openPlayer, sheet } from './support/app';
import { measure } from './support/controls';
import { mouseDrag, tap, touchDrag } from './support/gestures';
import { row, rowAction } from './support/libraryActions';
import { expect, test } from './support/test';
import { openSheet } from './support/tour';

const seven = aPattern({ name: 'Seven', beats: 7 });
const opener = (page) => button(page, 'Tempo ramp Off');

/** Runs in the page, so that the press lands on the very frame. */
async function openThenPressDone(opener, frames) {
  const done = () => [...document.querySelectorAll('button')].find((b) => b.textContent === 'Done');
  opener.click();
  for (let frame = 0; frame < frames || !done(); frame++) await new Promise(requestAnimationFrame);
  done().click();
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a sheet closes at any moment and by any means (motion: ${reducedMotion})`, async ({
    page,
  }) => {
    const title = sheet(page).getByRole('heading');
    await page.emulateMedia({ reducedMotion });
    await open(page, `/pattern/${seven.id}`, { patterns: [seven] });

    for (const frames of [1, 2, 3, 6]) {
      await opener(page).evaluate(openThenPressDone, frames);
      await expect(page.locator('[aria-modal]'), `after ${frames} frames`).toBeHidden();
    }

    for (const [means, close] of Object.entries({
      Escape: () => page.keyboard.press('Escape'),
      'a tap outside': () => tap(page, { x: 200, y: 100 }),
      'a mouse that leaves the window': async () => {
        const grabber = { x: 200, y: (await title.boundingBox()).y - 20 };
        await mouseDrag(page, [grabber, { dy: 900 }]);
      },
      // Last, because a browser swallows the tap that follows a fling.
      'a finger on the title': () => touchDrag(page, [title, { dy: 450 }]),
    })) {
      await openSheet(page, opener(page));
      await close();
      await expect(sheet(page), means).toBeHidden();
      await expect(opener(page), means).toBeFocused();
    }
  });
}

test('no sheet or dialog lets a tap through, or outlasts its screen', async ({ page }) => {
  await open(page, '/', { patterns: [seven] });
  const [settings] = await measure(button(page, 'Settings'));
  await rowAction(page, 'Seven', 'Delete');
  await sheet(page).waitFor();
  await tap(page, settings);

  await row(page, 'Seven').tap();
  await openPlayer(page);
  await openSheet(page, button(page, 'Practice options'));
  await page.goBack();
  await expect(field(page, 'Name')).toBeVisible();
  await expect(sheet(page)).toBeHidden();

  await openSheet(page, opener(page));
  await page.goForward();
  await expect(button(page, 'Practice options')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});
