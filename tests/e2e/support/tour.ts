import { aLayer, aPattern, aSequence, aLink } from '../../builders';
import { fermata, musicXml, note, words } from '../../scoreFiles';
import { button, closeSheet, enter, field, open, openPlayer, sheet, tab, toggle } from './app';
import { importFile, row, rowAction } from './libraryActions';

/** As much as a grid can hold, under as long a name as it can have. */
export const densest = aPattern({
  name: 'Twenty beats of nine, with three layers!',
  beats: 20,
  subdivisions: 9,
  ramp: [133.75, 397],
  layers: [aLayer({ hits: 20 }), aLayer({ hits: 7, kind: 'polymetre' }), aLayer()],
});
const short = aPattern({ name: 'Short', beats: 3, bpm: 400 });
const contrasting = aSequence([aLink(densest, { repeats: 99 }), aLink(short, { repeats: 2 })], {
  name: 'A sequence whose name fills every letter',
  loop: true,
});

const startingWith = (page, text) => page.getByRole('button', { name: new RegExp(`^${text}`) });

/** Resolves once the sheet has stopped sliding. */
export async function openSheet(page, opener) {
  await opener.tap();
  await button(sheet(page), 'Done').tap({ trial: true });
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
    await button(page, 'Back').tap();
    await button(page, 'Settings').tap();
    await field(page, 'Default BPM').waitFor();
    await look('Settings');
    await openSheet(page, startingWith(page, 'Light and haptic delay'));
    await look('delay sheet');
    await closeSheet(page);
    await importFile(page, '{"format":"aksak"');
    await button(page, 'OK').tap({ trial: true });
    await look('refused import');
    await button(page, 'OK').tap();
    await importFile(page, musicXml([words('I. Lento') + fermata(4), note(4), [1, note(4)]]));
    await button(page, 'Add 2 sequences').tap({ trial: true });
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
    for (const name of ['Edit beat', 'Tempo ramp', 'Metre and pulse', 'Layers']) {
      await openSheet(page, startingWith(page, name));
      await look(`${name} sheet`);
      await closeSheet(page);
    }
    await button(page, 'Back').tap();
    await sheet(page).waitFor();
    await look('leave dialog');
  },

  async 'the Sequence Editor and the Player'(page, look) {
    const stored = { patterns: [densest, short], sequences: [contrasting] };
    await open(page, `/sequence/${contrasting.id}`, stored);
    await openSheet(page, button(page, 'Add step'));
    await look('pattern picker');
    await closeSheet(page);
    await openSheet(page, button(page, 'Type a passage'));
    await field(page, 'Passage').fill('7/9');
    await look('passage sheet with a mistake');
    await page.keyboard.press('Escape');
    await sheet(page).waitFor({ state: 'detached' });
    await openSheet(page, row(page, 'Short'));
    await look('step sheet');
    await openSheet(page, startingWith(sheet(page), 'Tempo'));
    await look('step tempo sheet');
    await closeSheet(page);

    await openPlayer(page);
    await look('Player');
    await openSheet(page, button(page, 'Practice options'));
    for (const aid of ['Loop bars', 'Speed trainer', 'Gap trainer']) await toggle(page, aid).tap();
    await look('practice sheet');
    await closeSheet(page);

    await button(page, 'Back').tap();
    await openSheet(page, row(page, 'Short'));
    await button(page, 'Remove step').tap();
    await toastAtRest(page);
    await look('Sequence Editor with Undo');
  },
};
