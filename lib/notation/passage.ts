import { MAX_STEPS } from '@/lib/model/limits';
import type { Pulse } from '@/lib/model/pulse';
import { TOO_MANY_STEPS } from '@/lib/model/sequence';
import { failure, success, type Result } from '@/lib/result';
import { counted } from '@/lib/text/labels';
import type { Program } from '@/lib/timing/program';

import { entriesOf, type Entry } from './entries';
import { compact, quoted } from './spelling';
import { isMeantAsTempo, parseTempoMark, type TempoMark } from './tempoMark';
import { parseBar, type WrittenBar } from './writtenBar';

export interface PassageBar extends WrittenBar {
  readonly pulse?: Pulse;
  /** The tempo mark that stands straight before this bar. */
  readonly mark?: TempoMark;
}

export interface Passage {
  readonly bars: readonly PassageBar[];
  /** Bars as they are played, repeats included. */
  readonly barCount: number;
  /** Steps as they are stored, each part of a long bar included. */
  readonly stepCount: number;
}

/** Where in which piece a passage is to go. */
export interface Destination {
  readonly program: Program;
  readonly place: 'end' | { readonly before: string } | { readonly after: string };
}

const LONGEST_PASSAGE = 100 * MAX_STEPS;
const NO_BAR_AFTER = 'has no bar after it; put a tempo before its bars, as in q=120 4/4.';

/**
 * Reads bars and tempo marks, such as `q=126 3/16 2/8x2 2+2+3/8 q=120>88 4/4x8`, for a sequence
 * that can take `room` more steps. Blank text is a passage of no bars.
 */
export function readPassage(text: string, destination?: Destination): Result<Passage> {
  const room = MAX_STEPS - (destination?.program.stepCount ?? 0);
  if (text.length > LONGEST_PASSAGE) {
    return failure(`A passage holds up to ${counted(LONGEST_PASSAGE, 'character')}.`);
  }
  const bars: PassageBar[] = [];
  let barCount = 0;
  let stepCount = 0;
  let pulse: Pulse | undefined;
  let waiting: { entry: Entry; mark: TempoMark } | undefined;

  function refuse(entry: Entry, problem: string): Result<never> {
    const line = entry.line ? `line ${entry.line}, ` : '';
    return failure(`${quoted(entry.text)} (${line}bar ${barCount + 1}) ${problem}`);
  }

  for (const entry of entriesOf(text)) {
    const written = compact(entry.text);
    if (isMeantAsTempo(written)) {
      const tempo = parseTempoMark(written);
      if (!tempo.ok) return refuse(entry, `${tempo.problem}.`);
      if (waiting) return refuse(waiting.entry, NO_BAR_AFTER);
      pulse = tempo.value.pulse;
      waiting = { entry, mark: tempo.value.mark };
    } else {
      const bar = parseBar(written);
      if (!bar.ok) return refuse(entry, `${bar.problem}.`);
      stepCount += 1;
      if (stepCount > room) return refuse(entry, `does not fit. ${TOO_MANY_STEPS}`);
      bars.push({ ...bar.value, pulse, mark: waiting?.mark });
      barCount += bar.value.repeats;
      waiting = undefined;
    }
  }
  return waiting ? refuse(waiting.entry, NO_BAR_AFTER) : success({ bars, barCount, stepCount });
}
