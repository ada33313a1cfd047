import { MAX_NAME_LENGTH } from './limits';
import { fitName } from './name';
import { patternName, type Pattern } from './pattern';
import { newRecord, type Mint } from './record';
import { sequenceName, type Sequence } from './sequence';

const COPY_SUFFIX = ' copy';

export function copyOfPattern(pattern: Pattern, mint: Mint): Pattern {
  return { ...pattern, ...newRecord(mint, copyName(patternName(pattern))) };
}

/** The copy links the same patterns as the original. */
export function copyOfSequence(sequence: Sequence, mint: Mint): Sequence {
  return { ...sequence, ...newRecord(mint, copyName(sequenceName(sequence))) };
}

function copyName(name: string): string {
  return fitName(name, MAX_NAME_LENGTH - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX;
}
