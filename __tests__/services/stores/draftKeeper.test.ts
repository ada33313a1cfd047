import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { refTo } from '@/lib/model/library';
import { stepsOf } from '@/lib/model/sequence';
import { textOf } from '@/services/storage/entries';
import { aLink, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { fakeStorage } from '@/tests/fakes/fakeStorage';
import { backupOf, keyFor, launchOn, storageWith, wait } from '@/tests/storedLibrary';

const seven = aPattern({ name: 'Seven', beats: 7 });
const piece = aSequence([aLink(seven), aStep()]);
const fresh = aSequence([], { name: '' });
const bars = { sections: [aSection(times(300, () => aStep()))] };
const launch = () => launchOn(storageWith(seven, piece));
const waitingAfterRestart = async (app) => (await app.restart()).drafts.waiting();

async function launchWithBars() {
  const app = await launch();
  app.drafts.sequence.add(fresh);
  app.edit(fresh, bars);
  await wait(1);
  return app;
}

test('a new sequence is kept within a second, outside the library, and found by its id', async () => {
  const restarted = await (await launchWithBars()).restart();
  expect(restarted.names()).toEqual(['Piece', 'Seven']);
  expect(restarted.drafts.waiting()).toEqual([{ ...fresh, ...bars }]);
  expect(restarted.draftOf(fresh)).toEqual({ ...fresh, ...bars });
});

test('a draft is kept at once when the app leaves the screen', async () => {
  const app = await launch();
  app.edit(seven, { baseBpm: 90 });
  app.appLife.leaveScreen();
  await wait(0);
  expect(await waitingAfterRestart(app)).toMatchObject([{ baseBpm: 90 }]);
});

test('the saved record is heard until its editor opens, where Undo leads back to it', async () => {
  const app = await launch();
  app.edit(seven, { baseBpm: 90 });
  await wait(1);
  const { drafts, draftOf } = await app.restart();
  expect(draftOf(seven).baseBpm).toBe(120);
  drafts.pattern.open(seven.id);
  expect([draftOf(seven).baseBpm, drafts.waiting()]).toEqual([90, []]);
  drafts.pattern.undo(seven.id);
  expect(draftOf(seven)).toEqual(seven);
});

test('a passage that is not added yet is a change, which outlasts Save and a restart', async () => {
  const app = await launch();
  app.drafts.setPassage(piece.id, '7/8 5/');
  await app.drafts.save(refTo(piece));
  expect(app.drafts.hasChanges(refTo(piece))).toBe(true);
  app.drafts.close(refTo(piece));
  await wait(1);
  const { drafts } = await app.restart();
  expect([drafts.waiting().length, drafts.passageOf(piece.id)]).toEqual([1, '7/8 5/']);
});

test('an added passage stays in storage until its bars are there', async () => {
  const found = [];
  for (const writes of [0, 1, 2]) {
    const app = await launch();
    app.drafts.setPassage(piece.id, '4/4x300');
    await wait(2);
    app.storage.cutAfter(writes);
    app.edit(piece, bars);
    app.drafts.setPassage(piece.id, '');
    await wait(1);
    const { drafts } = await app.restart();
    found.push([drafts.waiting().flatMap(stepsOf).length, drafts.passageOf(piece.id)]);
  }
  expect(found).toEqual([
    [2, '4/4x300'],
    [300, '4/4x300'],
    [300, ''],
  ]);
});

test('a draft that waits is not lost when a second editor of its record closes', async () => {
  const app = await launch();
  app.edit(seven, { baseBpm: 90 });
  times(2, () => app.drafts.close(refTo(seven)));
  expect(app.drafts.waiting()).toMatchObject([{ baseBpm: 90 }]);
});

test.each([
  ['Save', (app) => app.drafts.save(refTo(seven))],
  ['Discard', (app) => app.drafts.discard(refTo(seven))],
  ['Undo', (app) => app.drafts.pattern.undo(seven.id)],
  ['Delete', (app) => app.remove(seven)],
])('%s removes the kept draft at once', async (_, end) => {
  const app = await launch();
  app.edit(seven, { baseBpm: 90 });
  await wait(1);
  await end(app);
  await wait(0);
  expect(app.storage.data.has(`draft:${keyFor(seven)}`)).toBe(false);
});

test('a record that was only looked at or previewed is not kept', async () => {
  const app = await launch();
  app.drafts.pattern.open(seven.id);
  app.drafts.sequence.add(fresh);
  await wait(2);
  expect(app.storage.written).toEqual([]);
});

test('a held stepper causes one write a second, and its last value is kept', async () => {
  const app = await launch();
  for (let baseBpm = 121; baseBpm <= 220; baseBpm++) {
    app.edit(seven, { baseBpm });
    await wait(0.05);
  }
  expect(app.storage.written).toHaveLength(5);
  await wait(1);
  expect(await waitingAfterRestart(app)).toMatchObject([{ baseBpm: 220 }]);
});

test('a kept draft loses the steps of a pattern that is deleted', async () => {
  const app = await launch();
  app.edit(piece, { loop: true });
  await wait(1);
  const second = await app.restart();
  await second.remove(seven);
  await wait(1);
  const [draft] = await waitingAfterRestart(second);
  expect(stepsOf(draft)).toHaveLength(1);
});

test('a damaged draft is reported, hides nothing, and stays until it is discarded', async () => {
  const app = await launchWithBars();
  const key = `draft:${keyFor(seven)}`;
  app.storage.data.set(key, '{"vers');
  const { messages, showing, drafts, draftOf, storage } = await app.restart();
  expect(messages).toEqual(["Couldn't read 1 unsaved draft. Nothing saved is affected"]);
  expect([draftOf(seven), drafts.waiting().length, storage.written]).toEqual([seven, 1, []]);
  showing()[0].action.run();
  await wait(0);
  expect(storage.data.has(key)).toBe(false);
});

test('the passage of a damaged draft is still there in its editor', async () => {
  const app = await launch();
  app.drafts.setPassage(piece.id, '7/8 5/');
  await wait(1);
  app.storage.data.set(`draft:${keyFor(piece)}`, '{"vers');
  expect((await app.restart()).drafts.passageOf(piece.id)).toBe('7/8 5/');
});

test('a draft that storage would not hand over is not offered for discarding, and returns whole', async () => {
  const first = await launchWithBars();
  first.drafts.setPassage(fresh.id, '7/8 5/');
  await wait(1);
  const storage = fakeStorage(first.storage.data);
  storage.failReads(`draft:${keyFor(fresh)}`);
  const app = await launchOn(storage);
  expect(app.showing()).toEqual([
    { tone: 'error', message: expect.stringMatching(/1 unsaved draft/) },
  ]);
  app.edit(seven, { baseBpm: 90 });
  await wait(1);
  const { drafts, draftOf } = await app.restart();
  expect([draftOf(fresh), drafts.passageOf(fresh.id)]).toEqual([{ ...fresh, ...bars }, '7/8 5/']);
});

test('the draft of a record that could not be read at launch is saved once it can', async () => {
  const first = await launch();
  first.edit(seven, { baseBpm: 90 });
  await wait(1);
  const storage = fakeStorage(first.storage.data);
  storage.failReads(keyFor(seven));
  const { drafts } = await launchOn(storage);
  drafts.pattern.open(seven.id);
  expect(await drafts.save(refTo(seven))).toBe(false);
  storage.recover();
  expect(await drafts.save(refTo(seven))).toBe(true);
});

test('whatever was done and failed, a restart finds the work that was there on leaving', () => {
  const moves = [
    (app, n) => app.edit(seven, { baseBpm: 60 + n }),
    (app, n) => app.edit(piece, { name: `Take ${n}` }),
    (app, n) => app.drafts.setPassage(piece.id, '7/8 '.repeat(n % 3)),
    (app) => app.importText(backupOf(seven, piece)),
    (app, n) => app.storage.leaveRoom(20 * n),
    (app, n) => app.storage.cutAfter(n % 3),
    (app) => app.storage.recover(),
    () => wait(1),
    ...[seven, piece]
      .map(refTo)
      .flatMap((ref) => [
        ...['save', 'close', 'discard'].map((name) => (app) => app.drafts[name](ref)),
        ...['remove', 'restore'].map((name) => (app) => app.library[name](ref)),
      ]),
  ];
  const workIn = ({ drafts, records }) => [
    records(),
    drafts.unsaved().map((draft) => [draft, drafts.passageOf(draft.id)]),
  ];
  const walk = fc.array(fc.tuple(fc.constantFrom(...moves), fc.nat(60)), { size: 'medium' });
  return fc.assert(
    fc.asyncProperty(walk, async (steps) => {
      const app = await launch();
      for (const [move, n] of steps) await move(app, n);
      app.storage.recover();
      await app.save(aPattern());
      app.appLife.leaveScreen();
      await wait(0);
      expect(workIn(await app.restart())).toEqual(workIn(app));
    }),
  );
});

describe('with storage full', () => {
  test('a draft that does not fit is known not to be kept, and costs no record', async () => {
    const app = await launch();
    const before = new Map(app.storage.data);
    app.storage.leaveRoom(0);
    app.edit(piece, bars);
    await wait(1);
    expect([app.draftKeeper.state.getState().failing, app.storage.data]).toEqual([true, before]);
    app.storage.recover();
    app.edit(piece, { loop: true });
    await wait(1);
    expect(app.draftKeeper.state.getState().failing).toBe(false);
  });

  test('a draft makes room for its own Save, and other drafts stay', async () => {
    const app = await launch();
    app.edit(seven, { baseBpm: 90 });
    app.edit(piece, bars);
    await wait(1);
    app.storage.leaveRoom(0);
    expect(await app.drafts.save(refTo(piece))).toBe(true);
    expect(await waitingAfterRestart(app)).toMatchObject([{ baseBpm: 90 }]);
  });

  test('a draft makes room for the Save of another record', async () => {
    const app = await launchWithBars();
    app.storage.leaveRoom(0);
    expect(await app.duplicate(seven)).toBe(true);
    expect((await app.restart()).messages).toEqual([]);
  });

  test('a draft makes room for a Save whose own draft never fitted', async () => {
    const app = await launchWithBars();
    app.storage.leaveRoom(0);
    app.edit(seven, { name: 'A longer name' });
    await wait(1);
    expect(await app.drafts.save(refTo(seven))).toBe(true);
  });

  test('a draft that made room in vain is kept again', async () => {
    const app = await launchWithBars();
    app.storage.leaveRoom(textOf(seven).length);
    expect(await app.save(aSequence(times(900, () => aStep())))).toBe(false);
    await wait(1);
    expect(await waitingAfterRestart(app)).toEqual([{ ...fresh, ...bars }]);
  });
});
