/** A phone parses this much XML in about a hundredth of a second. */
const PIECE_BYTES = 65_536;

/** Part of a file, and how far through the file it ends. */
export interface Piece {
  readonly bytes: Uint8Array;
  readonly progress: number;
}

export function* piecesOf(bytes: Uint8Array, size: number = PIECE_BYTES): Generator<Piece> {
  for (let start = 0; start < bytes.length; start += size) {
    const end = Math.min(start + size, bytes.length);
    yield { bytes: bytes.subarray(start, end), progress: end / bytes.length };
  }
}
