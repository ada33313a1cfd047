import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { bundleOf, sequencesUsing } from '@/lib/model/libraryEdits';
import { anyLibrary } from '@/tests/arbitraries';
import { aPattern, aSequence, aLink } from '@/tests/builders';
import { keyFor, launchOn, musicOf, storageWith } from '@/tests/storedLibrary';

const seven = aPattern({ name: 'Seven', beats: 7 });
const five = aPattern({ name: 'Five', beats: 5 });
const piece = aSequence([aLink(seven), aLink(five)]);
const launch = () => launchOn(storageWith(seven, five, piece));

describe('saving', () => {
  test('every field survives a save and a restart', () =>
    fc.assert(
      fc.asyncProperty(anyLibrary, async (library) => {
        const { patterns, sequences } = bundleOf(library);
        const app = await launchOn();
        await app.library.save({ patterns, sequences });
        expect(Object.values((await app.restart()).records())).toEqual(
          [...patterns, ...sequences].map((record) => ({
            ...record,
            updatedAt: expect.stringMatching(/^2027/),
          })),
        );
      }),
    ));

  test('names are tidied, and blank ones filled in', async () => {
    const app = await launchOn();
    await app.save({ ...seven, name: ' ' }, { ...five, name: ' A\n b ' }, { ...piece, name: '' });
    expect(app.names()).toEqual(['7/4', 'A b', 'Untitled sequence']);
  });

  test('beats and steps keep their identity', async () => {
    const app = await launchOn();
    await app.save(seven, five, piece);
    expect(app.named('Seven').beats).toBe(seven.beats);
    expect(app.named('Piece').steps).toBe(piece.steps);
  });

  test('among 1,000 patterns, a save writes only its own records, patterns first', async () => {
    const app = await launchOn(storageWith(...times(1000, () => aPattern())));
    const multiSet = jest.spyOn(app.storage, 'multiSet');
    await app.save(piece, seven);
    expect(app.names()).toHaveLength(1002);
    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(app.storage.written).toEqual([seven, piece].map(keyFor));
  });

  test('a failed save says so and changes nothing, and the next one works', async () => {
    const app = await launch();
    const before = app.library.state.getState();
    app.storage.failWrites();
    expect(await app.save({ ...seven, baseBpm: 90 })).toBe(false);
    expect(app.messages).toEqual(["Couldn't save. Try again"]);
    expect(app.library.state.getState()).toBe(before);

    app.storage.recover();
    expect(await app.save({ ...seven, baseBpm: 90 })).toBe(true);
    expect((await app.restart()).named('Seven').baseBpm).toBe(90);
  });

  test.each([
    { ...seven, baseBpm: NaN },
    { ...piece, steps: [aLink(seven, { repeats: 0 })] },
  ])('$name is not replaced by a version that could not be read back', async (invalid) => {
    const app = await launch();
    expect(await app.save(invalid)).toBe(false);
    expect(app.storage.written).toEqual([]);
  });
});

describe('duplicating and deleting', () => {
  test.each([seven, piece])('a duplicate of $name is stored beside it', async (original) => {
    const app = await launch();
    expect(await app.duplicate(original)).toBe(true);
    const restarted = await app.restart();
    expect(restarted.named(original.name)).toEqual(original);
    expect(musicOf(restarted.named(`${original.name} copy`))).toEqual(musicOf(original));
  });

  test('a deleted pattern takes its steps along and leaves no key', async () => {
    const app = await launch();
    expect(sequencesUsing(app.library.state.getState(), seven.id)).toEqual([piece]);
    expect(await app.remove(seven)).toBe(true);
    expect(app.named('Piece').steps).toEqual([piece.steps[1]]);
    expect([...app.storage.data.keys()]).toEqual([five, piece].map(keyFor));
    expect((await app.restart()).records()).toEqual(app.records());
  });

  test('a deleted sequence leaves its patterns', async () => {
    const app = await launch();
    await app.remove(piece);
    expect((await app.restart()).names()).toEqual(['Five', 'Seven']);
  });

  test('a failed delete says so and keeps the record', async () => {
    const app = await launch();
    app.storage.failWrites();
    expect(await app.remove(seven)).toBe(false);
    expect(app.messages).toEqual(["Couldn't delete. Try again"]);
    expect(Object.values(app.records())).toEqual([seven, five, piece]);
  });

  test('deleting still works in a storage too full to undo a failed save', async () => {
    const app = await launch();
    app.storage.multiSet = () => Promise.reject(new Error('Storage is full'));
    await app.save({ ...five, baseBpm: 90 });
    expect(await app.remove(piece)).toBe(true);
  });
});

