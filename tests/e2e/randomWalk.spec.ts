import { writeFile } from 'node:fs/promises';

import fc from 'fast-check';

import { readPattern, readSequence } from '@/lib/model/readRecord';

import { aBackup, aLayer, aLink, aMark, aPattern, aSection, aSequence, aStep } from '../builders';
import { open } from './support/app';
import { canStop, controlsOf, measure } from './support/controls';
import { doubleTap, tap, touchDrag } from './support/gestures';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

// A longer walk: WALK_SEED=7 WALK_STEPS=2000 npx playwright test randomWalk
const SEED = Number(process.env.WALK_SEED ?? 1);
const STEPS = Number(process.env.WALK_STEPS ?? 40);

/** Longer than any gap between the clicks of the music that the walk starts with. */
const QUIET_SECONDS = 0.3;
const ENTRIES = ['3', '9', '250', '399,5', '0', '', 'Tāla 🥁', '2+2+3/8', 'q=300>400 7/8x2 5/16'];
const OPENERS =
  / · |, bar \d|^(Open |Add |Edit |Tempo|Metre|Layers|Tuplet|Beats and|Insert|Type a|Share|Go to|Practice opt|Continue)/;
const KEYS = ['Space', 'Escape', 'Tab', 'ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight'];

const patterns = [
  aPattern({ beats: 7, bpm: 397 }),
  aPattern({ beats: 3, ramp: [250, 400], layers: [aLayer()] }),
  aPattern({ beats: 1, bpm: 300, subdivisions: 3 }),
];
const sequences = [
  aSequence(patterns.map((pattern) => aLink(pattern, { repeats: 2 }))),
  aSequence(
    [
      aSection([aStep('2+2+3/8', { tempo: [aMark({ start: 400 })] })], {
        name: 'Vamp',
        plays: 'cue',
      }),
      aSection([aStep('3/8', { label: 'A' }), aLink(patterns[1], { onPasses: [2] })], { plays: 2 }),
    ],
    { name: 'Song', loop: true },
  ),
];

const LINKS = sequences.flatMap(({ id }) => [`/sequence/${id}`, `/player?sequence=${id}`]);

/** Each move has a weight, and resolves to the name of what it touched, or null if it found none. */
function movesOn(page, pick) {
  async function withControl(isWanted, act) {
    const all = await measure(controlsOf(page));
    const control = pick(all.filter((each) => each.exposed && isWanted(each)));
    if (control) await act(control);
    return control?.name ?? null;
  }
  const once = (control) => tap(page, control);
  const twice = (control) => doubleTap(page, control, pick([60, 150, 300]));
  const press = (names, how = pick([once, twice, twice])) =>
    withControl(({ name }) => names.test(name), how);
  const drag = (names, by) =>
    withControl(
      ({ name }) => names.test(name),
      ({ x, y }) => touchDrag(page, [{ x, y }, by]),
    );

  async function type(field) {
    await tap(page, field);
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.insertText(pick(ENTRIES));
  }

  async function swipe() {
    await drag(/ · /, { dx: -160 });
    await press(/^(Delete|Duplicate)$/);
    return press(/^Delete$/);
  }

  /** In place of this page, so that going back never leaves the document in mid-step. */
  async function followLink() {
    await page.evaluate((link) => history.replaceState(null, '', link), pick(LINKS));
    await page.reload();
  }

  async function importBackup() {
    const importer = page.getByRole('button', { name: 'Import from a file' });
    await press(/^Settings$/);
    await importer.evaluateAll(([row]) => row?.scrollIntoView());
    return press(/^Import from/);
  }

  return {
    play: [0, () => press(/^Play(?! as| alongside)/, once)],
    tap: [8, () => press(/./)],
    open: [4, () => press(OPENERS)],
    begin: [2, () => press(/^(Patterns|Sequences|Presets|New|Add .*)$/)],
    settle: [4, () => press(/^(Save|Done|Delete|Discard|Cancel|OK|Back|Undo)$/)],
    type: [2, () => withControl(({ isField }) => isField, type)],
    key: [1, () => page.keyboard.press(pick(KEYS))],
    swipe: [3, swipe],
    drag: [1, () => drag(/./, { dy: pick([-150, -70, 70, 300]) })],
    back: [3, () => page.evaluate(() => navigation.canGoBack && history.back())],
    forward: [1, () => page.evaluate(() => history.forward())],
    reload: [1, async () => void (await page.reload())],
    link: [2, followLink],
    import: [1, importBackup],
    interrupt: [
      1,
      () =>
        page.evaluate(() =>
          window.ear
            .context()
            ?.suspend()
            .catch(() => {}),
        ),
    ],
  };
}

