import { aPattern } from '../builders';
import { button, field, open, sheet } from './support/app';
import { row } from './support/libraryActions';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven', beats: 7, bpm: 400 });

/** Makes whatever labels a choice "Wood" throw as it is drawn, until `broken` is unset. */
function breakLabels() {
  const { toUpperCase } = String.prototype;
  window.broken = true;
  Object.assign(String.prototype, {
    toUpperCase() {
      if (window.broken && String(this) === 'w') throw new Error('Broken on purpose');
      return toUpperCase.call(this);
    },
  });
}

test('a crashed screen offers Stop and a way back, and keeps the draft', async ({ page, ear }) => {
  const crash = page.getByRole('heading', { name: 'Something went wrong' });
  await open(page, '/', { patterns: [seven] });
  await page.evaluate(breakLabels);
  await button(page, 'Play Seven').tap();
  await button(page, 'Settings').tap();
  await expect(crash).toBeVisible();
  await ear.waitForOnsets(2);
  await button(page, 'Stop').tap();
  await ear.waitForSilence();
  await button(page, 'Back').tap();

  await row(page, 'Seven').tap();
  await field(page, 'Name').fill('Unsaved');
  await button(page, 'Edit beat 1').tap();
  await expect(crash).toBeVisible();
  await page.evaluate(() => (window.broken = false));
  await button(page, 'Try again').tap();
  await expect(field(page, 'Name')).toHaveValue('Unsaved');
});

const STALLS = {
  'is suspended': () => window.ear.context().suspend(),
  'stands still while it claims to run': () => {
    const context = window.ear.context();
    Object.defineProperty(context, 'currentTime', { value: context.currentTime });
  },
};

for (const [mishap, stall] of Object.entries(STALLS)) {
  test(`a clock that ${mishap} is reported over a sheet, and Play tries again`, async ({
    page,
    ear,
  }) => {
    await open(page, `/player?pattern=${seven.id}`, { patterns: [seven] });
    await button(page, 'Play').tap();
    await button(page, 'Practice options').tap();
    await ear.waitForOnsets(2);
    await page.evaluate(stall);
    await expect(sheet(page).getByRole('alert')).toContainText('Playback interrupted');

    await button(page, 'Done').tap();
    await ear.clear();
    await button(page, 'Play').tap();
    const [first, second] = await ear.waitForOnsets(2);
    expect(second.time - first.time).toBeCloseTo(0.15, 3);
  });
}
