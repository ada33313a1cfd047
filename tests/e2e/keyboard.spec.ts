import { aPattern, aSequence, aLink } from '../builders';
import { button, field, open, option, sheet, tab, toggle } from './support/app';
import { numbered, row } from './support/libraryActions';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

test.use({ isMobile: false, hasTouch: false });

const MOST_TABS = 60;
/** Open, Play and Actions. */
const STOPS_A_ROW = 3;

/** Reaches a control by Tab alone, sees the focus on it, and presses `key`. */
async function use(control, key = 'Enter') {
  const { keyboard } = control.page();
  const element = await control.elementHandle();
  const isFocused = () => element.evaluate((each) => each === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await isFocused()); tabs++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await keyboard.press(key);
}

test('a pattern and a sequence are made, played and deleted by keyboard alone', async ({
  page,
}) => {
  await open(page, '/');
  await use(button(page, 'New'));
  await use(field(page, 'Name'), 'ControlOrMeta+a');
  await page.keyboard.type('In five');
  await use(button(page, 'Add beat'), 'Space');
  await use(button(page, 'Edit beat 1'));
  await use(option(page, 'Wood'), 'Space');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Edit beat 1')).toBeFocused();
  await use(button(page, 'Back'));
  await use(button(sheet(page), 'Save'));

  await use(tab(page, 'Sequences'), 'Space');
  await use(button(page, 'Create a sequence'));
  await use(button(page, 'Add step'));
  await use(row(sheet(page), 'In five'));
  await use(toggle(page, 'Carry tempo'), 'Space');
  await use(button(page, 'Save'));
  await use(button(page, 'Back'));
  const { patterns, sequences } = await readStorage(page);
  expect(patterns).toMatchObject([{ name: 'In five', beats: [{ sound: 'wood' }, {}, {}, {}, {}] }]);
  expect(sequences).toMatchObject([
    { carryTempo: true, sections: [{ steps: [{ bar: [{ patternId: patterns[0].id }] }] }] },
  ]);

  await use(tab(page, 'Patterns'));
  await use(button(page, 'Play In five'));
  await expect(button(page, 'Stop In five')).toBeFocused();
  await use(button(page, 'Actions for In five'));
  await use(button(page, 'Duplicate'));
  await expect(row(page, 'In five copy')).toBeVisible();
  await use(button(page, 'Actions for In five'));
  await use(button(page, 'Delete'));
  await use(button(sheet(page), 'Delete'));
  await expect(row(page, 'In five')).toBeHidden();
});

test('Tab goes down a long list in order, and then leaves it', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await open(page, '/', { patterns: numbered(30) });
  await row(page, 'Grid 1').focus();

  for (let number = 1; number <= 30; number++) {
    await expect(page.locator(':focus')).toContainText(`Grid ${number} ·`);
    await row(page, `Grid ${Math.min(number + 1, 30)}`).waitFor();
    for (let stop = 0; stop < STOPS_A_ROW; stop++) {
      await page.keyboard.press('Tab');
    }
  }
  await use(button(page, 'Settings'));
  await expect(page).toHaveURL('/settings');
});

test('Space, Escape and the arrows drive the Player, unless a control has them', async ({
  page,
}) => {
  const pattern = aPattern({ beats: 2 });
  const piece = aSequence([aLink(pattern, { repeats: 99 }), aLink(pattern, { repeats: 99 })]);
  const press = (key) => page.keyboard.press(key);
  const speed = field(page, 'Practice speed');
  await open(page, `/player?sequence=${piece.id}`, { patterns: [pattern], sequences: [piece] });

  await press('ArrowRight');
  await expect(page.getByText('Step 2/2')).toBeVisible();
  await press('ArrowLeft');
  await expect(page.getByText('Step 1/2')).toBeVisible();
  for (const key of ['ArrowUp', 'ArrowUp', 'ArrowDown', 'Space']) await press(key);
  await expect(speed).toHaveValue('105%');
  await expect(page.getByText('Rep 1/99')).toBeHidden();

  for (const key of ['Space', 'Escape', 'ArrowUp', 'ArrowRight']) await speed.press(key);
  await page.getByRole('slider').press('ArrowUp');
  await page.getByRole('slider').press('ArrowRight');
  await toggle(page, 'Haptics').press('Space');
  await button(page, 'Practice options').press('Space');
  await sheet(page).waitFor();
  for (const key of ['ArrowUp', 'ArrowRight', 'Escape']) await press(key);
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '90');
  await expect(toggle(page, 'Haptics')).toBeChecked();
  await expect(speed).toHaveValue('105%');
  await expect(page.getByRole('main')).not.toContainText(/Skipping|Step 2\/2/);
  await expect(button(page, 'Pause')).toBeVisible();

  await button(page, 'Practice options').blur();
  await press('Space');
  await expect(page.getByText('Paused')).toBeVisible();
  await press('Escape');
  await expect(page.getByText('Paused')).toBeHidden();
  await expect(page.getByText('Step 1/2 · Rep 1/99')).toBeVisible();
});
