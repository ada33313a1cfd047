import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/services/ports';

export function createFileExchange(): FileExchange {
  return {
    async share(fileName, _mimeType, write) {
      // Left for the system to clear: the receiving app may read it after the sheet has closed.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      let isWhole = false;
      try {
        const handle = file.open();
        isWhole = await write((bytes) => handle.writeBytesSync(bytes)).finally(() =>
          handle.close(),
        );
      } finally {
        if (!isWhole) file.delete();
      }
      // No MIME type is given, since iOS would then add an extension of its own choice.
      if (isWhole) await shareAsync(file.uri);
    },

    async pick() {
      // Any type, since mail and chat programs rename files and guess at their types.
      const { assets } = await getDocumentAsync({ type: '*/*' });
      const picked = assets?.[0];
      if (!picked) return undefined;
      const file = new File(picked.uri);
      return { name: picked.name, size: file.size, bytes: () => file.bytes() };
    },
  };
}