async function expectStopOrSilence(page, ear) {
  if (await canStop(page)) return;
  const start = await ear.report();
  async function isSafe() {
    const { frame, lastSoundFrame, sampleRate } = await ear.report();
    const quiet = frame - Math.max(start.frame, lastSoundFrame) > QUIET_SECONDS * sampleRate;
    return quiet || (await ear.state()) !== 'running' || canStop(page);
  }
  await expect.poll(isSafe, { message: 'sound with no Stop in view', intervals: [50] }).toBe(true);
}

/** Notes in the page each delete that is confirmed, whether by touch or by key. */
function noteDeletes() {
  const note = ({ target }) => {
    const asked = target.closest('[role=dialog]')?.ariaLabel.match(/^Delete “(.*)”\?$/);
    if (asked && target.textContent === 'Delete') sessionStorage.deleted = asked[1];
  };
  addEventListener('click', note, true);
}

/**
 * Throws in the page if a second tap changes anything that is shown or stored. Only the control that
 * took the first tap may act again, and not if it adds or removes.
 */
function watchSecondTaps() {
  const ACTS_ONCE = /^((Add|Remove) (?!beat)|Delete|Duplicate|Insert|New|Save|Split|Join)/;
  const everything = () => document.body.innerHTML + JSON.stringify({ ...localStorage });
  let first;

  function watch({ target, x, y, timeStamp, isTrusted, detail }) {
    if (!isTrusted || detail === 0) return;
    const control = target.closest('[role]') ?? target;
    const name = control.ariaLabel ?? control.textContent.replace(/\p{Private_Use}/gu, '');
    const isSecond =
      first && timeStamp - first.timeStamp < 310 && Math.hypot(x - first.x, y - first.y) < 2;
    const mayAct = !isSecond || (control === first.control && !ACTS_ONCE.test(name));
    first = isSecond ? undefined : { control, x, y, timeStamp };
    if (mayAct) return;

    const before = everything();
    function compare() {
      if (everything() !== before) throw new Error(`A second tap acted on "${name}"`);
    }
    // React listens here too, so this runs once the app has acted, rendered and stored.
    target.closest('body > *').addEventListener('click', compare, { once: true });
  }

  addEventListener('click', watch, true);
}

async function expectNothingLost(page, before) {
  const now = await readStorage(page);
  const readings = [
    ...now.patterns.map(readPattern),
    ...now.sequences.map((each) => readSequence(each, () => undefined)),
  ];
  expect(readings.filter(({ ok }) => !ok)).toEqual([]);

  const kept = new Set(readings.map(({ value }) => value.id));
  const lost = [...before.patterns, ...before.sequences].filter(({ id }) => !kept.has(id));
  if (lost.length > 0) {
    const deleted = await page.evaluate(() => sessionStorage.deleted);
    await page.evaluate(() => delete sessionStorage.deleted);
    expect(lost.map(({ name }) => name)).toEqual([deleted]);
  }
  return now;
}

test(`a random walk of ${STEPS} steps from seed ${SEED} breaks nothing`, async ({ page, ear }) => {
  test.setTimeout(test.info().timeout + STEPS * 3000);
  const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 12 * STEPS });
  const pick = (options) => options[dice.shift() % options.length];
  const moves = movesOn(page, pick);
  const bag = Object.entries(moves).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const buffer = Buffer.from(aBackup({ patterns, sequences }));
  const trail = [];
  let stored = { patterns, sequences };

  page.on('dialog', (leavePrompt) => leavePrompt.accept());
  page.on('pageerror', ({ message }) => trail.push(`Uncaught ${message}`));
  page.on('filechooser', (chooser) =>
    // The walk may have reloaded the page by now.
    chooser.setFiles({ name: 'backup.json', mimeType: 'text/plain', buffer }).catch(() => {}),
  );
  await page.addInitScript(noteDeletes);
  await page.addInitScript(watchSecondTaps);
  await open(page, '/', { ...stored, settings: { defaultBpm: 400 } });

  async function make(move) {
    const touched = await moves[move][1]();
    if (touched === null && move !== 'tap') return make('tap');
    await page.evaluate(() => new Promise(requestAnimationFrame));
    trail.push(`${move} ${touched || ''} → ${new URL(page.url()).pathname}`);
    await controlsOf(page).first().waitFor();
    await expect(page.getByText('Something went wrong')).toHaveCount(0);
    await expectStopOrSilence(page, ear);
    stored = await expectNothingLost(page, stored);
  }

  try {
    for (let step = 0; step < STEPS; step++) {
      if (!(await canStop(page)) || page.url().includes('/player')) await moves.play[1]();
      await make(pick(bag));
    }
  } finally {
    await writeFile(test.info().outputPath('trail.txt'), trail.join('\n'));
  }
});
