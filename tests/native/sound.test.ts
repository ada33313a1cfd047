import { times } from '@/lib/lists';
import { aMark, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { expectOnsetsAt, playingOn } from '@/tests/onPhone';
import { sequenceOf } from '@/tests/player';
import { peakOf } from '@/tests/sound';

import { nativeEngine } from './nativeEngine';

/** When each beat falls, given the tempo of each. */
function timesAt(tempos) {
  let end = 0;
  return tempos.map((tempo) => (end += 60 / tempo) - 60 / tempo);
}

const beatsAt = (count, tempo) => times(count, () => tempo);

describe.each([
  ['ios', 44_100],
  ['android', 48_000],
])('as on %s at %d Hz', (os, sampleRate) => {
  const playing = (music, options) =>
    playingOn({ createEngine: nativeEngine, os, sampleRate, ...options }, music);

  test('five minutes with timers stopped put every click on its frame', async () => {
    const locked = { timersStopped: true, burst: 2048 };
    const { phone, onsets } = await playing(aPattern({ bpm: 133.7 }), locked);
    await phone.collectGarbage();
    await phone.advance(300);
    expectOnsetsAt(onsets(), timesAt(beatsAt(669, 133.7)));
  });

  test('a ramp steps once a beat, and starts again with each bar', async () => {
    const { phone, onsets } = await playing(aPattern({ ramp: [60, 120] }));
    await phone.advance(6);
    expectOnsetsAt(onsets(), timesAt([60, 75, 90, 105, 60, 75, 90, 105]));
  });

  test('a section dragged up in play is heard next, at its own tempo', async () => {
    const section = (metre, start, plays) =>
      aSection([aStep(metre, { tempo: [aMark({ start })] })], { name: metre, plays });
    const song = aSequence([
      section('2/4', 133.7, 2),
      section('3/4', 90, 1),
      section('5/4', 397, 1),
    ]);
    const { phone, player, onsets } = await playing(song);
    await phone.advance(1);
    player.moveSection(2, 1);
    await phone.advance(5);
    expectOnsetsAt(onsets(), timesAt([beatsAt(4, 133.7), beatsAt(5, 397), beatsAt(3, 90)].flat()));
  });

  test('300 edits and a 2 s freeze lose no click', async () => {
    const inSound = (sound) => aPattern({ beats: [{ sound }], subdivisions: 4, bpm: 397 });
    const pattern = inSound('click');
    const { phone, player, onsets } = await playing(pattern);
    const start = phone.time;
    for (let edit = 0; edit < 300; edit++) {
      player.changePattern(pattern, { beats: inSound(edit % 2 ? 'click' : 'wood').beats });
      await phone.advance(1 / 60);
    }
    phone.freeze(2);
    await phone.advance(start + 10 - phone.time);
    expectOnsetsAt(onsets(), timesAt(beatsAt(265, 4 * 397)));
  });

  test('100 quick Stops and Plays sound one click each, and leave the tempo alone', async () => {
    const { phone, player, onsets } = await playing(aPattern({ bpm: 120 }));
    for (let stops = 1; stops <= 100; stops++) {
      await phone.advance(0.15);
      player.transport.stop();
      // The last pause lets the output go to rest.
      await phone.advance(stops < 100 ? 0.05 : 4);
      if (stops < 100) await phone.waitFor(player.play());
    }
    expect(onsets()).toHaveLength(100);
    expect(phone.engine().context.state).not.toBe('running');
    phone.forgetSound();
    await phone.waitFor(player.play());
    await phone.advance(4.9);
    expectOnsetsAt(onsets(), timesAt(beatsAt(10, 120)));
  });

  test("a minute's wait for Go is silent, and Next goes on within 50 ms", async () => {
    const bar = aPattern({ beats: [{}, { hold: 'cue' }, {}, {}], bpm: 133.7 });
    const { phone, onsets } = await playing(sequenceOf([bar]));
    await phone.advance(61);
    expectOnsetsAt(onsets(), timesAt(beatsAt(2, 133.7)));
    phone.forgetSound();
    phone.system.emit('playbackNotificationNextTrack');
    await phone.advance(2);
    expectOnsetsAt(onsets(), timesAt(beatsAt(2, 133.7)));
    expect(onsets()[0] / sampleRate).toBeLessThan(0.05);
  });

  test.each([
    ['within one render', {}, 0],
    ['during a wait for Go', { hold: 'cue' }, 0.01],
  ])('81 changes of volume %s end on the last', async (_when, beat, interval) => {
    const { phone, player } = await playing(aPattern({ beats: [beat, { accent: 'muted' }] }));
    await phone.advance(0.7);
    const [loudness, { volume }] = [peakOf(phone.sound()), player.settings.state.getState()];
    for (let percent = 90; percent >= 10; percent--) {
      player.settings.change({ volume: percent / 100 });
      await phone.advance(interval);
    }
    phone.forgetSound();
    player.transport.go();
    await phone.advance(0.7);
    expect(peakOf(phone.sound())).toBeCloseTo((0.1 * loudness) / volume, 5);
  });
});
