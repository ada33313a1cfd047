import type { StoreApi } from 'zustand/vanilla';

import { FILE_TOO_LARGE, firstCharacter, MAX_FILE_BYTES } from '@/lib/files';
import type { Mint } from '@/lib/model/record';
import type { Settings } from '@/lib/model/settings';
import type * as Scores from '@/lib/score/preview';

import type { Backups, ImportedBackup } from './backups';
import { inSlices, type OnProgress } from './jobs';
import type { FileExchange, PickedFile } from './ports';

const EMPTY = 'This file is empty.';
const NOT_READ = "Couldn't read this file. Save it on this device, and try again.";

type FileKind = 'score' | 'backup';

export type ImportStage =
  | {
      readonly is: 'reading';
      readonly kind: FileKind;
      readonly fileName: string;
      readonly progress: number;
    }
  | { readonly is: 'preview'; readonly preview: Scores.Preview }
  | { readonly is: 'backupStored'; readonly imported: ImportedBackup }
  | { readonly is: 'refused'; readonly problem: string };

type Report = (stage: ImportStage) => void;

/**
 * Lets the musician pick a file. A backup is stored, and a score is read as far as its preview.
 * Nothing is reported if they pick none, or once `signal` is aborted.
 */
export type ImportFile = (report: Report, signal: AbortSignal) => Promise<void>;

interface Needs {
  readonly files: FileExchange;
  readonly backups: Backups;
  readonly settings: StoreApi<Settings>;
  readonly mint: Mint;
}

export function createImportFile({ files, backups, settings, mint }: Needs): ImportFile {
  async function read(file: PickedFile, report: Report, signal: AbortSignal): Promise<void> {
    if (file.size > MAX_FILE_BYTES) return report(refusal(FILE_TOO_LARGE));
    const bytes = await file.bytes();
    const opening = firstCharacter(bytes);
    if (opening === undefined) return report(refusal(EMPTY));

    const reading =
      (kind: FileKind): OnProgress =>
      (progress) =>
        report({ is: 'reading', kind, fileName: file.name, progress });

    if (opening === '{') {
      const backup = await backups.importBackup(bytes, reading('backup'), signal);
      if (!backup) return;
      return report(
        backup.ok ? { is: 'backupStored', imported: backup.value } : refusal(backup.problem),
      );
    }

    const options = { fileName: file.name, defaultBpm: settings.getState().defaultBpm, mint };
    const preview = await inSlices(scores().previewScore(bytes, options), reading('score'), signal);
    if (preview)
      report(preview.ok ? { is: 'preview', preview: preview.value } : refusal(preview.problem));
  }

  return async (listener, signal) => {
    const report: Report = (stage) => {
      if (!signal.aborted) listener(stage);
    };
    try {
      const file = await files.pick();
      if (file) await read(file, report, signal);
    } catch {
      report(refusal(NOT_READ));
    }
  };
}

function refusal(problem: string): ImportStage {
  return { is: 'refused', problem };
}

/** Evaluated at the first import. With `import()` a browser would have to fetch it then. */
function scores(): typeof Scores {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/lib/score/preview');
}
