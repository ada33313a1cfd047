import { aPattern } from '../builders';
import { typed } from '../passages';
import { button, enter, field, open, sheet, toggle } from './support/app';
import { notice, openPattern, openPiece, play, row } from './support/editors';
import { watch } from './support/eye';
import { longPress } from './support/gestures';
import { expectChangeAtJoin, expectToHear, steady } from './support/score';
import { readRawStorage } from './support/storage';
import { expect, test } from './support/test';

const player = true;

const tiles = (page) => button(page, 'Go to').getByTestId('bar-tile');
const bar = (page, number) => row(sheet(page), `Bar ${number},`);

test('the ball lands on each beat, and starts off under reduced motion', async ({ page, ear }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPiece(page, typed('q=150 2/4 3/4').sections, { player, loop: true });
  const eye = await watch(page);
  await play(page);
  await ear.waitForOnsets(2);
  await expect(page.getByTestId('ball')).toBeHidden();

  await button(page, 'Practice options').tap();
  await toggle(page, 'Ball').tap();
  await eye.expectRun(
    ({ ball, beat }) => (ball === 'down' ? beat : 'up'),
    [2, 'up', 3, 'up', 1, 'up'],
  );
});

test('Go to starts at a mark in three taps, loops by a hold, and leads back to the top', async ({
  page,
  ear,
}) => {
  const { sections } = typed('q=60 4/4x99 4/4x99 4/4x2 [B] q=397 2/4 rit. >300 3/4 a tempo 5/8x9');
  await openPiece(page, sections, { player });
  await button(page, 'Go to').tap();
  await button(page, 'B').tap();
  await expect(tiles(page)).toHaveText([
    /^201B2\s4♩ = 397/,
    /^2023\s4rit/,
    /a tempo$/,
    /^204/,
    /^205/,
  ]);
  await play(page);
  await expectToHear(ear, steady(2, 397));
  await button(page, 'Stop').tap();

  await button(page, 'Go to').tap();
  await expect(bar(page, 201)).toBeInViewport({ ratio: 1 });
  await bar(page, 202).hover({ trial: true });
  await longPress(page, bar(page, 202), {
    until: () => page.getByText('Tap the last bar').waitFor(),
  });
  await bar(page, 201).tap();
  await expect(tiles(page)).toHaveText([/^201/, /^202/, /^201/, /^202/, /^201/]);

  await button(page, 'Go to').tap();
  await enter(page, 'Bar number', 999);
  await expect(notice(page, 'The last bar is 211')).toBeVisible();
  await expect(page.getByText('From bar 211', { exact: true })).toBeVisible();
  await button(page, 'Stop').tap();
  await expect(tiles(page).first()).toHaveText(/^14/);
  await button(page, 'Skip to next step').tap();
  await button(page, 'Back to top').press('Enter');
  await expect(tiles(page).first()).toHaveText(/^14/);
});

test('the bar number opens Go to while Go stands in place of the tiles', async ({ page }) => {
  await openPiece(page, typed('q=400 (2/4)cue [B] q=20 4/4x9').sections, { player });
  await play(page);
  await button(page, 'Go').waitFor();
  await button(page, 'Position, Bar 1').tap();
  await button(page, 'B').tap();
  await expect(tiles(page).first()).toHaveText(/^2B/);
});

test('Go is in reach on a sheet, and pedals give it past the button with the focus', async ({
  page,
  ear,
}) => {
  await openPattern(page, { beats: [{ hold: 'cue' }], bpm: 400 }, { player });
  const goes = [
    ...['Enter', 'PageDown', 'ArrowRight'].map((key) => () => button(page, 'Pause').press(key)),
    () => button(page, 'Go').tap(),
    () =>
      button(page, 'Practice options')
        .tap()
        .then(() => button(sheet(page), 'Go').tap()),
    () => button(sheet(page), 'Stop').press('Enter'),
  ];

  await play(page);
  for (const [given, go] of goes.entries()) {
    await ear.waitForOnsets(given + 1);
    expect((await ear.waitForSilence(0.4)).onsets).toHaveLength(given + 1);
    await go();
  }
  await ear.waitForOnsets(goes.length + 1);
});

test('the quick click plays in one tap, follows at the next beat, and keeps only its tempo', async ({
  page,
  ear,
}) => {
  const other = aPattern({ name: 'Other' });
  await open(page, '/', { patterns: [other], settings: { defaultBpm: 300, volume: 0 } });
  await button(page, 'Turn it up').tap();
  await button(page, 'Play quick click').tap();
  await expectChangeAtJoin(ear, {
    before: steady(1, 300),
    edit: () => enter(page, 'Quick click tempo', 396),
    after: steady(4, 396),
  });

  await row(page, 'Quick click').tap();
  await button(page, 'Increase BPM').tap();
  await expect(page.getByTestId('live-bpm')).toHaveText('397');
  await button(page, 'Back').tap();
  await button(page, 'Play Other').tap();
  await expect(field(page, 'Quick click tempo')).toBeHidden();
  await button(page, 'Stop').tap();

  await page.reload();
  await expect(field(page, 'Quick click tempo')).toHaveValue('397');
  expect(Object.keys(await readRawStorage(page)).sort()).toEqual([
    `pattern:${other.id}`,
    'settings',
  ]);
});
