import {
  aBackup,
  aLayer,
  aLink,
  aMark,
  aPattern,
  aSection,
  aSequence,
  aStep,
} from '../../builders';
import { fermata, musicXml, note, words } from '../../scoreFiles';
import { button, enter, field, open, sheet, tab, toggle } from './app';
import { importFile, rowAction } from './libraryActions';

/** As much as a grid can hold, under as long a name as it can have. */
export const densest = aPattern({
  name: 'Twenty beats of nine, with three layers!',
  beats: 20,
  subdivisions: 9,
  ramp: [133.75, 397],
  layers: [aLayer({ hits: 20 }), aLayer({ hits: 7, kind: 'polymetre' }), aLayer()],
});
const short = aPattern({ name: 'Short', beats: 3, bpm: 400 });
const slowing = aStep('2+2+3/8', {
  repeats: 4,
  label: 'A',
  tempo: [aMark({ start: 397, to: 60 })],
});
const contrasting = aSequence(
  [
    aSection([slowing], { name: 'Introduction and vamp', plays: 'cue' }),
    aSection([aLink(densest, { repeats: 99 }), aLink(short, { onPasses: [2] })], { plays: 2 }),
  ],
  { name: 'A sequence whose name fills every letter', loop: true },
);
const stored = { patterns: [densest, short], sequences: [contrasting] };

const startingWith = (page, text) => page.getByRole('button', { name: new RegExp(`^${text}`) });
const closer = (page) => startingWith(sheet(page), '(Done|Cancel)$');

/** Resolves once the sheet has stopped sliding. */
export async function openSheet(page, opener) {
  await opener.tap();
  await closer(page).hover({ trial: true });
}

/** Opens the sheet behind a button, looks at it and at each of its further `pages`, and closes it. */
async function visit(page, look, name, ...pages) {
  await openSheet(page, startingWith(page, name));
  await look(`${name} sheet`);
  await turnTo(page, look, ...pages);
  await closer(page).tap();
  await sheet(page).waitFor({ state: 'detached' });
}

async function turnTo(page, look, ...pages) {
  for (const name of pages) {
    await startingWith(sheet(page), name).tap();
    if (name !== 'Back') await look(`${name} page`);
  }
}

/** Scrolling to an element waits for it to stand still. */
const toastAtRest = (page) => page.getByRole('alert').scrollIntoViewIfNeeded();

/** Between them these reach every screen, sheet, dialog and kind of toast, and `look` at each. */
export const TOURS = {
  async 'the Library and Settings'(page, look) {
    await open(page, '/sequences', { patterns: [densest, short] });
    await look('empty Library');
    await tab(page, 'Patterns').tap();
    await button(page, 'Play Short').tap();
    await rowAction(page, 'Short', 'Delete', () => look('Library with a swiped row'));
    await sheet(page).waitFor();
    await look('delete dialog');
    await button(page, 'Cancel').tap();

    await button(page, 'Presets').tap();
    await button(page, 'Play Teental').waitFor();
    await look('Presets');
    await visit(page, look, 'Choose a tāla');
    await button(page, 'Back').tap();
    await button(page, 'Settings').tap();
    await field(page, 'Default BPM').waitFor();
    await look('Settings');
    await visit(page, look, 'Light and haptic delay');
    await importFile(page, '{"format":"aksak"');
    await button(page, 'OK').hover({ trial: true });
    await look('refused import');
    await button(page, 'OK').tap();
    await importFile(page, aBackup({ ...stored, settings: { version: 1, countInBars: 2 } }));
    await button(page, 'Use its settings').hover({ trial: true });
    await look('summary of a backup');
    await button(page, 'OK').tap();
    await importFile(page, musicXml([words('I. Lento') + fermata(4), note(4), [1, note(4)]]));
    await button(page, 'Add 2 sequences').hover({ trial: true });
    await look('preview of a score');

    await page.goto('/nowhere');
    await button(page, 'Open the Library').waitFor();
    await look('unknown link');
  },

  async 'the Grid Editor'(page, look) {
    await open(page, `/pattern/${densest.id}`, { patterns: [densest] });
    await field(page, 'Name').fill(densest.name.replace('!', '?'));
    await enter(page, 'Beats', 21);
    await toastAtRest(page);
    await look('Grid Editor with a toast');
    await visit(page, look, 'Edit beat', 'Tuplet');
    for (const name of ['Tempo ramp', 'Metre and pulse', 'Layers']) await visit(page, look, name);
    await visit(page, look, 'Share');
    await button(page, 'Back').tap();
    await sheet(page).waitFor();
    await look('leave dialog');

    page.on('dialog', (leavePrompt) => leavePrompt.accept());
    await page.goto('/');
    await startingWith(page, 'Continue').waitFor();
    await look('Library with unsaved work');
  },

  async 'the Sequence Editor'(page, look) {
    await open(page, `/sequence/${contrasting.id}`, stored);
    await visit(page, look, 'Add step');
    await visit(page, look, 'Introduction');
    await openSheet(page, button(page, 'Type a passage'));
    await field(page, 'Passage').fill('7/8 seven');
    await look('passage sheet with a mistake');
    await page.keyboard.press('Escape');
    await sheet(page).waitFor({ state: 'detached' });

    await openSheet(page, startingWith(page, '7/8'));
    await look('step sheet');
    for (const name of ['Metre', 'Tempo', 'Mark, number', 'Insert after']) {
      await turnTo(page, look, name, 'Back');
    }
    await turnTo(page, look, 'Beats and accents', 'This step', 'Save as a', 'Back', 'Back');
    await button(page, 'Remove step').tap();
    await toastAtRest(page);
    await look('Sequence Editor with Undo');
  },

  async 'the Player'(page, look) {
    await open(page, `/player?sequence=${contrasting.id}`, stored);
    await look('Player');
    await visit(page, look, 'Go to');
    await button(page, 'Play').tap();
    await visit(page, look, 'Tempo');
    await openSheet(page, button(page, 'Practice options'));
    for (const aid of ['Loop bars', 'Speed trainer', 'Gap trainer']) await toggle(page, aid).tap();
    await look('practice sheet');
  },
};
