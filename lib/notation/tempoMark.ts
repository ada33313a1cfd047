import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import { PULSES, type NoteValue, type Pulse } from '@/lib/model/pulse';
import { clamp, roundTo } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';
import { readNumber } from '@/lib/text/readNumber';

/** A tempo has a start, a ramp has both, and a ramp from the tempo reached has only an end. */
export interface TempoMark {
  readonly startBpm?: number;
  readonly endBpm?: number;
}

interface WrittenMark {
  readonly mark: TempoMark;
  readonly pulse?: Pulse;
}

/** One side of a ramp's arrow. */
interface Tempo {
  readonly bpm?: number;
  readonly pulse?: Pulse;
}

// Unicode's musical symbols, as they normalise: a head, a stem and a flag.
const HALF = '\u{1d157}\u{1d165}';
const QUARTER = '\u{1d158}\u{1d165}';
const EIGHTH = `${QUARTER}\u{1d16e}`;
const SIXTEENTH = `${QUARTER}\u{1d16f}`;
const AUGMENTATION_DOT = '\u{1d16d}';

const SPELLINGS: Readonly<Record<NoteValue, readonly string[]>> = {
  '1/32': ['t', '32nd', '1/32'],
  '3/32': ['s.', '3/32'],
  '1/1': ['w', 'whole', '1/1'],
  '1/16': ['s', '16th', '1/16', '16', '♬', SIXTEENTH],
  '1/8': ['e', 'eighth', '8th', '1/8', '8', '♪', EIGHTH],
  '3/16': ['e.', 'dottedeighth', '3/16', '1/8.', '8.', '♪.', `${EIGHTH}.`],
  '1/4': ['q', 'quarter', '1/4', '4', '♩', QUARTER],
  '3/8': ['q.', 'dottedquarter', '3/8', '1/4.', '4.', '♩.', `${QUARTER}.`],
  '1/2': ['h', 'half', '1/2', '2', HALF],
  '3/4': ['h.', 'dottedhalf', '3/4', '1/2.', '2.', `${HALF}.`],
};

const TEMPO_SIGN = /[=>]|bpm/;
/** As in "(q=120)" and "q=120:". */
const PUNCTUATION = /^\(|\)?:?$/g;
const ARROW = /(?:--?|=)?>/;
const RANGE = /\d-\d/;
const TEMPO = /^(?:([^=]+)=)?(?:~|ca?\.?)?(\d[\d.,]*)(?:bpm)?$/;
const NOT_A_TEMPO = 'is not a tempo; write q=120, or q=120>88 for a gradual change';

export function isMeantAsTempo(text: string): boolean {
  return TEMPO_SIGN.test(text);
}

/** Takes compact text. A problem is worded to follow a quotation of it. */
export function parseTempoMark(text: string): Result<WrittenMark> {
  if (RANGE.test(text)) {
    return failure('could be a range or a gradual change; write q=120 or q=120>132');
  }
  const [from, to, ...more] = text.replace(PUNCTUATION, '').split(ARROW);
  if (to === '' || more.length > 0) return failure(NOT_A_TEMPO);

  const start = parseTempo(from);
  if (!start.ok) return start;
  const end = parseTempo(to);
  if (!end.ok) return end;

  const { pulse } = start.value;
  if (end.value.pulse && end.value.pulse !== pulse) {
    return failure('must count one note from start to end, as in q=120>88');
  }
  return success({ pulse, mark: { startBpm: start.value.bpm, endBpm: end.value.bpm } });
}

function parseTempo(text: string | undefined): Result<Tempo> {
  if (!text) return success({});
  const [, note, figure = ''] = TEMPO.exec(text.replace(AUGMENTATION_DOT, '.')) ?? [];
  const bpm = readNumber(figure);
  if (bpm === undefined) return failure(NOT_A_TEMPO);

  const pulse = PULSES.find((known) => note && SPELLINGS[known].includes(note));
  if (note && note !== 'bpm' && !pulse) {
    return failure('needs one of the notes s, e, e., q, q., h or h. before =, as in q=120');
  }
  if (bpm !== clamp(bpm, BPM)) return failure(`needs a tempo from ${BPM.min} to ${BPM.max}`);
  if (bpm !== roundTo(bpm, BPM_DECIMALS)) {
    return failure(`has more than ${BPM_DECIMALS} decimals; write a tempo such as q=92.25`);
  }
  return success({ bpm, pulse });
}
