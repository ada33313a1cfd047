// expo-file-system and expo-sharing, as their Swift and Kotlin sources behave.

export const disk = {
  /** The pieces of each file, by its URI. */
  files: new Map(),
  /** The URIs that reached the share sheet. */
  shared: [],
  openHandles: 0,
  room: Infinity,
  reset: () =>
    Object.assign(disk, { files: new Map(), shared: [], openHandles: 0, room: Infinity }),
};

export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(folder, name) {
    this.uri = `${folder}/${name}`;
  }

  create({ overwrite } = {}) {
    if (disk.files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    disk.files.set(this.uri, []);
  }

  open() {
    const pieces = disk.files.get(this.uri);
    if (!pieces) throw new Error('The file does not exist');
    let isOpen = true;
    disk.openHandles++;
    return {
      /** Takes only the view's own bytes, and keeps what fitted when the disk fills. */
      writeBytesSync(bytes) {
        if (!isOpen) throw new Error('The handle is closed');
        if (bytes[Symbol.toStringTag] !== 'Uint8Array') throw new Error('Not a Uint8Array');
        pieces.push(bytes.slice(0, disk.room));
        disk.room -= pieces.at(-1).length;
        if (pieces.at(-1).length < bytes.length) throw new Error('No space left on device');
      },
      close() {
        if (isOpen) disk.openHandles--;
        isOpen = false;
      },
    };
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('The path does not exist');
  }
}

export async function shareAsync(uri) {
  if (!disk.files.has(uri)) throw new Error('The file cannot be read');
  disk.shared.push(uri);
}
