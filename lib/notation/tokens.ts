import { compact, plainText } from './spelling';
import { VOCABULARY, type TokenKind } from './vocabulary';

export interface Token {
  readonly kind: Exclude<TokenKind, 'filler'>;
  /** In compact spelling. */
  readonly text: string;
  /** Where it stands in the passage as typed. */
  readonly start: number;
  readonly end: number;
}

/** The capitals to make small. The bar in "C 120 bpm" keeps its own, as "c 120" means "circa". */
const CAPITAL = /(?!\bC \d(?<![=>] ?C \d))[A-Z]/g;

/** It is lazy, so reading can stop at the first mistake. */
export function* tokensOf(typed: string): Generator<Token> {
  const { text: plain, origins } = plainText(typed);
  const text = plain.replace(CAPITAL, (letter) => letter.toLowerCase());
  const originOf = (index: number): number => origins[index] ?? typed.length;
  let index = 0;
  while (index < text.length) {
    const [kind, next] = matchAt(text, index);
    if (kind !== 'filler') {
      const written = compact(text.slice(index, next));
      yield { kind, text: written, start: originOf(index), end: originOf(next) };
    }
    index = next;
  }
}

function matchAt(text: string, index: number): [kind: TokenKind, end: number] {
  for (const [kind, pattern] of VOCABULARY) {
    pattern.lastIndex = index;
    if (pattern.test(text)) return [kind, pattern.lastIndex];
  }
  return ['unknown', text.length];
}
