import { newBeat, withSubdivisions } from '@/lib/model/beat';
import { newPattern } from '@/lib/model/pattern';
import { newSequence, newStep } from '@/lib/model/sequence';

/** Ids that count up, and a calendar that moves on one second each time it is read. */
export function fakeMint(prefix = 'id') {
  let ids = 0;
  let ticks = 0;
  return {
    id: () => `${prefix}-${++ids}`,
    timestamp: () => new Date(Date.UTC(2027, 0, 1, 12, 0, ticks++)).toISOString(),
  };
}

const mint = fakeMint('built');

export function aBeat({ accent = 'normal', subdivisions = 1, ...fields } = {}) {
  return { ...withSubdivisions(newBeat(mint, accent), subdivisions), ...fields };
}

/** `beats` is a count, or each beat's fields. `ramp` is `[start, end]`. */
export function aPattern({ beats = 4, subdivisions = 1, bpm = 120, ramp, ...fields } = {}) {
  const eachBeat = Array.isArray(beats) ? beats : Array.from({ length: beats }, () => ({}));
  return {
    ...newPattern(mint, bpm),
    name: `Bar of ${eachBeat.length}`,
    beats: eachBeat.map((beat, index) =>
      aBeat({ accent: index === 0 ? 'strong' : 'normal', subdivisions, ...beat }),
    ),
    ...(ramp && { rampEnabled: true, rampStartBpm: ramp[0], rampEndBpm: ramp[1] }),
    ...fields,
  };
}

export function aLayer({ pulses = 3, ...fields } = {}) {
  const accents = Array.from({ length: pulses }, (_, index) => (index ? 'normal' : 'strong'));
  return { id: mint.id(), kind: 'polyrhythm', accents, sound: 'wood', muted: false, ...fields };
}

export function aStepTempo(fields = {}) {
  return { curveType: 'linear', curveTension: 0, spanSteps: 1, ...fields };
}

export function aStep(pattern, fields = {}) {
  return { ...newStep(mint, pattern.id), ...fields };
}

/** Plays once through, unless `loop` is given. */
export function aSequence(steps, fields = {}) {
  return { ...newSequence(mint), name: 'Piece', loop: false, steps, ...fields };
}
