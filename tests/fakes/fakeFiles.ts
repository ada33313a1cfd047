/** A share sheet that keeps what it is given, and a picker that is cancelled unless offered a file. */
export function fakeFiles() {
  const offered = [];

  const files = {
    /** `{ fileName, text }` for each file shared. */
    shared: [],
    /** While true, sharing and reading a picked file fail. */
    failing: false,

    async share(fileName, text) {
      if (files.failing) throw new Error('The file cannot be shared');
      files.shared.push({ fileName, text });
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
