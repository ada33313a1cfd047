import { readFile, writeFile } from 'node:fs/promises';

import { aPattern } from '../../builders';
import { button, sheet } from './app';
import { touchDrag } from './gestures';
import { test } from './test';

/** The button of a list row, whose accessible name goes on to describe the music. */
export function row(page, name) {
  const literal = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${literal} (·|\\d)`) });
}

export const swipe = (page, name, drag = touchDrag) => drag(page, [row(page, name), { dx: -70 }]);

export async function rowAction(page, name, action, whileOpen) {
  await swipe(page, name);
  // Even a trial tap touches the screen, and after a fling Chromium then drops the real one.
  await button(page, action).hover({ trial: true });
  await whileOpen?.();
  await button(page, action).tap();
}

/** The file that `press` makes the browser download. */
export async function downloaded(page, press) {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}

/** Picks a file from Settings, and waits for the dialog that tells the outcome. */
export async function importFile(page, contents, name = 'backup.json') {
  const path = test.info().outputPath(name);
  await writeFile(path, contents);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import from a file').tap(),
  ]);
  await chooser.setFiles(path);
  await sheet(page).waitFor();
}

/** "Grid 1" and onwards, in the order that the Library lists them. */
export function numbered(count) {
  return Array.from({ length: count }, (_, index) => aPattern({ name: `Grid ${count - index}` }));
}
