import { withStepMoved } from '@/lib/model/sequenceEdits';
import { barNumbered, rangeBetween } from '@/lib/timing/barRefs';
import { createServices } from '@/services/createServices';

import { aSequence, aStep } from './builders';
import { fakeDevice } from './fakes/fakeDevice';

const FRAME = 1 / 60;

const rounded = (value, decimals = 6) => Number(value.toFixed(decimals));

/** Each entry is a pattern, or a pattern with its step's fields: `[seven, { repeats: 2 }]`. */
export function sequenceOf(entries, fields = {}) {
  const pairs = entries.map((entry) => (Array.isArray(entry) ? entry : [entry]));
  const steps = pairs.map(([pattern, step]) => aStep(pattern, step));
  return { patterns: pairs.map(([pattern]) => pattern), sequences: [aSequence(steps, fields)] };
}

/** The app's real services on a fake device, with a pattern or a `sequenceOf` open as a draft. */
export function opened(music, { settings = {}, practice, ...parts } = {}) {
  const device = fakeDevice(parts);
  const services = createServices(device);
  const { clock, frames } = device;
  const { drafts, stage, transport, playhead } = services;
  const bundle = music.beats ? { patterns: [music], sequences: [] } : music;
  const ref = music.beats
    ? { kind: 'pattern', id: music.id }
    : { kind: 'sequence', id: music.sequences[0].id };
  const messages = [];
  const seen = [];

  services.notices.showWith(({ message }) => messages.push(message));
  services.settings.state.setState(settings);
  drafts.add(bundle, ref);
  stage.open(ref);
  if (practice) services.practice.change(practice);
  playhead.subscribe(({ light, tempo }) => {
    const isNewBeat = frames.isRunning() && light && light.place !== seen.at(-1)?.place;
    if (isNewBeat) seen.push({ place: light.place, tempo: rounded(tempo) });
  });

  const downbeats = () =>
    seen.filter(({ place }) => place.index === 0 && place.part === 0 && !place.bar.countIn);

  const player = {
    ...device,
    ...services,
    ref,
    messages,
    state: () => transport.state.getState(),
    play: () => stage.play(),
    /** Time passes, with a frame drawn sixty times a second. */
    advance(duration) {
      for (let left = duration; left > 1e-9; left -= FRAME) {
        clock.advance(Math.min(left, FRAME));
        frames.draw();
      }
    },
    advanceToEnd() {
      for (let waited = 0; player.state().status !== 'idle'; waited++) {
        if (waited > 600) throw new Error('The music did not end');
        player.advance(1);
      }
    },

    stepId: (index) => drafts.sequence.find(ref.id).steps[index].id,
    editSequence: (edit) => drafts.sequence.edit(ref.id, edit),
    changeSequence: (fields) => player.editSequence((sequence) => ({ ...sequence, ...fields })),
    changePattern: ({ id }, fields) => drafts.pattern.edit(id, (old) => ({ ...old, ...fields })),
    moveStep: (from, to) => player.editSequence((s) => withStepMoved(s, player.stepId(from), to)),
    startFromBar: (bar) => services.practice.startFrom(barNumbered(player.state().program, bar)),
    loopBars(from, to) {
      services.practice.change({ range: rangeBetween(player.state().program, from, to) });
    },

    /** Seconds from the first click to each click. */
    times: () => clock.heard.map(({ time }) => rounded(time - clock.heard[0].time)),
    gaps: () => clock.heard.slice(1).map(({ time }, at) => rounded(time - clock.heard[at].time)),
    voices: () => clock.heard.map(({ voice }) => voice),
    beatsLit: () => seen.map(({ place }) => place.index + 1),
    tempos: () => seen.map(({ tempo }) => tempo),
    barTempos: () => downbeats().map(({ tempo }) => tempo),
    gridsHeard: () =>
      seen
        .filter(({ place }) => place.index === 0 && !place.bar.countIn)
        .map(({ place }) => place.grid.pattern.name),
    gridsHeardToEnd() {
      player.advanceToEnd();
      return player.gridsHeard();
    },
    nextName: () => player.state().next?.grids[0].pattern.name,
  };
  return player;
}

export async function playing(music, options) {
  const player = opened(music, options);
  await player.play();
  return player;
}
