import { aGrid, aMark, aSequence, aStep } from '../builders';
import { button, closeSheet, enter, field, open, option, sheet, toggle } from './support/app';
import {
  beat,
  beats,
  openPattern,
  openPiece,
  openStep,
  play,
  row,
  screen,
} from './support/editors';
import { divided, expectToHear, repeated, steady } from './support/score';
import { expect, test } from './support/test';

const choice = (page, group, name) => option(page.getByRole('radiogroup', { name: group }), name);

/** From the Library. */
async function tapAtMostSeven(page, controls) {
  expect(controls.length).toBeLessThanOrEqual(7);
  await open(page, '/');
  for (const control of controls) await control.tap();
}

test('five over three beats takes seven taps, and is one wide cell', async ({ page, ear }) => {
  await tapAtMostSeven(page, [
    button(page, 'New'),
    button(page, 'Edit beat 1'),
    row(page, 'Tuplet'),
    choice(page, 'Notes', '5'),
    choice(page, 'Over beats', '3'),
    button(page, 'Done'),
    button(page, 'Play'),
  ]);
  await expect(beats(page)).toHaveCount(2);
  await expect(screen(page)).toContainText(/4\/4.*5:3/);
  await expectToHear(ear, [...repeated(5, 0.3), 0.5]);

  await enter(page, 'Beats', 2);
  await expect(beat(page, 1)).toHaveAccessibleName(/5 subdivisions, over 2 beats/);
});

test('swung eighths take seven taps', async ({ page, ear }) => {
  await tapAtMostSeven(page, [
    button(page, 'New'),
    button(page, 'Edit beat 1'),
    button(page, 'Increase Subdivisions'),
    button(page, 'Apply subdivision to all beats'),
    button(page, 'Triplet'),
    button(page, 'Done'),
    button(page, 'Play'),
  ]);
  await expectToHear(ear, repeated(3, [1 / 3, 1 / 6]));
});

test('Khanda Ata in tisra nadai takes six taps, and can be added', async ({ page, ear }) => {
  await tapAtMostSeven(page, [
    button(page, 'Presets'),
    row(page, 'Choose a tāla'),
    choice(page, 'Family', 'Ata'),
    choice(page, 'Jāti', 'Khanda 5'),
    choice(page, 'Nadai', 'Tisra 3'),
    button(page, 'Play'),
  ]);
  const onsets = await expectToHear(ear, divided(steady(2, 80), 3));
  expect(onsets[3].peak / onsets[4].peak, 'a finger count against its nadai').toBeCloseTo(2, 1);

  await button(page, 'Add').tap();
  await expect(screen(page)).toContainText('14 beatsI₅ I₅ O O');
});

test('a triplet within a triplet is set in the Tuplet page', async ({ page, ear }) => {
  await openPattern(page, { beats: 1, subdivisions: 3, bpm: 60 });
  await button(page, 'Edit beat 1').tap();
  await row(page, 'Tuplet').tap();
  await enter(page, 'Note', 3);
  await enter(page, 'Divided by', 3);
  await closeSheet(page);
  await play(page);
  await expectToHear(ear, [1 / 3, 1 / 3, 1 / 9, 1 / 9, 1 / 9]);
});

test('a typed metre offers the feel that suits it, and a sheet says that it waits', async ({
  page,
}) => {
  await openPattern(page, { beats: 20, bpm: 20 });
  await play(page);
  await row(page, 'Metre and pulse').tap();
  const fields = () =>
    sheet(page)
      .getByRole('textbox')
      .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
  await expect.poll(fields).toEqual(['Metre']);
  await enter(page, 'Metre', '6/8');
  await expect.poll(fields).toEqual(['Metre', 'Lilt']);
  await expect(sheet(page)).toContainText('Edit waiting for the next bar');

  await enter(page, 'Lilt', 40);
  await enter(page, 'Metre', '2+2+3/12');
  await enter(page, 'Long beat', '1,4');
  await expect(field(page, 'Lilt')).toBeHidden();
  await closeSheet(page);
  await expect(screen(page)).toContainText('7/122+2+3 · Long beat 1.4');
});

test("a pickup's first beat is never offered as strong, and can hold until Go", async ({
  page,
}) => {
  await openPiece(page, [aStep('1/4', { pickup: true }), aStep('3/4')]);
  await openStep(page, 1);
  await row(page, 'Beats and accents').tap();
  for (const accent of ['normal', 'muted', 'none', 'normal', 'muted']) {
    await row(page, `Beat 1, ${accent}`).tap();
  }
  await button(page, 'Edit beat 1').tap();
  await expect(page.getByRole('radiogroup', { name: 'Accent' })).toHaveText('NoneNormalMuted');

  await toggle(page, 'Hold until Go').tap();
  await closeSheet(page);
  await play(page);
  await expect(button(page, 'Go')).toBeVisible();
});

test('any beat unit, a lilt and a long beat are exact in the sound', async ({ page, ear }) => {
  const at = (start, pulse) => ({ tempo: [aMark({ start, pulse })] });
  const sequence = aSequence([
    aStep(['2/6', '4/12', '5/32'], at(120, '1/4')),
    aStep(aGrid('3/8', { lilt: 40 }), at(120, '3/8')),
    aStep(aGrid('2+3/8', { longBeat: 1.4 }), at(375, '1/8')),
    aStep('1/8'),
  ]);
  await open(page, `/player?sequence=${sequence.id}`, { sequences: [sequence] });
  await play(page);
  await expectToHear(ear, [
    ...[...repeated(2, 1 / 3), ...repeated(4, 1 / 6), ...repeated(5, 0.0625)],
    ...[0.2, 0.15, 0.15],
    ...[...divided([0.8 / 2.4], 2), ...divided([(0.8 * 1.4) / 2.4], 3)],
  ]);
});
