import { aPattern, aMark, aStep } from '../builders';
import { button, closeSheet, open, sheet } from './support/app';
import {
  DRAGS,
  handle,
  notice,
  openPiece,
  openSequence,
  openStep,
  play,
  row,
  step,
  steps,
} from './support/editors';
import { touchDrag } from './support/gestures';
import { expectToHear, steady } from './support/score';
import { expect, test } from './support/test';

const named = (names, fields) => names.map((name) => aPattern({ name, ...fields }));
const three = named(['Alap', 'Jor', 'Gat']);
const many = named(
  Array.from({ length: 16 }, (_, index) => `Part ${index + 1}.`),
  { beats: 1, bpm: 400 },
);

async function expectAbove(page, ...numbers) {
  async function rowsApart() {
    const [upper, lower] = await Promise.all(numbers.map((n) => step(page, n).boundingBox()));
    return (lower.y - upper.y) / upper.height;
  }
  await expect.poll(rowsApart, { intervals: [100] }).toBeGreaterThan(0.9);
}

for (const [pointer, drag] of DRAGS) {
  test(`a drag by ${pointer} scrolls at the edges, and outlasts step boundaries`, async ({
    page,
    ear,
  }) => {
    await openSequence(page, many, { loop: true });
    await drag(page, [handle(page, 2), { dy: 550 }], { midDrag: () => expectAbove(page, 16, 2) });
    await expect(step(page, 16)).toContainText('Part 2.');

    await drag(page, [handle(page, 16), { dy: -570 }], {
      async midDrag() {
        await button(page, 'Play').press('Enter');
        await ear.waitForOnsets(3);
        await expectAbove(page, 16, 1);
      },
    });
    await expect(step(page, 1)).toContainText('Part 2.');
    await expect(sheet(page)).toBeHidden();
    await expectToHear(ear, steady((await ear.onsets()).length + 1, 400));
  });

  test(`a swipe by ${pointer} removes a step, and Undo puts it back`, async ({ page }) => {
    await openSequence(page, three);
    await drag(page, [row(page, 'Alap'), { dx: -40 }]);
    await drag(page, [step(page, 2), { dx: -180 }]);
    await expect(steps(page)).toHaveText([/Alap/, /Gat/]);
    await button(notice(page, 'Step 2 removed'), 'Undo')[pointer === 'touch' ? 'tap' : 'click']();
    await expect(steps(page)).toHaveText([/Alap/, /Jor/, /Gat/]);
    await expect(sheet(page)).toBeHidden();
  });
}

test('the first drag after Add step or Undo lands where it is dropped', async ({ page }) => {
  await open(page, '/sequences', { patterns: three });
  await button(page, 'New').tap();
  for (const { name } of three) {
    await button(page, 'Add step').tap();
    await row(sheet(page), name).tap();
  }
  await touchDrag(page, [handle(page, 3), { dy: -60 }]);
  await expect(steps(page)).toHaveText([/Alap/, /Gat/, /Jor/]);

  await touchDrag(page, [step(page, 3), { dx: -180 }]);
  await button(notice(page, 'Step 3 removed'), 'Undo').tap();
  await touchDrag(page, [handle(page, 3), { dy: -60 }]);
  await expect(steps(page)).toHaveText([/Alap/, /Jor/, /Gat/]);
});

test('the list follows play, but not from under a finger', async ({ page }) => {
  const opening = aStep('1/4', { tempo: [aMark({ start: 400 })] });
  const run = Array.from({ length: 30 }, () => aStep('1/16'));
  await openPiece(page, [opening, ...run, aStep('4/4', { repeats: 99 })]);

  await touchDrag(page, [handle(page, 3), { dy: 10 }], {
    async midDrag() {
      await button(page, 'Play').press('Enter');
      await expect(page.getByText('Step 32/32')).toBeVisible();
      await expect(handle(page, 1)).toBeInViewport();
    },
  });
  await expect(step(page, 32)).toBeInViewport();
});

test('the tap that follows a brisk drag is not lost', async ({ page }) => {
  await openSequence(page, many);
  await touchDrag(page, [handle(page, 1), handle(page, 5)]);
  await button(page, 'Add step').tap();
  await expect(sheet(page)).toBeVisible();
});

test('a finger on the rows scrolls the list, and changes nothing', async ({ page }) => {
  await openSequence(page, many);
  await touchDrag(page, [row(page, 'Part 6'), { dx: -20, dy: -300 }]);
  await expect(handle(page, 11)).toBeInViewport();
  await button(page, 'Back').tap();
  await expect(button(page, 'New'), 'leaves without a prompt').toBeVisible();
});

test('Move up, Move down and the arrow keys reorder, and "Next" follows', async ({ page }) => {
  await openSequence(
    page,
    three.map((pattern) => [pattern, { repeats: 99 }]),
  );
  await play(page);
  await expect(steps(page)).toHaveText([/Alap.*Playing/, /Jor.*Next/, /Gat/]);

  await openStep(page, 3);
  await expect(button(page, 'Move down')).toBeDisabled();
  await button(page, 'Move up').tap();
  await button(page, 'Move up').tap();
  await expect(button(page, 'Move up')).toBeDisabled();
  await button(page, 'Move down').tap();
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/Alap.*Playing/, /Gat.*Next/, /Jor/]);

  await handle(page, 1).press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect(steps(page)).toHaveText([/Gat.*Next/, /Jor/, /Alap.*Playing/]);
  await expect(handle(page, 3)).toBeFocused();
});
