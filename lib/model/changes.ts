import { isEqual } from '@/lib/equality';
import { areSame } from '@/lib/lists';

import { signatureOf } from './grid';
import type { Pattern } from './pattern';
import type { Section, Sequence } from './sequence';

/** The time of the last save makes no difference. */
export function isSamePattern(one: Pattern, other: Pattern): boolean {
  return one === other || isEqual({ ...one, updatedAt: '' }, { ...other, updatedAt: '' });
}

/** Goes step by step, since two versions of a long piece share nearly all their steps. */
export function isSameSequence(one: Sequence, other: Sequence): boolean {
  const ignored = { updatedAt: '', sections: [] };
  return (
    isEqual({ ...one, ...ignored }, { ...other, ...ignored }) &&
    areSame(one.sections, other.sections, isSameSection)
  );
}

function isSameSection(one: Section, other: Section): boolean {
  return (
    isEqual({ ...one, steps: [] }, { ...other, steps: [] }) &&
    areSame(one.steps, other.steps, isEqual)
  );
}

/** A pattern that is named after its time signature takes its new signature as its name. */
export function withNameFollowing(edited: Pattern, before: Pattern): Pattern {
  const follows = edited.name === before.name && before.name === signatureOf(before);
  return follows ? { ...edited, name: signatureOf(edited) } : edited;
}
