import { lightFormat } from 'date-fns/lightFormat';

import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  readBackup,
  writeBackup,
  type Backup,
} from '@/lib/backup/backupFile';
import { exportWarning, importSummary } from '@/lib/backup/summaries';
import { isEqual } from '@/lib/equality';
import { fileNameOf } from '@/lib/files';
import { bundled, bundleOf, isSequence, withTidyName } from '@/lib/model/library';
import { unreadableName } from '@/lib/model/readRecord';
import type { Mint, RecordRef } from '@/lib/model/record';
import { linkedPatternIds } from '@/lib/model/sequence';
import type { Settings } from '@/lib/model/settings';
import { failure, success, type Result } from '@/lib/result';
import { counted } from '@/lib/text/labels';

import { inSlices, type OnProgress } from './jobs';
import type { Notices } from './notices';
import type { FileExchange } from './ports';
import type { Drafts } from './stores/drafts';
import type { LibraryStore } from './stores/libraryStore';
import type { SettingsStore } from './stores/settingsStore';

const TOPIC = 'export';
const NOT_EXPORTED = "Couldn't export. Try again";
const NOT_READ = "Couldn't read your library, so nothing was exported. Restart the app";
const TOO_LARGE_TO_EXPORT = `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Export items one by one`;
const TOO_LARGE_TO_IMPORT = `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large for an Aksak backup.`;
const NOT_STORED = "Couldn't save the import. Storage may be full: make room and try again.";
const NOT_CANCELLED = 'It was too late to cancel. The backup is imported';
/** The part of an import's time that goes into reading the file. */
const READING_SHARE = 0.7;

export interface ImportedBackup {
  readonly summary: string;
  /** The backup's settings, to be offered, if they differ from those in use. */
  readonly settings?: Settings;
}

/** After an export, a notice names whatever could not be read. */
export interface Backups {
  /** All that is saved, with the settings. */
  exportLibrary(onProgress?: OnProgress): Promise<void>;
  /** The record as it stands in its editor, if one is open. A sequence takes its patterns along. */
  exportRecord(ref: RecordRef): Promise<void>;
  /** A failure has changed nothing. Neither has a cancelled import, which resolves to nothing. */
  importBackup(
    bytes: Uint8Array,
    onProgress: OnProgress,
    signal: AbortSignal,
  ): Promise<Result<ImportedBackup> | undefined>;
}

interface Needs {
  readonly library: LibraryStore;
  readonly drafts: Drafts;
  readonly settings: SettingsStore;
  readonly files: FileExchange;
  readonly mint: Mint;
  readonly notices: Notices;
}

export function createBackups({ library, drafts, settings, files, mint, notices }: Needs): Backups {
  function report(message: string | undefined): void {
    if (message) notices.post({ message, tone: 'error', topic: TOPIC });
    else notices.withdraw(TOPIC);
  }

  async function share(
    title: string,
    backup: Backup,
    leftOut: readonly string[],
    onProgress?: OnProgress,
  ): Promise<void> {
    const bytes = new TextEncoder().encode(await inSlices(writeBackup(backup), onProgress));
    // Import would refuse a larger file, so it would be no backup.
    if (bytes.length > MAX_BACKUP_BYTES) return report(TOO_LARGE_TO_EXPORT);
    try {
      await files.share(fileNameOf(title, 'json'), 'application/json', async (append) => {
        append(bytes);
        return true;
      });
      report(exportWarning(leftOut));
    } catch {
      report(NOT_EXPORTED);
    }
  }

  return {
    async exportLibrary(onProgress) {
      await library.readAgain();
      const { unreadable, ...saved } = library.state.getState();
      if (unreadable === 'all') return report(NOT_READ);
      const backup = { ...bundleOf(saved), settings: await settings.forBackup() };
      const leftOut = unreadable.map(({ kind, text }) => unreadableName(kind, text));
      if (!backup.settings) leftOut.push('your settings');
      const title = `library ${lightFormat(mint.timestamp(), 'yyyy-MM-dd')}`;
      await share(title, backup, leftOut, onProgress);
    },

    async exportRecord({ kind, id }) {
      await library.readAgain();
      const found = drafts[kind].find(id);
      if (!found) return report(NOT_EXPORTED);
      const linked = isSequence(found) ? [...linkedPatternIds(found.sections)] : [];
      const patterns = linked.flatMap((patternId) => drafts.pattern.find(patternId) ?? []);
      const missing = linked.length - patterns.length;
      const leftOut = missing > 0 ? [counted(missing, 'pattern')] : [];
      const record = withTidyName(found);
      await share(record.name, bundled([...patterns, record]), leftOut);
    },

    async importBackup(bytes, onProgress, signal) {
      if (bytes.length > MAX_BACKUP_BYTES) return failure(TOO_LARGE_TO_IMPORT);
      const onRead: OnProgress = (done) => onProgress(READING_SHARE * done);
      const onMerged: OnProgress = (done) => onProgress(READING_SHARE + (1 - READING_SHARE) * done);

      const reading = readBackup(new TextDecoder().decode(bytes), drafts.pattern.find);
      const backup = await inSlices(reading, onRead, signal);
      if (!backup?.ok) return backup;
      const { leftOut, settings: brought } = backup.value;
      const offered = isEqual(brought, settings.state.getState()) ? undefined : brought;
      try {
        const plan = await library.merge(backup.value, onMerged, signal);
        if (plan && signal.aborted) notices.post({ message: NOT_CANCELLED, tone: 'info' });
        return plan && success({ summary: importSummary(plan, leftOut), settings: offered });
      } catch {
        return failure(NOT_STORED);
      }
    },
  };
}
