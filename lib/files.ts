import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
export const FILE_TOO_LARGE = `This file is over ${MAX_FILE_MEGABYTES} MB when unpacked, too large to import. Export one part or one movement.`;

const LONGEST_BLANK = 4096;
/** White space, byte-order marks, and the zeros that UTF-16 puts round a plain letter. */
const BLANK_BYTES = new Set([0x00, 0x09, 0x0a, 0x0d, 0x20, 0xbb, 0xbf, 0xef, 0xfe, 0xff]);

/** File systems allow 255 bytes. This leaves room for the prefix, the extension and a " (2)". */
const MAX_TITLE_BYTES = 200;
/** Refused by Windows and memory cards, or left unescaped in a file URI that Java then refuses. */
const RESERVED = /[<>:"/\\|?*[\]^]/g;
/** Control codes, marks that reverse the text, halves of surrogate pairs and non-characters. */
const UNPRINTABLE = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufffe\uffff]/gu;

/** The character that opens a text file in UTF-8 or UTF-16. Undefined if the file is blank. */
export function firstCharacter(bytes: Uint8Array): string | undefined {
  const first = bytes.subarray(0, LONGEST_BLANK).find((byte) => !BLANK_BYTES.has(byte));
  return first === undefined ? undefined : String.fromCharCode(first);
}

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
