import { seed } from './storage';

/** Finds controls by role and exact name. `scope` is the page, or a sheet within it. */
const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const field = named('textbox');
export const toggle = named('switch');
export const option = named('radio');
export const tab = named('tab');
/** Any sheet or dialog, or the one with this title. */
export const sheet = named('dialog');

/** Opens the app at `path`, with `stored` as for `seed`. */
export async function open(page, path, stored = {}) {
  await seed(page, stored);
  await page.goto(path);
  await page.getByRole('main').waitFor();
}

/** Types into a field and commits the entry. */
export async function enter(scope, name, value) {
  await field(scope, name).fill(String(value));
  await field(scope, name).press('Enter');
}

export async function closeSheet(page) {
  await button(sheet(page), 'Done').tap();
  await sheet(page).waitFor({ state: 'detached' });
}

export async function openPlayer(page) {
  await button(page, 'Open Player').tap();
  await button(page, 'Practice options').waitFor();
}
