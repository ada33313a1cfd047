import { withInserted } from '@/lib/editing/insert';
import { buildPassage, readPassage } from '@/lib/notation/passage';
import { sequenceProgram } from '@/lib/timing/program';
import { asPlayed } from '@/lib/timing/programStep';
import { tempoOn } from '@/lib/timing/tempo';

import { aSequence, fakeMint } from './builders';

const context = { mint: fakeMint('passage'), findPattern: () => undefined, defaultBpm: 100 };

const programOf = (piece) => sequenceProgram(piece, context.findPattern);

function reading(text, { into = aSequence([]), place = 'end' } = {}) {
  return readPassage(text, { program: programOf(into), place, defaultBpm: context.defaultBpm });
}

export const problemWith = (text, destination) => reading(text, destination).problem;

export function sectionsOf(text, destination) {
  const { value, problem } = reading(text, destination);
  if (problem) throw new Error(problem);
  return value.sections;
}

/** The piece after `text` was typed into it. A new piece has a default tempo of 100. */
export function typed(text, { into = aSequence([]), place = 'end' } = {}) {
  const sections = buildPassage({ sections: sectionsOf(text, { into, place }) }, context.mint);
  return withInserted(into, sections, place, context);
}

/** Each bar of one run from the top, with the tempo of its first beat. */
export function barsPlayed(piece) {
  return programOf(piece).sections.items.flatMap(({ steps, lastPass }) =>
    Array.from({ length: lastPass }, (_, index) => index + 1).flatMap((pass) =>
      steps.items
        .filter(({ written }) => written.onPasses?.includes(pass) ?? true)
        .flatMap((step) =>
          Array.from({ length: step.repeats }, (_, repeat) => {
            const { bpm, pulse } = tempoOn(asPlayed(step, pass, step.reached), repeat, 0);
            return { metre: metreOf(step.written), bpm: Number(bpm.toFixed(6)), pulse };
          }),
        ),
    ),
  );
}

export const metreOf = ({ bar }) =>
  bar.map(({ groups, beatUnit }) => `${groups.join('+')}/${beatUnit}`).join('&');
