import { opened } from '@/tests/player';

import { modelMetronome } from './metronome';

/** Keeps every action off the very instant of a click, where rounding would decide. */
const OFF_THE_GRID = Math.SQRT2 / 10_000;

export const playerOf = ({ patterns, sequence }, options) =>
  opened({ patterns, sequences: [sequence] }, options);

/** The app and the model side by side. Whatever is done to one is done to the other. */
export function appAndModel(written, settings) {
  const player = playerOf(written, { settings });
  const model = modelMetronome(written, settings);
  let music = written;

  function pass(milliseconds, onClock) {
    const duration = milliseconds / 1000 + OFF_THE_GRID;
    onClock(duration);
    player.clock.advance(0);
    player.frames.draw();
    model.advance(duration);
  }

  function rewrite(changes) {
    music = { ...music, ...changes, range: player.state().practice.range };
    model.setMusic(music);
  }

  return {
    player,
    model,
    wait: (milliseconds) => pass(milliseconds, player.clock.advance),
    freeze: (milliseconds) => pass(milliseconds, player.clock.freeze),
    async play() {
      await player.play();
      model.play();
    },
    pause() {
      player.transport.pause();
      model.pause();
    },
    stop() {
      player.transport.stop();
      model.stop();
    },
    skip() {
      player.transport.skip();
      model.skip();
    },
    go() {
      player.transport.go();
      model.go();
    },
    /** Loops the bars between two numbers, or none. */
    loop(bars) {
      if (bars) player.loopBars(...bars);
      else player.practice.loop(undefined);
      rewrite({});
    },
    setSpeed(speedPercent) {
      player.practice.change({ speedPercent });
      model.setSpeed(speedPercent);
    },
    editSequence(edit) {
      const sequence = edit(music.sequence);
      player.editSequence(() => sequence);
      rewrite({ sequence });
    },
    replacePattern(pattern) {
      player.drafts.pattern.edit(pattern.id, () => pattern);
      rewrite({ patterns: music.patterns.map((old) => (old.id === pattern.id ? pattern : old)) });
    },
  };
}

/** Times agree to a thousandth of a sample. Clicks that coincide may come in any order. */
export function expectSameClicks(heard, expected) {
  const byVoice = (clicks) =>
    clicks.toSorted((a, b) => a.voice.localeCompare(b.voice) || a.gain - b.gain || a.time - b.time);
  const [ours, theirs] = [byVoice(heard), byVoice(expected)];
  const differs = ({ voice, gain, time }, at) =>
    voice !== theirs[at]?.voice ||
    gain !== theirs[at].gain ||
    !(Math.abs(time - theirs[at].time) < 2e-8);
  const first = ours.some(differs) ? ours.findIndex(differs) : ours.length;
  expect(ours[first]).toEqual(theirs[first]);
}
