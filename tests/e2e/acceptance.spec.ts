import { AxeBuilder } from '@axe-core/playwright';

import { aPattern, aSequence, aLink } from '../builders';
import {
  button,
  closeSheet,
  enter,
  field,
  open,
  openPlayer,
  option,
  sheet,
  tab,
  toggle,
} from './support/app';
import {
  beat,
  beats,
  DRAGS,
  handle,
  openPattern,
  openSequence,
  openStep,
  play,
  row,
  save,
  screen,
  steps,
} from './support/editors';
import { watch } from './support/eye';
import { longPress, touchDrag } from './support/gestures';
import { expectToHear, loudest, ramped, repeated, steady } from './support/score';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven', beats: 7, bpm: 400 });
const five = aPattern({ name: 'Five', beats: 5, bpm: 360 });
const library = {
  patterns: [seven, five],
  sequences: [aSequence([aLink(seven), aLink(five)])],
};

test('1. New pattern', async ({ page }) => {
  await open(page, '/');
  await expect(screen(page)).toContainText('No patterns yet. Create your first grid.');
  await button(page, 'Create a grid').tap();
  for (let count = 4; count < 7; count++) await button(page, 'Add beat').tap();
  await field(page, 'Name').fill('Seven');
  await save(page);
  await button(page, 'Back').tap();
  await expect(row(page, 'Seven · 7 beats')).toBeVisible();

  await page.reload();
  await expect(row(page, 'Seven · 7 beats')).toBeVisible();
});

test('2. Beat limit', async ({ page }) => {
  await openPattern(page, { beats: 20 });
  await expect(beats(page)).toHaveCount(20);
  await expect(button(page, 'Add beat')).toBeDisabled();

  await button(page, 'Remove beat').tap();
  await expect(beats(page)).toHaveCount(19);
  await expect(button(page, 'Add beat')).toBeEnabled();
});

test('3. Subdivisions', async ({ page, ear }) => {
  await openPattern(page);
  await enter(page, 'BPM', 60);
  await longPress(page, beat(page, 1), { until: () => sheet(page, 'Beat 1').waitFor() });
  await enter(sheet(page), 'Subdivisions', 3);
  await closeSheet(page);
  await play(page);

  await expectToHear(ear, repeated(3, 1 / 3));
});

test('4. Accents', async ({ page, ear }) => {
  await openPattern(page, { beats: repeated(4, { accent: 'normal' }), bpm: 150 });
  for (const number of [1, 3, 3]) await beat(page, number).tap();
  await expect(beat(page, 1)).toHaveAccessibleName(/strong/);
  await expect(beat(page, 3)).toHaveAccessibleName(/muted/);
  const eye = await watch(page);
  await play(page);

  const [one, two, four] = await expectToHear(ear, [0.4, 0.8, 0.4]);
  expect(loudest([one, two, four])).toEqual([1]);
  expect(one.pitch).toBeGreaterThan(two.pitch);
  const due = (time) => 1 + (Math.floor((time - one.time) / 0.4) % 4);
  await eye.expectRun(({ beat }) => beat, [1, 2, 3, 4]);
  await eye.expectRun(({ beat, time }) => `${beat} lit in ${due(time)}`, ['3 lit in 3']);
});

test('5. Linear ramp', async ({ page, ear }) => {
  await openPattern(page, { bpm: 60 });
  await row(page, 'Tempo ramp').tap();
  await toggle(page, 'Tempo change across grid').tap();
  await expect(field(page, 'Start BPM')).toHaveValue('60');
  await expect(option(page, 'Linear')).toBeChecked();
  await enter(page, 'End BPM', 120);
  await closeSheet(page);
  await openPlayer(page);
  const eye = await watch(page);
  await play(page);

  await expectToHear(ear, [60 / 60, 60 / 75, 60 / 90, 60 / 105]);
  await eye.expectRun(({ bpm }) => bpm, [60, 75, 90, 105, 60]);
});

test('6. Curve graph', async ({ page }) => {
  await openPattern(page, { ramp: [60, 120] });
  await row(page, 'Tempo ramp').tap();
  await option(page, 'Ease-in').tap();
  await expect(sheet(page)).toContainText(/Beat 2\s*63\.75\s*Beat 3/);

  const points = await page.getByTestId('tempo-curve').evaluate((path) =>
    [0, 1, 2, 3, 4].map((quarter) => {
      const { x, y } = path.getPointAtLength((path.getTotalLength() * quarter) / 4);
      return { x, y };
    }),
  );
  const slopes = points.slice(1).map(({ x, y }, at) => (points[at].y - y) / (x - points[at].x));
  slopes.forEach((slope, at) => expect(slope).toBeGreaterThan((slopes[at - 1] ?? 0) + 0.05));
});

test('7. Chained sequence', async ({ page, ear }) => {
  await open(page, '/sequences', { patterns: [seven, five] });
  await button(page, 'New').tap();
  for (const name of ['Seven', 'Five']) {
    await button(page, 'Add step').tap();
    await row(sheet(page), name).tap();
  }
  await openStep(page, 1);
  await button(page, 'Increase Repeats').tap();
  await closeSheet(page);
  await expect(toggle(page, 'Loop')).toBeChecked();
  await openPlayer(page);
  const eye = await watch(page);
  await play(page);

  const onsets = await expectToHear(ear, [...steady(14, 400), ...steady(5, 360), 60 / 400]);
  expect(loudest(onsets)).toEqual([1, 8, 15, 20]);
  await eye.expectRun(
    ({ counter }) => counter,
    ['Step 1/2 · Rep 1/2', 'Step 1/2 · Rep 2/2', 'Step 2/2 · Rep 1/1', 'Step 1/2 · Rep 1/2'],
  );
});

