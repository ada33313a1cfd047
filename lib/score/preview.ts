import { MAX_NAME_LENGTH } from '@/lib/model/limits';
import { fitName, tidyName } from '@/lib/model/name';
import { clamp, type Limits } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';
import type { Work } from '@/lib/work';

import { buildMovement, type BuildOptions, type BuiltMovement } from './building/buildMovement';
import { readScore } from './readScore';
import { refused } from './refusal';
import type { Movement, Score } from './score';

const MAX_MOVEMENTS = 500;
const LONGEST_TITLE = 120;
const NAME_END: Limits = { min: ', VIII'.length, max: MAX_NAME_LENGTH / 2 };
const NO_BARS = 'This file has no bars.';
const TOO_MANY_MOVEMENTS = `This file has more than ${MAX_MOVEMENTS} movements. Export a part of it.`;

/** The sequences that a file would add. None of them is stored yet. */
export interface Preview {
  readonly title: string;
  readonly movements: readonly MovementPreview[];
}

export interface MovementPreview {
  readonly title: string;
  readonly built: Result<BuiltMovement>;
}

export interface PreviewOptions extends BuildOptions {
  /** Names a score that has no title. */
  readonly fileName: string;
}

/** Reads a MusicXML or MIDI file, and builds a sequence for each of its movements. */
export function* previewScore(bytes: Uint8Array, options: PreviewOptions): Work<Result<Preview>> {
  let score: Score;
  try {
    score = yield* readScore(bytes);
  } catch (error) {
    return refused(error);
  }
  const withBars = score.movements.filter(({ bars }) => bars.length > 0);
  if (withBars.length > MAX_MOVEMENTS) return failure(TOO_MANY_MOVEMENTS);

  const title = fitName(score.title ?? options.fileName.replace(/(.)\.\w+$/, '$1'), LONGEST_TITLE);
  const movements: MovementPreview[] = [];
  for (const movement of withBars) {
    yield 1;
    const number = withBars.length > 1 ? movements.length + 1 : undefined;
    movements.push(previewMovement(movement, number, title, options));
  }

  const [first] = movements;
  if (!first) return failure(NO_BARS);
  return first.built.ok || movements.some(({ built }) => built.ok)
    ? success({ title, movements })
    : failure(`“${first.title}” can't be imported. ${first.built.problem}`);
}

/** `number` is absent for a piece in one movement. */
function previewMovement(
  movement: Movement,
  number: number | undefined,
  work: string,
  options: BuildOptions,
): MovementPreview {
  const title = number ? tidyName(movement.title ?? '', `Movement ${number}`) : work;
  const name = number
    ? nameWithin(work, movement.title ? title : String(number))
    : shortened(work, MAX_NAME_LENGTH);
  try {
    return { title, built: success(buildMovement(movement, name, options)) };
  } catch (error) {
    return { title, built: refused(error) };
  }
}

/** "Quartet No. 2, II. Presto". Where that is too long, the movement keeps only its first word. */
function nameWithin(work: string, movement: string): string {
  const whole = `${work}, ${movement}`;
  if (fitName(whole) === whole) return whole;
  const end = fitName(`, ${movement.replace(/\.?( .*)?$/, '')}`, NAME_END.max);
  // Every numeral gets the same room, so that the movements' names begin alike.
  return shortened(work, MAX_NAME_LENGTH - clamp(end.length, NAME_END)) + end;
}

/** Cuts between two words if it can, and leaves no bracket, quotation or "in" dangling. */
function shortened(title: string, length: number): string {
  if (fitName(title, length) === title) return title;
  const words = fitName(title, length + 1).replace(
    /(?: (?:in|en|of|de|for|für|and|und|the))* \S*$/,
    '',
  );
  return fitName(words.replace(/[\s,:–-]*(?:[(“][^)”]*)?$/, '') || title, length);
}
