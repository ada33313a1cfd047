import { isDeepStrictEqual } from 'node:util';

import { beatsOf, countInBeatsOf } from './beats';
import { barAfter, reread, stepAfter, topBar, waitsForGo } from './order';
import { sectionsOf, stepsOf, withId } from './steps';

const START_LEAD = 0.02;
const COMMITTED = 0.1;
const DOUBLE_PRESS = 0.35;
/** A click is lit in the frame nearest to it, which can be this much early. */
const HALF_FRAME = 1 / 120;

const beatsIn = (bar) => (!bar ? [] : bar.countIn ? countInBeatsOf(bar) : beatsOf(bar));
const shapeOf = (bar) => bar && [bar.visit, bar.grids, bar.stated];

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
  let skip;
  let lastGo = -Infinity;
  let clicks = [];

  /** A bar begun anew, after a pause or a count-in. */
  function afresh(bar) {
    if (bar.visit === skip?.visit) return skipped(bar);
    const unstarted = bar.repeat === 0;
    const { repeats } = (unstarted && withId(stepsOf(music), bar.stepId)) || bar;
    const opensSection = unstarted && bar.pass.token === bar.visit;
    const { plays } = (opensSection && withId(sectionsOf(music), bar.pass.sectionId)) || bar.pass;
    const again = { ...bar, repeats, pass: { ...bar.pass, plays }, countIn: 0 };
    return reread(music, again) ?? stepAfter(music, bar);
  }

  function skipped(from) {
    let bar = from;
    for (let left = skip.steps; bar && left > 0; left--) bar = stepAfter(music, bar);
    return bar;
  }

  const countedIn = (bar, bars) => ({ ...bar, countIn: beatsOf(bar).length === 1 ? 2 : bars });

  function following(bar) {
    if (!bar.countIn) return bar.visit === skip?.visit ? skipped(bar) : barAfter(music, bar);
    const next = afresh(bar);
    if (next?.visit === bar.visit) return { ...next, countIn: bar.countIn - 1 };
    return next && countedIn(next, bar.countIn);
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
    while (
      isSounding() &&
      !musicEnds &&
      !settled.at(-1).waits &&
      settled.at(-1).end <= now + COMMITTED
    ) {
      if (restOfBar.length === 0) restOfBar = beatsIn(following(settled.at(-1).bar));
      musicEnds = restOfBar.length === 0;
      if (!musicEnds) settle(settled.at(-1).end);
    }
    settled = settled.filter(({ end, waits }) => waits || end > now);
  }

  function beatsToResume() {
    const bar = pausedAt ? afresh(pausedAt.bar) : topBar(music);
    const beats = beatsIn(bar);
    if (bar && countInBars > 0) return beatsIn(countedIn(bar, countInBars));
    if (!pausedAt || !isDeepStrictEqual(shapeOf(bar), shapeOf(pausedAt.bar))) return beats;
    const { part, index } = pausedAt;
    return beats.slice(beats.findIndex((beat) => beat.part === part && beat.index === index));
  }

  function rest(beat) {
    clicks = clicks.filter(({ time }) => time <= now);
    [settled, musicEnds, pausedAt] = [[], false, beat];
    rewindIfNothingIsLeft();
  }

  function run(beats) {
    restOfBar = beats;
    rest(undefined);
    if (restOfBar.length > 0) settle(now + START_LEAD);
    advance(0);
  }

  function rewindIfNothingIsLeft() {
    if (!shownBeat()) pausedAt = undefined;
  }

  const isSounding = () => settled.length > 0;

  /** The beat that is shown as playing, or where Play would begin. */
  function shownBeat() {
    if (!isSounding()) return beatsToResume()[0];
    return settled.find(({ end }) => now + HALF_FRAME < end) ?? settled.at(-1);
  }

  return {
    advance,
    play() {
      if (isSounding()) return;
      lastGo = -Infinity;
      run(beatsToResume());
    },
    pause: () => rest(settled[0] ?? pausedAt),
    stop: () => rest(undefined),
    skip() {
      pausedAt &&= shownBeat();
      const heard = shownBeat();
      if (!isSounding() && !pausedAt) return;
      const { visit, countIn } = heard.bar;
      skip = { visit, steps: skip?.visit === visit ? skip.steps + 1 : 1 };
      if (!isSounding() || !countIn) return rewindIfNothingIsLeft();
      pausedAt = heard;
      run(beatsToResume());
    },
    go() {
      const heard = isSounding() && now - lastGo >= DOUBLE_PRESS && shownBeat();
      if (!heard || !(heard.waits || waitsForGo(music, heard.bar))) return;
      lastGo = now;
      if (heard.waits) run(restOfBar.length > 0 ? restOfBar : beatsIn(following(heard.bar)));
      else music = { ...music, go: heard.bar.pass.token };
    },
    setMusic(edited) {
      music = { ...edited, go: music.go };
      rewindIfNothingIsLeft();
    },
    setSpeed: (percent) => void (speed = percent / 100),

    shownBeat,
    clicksHeard: () => clicks.filter(({ time }) => time <= now),
    status() {
      if (!isSounding()) return pausedAt ? 'paused' : 'idle';
      return shownBeat().bar.countIn ? 'countIn' : 'playing';
    },
    light() {
      if (!isSounding()) return undefined;
      const beat = shownBeat();
      const phase = (now + HALF_FRAME - beat.start) / (beat.end - beat.start);
      return phase >= 0 && phase < 1 ? { ...beat, ...beat.lightsAt(phase) } : undefined;
    },
    /** Plays on in thought until another step begins. */
    nextStepId() {
      const heard = shownBeat();
      const ahead = isSounding() ? settled.slice(settled.indexOf(heard)) : [heard];
      let bar = (ahead.find((beat) => beat?.bar.visit !== heard?.bar.visit) ?? ahead.at(-1))?.bar;
      while (bar && bar.visit === heard.bar.visit) {
        bar = isSounding() && musicEnds ? undefined : following(bar);
      }
      return bar?.stepId;
    },
  };
}
