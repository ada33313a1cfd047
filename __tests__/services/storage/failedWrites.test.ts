import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { refTo } from '@/lib/model/library';
import { stepsOf } from '@/lib/model/sequence';
import { aPattern, aSequence, aLink } from '@/tests/builders';
import { fakeStorage } from '@/tests/fakes/fakeStorage';
import { backupOf, keyFor, launchOn, musicOf, storageWith, wait } from '@/tests/storedLibrary';

const seven = aPattern({ name: 'Seven', beats: 7 });
const five = aPattern({ name: 'Five', beats: 5 });
const nine = aPattern({ name: 'Nine', beats: 9 });
const piece = aSequence([aLink(seven), aLink(five)]);
const solo = aSequence([aLink(seven)], { name: 'Solo' });
const study = aSequence([aLink(nine), aLink(five)], { name: 'Study' });
const backup = backupOf(seven, { ...five, baseBpm: 60 }, nine, piece, study);
const launch = () => launchOn(storageWith(seven, five, piece, solo));

const ACTIONS = {
  'saving a pattern': (app) => app.save({ ...seven, baseBpm: 90 }),
  'saving a sequence with a new pattern': (app) =>
    app.save(nine, { ...piece, sections: study.sections }),
  'duplicating a pattern': (app) => app.duplicate(seven),
  'duplicating a sequence': (app) => app.duplicate(solo),
  'deleting a used pattern': (app) => app.remove(seven),
  'deleting a sequence': (app) => app.remove(piece),
  importing: async (app) => (await app.importText(backup)).ok,
};

/** The library by name, steps included, since each run mints other ids. */
function contents(app) {
  const { patterns } = app.library.state.getState();
  const named = (key, value) =>
    key === 'patternId' ? (patterns.get(value)?.name ?? 'missing') : value;
  return Object.fromEntries(
    Object.values(app.records()).map((record) => [
      record.name,
      musicOf(JSON.parse(JSON.stringify(record, named))),
    ]),
  );
}

describe.each(Object.entries(ACTIONS))('%s', (_, act) => {
  let before, after, writes;

  beforeAll(async () => {
    const app = await launch();
    before = contents(app);
    await act(app);
    after = contents(app);
    writes = times(app.storage.written.length, (index) => index);
    expect(after).not.toEqual(before);
  });

  async function cutShort(count) {
    const app = await launch();
    app.storage.cutAfter(count);
    await act(app);
    app.storage.recover();
    return app;
  }

  test('cut short at any point, a restart finds each record whole, old or new', async () => {
    for (const count of writes) {
      const restarted = await (await cutShort(count)).restart();
      const found = contents(restarted);
      for (const name of Object.keys({ ...before, ...after, ...found })) {
        expect([before[name], after[name]]).toContainEqual(found[name]);
      }
      expect(restarted.messages).toEqual([]);
    }
  });

  test.each([
    ['at once', (app) => app],
    ['after a restart', (app) => app.restart()],
  ])('cut short and tried again %s, it ends as if it had never failed', async (_, resume) => {
    for (const count of writes) {
      const app = await resume(await cutShort(count));
      expect(await act(app)).toBe(true);
      const restarted = await app.restart();
      expect(contents(restarted)).toEqual(after);
      expect(restarted.names()).toEqual(Object.keys(after).sort());
    }
  });

  test('when one entry fails and later ones land, all of it happens or none', async () => {
    for (const failing of writes) {
      const app = await launch();
      app.storage.failWrites(() => app.storage.written.length === failing + 1);
      const expected = (await act(app)) ? after : before;
      expect(contents(app)).toEqual(expected);
      expect(contents(await app.restart())).toEqual(expected);
    }
  });
});

test('a delete that is cut short says what the next launch finds', async () => {
  for (const count of [0, 1, 2, 3]) {
    const app = await launch();
    app.storage.cutAfter(count);
    const deleted = await app.remove(seven);
    expect(app.messages).toEqual(deleted ? [] : ["Couldn't delete. Try again"]);
    expect((await app.restart()).records()).toEqual(app.records());
  }
});

test('a repair that is cut short keeps the damaged bytes, and can be tried again', async () => {
  for (const count of [0, 1, 2]) {
    const storage = storageWith(five, piece);
    storage.data.set(keyFor(seven), '{"vers');
    const app = await launchOn(storage);
    storage.cutAfter(count);
    await app.importText(backupOf(seven));
    expect([...storage.data.values()]).toContain('{"vers');
    const restarted = await app.restart();
    await restarted.importText(backupOf(seven));
    expect(restarted.names()).toEqual(['Five', 'Piece', 'Seven']);
  }
});

test('a kept draft whose save is cut short is found saved, or still a draft', async () => {
  for (const count of [0, 1, 2]) {
    const app = await launch();
    app.edit(seven, { baseBpm: 90 });
    await wait(1);
    app.storage.cutAfter(count);
    await app.drafts.save(refTo(seven));
    await wait(1);
    const { drafts, named, messages } = await app.restart();
    const tempos = [named('Seven'), ...drafts.waiting()].map(({ baseBpm }) => baseBpm);
    expect([tempos, messages]).toEqual([count === 0 ? [120, 90] : [90], []]);
  }
});

test('loading finishes a delete that was cut short, even if that is cut short too', async () => {
  const app = await launch();
  app.storage.cutAfter(1);
  await app.remove(seven);

  for (const count of [0, 1, 2, 3]) {
    const storage = fakeStorage(app.storage.data);
    storage.cutAfter(count);
    const second = await launchOn(storage);
    expect(second.names()).toEqual(['Five', 'Piece', 'Solo']);
    expect(stepsOf(second.named('Solo'))).toEqual([]);
    expect(second.messages).toEqual([]);

    const third = await second.restart();
    expect(third.storage.data.has(keyFor(seven))).toBe(false);
    expect((await third.restart()).records()).toEqual(second.records());
  }
});

test('an import does not drop the tombstone of a delete that loading could not finish', async () => {
  const app = await launch();
  app.storage.cutAfter(1);
  await app.remove(seven);
  const second = await launchOn(app.storage);
  second.storage.recover();
  await second.importText(backupOf(five));
  expect(stepsOf((await second.restart()).named('Solo'))).toEqual([]);
});

test('whatever failed before, storage matches the library on screen once a save succeeds', () => {
  const actions = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 1 });
  const failures = fc.array(fc.boolean(), { maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(actions, failures, async (names, fails) => {
      const app = await launch();
      app.storage.failWrites(() => fails[app.storage.written.length - 1]);
      await Promise.all(names.map((name) => ACTIONS[name](app)));
      app.storage.recover();
      await app.save(aPattern());
      expect((await app.restart()).records()).toEqual(app.records());
    }),
  );
});
