import { pulsesPerBeat } from './steps';
import { temposOf } from './tempo';

const GAINS = { strong: 1, normal: 0.6, none: 0.3 };
const DEFAULT_SOUNDS = { strong: 'high', normal: 'click', none: 'click' };

function click(phase, accent, sound = DEFAULT_SOUNDS[accent]) {
  if (accent === 'muted') return [];
  return [{ phase, voice: accent === 'strong' ? `${sound}Strong` : sound, gain: GAINS[accent] }];
}

const cellsOf = ({ grids }) =>
  grids.flatMap((grid, part) => grid.beats.map((beat, index) => ({ grid, part, beat, index })));

/** Each beat with its tempo, its length in pulses, and its clicks at fractions of that length. */
export function beatsOf(bar) {
  const tempos = temposOf(bar).beats;
  return cellsOf(bar).map(({ grid, part, beat, index }, at) => ({
    bar,
    part,
    index,
    bpm: tempos[at],
    pulses: pulsesPerBeat(grid) * (beat.hold ?? 1),
    lightsAt: (phase) => ({
      subdivision: Math.floor(phase * beat.subdivisions),
      layerPulses: (grid.layers ?? []).map(({ kind, accents }) =>
        kind === 'polymetre'
          ? (bar.beatsBefore + at) % accents.length
          : Math.floor(((index + phase) / grid.beats.length) * accents.length),
      ),
    }),
    clicks: [
      ...ownClicks(beat),
      ...(grid.layers ?? []).flatMap((layer) =>
        layerClicks(layer, index, grid.beats.length, bar.beatsBefore + at),
      ),
    ],
  }));
}

function ownClicks({ accent, subAccents, sound }) {
  if (accent === 'muted') return [];
  return subAccents.flatMap((each, at) => click(at / subAccents.length, each, sound));
}

function layerClicks({ kind, accents, sound, muted }, index, beats, beatOfStep) {
  if (muted) return [];
  if (kind === 'polymetre') return click(0, accents[beatOfStep % accents.length], sound);
  return accents.flatMap((accent, pulse) => {
    const position = (pulse * beats) / accents.length;
    return Math.floor(position) === index ? click(position - index, accent, sound) : [];
  });
}

export function countInBeatsOf(bar) {
  const [bpm] = temposOf(bar).beats;
  return cellsOf(bar).map(({ grid, part, index }, at) => ({
    bar,
    part,
    index,
    bpm,
    pulses: pulsesPerBeat(grid),
    lightsAt: () => ({ subdivision: 0, layerPulses: [] }),
    clicks: click(0, at === 0 ? 'strong' : 'normal', 'countIn'),
  }));
}
