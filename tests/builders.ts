import { atOnce } from '@/dev/scores/reading';
import { writeBackup } from '@/lib/backup/backupFile';
import { plainBeat, withSubdivisions } from '@/lib/model/beat';
import { plainGrid } from '@/lib/model/grid';
import { newPattern } from '@/lib/model/pattern';
import { newSection, newSequence } from '@/lib/model/sequence';
import { newLinkStep, newStep } from '@/lib/model/step';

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
  return { ...withSubdivisions(plainBeat(accent), subdivisions), ...fields };
}

/** `beats` is a count, or each beat's fields. `ramp` is `[start, end]`. */
export function aPattern({ beats = 4, subdivisions = 1, bpm = 120, ramp, ...fields } = {}) {
  const eachBeat = Array.isArray(beats) ? beats : Array.from({ length: beats }, () => ({}));
  return {
    ...newPattern(mint, bpm),
    name: `Bar of ${eachBeat.length}`,
    groups: [eachBeat.length],
    beats: eachBeat.map((beat, index) =>
      aBeat({ accent: index === 0 ? 'strong' : 'normal', subdivisions, ...beat }),
    ),
    ...(ramp && { rampEnabled: true, rampStartBpm: ramp[0], rampEndBpm: ramp[1] }),
    ...fields,
  };
}

export function aLayer({ hits = 3, ...fields } = {}) {
  const accents = Array.from({ length: hits }, (_, index) => (index ? 'normal' : 'strong'));
  return { kind: 'polyrhythm', accents, sound: 'wood', muted: false, ...fields };
}

/** `metre` is such as "4/4" or "2+2+3/8". */
export function aGrid(metre = '4/4', fields = {}) {
  const [groups, unit] = metre.split('/');
  return { ...plainGrid(groups.split('+').map(Number), Number(unit)), ...fields };
}

/** With `to`, the mark is a ramp. */
export function aMark({
  bar = 0,
  beat = 0,
  to,
  curveType = 'linear',
  curveTension = 0,
  ...fields
} = {}) {
  return {
    at: { bar, beat },
    ...(to && { ramp: { toBpm: to, curveType, curveTension } }),
    ...fields,
  };
}

/** A link at its pattern's tempo. Several patterns make a long bar. */
export function aLink(patterns, fields = {}) {
  const bar = [patterns].flat().map(({ id }) => ({ patternId: id }));
  return { ...newLinkStep(mint, bar[0].patternId), bar, ...fields };
}

/** A step that owns its bar: a grid, a metre for `aGrid`, or several of either. */
export function aStep(grids = '4/4', fields = {}) {
  const bar = [grids].flat().map((grid) => (typeof grid === 'string' ? aGrid(grid) : grid));
  return { ...newStep(mint, bar), ...fields };
}

export function aSection(steps, fields = {}) {
  return { ...newSection(mint, steps), ...fields };
}

/** Takes sections, or the steps of a single one. Plays once through, unless `loop` is given. */
export function aSequence(contents, fields = {}) {
  const sections = contents[0]?.steps ? contents : [aSection(contents)];
  return { ...newSequence(mint), name: 'Piece', loop: false, sections, ...fields };
}

/** The text of a backup file. */
export function aBackup(contents) {
  return atOnce(writeBackup({ patterns: [], sequences: [], ...contents }));
}
