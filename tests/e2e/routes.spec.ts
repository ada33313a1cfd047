import { aPattern, aSequence, aLink } from '../builders';
import { button, open, openPlayer, tab } from './support/app';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven <b>', beats: 7 });
const piece = aSequence([aLink(seven)]);

test('every route opens cold and idle, under its own title', async ({ page, ear }) => {
  await open(page, '/', { patterns: [seven], sequences: [piece] });

  for (const [path, title, control] of [
    ['/', 'Library', 'Play Seven <b>'],
    ['/sequences', 'Library', 'Play Piece'],
    ['/presets', 'Presets', 'Play Teental'],
    ['/settings', 'Settings', 'Export library'],
    [`/pattern/${seven.id}`, 'Seven <b>', 'Play'],
    [`/player?pattern=${seven.id}`, 'Seven <b>', 'Play'],
    [`/sequence/${piece.id}`, 'Piece', 'Play'],
    [`/player?sequence=${piece.id}`, 'Piece', 'Play'],
  ]) {
    await page.goto(path);
    await expect(button(page, control), path).toBeEnabled();
    await expect(page).toHaveTitle(`${title} · Aksak`);
    // A context runs for a moment at launch, to decode the samples.
    await expect.poll(ear.state, path).not.toBe('running');
    expect(await ear.onsets(), path).toEqual([]);
  }

  await button(page, 'Back').tap();
  await expect(tab(page, 'Sequences')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveTitle('Library · Aksak');
});

test('the Player is still there on going back and forward after a reload', async ({ page }) => {
  await open(page, `/pattern/${seven.id}`, { patterns: [seven] });
  await openPlayer(page);
  await page.reload();
  await button(page, 'Practice options').waitFor();
  await page.goBack();
  await button(page, 'Save').waitFor();
  await page.goForward();
  await button(page, 'Save').waitFor({ state: 'hidden' });
  await button(page, 'Play').tap();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('an unknown id or link gets a plain message, and a way to the Library', async ({ page }) => {
  for (const [path, message] of [
    ['/pattern/gone', 'This pattern is not in your library.'],
    ['/sequence/gone', 'This sequence is not in your library.'],
    ['/player?sequence=gone', 'This sequence is not in your library.'],
    ['/player', 'This pattern is not in your library.'],
    ['/no/such/page', 'This link leads nowhere.'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(message), path).toBeVisible();
  }

  await button(page, 'Open the Library').tap();
  await expect(button(page, 'Create a grid')).toBeVisible();
});
