import { times } from '@/lib/lists';
import { stepsOf } from '@/lib/model/sequence';
import { aPattern, aSequence, aLink, aMark, aStep } from '@/tests/builders';
import { keyFor, launchOn, musicOf, storageWith } from '@/tests/storedLibrary';

const seven = aPattern({ name: 'Seven', beats: 7 });
const five = aPattern({ name: 'Five', beats: 5 });
const piece = aSequence([aLink(seven), aLink(five)]);
const launch = () => launchOn(storageWith(seven, five, piece));

describe('saving', () => {
  test('names are tidied, and blank ones filled in', async () => {
    const app = await launchOn();
    await app.save({ ...seven, name: ' ' }, { ...five, name: ' A\n b ' }, { ...piece, name: '' });
    expect(app.names()).toEqual(['7/4', 'A b', 'Untitled sequence']);
  });

  test('beats and steps keep their identity', async () => {
    const app = await launchOn();
    await app.save(seven, five, piece);
    expect(app.named('Seven').beats).toBe(seven.beats);
    expect(app.named('Piece').sections).toBe(piece.sections);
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
    expect(app.showing()).toEqual([]);
  });

  test.each([
    { ...seven, baseBpm: NaN },
    aSequence([aLink(seven, { repeats: 0 })], { id: piece.id }),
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
    expect(await app.remove(seven)).toBe(true);
    expect(stepsOf(app.named('Piece'))).toEqual([stepsOf(piece)[1]]);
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

  test('a used pattern can be deleted from a storage without a byte to spare', async () => {
    const pattern = aPattern({ id: crypto.randomUUID() });
    const app = await launchOn(storageWith(pattern, aSequence([aLink(pattern)])));
    app.storage.leaveRoom(0);
    expect(await app.remove(pattern)).toBe(true);
    expect(app.storage.data.size).toBe(1);
  });
});

describe('the bars after a deleted pattern keep their tempo', () => {
  const [slow, fast] = [60, 120].map((bpm) => aPattern({ name: `${bpm}`, beats: 1, bpm }));
  const marked = aLink(fast, { tempo: [aMark({ start: 240, pulse: '1/4' })] });

  test.each([
    ["the pattern's own", aLink(fast), Infinity, [0, 1, 1.5]],
    ['that of a mark on its step', marked, Infinity, [0, 1, 1.25]],
    ['also when the next launch finishes the delete', aLink(fast), 1, [0, 1, 1.5]],
  ])('%s', async (_, link, writes, clicks) => {
    const sequence = aSequence([aLink(slow), link, aStep('2/4')]);
    const app = await launchOn(storageWith(slow, fast, sequence));
    app.storage.cutAfter(writes);
    expect(await app.remove(fast)).toBe(true);
    expect(await app.hear(sequence)).toEqual(clicks);
    expect(await (await app.restart()).hear(sequence)).toEqual(clicks);
  });
});

describe('undoing a delete', () => {
  test.each([seven, piece])('brings $name back, with all that it took along', async (record) => {
    const app = await launch();
    const before = new Map(app.storage.data);
    await app.remove(record);
    expect(await app.restore(record)).toBe(true);
    expect(app.storage.data).toEqual(before);
    expect(app.records()).toEqual((await launch()).records());
  });

  test('brings back no step of another deleted pattern', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.remove(five), app.restore(seven)]);
    expect(stepsOf(app.named('Piece'))).toEqual([stepsOf(piece)[0]]);
    await Promise.all([app.remove(piece), app.remove(seven), app.restore(piece)]);
    expect(stepsOf(app.named('Piece'))).toEqual([]);
  });

  test('leaves a sequence alone that was saved meanwhile', async () => {
    const app = await launch();
    await app.remove(seven);
    await app.save({ ...app.named('Piece'), name: 'Rewritten' });
    await app.restore(seven);
    expect(app.names()).toEqual(['Five', 'Rewritten', 'Seven']);
  });
});

describe('actions in quick succession', () => {
  test('two deletes both take their steps', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.remove(five), app.remove(five)]);
    expect(stepsOf((await app.restart()).named('Piece'))).toEqual([]);
    expect(app.messages).toEqual([]);
  });

  test('a delete trims the sequence that was saved just before', async () => {
    const app = await launch();
    await Promise.all([app.save({ ...piece, name: 'Renamed' }), app.remove(seven)]);
    expect(stepsOf((await app.restart()).named('Renamed'))).toEqual([stepsOf(piece)[1]]);
  });

  test('neither an older draft nor a duplicate brings back what was deleted', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.save(piece), app.duplicate(seven)]);
    expect(app.names()).toEqual(['Five', 'Piece']);
    expect(stepsOf(app.named('Piece'))).toEqual([stepsOf(piece)[1]]);
  });

  test('a deleted pattern that is saved again can be used again', async () => {
    const app = await launch();
    await Promise.all([app.remove(seven), app.save(seven, piece)]);
    await app.save(app.named('Piece'));
    expect(stepsOf((await app.restart()).named('Piece'))).toEqual(stepsOf(piece));
  });
});

describe('what cannot be read', () => {
  test.each([
    ['cut short', '{"version":1,"id', /1 saved item\. Nothing was deleted/],
    ['out of range', JSON.stringify({ ...seven, baseBpm: 9000 }), /1 saved item\. Nothing/],
    ["under another's key", JSON.stringify({ ...five, name: 'Stray' }), /1 saved item\. Nothing/],
    ['newer', JSON.stringify({ ...seven, version: 3 }), /newer version/],
  ])('a record that is %s is reported once and left alone', async (_, text, message) => {
    const storage = storageWith(five, piece);
    storage.data.set(keyFor(seven), text);
    const app = await launchOn(storage);
    await app.library.load();
    expect(Object.values(app.records())).toEqual([five, piece]);
    expect(app.messages).toEqual([expect.stringMatching(message)]);
    expect(storage.written).toEqual([]);
  });

  test('no save replaces a newer record, or one that storage would not hand over', async () => {
    const storage = storageWith({ ...seven, version: 3 }, five);
    storage.failReads(keyFor(five));
    const app = await launchOn(storage);
    expect([await app.save(seven), await app.save(five)]).toEqual([false, false]);
    expect(storage.written).toEqual([]);
  });

  test('rows that fail a whole read hide no others, and their steps outlast a save', async () => {
    const storage = storageWith(seven, five, piece);
    storage.failReads(keyFor(seven), keyFor(five));
    const app = await launchOn(storage);
    expect(app.names()).toEqual(['Piece']);
    expect(app.messages).toEqual(["Couldn't read 2 saved items. Nothing was deleted"]);
    await app.save(app.named('Piece'));
    expect(stepsOf((await app.restart()).named('Piece'))).toEqual(stepsOf(piece));
  });

  test('storage that cannot be listed gives an empty library, and loses nothing', async () => {
    const storage = storageWith(seven);
    storage.failReads();
    const app = await launchOn(storage);
    expect(app.library.state.getState().loaded).toBe(true);
    expect(app.messages.at(-1)).toContain("Couldn't read your library");
    expect(storage.written).toEqual([]);
    await app.save(five);
    expect((await app.restart()).names()).toEqual(['Five', 'Seven']);
  });

  test('a sequence that was unreadable during a delete loses those steps later', async () => {
    const storage = storageWith(seven, five, piece);
    storage.failReads(keyFor(piece));
    const app = await launchOn(storage);
    await app.remove(seven);
    expect(stepsOf((await app.restart()).named('Piece'))).toEqual([stepsOf(piece)[1]]);
  });
});
