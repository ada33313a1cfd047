import { aLayer, aPattern } from '../builders';
import { button, field, open, sheet } from './support/app';
import { beat, beats, openPattern, row as option } from './support/editors';
import { doubleTap, flick, longPress, tap } from './support/gestures';
import { numbered, row, swipe } from './support/libraryActions';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';
import { openSheet } from './support/tour';

/** The names of the controls that a double tap reaches. */
async function reachedBy(page, control, gapMs) {
  await control.tap({ trial: true });
  const reached = await page.evaluateHandle(() => {
    const names = [];
    const note = ({ target }) =>
      names.push(target.closest('button')?.ariaLabel ?? target.textContent);
    addEventListener('click', note, true);
    return names;
  });
  await doubleTap(page, control, gapMs);
  await expect(page.getByTestId('second-tap-cover')).toHaveCount(0);
  return reached.jsonValue();
}

for (const gapMs of [60, 250]) {
  test(`a second tap after ${gapMs} ms lands on nothing new`, async ({ page }) => {
    const once = async (name, scope = page) =>
      expect(await reachedBy(page, button(scope, name), gapMs)).toEqual([name]);
    const layered = aPattern({ name: 'Layered', layers: [aLayer(), aLayer(), aLayer()] });
    await open(page, '/', {
      patterns: [...numbered(12), { ...layered, updatedAt: new Date().toISOString() }],
    });

    await swipe(page, 'Grid 5');
    await once('Delete');
    await once('Cancel', sheet(page));
    await button(page, 'Play Grid 1').tap();
    await once('Stop');

    await row(page, 'Layered').tap();
    await openSheet(page, option(page, 'Layers'));
    await once('Remove layer 1');
    await once('Done');
    await expect(option(page, 'Layers')).toContainText('2');
    await once('Save');
    await once('Open Player');
    await once('Back');
    await once('Back');

    await once('Presets');
    await once('Add Rupak');
    await expect(page).toHaveTitle('Rupak · Aksak');
    expect((await readStorage(page)).patterns).toHaveLength(14);
  });
}

test('steppers and accents take fast taps, and a hold goes on from what was typed', async ({
  page,
}) => {
  await openPattern(page, { beats: 4, bpm: 120 });
  const bpm = field(page, 'BPM');
  await doubleTap(page, button(page, 'Increase BPM'));
  await expect(bpm).toHaveValue('122');
  await doubleTap(page, button(page, 'Add beat'));
  await expect(beats(page)).toHaveCount(6);
  expect(await reachedBy(page, beat(page, 2))).toHaveLength(2);

  await bpm.fill('200');
  const risen = () => expect.poll(async () => Number(await bpm.inputValue())).toBeGreaterThan(203);
  await longPress(page, button(page, 'Increase BPM'), { until: risen });
  await button(page, 'Undo').tap();
  await expect(bpm, 'the hold is one edit').toHaveValue('200');

  await bpm.fill('999');
  await bpm.press('Enter');
  await expect(page.getByText('20 to 400')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(page.getByText('20 to 400')).toBeHidden();
});

test('a tap beside a list that is still coasting is taken', async ({ page }) => {
  await open(page, '/', { patterns: numbered(200) });
  await flick(page, row(page, 'Grid 6'), { dy: -300 });
  await tap(page, button(page, 'Settings'));
  await expect(page).toHaveURL('/settings');
});
