import { isDeepStrictEqual } from 'node:util';

import { barAfter, reread, stepAfter, topBar } from './bars';
import { beatsOf, countInBeatsOf } from './beats';
import { stepsOf } from './steps';
import { temposOf } from './tempo';

const START_LEAD = 0.02;
const COMMITTED = 0.1;
/** A click is lit in the frame nearest to it, which can be this much early. */
const HALF_FRAME = 1 / 120;

const beatsIn = (bar) => (!bar ? [] : bar.countIn ? countInBeatsOf(bar) : beatsOf(bar));
const shapeOf = (bar) =>
  bar && [bar.visit, bar.grids, temposOf(bar).ramps, bar.span?.tempo.spanSteps];

/**
 * A second metronome, to hold the real one against. It shares no code with the app, and keeps no
 * reserve: it settles each beat 100 ms before it sounds, from the music as it stands then.
 */
export function modelMetronome(music, { countInBars = 0 } = {}) {
  let now = 0;
  let speed = 1;
  /** The beats of this run that are settled and not yet over. */
  let settled = [];
  /** The beats that their last bar still has to play. */
  let restOfBar = [];
  let musicEnds = false;
  let pausedAt;
  let skippedVisit;
  let clicks = [];

  /** A bar begun anew, after a pause or a count-in. */
  function afresh(bar) {
    const step = stepsOf(music).find(({ id }) => id === bar.stepId);
    const repeats = bar.repeat === 0 && step ? step.repeats : bar.repeats;
    const again = bar.visit !== skippedVisit && reread(music, { ...bar, repeats, countIn: 0 });
    return again || stepAfter(music, bar);
  }

  function following(bar) {
    if (!bar.countIn) return (bar.visit === skippedVisit ? stepAfter : barAfter)(music, bar);
    const next = afresh(bar);
    return next && { ...next, countIn: bar.countIn - 1 };
  }

  function settle(start) {
    const beat = restOfBar.shift();
    const bpm = beat.bpm * speed;
    const length = (beat.pulses * 60) / bpm;
    settled.push({ ...beat, bpm, speed, start, end: start + length });
    for (const { phase, ...sound } of beat.clicks) {
      clicks.push({ ...sound, time: start + phase * length });
    }
  }

  function advance(duration) {
    now += duration;
    while (settled.length > 0 && !musicEnds && settled.at(-1).end <= now + COMMITTED) {
      if (restOfBar.length === 0) restOfBar = beatsIn(following(settled.at(-1).bar));
      musicEnds = restOfBar.length === 0;
      if (!musicEnds) settle(settled.at(-1).end);
    }
    settled = settled.filter(({ end }) => end > now);
  }

  function beatsToResume() {
    const bar = pausedAt ? afresh(pausedAt.bar) : topBar(music);
    const beats = beatsIn(bar);
    if (bar && countInBars > 0) {
      return beatsIn({ ...bar, countIn: beats.length === 1 ? 2 : countInBars });
    }
    if (!pausedAt || !isDeepStrictEqual(shapeOf(bar), shapeOf(pausedAt.bar))) return beats;
    const { part, index } = pausedAt;
    return beats.slice(beats.findIndex((beat) => beat.part === part && beat.index === index));
  }

  function rest(beat) {
    clicks = clicks.filter(({ time }) => time <= now);
    [settled, musicEnds, pausedAt] = [[], false, beat];
    rewindIfNothingIsLeft();
  }

  function rewindIfNothingIsLeft() {
    if (!place()) pausedAt = undefined;
  }

  const isSounding = () => settled.length > 0;

  /** The beat that is shown as playing, or where Play would begin. */
  function place() {
    if (!isSounding()) return beatsToResume()[0];
    return settled.find(({ end }) => now + HALF_FRAME < end) ?? settled.at(-1);
  }

  return {
    advance,
    play() {
      if (isSounding()) return;
      restOfBar = beatsToResume();
      rest(undefined);
      if (restOfBar.length > 0) settle(now + START_LEAD);
      advance(0);
    },
    pause: () => rest(settled[0] ?? pausedAt),
    stop: () => rest(undefined),
    skip() {
      pausedAt &&= place();
      skippedVisit = place()?.bar.visit;
      rewindIfNothingIsLeft();
    },
    setMusic(edited) {
      music = edited;
      rewindIfNothingIsLeft();
    },
    setSpeed: (percent) => void (speed = percent / 100),

    place,
    clicksHeard: () => clicks.filter(({ time }) => time <= now),
    status() {
      if (!isSounding()) return pausedAt ? 'paused' : 'idle';
      return place().bar.countIn ? 'countIn' : 'playing';
    },
    light() {
      if (!isSounding()) return undefined;
      const beat = place();
      const phase = (now + HALF_FRAME - beat.start) / (beat.end - beat.start);
      return phase >= 0 && phase < 1 ? { ...beat, ...beat.lightsAt(phase) } : undefined;
    },
    /** Plays on in thought until another step begins. */
    nextStepId() {
      const heard = place();
      const ahead = isSounding() ? settled.slice(settled.indexOf(heard)) : [heard];
      let bar = (ahead.find((beat) => beat?.bar.visit !== heard?.bar.visit) ?? ahead.at(-1))?.bar;
      while (bar && bar.visit === heard.bar.visit) {
        bar = isSounding() && musicEnds ? undefined : following(bar);
      }
      return bar?.stepId;
    },
  };
}
