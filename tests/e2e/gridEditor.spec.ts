import { aGrid } from '../builders';
import { button, closeSheet, enter, field, option, sheet } from './support/app';
import {
  beat,
  beats,
  DRAGS,
  expectFlash,
  notice,
  openPattern,
  row,
  screen,
} from './support/editors';
import { touchDrag } from './support/gestures';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const accentsOf = (cells) =>
  cells.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel.split(', ')[1]).join(' '));

test('a tempo can be tapped by touch, by mouse and by keyboard', async ({ page, context }) => {
  await openPattern(page);
  const chip = button(page, 'Tap tempo');
  await beat(page, 1).waitFor();
  await chip.focus();
  const box = await chip.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const click = { ...point, button: 'left', clickCount: 1 };
  const space = { key: ' ', code: 'Space', text: ' ', windowsVirtualKeyCode: 32 };
  const ways = [
    [
      90,
      'Touch',
      { type: 'touchStart', touchPoints: [point] },
      { type: 'touchEnd', touchPoints: [] },
    ],
    [20, 'Mouse', { type: 'mousePressed', ...click }, { type: 'mouseReleased', ...click }],
    [144, 'Key', { type: 'keyDown', ...space }, { type: 'keyUp', ...space }],
  ];

  // Each event states its own time, so the taps are steady however busy the machine is.
  const session = await context.newCDPSession(page);
  let timestamp = Date.now() / 1000;
  for (const [bpm, device, ...events] of ways) {
    for (let taps = 0; taps < 4; taps++, timestamp += 60 / bpm) {
      for (const event of events)
        await session.send(`Input.dispatch${device}Event`, { ...event, timestamp });
    }
    await expect(field(page, 'BPM'), device).toHaveValue(String(bpm));
    timestamp += 10;
  }
});

test('a held stepper repeats until it is let go', async ({ page }) => {
  await openPattern(page);
  const bpm = async () => Number(await field(page, 'BPM').inputValue());
  for (const [, drag] of DRAGS) {
    const before = await bpm();
    await drag(page, [button(page, 'Increase BPM')], {
      midDrag: () => expect.poll(bpm, { intervals: [100] }).toBeGreaterThan(before + 2),
    });
    await enter(page, 'BPM', 100);
    await drag(page, [beat(page, 2), { dx: 40 }]);
    expect(await bpm()).toBe(100);
  }
});

test('bad entries are clamped or refused, with a flash and the reason', async ({ page }) => {
  await openPattern(page, { beats: 2 });
  await button(page, 'Remove beat').tap();
  await button(page, 'Remove beat').tap();
  await expect(notice(page, 'A grid needs at least one beat.')).toBeVisible();
  await expect(beats(page)).toHaveCount(1);
  await expectFlash(page, 'Beats', '21', '20');

  await enter(page, 'BPM', '92,5');
  await expectFlash(page, 'BPM', 'abc', '92.5');
  await expectFlash(page, 'BPM', '', '92.5');
  await expectFlash(page, 'BPM', '999', '400');
  await expectFlash(page, 'BPM', '5', '20');

  // "1" on the way to "133.7" is not clamped, and Save takes an entry that was never committed.
  await field(page, 'BPM').clear();
  await field(page, 'BPM').pressSequentially('133.7');
  await button(page, 'Save').tap();
  await expect.poll(() => readStorage(page)).toMatchObject({ patterns: [{ baseBpm: 133.7 }] });
});

test('a long press opens the Beat sheet, and changes nothing by itself', async ({ page }) => {
  await openPattern(page, { beats: 20 });
  // The sheet rises under the finger on the last row, and its backdrop on the first.
  for (const [, drag] of DRAGS) {
    for (const number of [2, 19]) {
      const opened = sheet(page, `Beat ${number}`);
      await drag(page, [beat(page, number)], {
        midDrag: () => expect(field(opened, 'Subdivisions')).toBeInViewport(),
      });
      await expect(option(opened, 'Normal')).toBeChecked();
      await closeSheet(page);
    }
  }
  await button(page, 'Back').tap();
  await expect(button(page, 'New'), 'leaves without a prompt').toBeVisible();
});

test('the Beat sheet keeps the accents of subdivisions as their count changes', async ({
  page,
}) => {
  await openPattern(page);
  await button(page, 'Edit beat 1').tap();
  const subdivisions = () => accentsOf(row(page, 'Subdivision \\d'));
  await enter(page, 'Subdivisions', 2);
  await row(page, 'Subdivision 2').tap();
  await button(page, 'Increase Subdivisions').tap();
  await expect.poll(subdivisions).toBe('strong normal none');
  await option(page, 'None').tap();
  await expect.poll(subdivisions).toBe('none normal none');

  await button(page, 'Apply subdivision to all beats').tap();
  await closeSheet(page);
  await expect(beat(page, 4)).toHaveAccessibleName('Beat 4, normal, 3 subdivisions');
});

test('the curve handle follows a drag, and selects Custom', async ({ page }) => {
  await openPattern(page, { ramp: [60, 120] });
  await row(page, 'Tempo ramp').tap();
  const handle = page.getByRole('slider', { name: 'Curve handle' });
  const tension = page.getByRole('slider', { name: 'Tension' });
  const height = async () => (await handle.boundingBox()).y;

  for (const [, drag] of DRAGS) {
    await option(page, 'Linear').tap();
    const before = await height();
    await drag(page, [handle, { dy: -30 }]);
    await expect(option(page, 'Custom')).toBeChecked();
    await expect.poll(async () => Math.abs(before - 30 - (await height()))).toBeLessThan(1);

    await drag(page, [handle, { dy: 200 }]);
    await expect(tension).toHaveAttribute('aria-valuenow', '-100');
    await expect(sheet(page)).toContainText(/Beat 3\s*63\.75/);
  }
});

test('a typed metre sets beats, unit and accents, and a bad one is named', async ({ page }) => {
  await openPattern(page);
  await row(page, 'Metre and pulse').tap();
  for (const bad of ['3/0', '3/65', '0/4', '2+/8', '21/8']) {
    await field(page, 'Metre').fill(bad);
    await button(page, 'Done').tap();
    await expect(notice(page, bad)).toBeVisible();
  }
  await field(page, 'Metre').fill('(2 + 2 + 3) / 8');
  await closeSheet(page);

  await expect(screen(page)).toContainText('2+2+3');
  await expect(option(page, '8')).toBeChecked();
  expect(await accentsOf(beats(page))).toBe('strong none normal none normal none none');
});

test('beats that are removed and added again come back as they were', async ({ page }) => {
  await openPattern(page, aGrid('3+2+2/8'));
  for (const name of ['Remove beat', 'Remove beat', 'Add beat', 'Add beat'])
    await button(page, name).tap();
  await expect(screen(page)).toContainText('3+2+2');
  expect(await accentsOf(beats(page))).toBe('strong none none normal none normal none');
});

test('turning the phone keeps a sheet open, and a finger on the grid scrolls it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await openPattern(page);
  await row(page, 'Metre and pulse').tap();
  await field(page, 'Metre').fill('20/8');
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(field(page, 'Metre')).toHaveValue('20/8');
  await closeSheet(page);

  await expect(row(page, 'Layers')).not.toBeInViewport();
  await touchDrag(page, [beat(page, 16), { dy: -300 }]);
  await expect(row(page, 'Layers')).toBeInViewport();
  await expect(beat(page, 16)).toHaveAccessibleName(/normal/);
});
