import { withoutStep } from '@/lib/model/sequenceEdits';
import { aPattern } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));
const savedNames = ({ library }) =>
  [...library.state.getState().patterns.values()].map((p) => p.name);

test('a draft has changes only while it differs from what it began as', () => {
  const player = opened(A);
  player.changePattern(A, { baseBpm: 90 });
  expect(player.drafts.pattern.hasChanges(A.id)).toBe(true);
  player.changePattern(A, { baseBpm: A.baseBpm });
  expect(player.drafts.pattern.hasChanges(A.id)).toBe(false);
});

test('a failed save says so and keeps the edits for the next try', async () => {
  const player = opened(A);
  player.changePattern(A, { name: 'Kept' });
  player.storage.failWrites();
  expect(await player.drafts.save(player.ref)).toBe(false);
  expect(player.messages).toEqual(["Couldn't save. Try again"]);
  player.storage.recover();
  await player.drafts.save(player.ref);
  expect([savedNames(player), player.drafts.pattern.hasChanges(A.id)]).toEqual([['Kept'], false]);
});

test('an edit made while a save is under way is not lost', async () => {
  const player = opened(A);
  player.changePattern(A, { baseBpm: 80 });
  const saving = player.drafts.save(player.ref);
  player.changePattern(A, { baseBpm: 90 });
  await saving;
  expect(player.drafts.pattern.find(A.id).baseBpm).toBe(90);
  expect(player.drafts.pattern.hasChanges(A.id)).toBe(true);
});

test('a sequence saves the new patterns that it still uses', async () => {
  const player = opened(sequenceOf([A, B]));
  player.editSequence((sequence) => withoutStep(sequence, player.stepId(0)));
  await player.drafts.save(player.ref);
  expect(savedNames(player)).toEqual(['B']);
});

test('discarding a sequence leaves none of its new patterns behind, and stops it', async () => {
  const player = await playing(sequenceOf([A, B]));
  player.drafts.discard(player.ref);
  expect([player.drafts.pattern.find(A.id), player.storage.data.size]).toEqual([undefined, 0]);
  expect(player.state().status).toBe('idle');
});

test('saving in play disturbs no click', async () => {
  const player = await playing(sequenceOf([A, B]));
  player.advance(0.7);
  await player.drafts.save(player.ref);
  player.advanceToEnd();
  expect(player.times()).toEqual([0, 0.5, 1, 1.5]);
});

test('deleting what is playing stops it', async () => {
  const player = await playing(A);
  await player.drafts.save(player.ref);
  await player.library.remove(player.ref);
  expect([player.state().status, player.clock.isQuiet()]).toEqual(['idle', true]);
  expect(player.openMusic.state.getState().subject).toBeUndefined();
});

test('a deleted pattern leaves the open draft that uses it, which plays on', async () => {
  const player = await playing(sequenceOf([A, B, A]));
  await player.drafts.save(player.ref);
  player.changeSequence({ name: 'Edited' });
  await player.library.remove({ kind: 'pattern', id: B.id });
  expect(player.drafts.sequence.find(player.ref.id).steps).toHaveLength(2);
  expect(player.gridsHeardToEnd()).toEqual(['A', 'A']);
});
