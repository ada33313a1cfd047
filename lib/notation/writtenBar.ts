import { REPEATS } from '@/lib/model/limits';
import { clamp } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';

import { parseMetre, type Metre } from './metre';

export interface WrittenBar {
  readonly metre: Metre;
  readonly repeats: number;
}

/** "x2", "(x2)" or "(2x)". It takes a wrong count too, so that the problem can name it. */
const REPEAT_COUNT = /(?:x([\d.-]*)|\(x(\d+)\)|\((\d+)x\))$/;
const IN_BRACKETS = /^\((.*)\)$/;
const LOOSE_COUNT = /^(?:\d+x|x\d)/;
const JOINED_METRES = /\/\d+\+\d+[+/]/;

/** Takes compact text. A problem is worded to follow a quotation of it. */
export function parseBar(text: string): Result<WrittenBar> {
  if (LOOSE_COUNT.test(text)) {
    return failure('leaves open what repeats; put the count straight after its bar, as in 7/8x2');
  }
  if (JOINED_METRES.test(text)) {
    return failure('could be one bar or several; write 3+2/8 for one, or 3/8 2/8 for two');
  }
  if (!/[+/]/.test(text)) {
    return failure('is neither a bar nor a tempo; write 7/8, 2+2+3/8x2 or q=120');
  }

  const count = REPEAT_COUNT.exec(text);
  const metre = parseMetre(count ? text.slice(0, count.index).replace(IN_BRACKETS, '$1') : text);
  if (!metre.ok) return metre;

  const repeats = count ? Number(count[1] ?? count[2] ?? count[3]) : 1;
  if (repeats !== clamp(Math.round(repeats), REPEATS)) {
    return failure(`needs a whole repeat count from ${REPEATS.min} to ${REPEATS.max}`);
  }
  return success({ metre: metre.value, repeats });
}
