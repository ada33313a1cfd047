import { times } from '@/lib/lists';
import { plainGrid } from '@/lib/model/grid';
import { refTo } from '@/lib/model/library';
import { stepsOf } from '@/lib/model/sequence';
import { aBeat, aGrid, aLink, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';
import { launchOn, storageWith } from '@/tests/storedLibrary';

const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));
const piece = aSequence([aLink(A), aLink(B)]);
const launch = () => launchOn(storageWith(A, B, piece));

/** The tempo after each Undo, until there is none left. */
function undoAll({ drafts: { pattern } }) {
  const tempos = [];
  while (pattern.canUndo(A.id)) {
    pattern.undo(A.id);
    tempos.push(pattern.find(A.id).baseBpm);
  }
  return tempos;
}

describe('editing and saving', () => {
  test('a draft has changes only while it differs from what it began as', () => {
    const player = opened(A);
    player.changePattern(A, { baseBpm: 90 });
    expect(player.drafts.hasChanges(player.ref)).toBe(true);
    player.changePattern(A, { baseBpm: A.baseBpm });
    expect(player.drafts.hasChanges(player.ref)).toBe(false);
  });

  test('a failed save says so and keeps the edits for the next try', async () => {
    const app = await launch();
    app.edit(A, { name: 'Kept' });
    app.storage.failWrites();
    expect(await app.drafts.save(refTo(A))).toBe(false);
    expect(app.messages).toEqual(["Couldn't save. Try again"]);
    app.storage.recover();
    await app.drafts.save(refTo(A));
    expect([app.names(), app.drafts.unsaved()]).toEqual([['B', 'Kept', 'Piece'], []]);
  });

  test('an edit made while a save is under way is not lost', async () => {
    const app = await launch();
    app.edit(A, { baseBpm: 80 });
    const saving = app.drafts.save(refTo(A));
    app.edit(A, { baseBpm: 90 });
    await saving;
    expect(app.drafts.unsaved()).toMatchObject([{ baseBpm: 90 }]);
  });

  test('a pattern that was saved unnamed goes by its new signature, and a named one does not', async () => {
    const app = await launch();
    app.edit(A, { name: '' });
    await app.drafts.save(refTo(A));
    for (const pattern of [A, B]) {
      app.edit(pattern, plainGrid([2, 2, 3], 8));
      await app.drafts.save(refTo(pattern));
    }
    expect(app.names()).toEqual(['7/8', 'B', 'Piece']);
  });

  const dense = aGrid('20/4', { beats: times(20, () => aBeat({ subdivisions: 9 })) });

  test.each([
    [/too large to save/, times(300, () => aStep(dense))],
    [/up to 2,000 steps/, times(2001, () => aStep())],
  ])('an edit is refused with %s, until one fits', async (message, steps) => {
    const app = await launch();
    expect(app.edit(piece, { sections: [aSection(steps)] })).toBe(false);
    expect([app.draftOf(piece), app.messages]).toEqual([piece, [expect.stringMatching(message)]]);
    expect(app.edit(piece, { loop: true })).toBe(true);
    expect(app.showing()).toEqual([]);
  });

  test('discarding a new sequence leaves nothing behind, and stops it', async () => {
    const player = await playing(aSequence([aStep()]));
    player.drafts.discard(player.ref);
    expect([player.sequence(), player.storage.data.size]).toEqual([undefined, 0]);
    expect(player.state().status).toBe('idle');
  });

  test('saving in play disturbs no click, and compiles nothing anew', async () => {
    const player = await playing(sequenceOf([A, B]));
    const { program } = player.state();
    player.advance(0.7);
    await player.drafts.save(player.ref);
    player.advanceToEnd();
    expect(player.times()).toEqual([0, 0.5, 1, 1.5]);
    expect(player.state().program).toBe(program);
  });
});

describe('Undo and Redo', () => {
  test('go back 150 edits and forward again, across a Save', async () => {
    const app = await launch();
    const tempos = times(150, (index) => 121 + index);
    tempos.forEach((baseBpm) => app.edit(A, { baseBpm }));
    await app.drafts.save(refTo(A));
    expect(undoAll(app)).toEqual(tempos.map((tempo) => tempo - 1).reverse());
    expect([app.draftOf(A), app.drafts.hasChanges(refTo(A))]).toEqual([A, true]);
    tempos.forEach(() => app.drafts.pattern.redo(A.id));
    expect([app.draftOf(A).baseBpm, app.drafts.hasChanges(refTo(A))]).toEqual([270, false]);
  });

  test('an edit ends Redo, unless it changes nothing', async () => {
    const app = await launch();
    app.edit(A, { baseBpm: 90 });
    undoAll(app);
    app.edit(A, { baseBpm: 120 });
    expect([undoAll(app), app.drafts.pattern.canRedo(A.id)]).toEqual([[], true]);
    app.edit(A, { baseBpm: 60 });
    expect(app.drafts.pattern.canRedo(A.id)).toBe(false);
  });

  test('each drag or held button is one edit', async () => {
    const app = await launch();
    for (const tempos of [
      [61, 62, 63],
      [71, 72],
    ]) {
      const end = app.drafts.asOneEdit();
      tempos.forEach((baseBpm) => app.edit(A, { baseBpm }));
      end();
    }
    app.edit(A, { baseBpm: 80 });
    expect(undoAll(app)).toEqual([72, 63, 120]);
  });

  test('an edit that amends the one before is worked out afresh, and is one with it', async () => {
    const app = await launch();
    const raise = (by, amends) =>
      app.drafts.pattern.edit(A.id, (old) => ({ ...old, baseBpm: old.baseBpm + by }), amends);
    [
      [1, 'first'],
      [2, 'first'],
      [10, 'second'],
      [3, 'first'],
    ].forEach((edit) => raise(...edit));
    expect([app.draftOf(A).baseBpm, ...undoAll(app)]).toEqual([135, 132, 122, 120]);
  });

  test('in play, Undo is heard from the next bar', async () => {
    const player = opened(A);
    player.changePattern(A, { baseBpm: 60 });
    await player.play();
    player.advance(0.5);
    undoAll(player);
    player.advance(2.4);
    expect(player.times()).toEqual([0, 1, 2, 2.5]);
  });
});

describe('a delete', () => {
  test('stops what is playing', async () => {
    const player = await playing(A);
    await player.drafts.save(player.ref);
    await player.library.remove(player.ref);
    expect([player.state().status, player.clock.isQuiet()]).toEqual(['idle', true]);
    expect(player.openMusic.state.getState().subject).toBeUndefined();
  });

  test('takes a pattern out of the open draft that uses it, which plays on', async () => {
    const music = sequenceOf([A, B, A]);
    const player = await playing(music);
    await player.library.save(music);
    player.changeSequence({ name: 'Edited' });
    await player.library.remove(refTo(B));
    expect(stepsOf(player.sequence())).toHaveLength(2);
    expect(player.gridsHeardToEnd()).toEqual(['A', 'A']);
  });

  test("is not taken back by a draft's Undo, but by its own", async () => {
    const app = await launch();
    app.edit(piece, { name: 'Edited' });
    await app.remove(B);
    app.drafts.sequence.undo(piece.id);
    expect([stepsOf(app.draftOf(piece)).length, app.drafts.unsaved()]).toEqual([1, []]);
    await app.restore(B);
    expect(app.draftOf(piece)).toEqual(piece);
  });
});
