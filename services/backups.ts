import { lightFormat } from 'date-fns/lightFormat';

import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  readBackup,
  writeBackup,
} from '@/lib/backup/backupFile';
import { byteLength } from '@/lib/backup/byteLength';
import { backupFileName } from '@/lib/backup/fileName';
import { importSummary } from '@/lib/backup/importSummary';
import type { Bundle } from '@/lib/model/library';
import { bundleOf } from '@/lib/model/libraryEdits';
import type { Mint, RecordRef } from '@/lib/model/record';
import { linkedPatternIds } from '@/lib/model/sequence';
import { failure, success, type Result } from '@/lib/result';

import type { Notices } from './notices';
import type { FileExchange } from './ports';
import type { LibraryStore } from './stores/libraryStore';

const NOT_EXPORTED = "Couldn't export. Try again";
const TOO_LARGE_TO_EXPORT = `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Export items one by one`;
const TOO_LARGE_TO_IMPORT = `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large for an Aksak backup.`;
const NOT_OPENED = "Couldn't open this file as UTF-8 text.";
const NOT_STORED = "Couldn't save the import. Storage may be full: make room and try again.";

export interface Backups {
  exportLibrary(): Promise<void>;
  /** A sequence takes its patterns along. */
  exportRecord(ref: RecordRef): Promise<void>;
  /** A summary of what was added, or why nothing was. Resolves to nothing if the user cancels. */
  importFile(onPicked?: () => void): Promise<Result<string> | undefined>;
}

interface Needs {
  readonly library: LibraryStore;
  readonly files: FileExchange;
  readonly mint: Mint;
  readonly notices: Notices;
}

export function createBackups({ library, files, mint, notices }: Needs): Backups {
  function report(message: string): void {
    notices.post({ message, tone: 'error' });
  }

  async function share(title: string, bundle: Bundle): Promise<void> {
    const text = writeBackup(bundle);
    // A file that could not be imported would only pass for a backup.
    if (byteLength(text) > MAX_BACKUP_BYTES) return report(TOO_LARGE_TO_EXPORT);
    await files.share(backupFileName(title), text).catch(() => report(NOT_EXPORTED));
  }

  async function pickBackup(onPicked?: () => void): Promise<Result<Bundle> | undefined> {
    const file = await files.pick();
    if (!file) return undefined;
    onPicked?.();
    if (file.bytes > MAX_BACKUP_BYTES) return failure(TOO_LARGE_TO_IMPORT);
    return readBackup(await file.text());
  }

  return {
    exportLibrary() {
      const today = lightFormat(mint.timestamp(), 'yyyy-MM-dd');
      return share(`library ${today}`, bundleOf(library.state.getState()));
    },

    async exportRecord({ kind, id }) {
      const { patterns, sequences } = library.state.getState();
      const pattern = kind === 'pattern' && patterns.get(id);
      if (pattern) return share(pattern.name, { patterns: [pattern], sequences: [] });
      const sequence = kind === 'sequence' && sequences.get(id);
      if (!sequence) return report(NOT_EXPORTED);
      const used = [...linkedPatternIds(sequence.sections)].flatMap(
        (linked) => patterns.get(linked) ?? [],
      );
      return share(sequence.name, { patterns: used, sequences: [sequence] });
    },

    async importFile(onPicked) {
      const backup = await pickBackup(onPicked).catch(() => failure(NOT_OPENED));
      if (!backup?.ok) return backup;
      return library.merge(backup.value).then(
        (plan) => success(importSummary(plan)),
        () => failure(NOT_STORED),
      );
    },
  };
}
