import { times } from '@/lib/lists';
import { plainBeat } from '@/lib/model/beat';
import { newPattern, type Pattern } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';
import type { Settings } from '@/lib/model/settings';
import type { Drafts } from '@/services/stores/drafts';
import type { SettingsStore } from '@/services/stores/settingsStore';

import type { PlaybackState } from './playbackState';
import type { PracticeAids } from './practiceAids';
import type { Transport } from './transport';

export const QUICK_CLICK: RecordRef = { kind: 'pattern', id: 'quick-click' };

/** A pattern that is always there and never saved. Only its tempo is kept, in the settings. */
export interface QuickClick {
  setTempo(bpm: number): void;
}

interface Dependencies {
  readonly drafts: Drafts;
  readonly settings: SettingsStore;
  readonly transport: Transport;
  readonly practice: PracticeAids;
}

export function quickClickTempo({ quickClickBpm, defaultBpm }: Settings): number {
  return quickClickBpm ?? defaultBpm;
}

export function isQuickClick({ position }: PlaybackState): boolean {
  return position?.stepId === QUICK_CLICK.id;
}

export function createQuickClick(dependencies: Dependencies): QuickClick {
  const { drafts, settings, transport, practice } = dependencies;
  const playback = transport.state.getState;
  let written = 0;

  /** An edit would wait for the bar line, so under way the practice speed makes up the difference. */
  function keepTempo(): void {
    const tempo = quickClickTempo(settings.state.getState());
    const isOpen = isQuickClick(playback());
    if (written !== tempo && (!isOpen || playback().status === 'idle')) {
      written = tempo;
      drafts.pattern.add(evenClick(tempo));
    }
    const speedPercent = 100 * (tempo / written);
    if (isOpen && playback().practice.speedPercent !== speedPercent) {
      practice.change({ speedPercent });
    }
  }

  keepTempo();
  settings.state.subscribe(keepTempo);
  transport.state.subscribe(keepTempo);

  return {
    setTempo(quickClickBpm) {
      if (isQuickClick(playback()) && playback().practice.speedTrainer) {
        practice.trainSpeed(undefined);
      }
      settings.change({ quickClickBpm });
    },
  };
}

/** No beat is stressed, so it suits any metre. */
function evenClick(tempo: number): Pattern {
  const mint = { id: () => QUICK_CLICK.id, timestamp: () => new Date(0).toISOString() };
  const beats = times(4, () => plainBeat('normal'));
  return { ...newPattern(mint, tempo), name: 'Quick click', beats };
}
