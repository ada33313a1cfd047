import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/services/ports';

export function createFileExchange(): FileExchange {
  let lastDownload: string | undefined;

  return {
    async share(fileName, type, write) {
      // The browser keeps each piece outside the page's memory, on disk if need be.
      const pieces: Blob[] = [];
      if (!(await write((bytes) => pieces.push(new Blob([bytes]))))) return;
      const file = new Blob(pieces, { type });
      // A blob that found no room says so only when it is read.
      await file.slice(-1).arrayBuffer();

      // Nothing tells when a download has been read, so each is released by the next.
      if (lastDownload) URL.revokeObjectURL(lastDownload);
      lastDownload = URL.createObjectURL(file);
      const link = document.createElement('a');
      link.href = lastDownload;
      link.download = fileName;
      link.click();
    },

    async pick() {
      // With `base64` the picker would read the whole file before its size could be checked.
      const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
      const { file, uri } = assets?.[0] ?? {};
      if (uri) URL.revokeObjectURL(uri);
      if (!file) return undefined;
      const { name, size } = file;
      return { name, size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
