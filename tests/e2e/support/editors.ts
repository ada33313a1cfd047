import { aPattern, aSequence, aLink } from '../../builders';
import { button, field, open, sheet } from './app';
import { mouseDrag, touchDrag } from './gestures';
import { expect } from './test';

export const DRAGS = Object.entries({ touch: touchDrag, mouse: mouseDrag });

/** The screen in front. Those behind it stay in the page, hidden. */
export const screen = (page) => page.getByRole('main');
export const notice = (page, text) => page.getByRole('alert').filter({ hasText: text });
/** A row that leads somewhere, by the start of its name: the rest is its present value. */
export const row = (scope, label) => scope.getByRole('button', { name: RegExp(`^${label}`) });
export const beat = (page, number) => row(page, `Beat ${number},`);
export const beats = (page) => beat(page, '\\d+');
/** The steps and section headings that are drawn. */
export const listRows = (page) => page.getByRole('list', { name: 'Steps' }).getByRole('listitem');
export const handle = (page, number) => button(page, `Reorder step ${number}`);
export const steps = (page) => listRows(page).filter({ has: row(page, 'Reorder step') });
export const step = (page, number) => listRows(page).filter({ has: handle(page, number) });

export const play = (page) => button(page, 'Play').tap();
export const openStep = (page, number) => step(page, number).tap();
export const answer = (page, choice) => button(sheet(page, 'Unsaved changes'), choice).tap();

/** Watches from within the page, since a brief notice can come and go between two polls. */
export async function expectBriefNotice(page, text, act) {
  const said = await page.evaluateHandle(() => {
    const texts = [];
    const note = () => texts.push(document.querySelector('[role=alert]')?.textContent);
    const changes = { childList: true, characterData: true, subtree: true };
    new MutationObserver(note).observe(document.body, changes);
    return texts;
  });
  await act();
  await expect.poll(() => said.jsonValue()).toContain(text);
}

export async function save(page) {
  await button(page, 'Save').tap();
  await expect.poll(() => page.evaluate(isStored)).toBe(true);
}

function isStored() {
  return location.pathname.slice(1).replace('/', ':') in localStorage;
}

/** Stores a pattern made from `fields`, and opens it in the Grid Editor or the Player. */
export async function openPattern(page, fields, { player, settings } = {}) {
  const pattern = aPattern(fields);
  await open(page, pathOf('pattern', pattern, player), { patterns: [pattern], settings });
  return pattern;
}

/** The same for a sequence. Each of `parts` is a pattern, or `[pattern, step's fields]`. */
export async function openSequence(page, parts, { player, settings, ...fields } = {}) {
  const pairs = parts.map((part) => [part].flat());
  const patterns = [...new Set(pairs.map(([pattern]) => pattern))];
  const sequence = aSequence(
    pairs.map((pair) => aLink(...pair)),
    fields,
  );
  const stored = { patterns, sequences: [sequence], settings };
  await open(page, pathOf('sequence', sequence, player), stored);
  return sequence;
}

/** The same for a sequence that owns its bars. `contents` are sections, or the steps of one. */
export async function openPiece(page, contents, { player, settings, ...fields } = {}) {
  const sequence = aSequence(contents, fields);
  await open(page, pathOf('sequence', sequence, player), { sequences: [sequence], settings });
  return sequence;
}

/** Adds bars at the end of the open sequence. */
export async function typePassage(page, text) {
  await button(page, 'Type a passage').tap();
  await field(page, 'Passage').fill(text);
  await row(page, 'Add [\\d,]+ bar').tap();
}

function pathOf(kind, { id }, player) {
  return player ? `/player?${kind}=${id}` : `/${kind}/${id}`;
}

/** Commits `text`, and expects the field to flash and then to read `value`. */
export async function expectFlash(scope, name, text, value) {
  const input = field(scope, name);
  await input.fill(text);
  const flash = await input.evaluateHandle((box) => {
    const glow = () => Number(box.previousElementSibling?.style.opacity ?? 0);
    const seen = { opacity: glow(), rose: false };
    new MutationObserver(() => {
      seen.rose ||= glow() > seen.opacity;
      seen.opacity = glow();
    }).observe(box.parentElement, { attributes: true, childList: true, subtree: true });
    return seen;
  });
  await input.press('Enter');
  await expect(input).toHaveValue(value);
  await expect.poll(() => flash.jsonValue(), `${name} flashes`).toMatchObject({ rose: true });
}
