import { atOnce, barsHeard } from '@/dev/scores/reading';
import { stepsOf } from '@/lib/model/sequence';
import { marksOf } from '@/lib/model/step';
import { roundTo } from '@/lib/numbers';
import { previewScore } from '@/lib/score/preview';

import { fakeMint } from './builders';
import { bytesOf } from './scoreFiles';

export function previewOf(file, options = {}) {
  const defaults = { fileName: 'My file.xml', defaultBpm: 120, mint: fakeMint('imported') };
  return atOnce(previewScore(bytesOf(file), { ...defaults, ...options }));
}

/** One movement of a file, with ways to look at it. Throws if it was refused. */
export function imported(file, { movement = 0, holdFermatas = true, ...options } = {}) {
  const preview = previewOf(file, options);
  const built = preview.ok ? preview.value.movements[movement].built : preview;
  if (!built.ok) throw new Error(built.problem);
  const { sequence, summary } = built.value.rendition(holdFermatas);
  const steps = stepsOf(sequence);
  const heard = barsHeard([sequence]);
  const gridText = ({ groups, beatUnit }) => `${groups.join('+')}/${beatUnit}`;

  return {
    ...built.value,
    sequence,
    summary,
    steps,
    heard,
    /** Each step, such as "3+3/8 x2" or "3/8 2/4". */
    metres: steps.map(
      ({ bar, repeats }) => bar.map(gridText).join(' ') + (repeats > 1 ? ` x${repeats}` : ''),
    ),
    /** Each mark, such as "3/8=60", with "@1.5" if it is not at a bar line. */
    marks: steps
      .flatMap(marksOf)
      .map(
        ({ at, pulse, start }) => `${pulse}=${roundTo(start, 2)}${at.beat ? `@${at.beat}` : ''}`,
      ),
    /** In playing order: the bars' lengths in seconds, and their numbers, with "-" for a pickup. */
    lengths: heard.map(({ length }) => roundTo(length, 6)),
    order: heard.map(({ number }) => number ?? '-').join(' '),
    beats: (step) => steps[step].bar.flatMap(({ beats }) => beats),
  };
}
