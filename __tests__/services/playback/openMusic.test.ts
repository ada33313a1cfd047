import { aPattern, aSequence, aLink } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));
const refTo = ({ id }) => ({ kind: 'pattern', id });

describe('what is open', () => {
  test('is compiled once, for the editor and the sound alike', async () => {
    const player = await playing(sequenceOf([A, B]));
    player.changeStep(1, { repeats: 2 });
    expect(player.programOf(player.ref)).toBe(player.state().program);
  });

  test('is not planned again for a new name or a Save', async () => {
    const player = await playing(sequenceOf([A, B]));
    const change = jest.spyOn(player.transport, 'change');
    player.changeSequence({ name: 'Suite' });
    player.changePattern(A, { name: 'Prelude' });
    await player.drafts.save(refTo(A));
    await player.drafts.save(player.ref);
    expect(change).not.toHaveBeenCalled();
    expect(player.openMusic.state.getState().title).toBe('Suite');
  });

  test('gives way to whatever is played, on the lock screen too', async () => {
    const player = await playing(sequenceOf([A, B]));
    expect(player.session.request.title).toBe('Piece');
    await player.openMusic.play(refTo(B));
    player.advance(0.5);
    expect([player.session.request.title, player.gridsHeard()]).toEqual(['B', ['B']]);
  });

  test('stops when it is closed, and not when one of its patterns is', async () => {
    const player = await playing(sequenceOf([A, B]));
    player.openMusic.close(refTo(A));
    expect(player.state().status).toBe('playing');
    player.openMusic.close(player.ref);
    expect(player.state().status).toBe('idle');
  });

  test('follows the library once it is saved', async () => {
    const player = await playing(sequenceOf([A, B]));
    await player.drafts.save(player.ref);
    await player.library.remove(player.ref);
    expect(player.state().status).toBe('idle');
  });
});

describe('drafts side by side', () => {
  test('discarding one leaves the others as they are', async () => {
    const { drafts, changePattern } = opened(sequenceOf([A, B]));
    await drafts.save(refTo(A));
    [A, B].forEach((pattern) => changePattern(pattern, { baseBpm: 90 }));
    drafts.discard(refTo(A));
    expect([A, B].map(({ id }) => drafts.pattern.find(id).baseBpm)).toEqual([120, 90]);
  });

  test('a new one joins those that are there', () => {
    const { drafts } = opened(A);
    drafts.pattern.add(B);
    expect([A, B].map(({ id }) => drafts.pattern.find(id))).toEqual([A, B]);
  });

  test('a late edit does not bring a discarded one back', () => {
    const { drafts, changePattern } = opened(A);
    drafts.discard(refTo(A));
    changePattern(A, { baseBpm: 90 });
    expect(drafts.pattern.find(A.id)).toBeUndefined();
  });

  test('a saved one reads as it was saved', async () => {
    const { drafts, ref, changeSequence } = opened(sequenceOf([A]));
    changeSequence({ name: '  Suite ' });
    await drafts.save(ref);
    expect(drafts.sequence.find(ref.id).name).toBe('Suite');
  });

  test('saving a sequence leaves the edits to a saved pattern unsaved', async () => {
    const { drafts, library, changePattern } = opened(A);
    const sequence = aSequence([aLink(A)]);
    const ref = { kind: 'sequence', id: sequence.id };
    await drafts.save(refTo(A));
    changePattern(A, { baseBpm: 90 });
    drafts.sequence.add(sequence);
    await drafts.save(ref);
    expect(library.state.getState().patterns.get(A.id).baseBpm).toBe(120);
    expect(drafts.pattern.hasChanges(A.id)).toBe(true);
  });
});
