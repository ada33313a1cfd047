import { withCommas } from '@/lib/numbers';
import { failure, type Result } from '@/lib/result';

import { MAX_BARS } from './score';

export const NOT_A_SCORE = "This file isn't a MusicXML score, a MIDI file or an Aksak backup.";
export const CUT_SHORT = 'This file is cut short. Export or send it again.';
export const DAMAGED = 'This file is damaged. Export or send it again.';
export const TOO_MANY_BARS = `This music has more than ${withCommas(MAX_BARS)} bars.`;

/** Stops the reading of a file or a movement, with a message for the musician. */
export class Refusal extends Error {}

/** Any other error is a fault of ours, and is thrown on. */
export function refused(error: unknown): Result<never> {
  if (error instanceof Refusal) return failure(error.message);
  throw error;
}

/** Runs a library that throws on bad input. */
export function orRefuse<T>(message: string, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw new Refusal(message, { cause });
  }
}