for (const [pointer, drag] of DRAGS) {
  test(`8. Reorder during play, by ${pointer}`, async ({ page, ear }) => {
    const slow = aPattern({ name: 'Slow', beats: 7, bpm: 140 });
    const firstStep = steady(7, 140);
    await openSequence(page, [slow, five]);

    // Play begins with the row in the air, so that even a busy machine drops it within step 1.
    async function midDrag() {
      await button(page, 'Play').dispatchEvent('click');
      await ear.waitForOnsets(1);
    }
    await drag(page, [handle(page, 2), handle(page, 1)], { midDrag });
    await expect(steps(page)).toHaveText([/Five/, /Slow/]);

    // Without the move, the music would end after Five.
    await expectToHear(ear, [...firstStep, ...steady(5, 360), firstStep[0]]);
  });
}

test('9. Carry tempo', async ({ page, ear }) => {
  await openSequence(page, [
    aPattern({ beats: 2, ramp: [60, 100] }),
    [aPattern({ bpm: 80 }), { repeats: 99 }],
  ]);
  await expect(steps(page)).toContainText(['60 → 100 BPM', '80 BPM']);
  await toggle(page, 'Carry tempo').tap();
  await expect(steps(page)).toContainText(['60 → 100 BPM', '100 BPM']);
  await openPlayer(page);
  await play(page);

  await expectToHear(ear, [...ramped(2, [60, 100]), ...steady(2, 100)]);
  await expect(page.getByTestId('live-bpm')).toHaveText('100');
});

test('10. Delete a used pattern', async ({ page }) => {
  await open(page, '/', library);
  await touchDrag(page, [row(page, 'Seven'), { dx: -150 }]);
  await button(page, 'Delete').tap();
  await expect(sheet(page)).toContainText('Used in 1 sequence');
  await button(sheet(page), 'Delete').tap();
  await expect(row(page, 'Seven')).toBeHidden();

  await tab(page, 'Sequences').tap();
  await row(page, 'Piece · 1 bar').tap();
  await expect(steps(page)).toHaveText([/Five/]);
});

test('11. Dark appearance', async ({ page }) => {
  async function expectRedrawInDark(place) {
    await place.waitFor();
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(async () => {
      const { passes, violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules('color-contrast')
        .analyze();
      expect(violations).toEqual([]);
      const grounds = passes[0].nodes.map(({ any: [{ data }] }) => data?.bgColor);
      expect(grounds.filter((ground) => /^#([0-3].){3}$/.test(ground))).not.toEqual([]);
      expect(grounds.filter((ground) => /^#([8-9a-f].){3}$/.test(ground))).toEqual([]);
    }).toPass({ timeout: 30_000 });
    await page.emulateMedia({ colorScheme: 'light' });
  }

  await open(page, '/', library);
  await expectRedrawInDark(row(page, 'Seven'));
  for (const title of ['Settings', 'Presets']) {
    await button(page, title).tap();
    await expectRedrawInDark(page.getByRole('heading', { name: title }));
    await button(page, 'Back').tap();
  }
  await row(page, 'Seven').tap();
  await expectRedrawInDark(beat(page, 1));
  for (const opener of ['Edit beat', 'Tempo ramp']) {
    await row(page, opener).tap();
    await expectRedrawInDark(sheet(page));
    await closeSheet(page);
  }
  await button(page, 'Back').tap();
  await tab(page, 'Sequences').tap();
  await row(page, 'Piece').tap();
  await expectRedrawInDark(handle(page, 1));
  await openPlayer(page);
  await expectRedrawInDark(page.getByTestId('live-bpm'));
});

test('12. Offline', async ({ page, context, ear }) => {
  const errors = [];
  page.on('requestfailed', (request) => errors.push(request.url()));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await open(page, '/');
  await context.setOffline(true);

  await button(page, 'New').tap();
  await field(page, 'Name').fill('Aloft');
  await enter(page, 'BPM', 400);
  for (const opener of ['Edit beat', 'Tempo ramp', 'Metre and pulse', 'Layers']) {
    await row(page, opener).tap();
    await closeSheet(page);
  }
  await save(page);
  await play(page);
  await expectToHear(ear, steady(4, 400));
  await button(page, 'Back').tap();

  await button(page, 'Settings').tap();
  await option(page, '1 bar').tap();
  await button(page, 'Back').tap();
  await button(page, 'Presets').tap();
  await button(page, 'Add Rupak').tap();
  await expect(beats(page)).toHaveCount(7);
  await button(page, 'Back').tap();

  await tab(page, 'Sequences').tap();
  await button(page, 'New').tap();
  await button(page, 'Add step').tap();
  await row(sheet(page), 'Aloft').tap();
  await save(page);
  await openPlayer(page);
  await ear.clear();
  await play(page);
  await expectToHear(ear, steady(6, 400));
  expect(errors).toEqual([]);
});
