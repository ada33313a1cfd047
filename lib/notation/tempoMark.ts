import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import type { Pulse } from '@/lib/model/pulse';
import { LINEAR, STEP_START, type TempoMark } from '@/lib/model/tempo';
import { clamp, roundTo } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';
import { readNumber } from '@/lib/text/readNumber';

import { noteNamed, pulseNamed } from './notes';

/** One side of a ramp's arrow. */
interface Figure {
  readonly bpm?: number;
  readonly pulse?: Pulse;
}

const IN_BRACKETS = /^\((.*)\)$/;
const ARROW = /(?:--?|=)?>|^to/;
const RANGE = /(?:\d|bpm)-[^->]/;
const FIGURE =
  /^(?:(?:bpm|tempo|m\.?m\.?)[:=]?)?(?:([^=]+)=)?(?:~|circa|ca?\.?)?(\d[\d.,]*)(?:bpm)?$/;
/** Each note is named, as a figure would be a tempo. */
const MODULATION = /^(\d*[^\d/.=][^=]*)=(\d*[^\d/.=][^=]*)$/;

const NOT_A_TEMPO =
  'is not a tempo; write q=120, q=120>88 for a gradual change, or q.=q for a modulation';

/** Takes compact text. A problem is worded to follow a quotation of it. */
export function parseTempoMark(written: string): Result<TempoMark> {
  const text = written.replace(/:$/, '').replace(IN_BRACKETS, '$1');
  const relative = relativeStart(text);
  if (relative) return success({ at: STEP_START, start: relative });
  if (RANGE.test(text)) {
    return failure('could be a range or a gradual change; write q=120 or q=120>132');
  }
  const [from, to, ...more] = text.split(ARROW);
  if (to === '' || more.length > 0) return failure(NOT_A_TEMPO);

  const start = parseFigure(from);
  if (!start.ok) return start;
  const end = parseFigure(to);
  if (!end.ok) return end;

  const { pulse } = from ? start.value : end.value;
  if (end.value.pulse && end.value.pulse !== pulse) {
    return failure('must count one note from start to end, as in q=120>88');
  }
  const ramp = end.value.bpm ? { ...LINEAR, toBpm: end.value.bpm } : undefined;
  return success({ at: STEP_START, start: start.value.bpm, pulse, ramp });
}

/** Two marks before one bar, as in "a tempo accel. >140" or "Tempo I q=120". Undefined if they clash. */
export function joinedMarks(first: TempoMark, second: TempoMark): TempoMark | undefined {
  if (first.ramp) return undefined;
  if (second.start === undefined) {
    const samePulse = !second.pulse || second.pulse === first.pulse;
    return samePulse ? { ...first, ramp: second.ramp } : undefined;
  }
  return !hasFigure(first) && hasFigure(second) ? second : undefined;
}

/** A mark without a figure to start at is relative: it follows the tempo before it. */
export function hasFigure({ start }: TempoMark): boolean {
  return typeof start === 'number';
}

function relativeStart(text: string): TempoMark['start'] {
  if (text === 'atempo') return 'aTempo';
  if (/^a?tempo(?:primo|[i1][º°o]?)$/.test(text)) return 'tempoPrimo';
  const [old, next] = MODULATION.exec(text)?.slice(1).map(noteNamed) ?? [];
  return old && next && { old, new: next };
}

function parseFigure(text: string | undefined): Result<Figure> {
  if (!text) return success({});
  const [, note, figure = ''] = FIGURE.exec(text) ?? [];
  const bpm = readNumber(figure);
  if (bpm === undefined) return failure(NOT_A_TEMPO);

  const pulse = note ? pulseNamed(note) : undefined;
  if (note && !pulse) {
    return failure('needs a note such as e, q, q. or h before =; write q=120, or 4/4 @ 120');
  }
  if (bpm !== clamp(bpm, BPM)) return failure(`needs a tempo from ${BPM.min} to ${BPM.max}`);
  if (bpm !== roundTo(bpm, BPM_DECIMALS)) {
    return failure(`has more than ${BPM_DECIMALS} decimals; write a tempo such as q=92.25`);
  }
  return success({ bpm, pulse });
}
