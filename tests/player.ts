import { withInserted } from '@/lib/editing/insert';
import { withSectionMoved, withStepMoved } from '@/lib/editing/move';
import { withoutStep } from '@/lib/editing/remove';
import { stepsOf } from '@/lib/model/sequence';
import { barNumbered, rangeOf } from '@/lib/timing/barNumbers';
import { createServices } from '@/services/createServices';

import { aLink, aSection, aSequence } from './builders';
import { fakeDevice } from './fakes/fakeDevice';

const FRAME = 1 / 60;

const rounded = (value, decimals = 6) => Number(value.toFixed(decimals));

/**
 * Each entry is a pattern, or a pattern with its step's fields: `[seven, { repeats: 2 }]`.
 * Several patterns in the first place make a long bar: `[[nine, thirteen]]`.
 */
export function sequenceOf(entries, fields = {}) {
  const pairs = entries.map((entry) => (Array.isArray(entry) ? entry : [entry]));
  const steps = pairs.map(([patterns, step]) => aLink(patterns, step));
  return {
    patterns: pairs.flatMap(([patterns]) => patterns),
    sequences: [aSequence(steps, fields)],
  };
}

function bundleOf(music) {
  if (music.beats) return { patterns: [music], sequences: [] };
  return music.sections ? { patterns: [], sequences: [music] } : music;
}

/** A linked grid goes by its pattern's name, and any other by its step's id. */
const nameOf = (grid, stepId) => grid.name ?? stepId;

/** The app's real services on a fake device, with a pattern, a sequence or a `sequenceOf` open. */
export function opened(music, { settings = {}, practice, ...parts } = {}) {
  const device = fakeDevice(parts);
  const services = createServices(device);
  const { clock, frames } = device;
  const { drafts, openMusic, transport, playhead } = services;
  const bundle = bundleOf(music);
  const ref = music.beats
    ? { kind: 'pattern', id: music.id }
    : { kind: 'sequence', id: bundle.sequences[0].id };
  const context = { findPattern: drafts.pattern.find, mint: device.mint, defaultBpm: 120 };
  const messages = [];
  const seen = [];

  services.notices.showWith(({ message }) => messages.push(message));
  services.settings.state.setState(settings);
  bundle.patterns.forEach((pattern) => drafts.pattern.add(pattern));
  bundle.sequences.forEach((sequence) => drafts.sequence.add(sequence));
  openMusic.open(ref);
  if (practice) services.practice.change(practice);
  playhead.subscribe(({ beat, light }) => {
    if (beat && light && beat !== seen.at(-1)) seen.push(beat);
  });

  const gridOpenings = () => seen.filter(({ index, bar }) => index === 0 && !bar.countIn);

  const player = {
    ...device,
    ...services,
    ref,
    messages,
    state: () => transport.state.getState(),
    play: () => openMusic.play(),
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

    sequence: () => drafts.sequence.find(ref.id),
    stepId: (index) => stepsOf(player.sequence())[index].id,
    /** Takes an edit from lib/editing, and the values that stand between sequence and context. */
    editSequence: (edit, ...values) =>
      drafts.sequence.edit(ref.id, (old) => edit(old, ...values, context)),
    removeStep: (index) => player.editSequence(withoutStep, player.stepId(index)),
    moveStep(from, index, section = 0) {
      const sectionId = player.sequence().sections[section].id;
      player.editSequence(withStepMoved, player.stepId(from), { sectionId, index });
    },
    moveSection: (from, to) =>
      player.editSequence(withSectionMoved, player.sequence().sections[from].id, to),
    addStep(step, before) {
      const place = before === undefined ? 'end' : { before: player.stepId(before) };
      player.editSequence(withInserted, [aSection([step])], place);
    },
    changeSequence: (fields) => player.editSequence((sequence) => ({ ...sequence, ...fields })),
    /** Both set fields as they are given, with none of the editor's rules. */
    changeStep(index, fields) {
      const id = player.stepId(index);
      const changed = (step) => (step.id === id ? { ...step, ...fields } : step);
      const { sections } = player.sequence();
      player.changeSequence({
        sections: sections.map((section) => ({ ...section, steps: section.steps.map(changed) })),
      });
    },
    changeSection(index, fields) {
      const { sections } = player.sequence();
      player.changeSequence({ sections: sections.with(index, { ...sections[index], ...fields }) });
    },
    changePattern: ({ id }, fields) => drafts.pattern.edit(id, (old) => ({ ...old, ...fields })),
    startFromBar: (bar) => services.practice.startFrom(barNumbered(player.state().program, bar)),
    loopBars(...numbers) {
      const { program } = player.state();
      const [from, to] = numbers.map((number) => barNumbered(program, number));
      services.practice.loop(from && rangeOf(program, from, to));
    },

    /** Seconds from the first click to each click. */
    times: () => clock.heard.map(({ time }) => rounded(time - clock.heard[0].time)),
    gaps: () => clock.heard.slice(1).map(({ time }, at) => rounded(time - clock.heard[at].time)),
    voices: () => clock.heard.map(({ voice }) => voice),
    beatsLit: () => seen.map(({ index }) => index + 1),
    tempos: () => seen.map(({ tempo }) => rounded(tempo.bpm)),
    barTempos: () =>
      gridOpenings()
        .filter(({ part }) => part === 0)
        .map(({ tempo }) => rounded(tempo.bpm)),
    gridsHeard: () => gridOpenings().map(({ grid, bar }) => nameOf(grid, bar.cursor.step.id)),
    gridsHeardToEnd() {
      player.advanceToEnd();
      return player.gridsHeard();
    },
    nextName() {
      const { nextStep } = player.state();
      return nextStep && nameOf(nextStep.grid, nextStep.stepId);
    },
  };
  return player;
}

export async function playing(music, options) {
  const player = opened(music, options);
  await player.play();
  return player;
}
