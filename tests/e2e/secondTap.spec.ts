import { aLayer, aPattern } from '../builders';
import { button, field, open, sheet } from './support/app';
import { beat, beats, openPattern, row as option } from './support/editors';
import { doubleTap, flick, longPress, tap } from './support/gestures';
import { numbered, row, swipe } from './support/libraryActions';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';
import { openSheet } from './support/tour';

for (const gapMs of [60, 300]) {
  test(`a second tap after ${gapMs} ms lands on nothing new`, async ({ page }) => {
    const twice = (name) => doubleTap(page, button(page, name), gapMs);
    const layered = aPattern({ name: 'Layered', beats: 20, layers: [aLayer(), aLayer()] });
    await open(page, '/', {
      patterns: [...numbered(12), { ...layered, updatedAt: '2099-01-01T00:00:00Z' }],
    });

    await swipe(page, 'Grid 5');
    await twice('Delete');
    await twice('Cancel');
    await button(page, 'Play Grid 1').tap();
    await twice('Stop');
    await expect(page.getByRole('button', { name: /^Stop/ })).toHaveCount(0);

    await doubleTap(page, row(page, 'Layered'), gapMs);
    await openSheet(page, option(page, 'Layers'));
    await twice('Remove layer 1');
    await twice('Done');
    await twice('Open Player');
    await twice('Back');
    await twice('Back');
    await doubleTap(page, button(sheet(page), 'Save'), gapMs);

    await twice('Presets');
    await twice('Add Rupak');
    await expect(page).toHaveTitle('Rupak · Aksak');
    await expect(button(page, 'Undo')).toBeDisabled();
    const { patterns } = await readStorage(page);
    expect(patterns).toHaveLength(14);
    expect(patterns.find(({ id }) => id === layered.id)).toEqual({
      ...layered,
      layers: [aLayer()],
      updatedAt: expect.any(String),
    });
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
  await doubleTap(page, beat(page, 2));
  await doubleTap(page, beat(page, 2));
  await expect(beat(page, 2), 'once round all four accents').toHaveAccessibleName(/normal/);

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
