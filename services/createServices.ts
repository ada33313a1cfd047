import type { StoreApi } from 'zustand/vanilla';

import { createBackups, type Backups } from './backups';
import { createImportFile, type ImportFile } from './importFile';
import { createNotices, type Notices } from './notices';
import { createOutput } from './playback/output';
import { createPlayhead, type PlayheadState } from './playback/playhead';
import { createPracticeAids, type PracticeAids } from './playback/practiceAids';
import { createFlashAndHaptics, type Flash } from './playback/flashAndHaptics';
import { createOpenMusic, type OpenMusic } from './playback/openMusic';
import { createPrograms, type ProgramOf } from './playback/programs';
import { createQuickClick, type QuickClick } from './playback/quickClick';
import { keepAwakeWhileSounding, keepSessionCurrent, obeySystem } from './playback/systemEvents';
import { createTransport, type Transport } from './playback/transport';
import type { Device } from './ports';
import { createSharing, type Sharing } from './sharing';
import { createStoredDrafts } from './storage/storedDrafts';
import { createDraftKeeper, type DraftKeeper } from './stores/draftKeeper';
import { createDrafts, type Drafts } from './stores/drafts';
import { createLibraryStore, type LibraryStore } from './stores/libraryStore';
import { createSettingsStore, type SettingsStore } from './stores/settingsStore';

export interface Services extends Pick<Device, 'mint' | 'frames'> {
  readonly notices: Notices;
  readonly settings: SettingsStore;
  readonly library: LibraryStore;
  readonly drafts: Drafts;
  readonly draftKeeper: DraftKeeper;
  readonly programOf: ProgramOf;
  readonly backups: Backups;
  readonly importFile: ImportFile;
  readonly sharing: Sharing;
  readonly openMusic: OpenMusic;
  readonly transport: Transport;
  readonly practice: PracticeAids;
  readonly quickClick: QuickClick;
  readonly playhead: StoreApi<PlayheadState>;
  readonly flashes: StoreApi<Flash>;
  /** Reads what is stored. The library reports `loaded` last of all. */
  load(): Promise<void>;
}

/** The one place where the app is put together. */
export function createServices(device: Device): Services {
  const notices = createNotices();
  const storedDrafts = createStoredDrafts(device.storage);
  const { storage } = storedDrafts;
  const settings = createSettingsStore({ storage, notices });
  const base = { ...device, storage, notices, settings: settings.state };
  const library = createLibraryStore(base);
  const drafts = createDrafts({ library, notices });
  const draftKeeper = createDraftKeeper({ ...base, drafts, storedDrafts });
  const backups = createBackups({ ...base, library, drafts, settings });
  const transport = createTransport({ ...base, output: createOutput(base) });
  const programOf = createPrograms(drafts);
  const openMusic = createOpenMusic({ transport, drafts, programOf, notices });
  const { flashes, onBeat } = createFlashAndHaptics(base);
  const practice = createPracticeAids(transport);
  const playback = { ...base, transport, openMusic, practice };

  obeySystem(playback);
  keepSessionCurrent(playback);
  keepAwakeWhileSounding(playback);

  return {
    mint: device.mint,
    frames: device.frames,
    notices,
    settings,
    library,
    drafts,
    draftKeeper,
    programOf,
    backups,
    importFile: createImportFile({ ...base, backups }),
    sharing: createSharing(base),
    openMusic,
    transport,
    practice,
    quickClick: createQuickClick({ drafts, settings, transport, practice }),
    playhead: createPlayhead({ ...playback, onBeat }),
    flashes,
    async load() {
      await settings.load();
      await draftKeeper.load();
      await library.load();
      draftKeeper.start();
    },
  };
}
