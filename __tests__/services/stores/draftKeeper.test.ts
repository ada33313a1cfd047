import { times } from '@/lib/lists';
import { refTo } from '@/lib/model/libraryEdits';
import { stepsOf } from '@/lib/model/sequence';
import { textOf } from '@/services/storage/entries';
import { aLink, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { keyFor, launchOn, storageWith, wait } from '@/tests/storedLibrary';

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

  test('a draft that made room in vain is kept again', async () => {
    const app = await launchWithBars();
    app.storage.leaveRoom(textOf(seven).length);
    expect(await app.save(aSequence(times(900, () => aStep())))).toBe(false);
    await wait(1);
    expect(await waitingAfterRestart(app)).toEqual([{ ...fresh, ...bars }]);
  });
});
