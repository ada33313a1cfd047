import type { Result } from '@/lib/result';

import { lineAt, quoted } from './spelling';

/** A piece of the passage as typed, and the number of the bar at which it stands. */
export interface Source {
  readonly start: number;
  readonly end: number;
  readonly bar: number;
}

/** Ends the reading of a passage. Its message is worded to follow a quotation of its source. */
export class Mistake extends Error {
  readonly source: Source;

  constructor(source: Source, message: string) {
    super(message);
    this.source = source;
  }

  /** “7/65” (line 3, bar 10) needs a beat unit from 1 to 64, as in 7/8. */
  describedIn(typed: string): string {
    const { start, end, bar } = this.source;
    const line = lineAt(typed, start);
    const place = `${line ? `line ${line}, ` : ''}bar ${bar}`;
    return `${quoted(typed.slice(start, end))} (${place}) ${this.message}.`;
  }
}

export function orMistake<Value>(result: Result<Value>, source: Source): Value {
  if (!result.ok) throw new Mistake(source, result.problem);
  return result.value;
}
