/** A share sheet that keeps what it is given, and a picker that is cancelled unless offered a file. */
export function fakeFiles() {
  const offered = [];

  const files = {
    /** `{ fileName, bytes, text }` for each file shared. */
    shared: [],
    /** While true, sharing and reading a picked file fail. */
    failing: false,

    async share(fileName, _mimeType, write) {
      if (files.failing) throw new Error('The file cannot be shared');
      const pieces = [];
      if (!(await write((piece) => pieces.push(piece.slice())))) return;
      const bytes = Buffer.concat(pieces);
      files.shared.push({
        fileName,
        bytes,
        get text() {
          return bytes.toString();
        },
      });
    },
    pick: async () => offered.shift(),

    /** The user will pick a file with this text, or these bytes. */
    offer(content, { name = 'Picked file', size } = {}) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      offered.push({
        name,
        size: size ?? bytes.length,
        async bytes() {
          if (files.failing) throw new Error('The file cannot be read');
          return bytes;
        },
      });
    },
  };
  return files;
}