describe('actions in quick succession', () => {
  test('two deletes both take their steps', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.remove(five), app.remove(five)]);
    expect((await app.restart()).named('Piece').steps).toEqual([]);
    expect(app.messages).toEqual([]);
  });

  test('a delete trims the sequence that was saved just before', async () => {
    const app = await launch();
    await Promise.all([app.save({ ...piece, name: 'Renamed' }), app.remove(seven)]);
    expect((await app.restart()).named('Renamed').steps).toEqual([piece.steps[1]]);
  });

  test('neither an older draft nor a duplicate brings back what was deleted', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.save(piece), app.duplicate(seven)]);
    expect(app.names()).toEqual(['Five', 'Piece']);
    expect(app.named('Piece').steps).toEqual([piece.steps[1]]);
  });

  test('a deleted pattern that is saved again can be used again', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.save(seven, piece)]);
    await app.save(app.named('Piece'));
    expect((await app.restart()).named('Piece').steps).toEqual(piece.steps);
  });
});

describe('what cannot be read', () => {
  test.each([
    ['cut short', '{"version":1,"id', /1 saved item\. Nothing was deleted/],
    ['out of range', JSON.stringify({ ...seven, baseBpm: 9000 }), /1 saved item\. Nothing/],
    ["under another's key", JSON.stringify({ ...five, name: 'Stray' }), /1 saved item\. Nothing/],
    ['newer', JSON.stringify({ ...seven, version: 2 }), /newer version/],
  ])('a record that is %s is reported once and left alone', async (_, text, message) => {
    const storage = storageWith(five, piece);
    storage.data.set(keyFor(seven), text);
    const app = await launchOn(storage);
    await app.library.load();
    expect(Object.values(app.records())).toEqual([five, piece]);
    expect(app.messages).toEqual([expect.stringMatching(message)]);
    expect(await app.save(seven)).toBe(false);
    expect(storage.written).toEqual([]);
  });

  test('rows that fail a whole read hide no others, and their steps outlast a save', async () => {
    const storage = storageWith(seven, five, piece);
    storage.failReads(keyFor(seven), keyFor(five));
    const app = await launchOn(storage);
    expect(app.names()).toEqual(['Piece']);
    expect(app.messages).toEqual(["Couldn't read 2 saved items. Nothing was deleted"]);
    await app.save(app.named('Piece'));
    expect((await app.restart()).named('Piece').steps).toEqual(piece.steps);
  });

  test('storage that cannot be listed gives an empty library, and loses nothing', async () => {
    const storage = storageWith(seven);
    storage.failReads();
    const app = await launchOn(storage);
    expect(app.library.state.getState().loaded).toBe(true);
    expect(app.messages).toEqual([expect.stringContaining("Couldn't read your library")]);
    expect(storage.written).toEqual([]);
    await app.save(five);
    expect((await app.restart()).names()).toEqual(['Five', 'Seven']);
  });

  test('a sequence that was unreadable during a delete loses those steps later', async () => {
    const storage = storageWith(seven, five, piece, aSequence([aLink(seven)], { name: 'Solo' }));
    storage.failReads(keyFor(piece));
    const app = await launchOn(storage);
    await app.remove(seven);
    expect((await app.restart()).named('Piece').steps).toEqual([piece.steps[1]]);
  });
});
