const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
export const FILE_TOO_LARGE = `This file is over ${MAX_FILE_MEGABYTES} MB when unpacked, too large to import. Export one part or one movement.`;

const LONGEST_BLANK = 4096;
/** White space, byte-order marks, and the zeros that UTF-16 puts round a plain letter. */
const BLANK_BYTES = new Set([0x00, 0x09, 0x0a, 0x0d, 0x20, 0xbb, 0xbf, 0xef, 0xfe, 0xff]);

/** The character that opens a text file in UTF-8 or UTF-16. Undefined if the file is blank. */
export function firstCharacter(bytes: Uint8Array): string | undefined {
  const first = bytes.subarray(0, LONGEST_BLANK).find((byte) => !BLANK_BYTES.has(byte));
  return first === undefined ? undefined : String.fromCharCode(first);
}
