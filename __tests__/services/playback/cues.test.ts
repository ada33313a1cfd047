import { aBeat, aGrid, aMark, aSection, aSequence, aStep } from '@/tests/builders';
import { opened, playing } from '@/tests/player';

/** A bar of one second. */
const bar = (id, fields) => aStep('2/4', { id, ...fields });
const vamp = (...steps) => aSection(steps, { plays: 'cue' });
const fermata = (id) => aStep(aGrid('2/4', { beats: [aBeat(), aBeat({ hold: 'cue' })] }), { id });

describe('a section that waits', () => {
  test('repeats until Go, and then finishes its pass', async () => {
    const player = await playing(aSequence([vamp(bar('A'), bar('B')), aSection([bar('C')])]));
    player.advance(4.2);
    expect(player.state().cue).toBe('section');
    player.transport.go();
    expect(player.state()).toMatchObject({ cue: undefined, pending: 'go' });
    expect(player.gridsHeardToEnd().join('')).toBe('ABABABC');
  });

  test.each([
    ['before its endings', 2.5, 'ABAC'],
    ['in its first ending', 3.5, 'ABABAC'],
  ])('takes its last ending after a Go %s', async (_, time, heard) => {
    const player = await playing(
      aSequence([vamp(bar('A'), bar('B', { onPasses: [1] }), bar('C', { onPasses: [2] }))]),
    );
    player.advance(time);
    player.transport.go();
    expect(player.gridsHeardToEnd().join('')).toBe(heard);
  });

  test('waits again each time that the loop comes round', async () => {
    const player = await playing(aSequence([vamp(bar('A')), aSection([bar('B')])], { loop: true }));
    player.transport.go();
    player.advance(4.5);
    expect(player.gridsHeard().join('')).toBe('ABAAA');
  });

  test('takes a Go from a step that was dragged into it while it played', async () => {
    const player = await playing(aSequence([vamp(bar('A'), bar('B')), vamp(bar('C'))]));
    player.advance(1.2);
    player.moveStep(1, 0, 1);
    player.transport.go();
    player.advance(5);
    expect(player.gridsHeard().join('')).toBe('ABC');
  });

  test('plays each pass alike under a ramp', async () => {
    const player = await playing(
      aSequence([vamp(bar('A', { tempo: [aMark({ start: 120, to: 240 })] }))]),
    );
    player.advance(1.5);
    expect(player.tempos()).toEqual([120, 180, 120, 180]);
  });
});

describe('a fermata that waits', () => {
  async function waiting(...steps) {
    const player = await playing(aSequence([fermata('A'), ...steps]));
    player.advance(2);
    return player;
  }

  test('holds the audio session and the screen for as long as it takes', async () => {
    const player = await waiting(bar('B'));
    player.clock.advance(3600);
    expect(player.state()).toMatchObject({ status: 'playing', cue: 'fermata' });
    expect([player.times(), player.session.state, player.wakeLock.holds]).toEqual([
      [0, 0.5],
      'playing',
      1,
    ]);
  });

  test('sounds the next beat as soon after Go as the first after Play, with no count-in', async () => {
    const player = await waiting(bar('B'));
    player.settings.change({ countInBars: 1 });
    const pressed = player.clock.now();
    player.transport.go();
    player.advanceToEnd();
    const [first, , third] = player.clock.heard;
    expect([third.time - pressed, player.times().length]).toEqual([
      expect.closeTo(first.time, 9),
      4,
    ]);
  });

  test('goes on to the music as it was edited meanwhile', async () => {
    const player = await waiting(bar('B'), bar('C'));
    player.removeStep(1);
    expect(player.nextName()).toBe('C');
    player.transport.go();
    expect(player.gridsHeardToEnd().join('')).toBe('AC');
  });

  test('takes a double press as one', async () => {
    const player = await waiting(
      aStep(aGrid('1/4', { beats: [aBeat({ hold: 'cue' })] })),
      bar('C'),
    );
    player.transport.go();
    player.advance(0.2);
    player.transport.go();
    player.advance(5);
    expect([player.times().length, player.state().cue]).toEqual([3, 'fermata']);
  });

  test('on the last beat ends the piece at Go', async () => {
    const player = await waiting();
    player.transport.go();
    expect(player.state().status).toBe('idle');
  });

  test('takes Go behind a locked screen, where no frame is drawn', async () => {
    const player = await playing(aSequence([bar('A'), fermata('B'), bar('C')]));
    player.clock.advance(10);
    player.practice.goOrSkip();
    player.clock.advance(10);
    expect(player.times()).toEqual([0, 0.5, 1, 1.5, 10, 10.5]);
  });
});

test('Go with nothing waiting does nothing, then or later', async () => {
  const player = opened(aSequence([aSection([bar('A', { repeats: 2 })]), vamp(bar('B'))]));
  player.transport.go();
  await player.play();
  player.practice.goOrSkip();
  player.advance(4.5);
  expect(player.gridsHeard().join('')).toBe('AABBB');
});

test('in a piece without a cue, the pedal skips', async () => {
  const player = await playing(aSequence([bar('A', { repeats: 9 }), bar('B')]));
  player.practice.goOrSkip();
  expect(player.gridsHeardToEnd().join('')).toBe('AB');
});
