import type { Jump } from '@/lib/score/score';

const GRADUAL_CHANGE =
  /(?:^|[^a-zà-ÿ])(non |senza |sans |kein |nicht )?(rit|ritard(?:ando)?|riten(?:uto)?|rall(?:ent(?:ando)?)?|accel(?:er(?:ando)?)?|string(?=\.)|stringendo|allarg(?:ando)?|slentando|affrett(?:ando)?|c[ée]dez|ralenti[rs]?|retenu|retenez|pressez)(?![a-zà-ÿ])(\.?)/i;
const TEMPO_WORD =
  /^(?:(?:un )?poco |molto )?(grave|largo|larghetto|lento|adagi(?:ett)?o|andant(?:e|ino)|moderato|allegr(?:ett)?o|vivace|prest(?:issim)?o|(?:pi[uù]|meno) (?:mosso|lento|allegro|vivo|presto))\b/i;

const DA_CAPO = /\bD\. ?C\b|^DC\b|\bda ?capo\b/i;
const DAL_SEGNO = /\bD\. ?S\b|^DS\b|\bdal ?segno\b/i;
/** These tell what to do after a jump, or not to jump. */
const ABOUT_A_JUMP = /\b(?:on|after|in|the|nel|beim|no|senza|ohne|sans) \(?d|\b(?:only|tacet)\b/i;
const WITH_REPEATS = /\b(?:con|with|mit|avec) (?:le |la )?(?:rep|rip|wied)/i;

export const A_TEMPO = /^\(?(?:a|in) tempo\b/i;
export const TEMPO_PRIMO = /^\(?(?:a )?(?:tempo (?:I|1|primo)(?:m?o)?\b|(?:1[°ºo]|primo) tempo)/i;
export const FINE = /^[([]?fine?\.?[)\]]?$/i;
export const TO_CODA = /^\(?(?:to|al|alla|zur) coda/i;
export const CODA = /^coda\b/i;
export const TRIO = /^trio\b/i;
/** "II", "II." or "IV. Finale" */
export const MOVEMENT_HEADING = /^[IVX]+(?:\.|$)/;

/** "rit.", "accelerando" and their kind, unless the words forbid it. */
export function gradualChangeIn(words: string): string | undefined {
  const [, denial, word, stop] = GRADUAL_CHANGE.exec(words) ?? [];
  return word && !denial ? word.toLowerCase() + stop : undefined;
}

/** "Allegro", "Meno mosso" and their kind. */
export function tempoWordIn(words: string): string | undefined {
  return TEMPO_WORD.exec(words)?.[1];
}

export function jumpIn(words: string): Jump | undefined {
  if (ABOUT_A_JUMP.test(words)) return undefined;
  if (DAL_SEGNO.test(words)) return { ...mannerOfJump(words), segno: '' };
  return DA_CAPO.test(words) ? mannerOfJump(words) : undefined;
}

export function mannerOfJump(words: string): Pick<Jump, 'until' | 'withRepeats'> {
  const until = (['fine', 'coda'] as const).find((end) =>
    words.toLowerCase().includes(`al ${end}`),
  );
  return { until, withRepeats: WITH_REPEATS.test(words) };
}
