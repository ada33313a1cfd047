import { findStep } from '@/lib/editing/steps';
import { times } from '@/lib/lists';
import { stepsOf } from '@/lib/model/sequence';
import { sequenceProgram } from '@/lib/timing/program';
import { tempoOn } from '@/lib/timing/tempo';

import { aLink, aMark, aPattern, aSection, aSequence, aStep, fakeMint } from './builders';

// Pieces in which each letter is a bar of 4/4, and is that step's id.

const PULSES = { e: '1/8', q: '1/4', 'q.': '3/8' };
const STARTS = {
  aTempo: 'aTempo',
  tempoI: 'tempoPrimo',
  'q.=q': { old: { value: '3/8' }, new: { value: '1/4' } },
  hold: undefined,
};

/** These three letters are links. */
export const PATTERNS = {
  L: aPattern({ bpm: 90 }),
  R: aPattern({ ramp: [60, 100] }),
  S: aPattern({ beats: 6, beatUnit: 8, bpm: 80, pulse: '3/8' }),
};

export const context = {
  findPattern: (id) => Object.values(PATTERNS).find((pattern) => pattern.id === id),
  mint: fakeMint('new'),
  defaultBpm: 104,
};

function markOf(word) {
  if (word in STARTS) return aMark({ start: STARTS[word] });
  const [, note, start, to] = /^(?:(.+)=)?(\d+)?(?:>(\d+))?$/.exec(word);
  return aMark({ start: start && Number(start), pulse: PULSES[note] ?? note, to: Number(to) });
}

/** "q=120>60 A Bx3 | x2 C:1 D:2": `|` parts sections, `x2` is a count and `:1` an ending. */
export function sectionsOf(text) {
  return text.split('|').map((part) => {
    const steps = [];
    let [plays, tempo] = [1, undefined];
    for (const word of part.split(' ').filter(Boolean)) {
      const [, id, repeats = 1, passes] = /^([A-Z]\d?)(?:x(\d+))?(?::(.+))?$/.exec(word) ?? [];
      if (word.startsWith('x')) plays = Number(word.slice(1));
      else if (!id) tempo = { tempo: [markOf(word)] };
      else {
        const onPasses = passes?.split(',').map(Number);
        const fields = { id, repeats: Number(repeats), onPasses, ...tempo };
        steps.push(id[0] in PATTERNS ? aLink(PATTERNS[id[0]], fields) : aStep('4/4', fields));
        tempo = undefined;
      }
    }
    return aSection(steps, { plays });
  });
}

/** Its sections have the ids s1, s2, … `fields` gives more to some steps, by id. */
export function piece(text, fields = {}) {
  const sections = sectionsOf(text).map((section, index) => ({
    ...section,
    id: `s${index + 1}`,
    steps: section.steps.map((step) => ({ ...step, ...fields[step.id] })),
  }));
  return aSequence(sections);
}

export const stepOf = (sequence, id) => findStep(sequence, id).step;
export const programOf = (sequence) => sequenceProgram(sequence, context.findPattern);
const letterOf = ({ id }) => (id.startsWith('new') ? '+' : id);

/** "A 120, B 100 80, + e200": the tempo of each bar's first beat. A new step is a plus. */
export function tempos(sequence) {
  const figure = ({ bpm, pulse }) => {
    const note = Object.keys(PULSES).find((name) => PULSES[name] === pulse) ?? pulse;
    return `${note === 'q' ? '' : note}${Number(bpm.toFixed(2))}`;
  };
  return programOf(sequence)
    .steps.items.map((step) =>
      [letterOf(step), ...times(step.repeats, (bar) => figure(tempoOn(step, bar, 0)))].join(' '),
    )
    .join(', ');
}

/** The steps that have a mark. */
export function marked(sequence) {
  return stepsOf(sequence)
    .filter(({ tempo }) => Array.isArray(tempo))
    .map(letterOf)
    .join(' ');
}

/** The piece as `sectionsOf` reads it, without its tempos. */
export function form({ sections }) {
  const word = (step) => [letterOf(step), step.onPasses].filter(Boolean).join(':');
  return sections
    .map(({ plays, steps }) =>
      [...(plays === 1 ? [] : [`x${plays}`]), ...steps.map(word)].join(' '),
    )
    .join(' | ');
}
