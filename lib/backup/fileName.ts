import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** File systems allow 255 bytes. This leaves room for the prefix, the extension and a " (2)". */
const MAX_TITLE_BYTES = 200;
/** Refused by Windows and memory cards, or left unescaped in a file URI that Java then refuses. */
const RESERVED = /[<>:"/\\|?*[\]^]/g;
/** Controls, marks that reverse the text, and what is no character at all. */
const UNPRINTABLE = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufffe\uffff]/gu;

/** The prefix also keeps a title such as ".hidden" or "CON" from meaning something to the system. */
export function fileNameOf(title: string, extension: string): string {
  const safe = title.replace(/\s+/g, ' ').replace(UNPRINTABLE, '').replace(RESERVED, '-');
  let fitted = '';
  for (const character of splitGraphemes(safe.trim())) {
    // Apple's systems store names decomposed, which is the longer form.
    const stored = new TextEncoder().encode((fitted + character).normalize('NFD'));
    if (stored.length > MAX_TITLE_BYTES) break;
    fitted += character;
  }
  return `Aksak ${fitted.trimEnd() || 'file'}.${extension}`;
}
