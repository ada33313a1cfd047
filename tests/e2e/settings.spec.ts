import { version } from '../../package.json';
import { aPattern } from '../builders';
import { button, closeSheet, enter, field, open, openPlayer, option, toggle } from './support/app';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const sounds = (page, accent) => page.getByRole('radiogroup', { name: accent });

test('every setting is stored, and is in force after a reload', async ({ page }) => {
  await open(page, '/settings');
  await expect(page.getByText(`Aksak ${version}`)).toBeVisible();
  await enter(page, 'Default BPM', '92,5');
  await option(page, '2 bars').tap();
  await option(sounds(page, 'Normal'), 'Wood').tap();
  await toggle(page, 'Keep screen awake').tap();
  await toggle(page, 'Play alongside other apps').tap();
  await button(page, 'Back').tap();
  await button(page, 'New').tap();
  await openPlayer(page);
  await toggle(page, 'Flash').tap();
  await toggle(page, 'Haptics').tap();
  await page.getByRole('slider', { name: 'Volume' }).tap();

  await expect
    .poll(async () => (await readStorage(page)).settings)
    .toMatchObject({
      defaultBpm: 92.5,
      countInBars: 2,
      soundByAccent: { strong: 'high', normal: 'wood', none: 'click' },
      keepAwake: false,
      mixWithOthers: true,
      flash: true,
      haptics: true,
      volume: 0.5,
    });

  await page.goto('/settings');
  const chosen = page.getByRole('radio', { checked: true });
  await expect(chosen).toHaveText(['2 bars', 'High', 'Wood', 'Click']);
  await expect(page.getByRole('switch', { checked: true })).toContainText('Play alongside');
  await button(page, 'Back').tap();
  await button(page, 'New').tap();
  await expect(field(page, 'BPM')).toHaveValue('92.5');
  await openPlayer(page);
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '50');
});

test('a sound is heard when chosen, and the delay is set against a click', async ({
  page,
  ear,
}) => {
  await open(page, '/settings');
  await option(sounds(page, 'Normal'), 'Wood').tap();
  await ear.waitForOnsets(1);
  await option(sounds(page, 'Normal'), 'High').tap();
  const [wood, high] = await ear.waitForOnsets(2);
  expect(high.pitch).toBeGreaterThan(wood.pitch);

  await button(page, 'Light and haptic delay 0 ms').tap();
  await button(page, 'Start the click').tap();
  await ear.waitForOnsets(3);
  await enter(page, 'Delay', 900);
  await closeSheet(page);
  await expect(button(page, 'Stop')).toBeHidden();
  await ear.waitForSilence(1.1);

  await page.reload();
  await expect(button(page, 'Light and haptic delay 500 ms')).toBeVisible();
  expect((await readStorage(page)).patterns).toEqual([]);
});

test('the flash lights the screen, or only its edge where motion is reduced', async ({ page }) => {
  const pattern = aPattern({ bpm: 160 });
  const flash = page.getByTestId('flash');

  async function flashedColour() {
    await button(page, 'Play').tap();
    await page.waitForFunction((light) => light.style.opacity > 0.1, await flash.elementHandle());
    return flash.evaluate((light) => getComputedStyle(light).backgroundColor);
  }

  await open(page, `/player?pattern=${pattern.id}`, {
    patterns: [pattern],
    settings: { flash: true },
  });
  expect(await flashedColour()).toBe('rgb(168, 74, 0)');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  expect(await flashedColour()).toBe('rgba(0, 0, 0, 0)');
});
