import { joinedByDots } from '@/lib/text/labels';
import { repeatLabel, stepSignature, stepTempoLabel } from '@/lib/text/playbackLabels';
import type { PlayableStep } from '@/lib/timing/stepTempo';
import type { PlaybackState } from '@/services/playback/playbackState';

const DOING = { playing: 'Playing', paused: 'Paused', countIn: 'Count-in' };

export function isCurrent(stepId: string, { status, place }: PlaybackState): boolean {
  return status !== 'idle' && place?.bar.cursor.step.id === stepId;
}

/**
 * The line under a step's name. The playing and next steps take their tempo from the sound, which
 * after a reorder can differ from a run from the top.
 */
export function stepDetail(
  step: PlayableStep | undefined,
  nameNote: boolean,
  { status, place, next }: PlaybackState,
): string {
  if (!step) return 'Kept, and skipped in play';
  const tempo = (played: PlayableStep): string => unbroken(stepTempoLabel(played, nameNote));
  const underWay = status !== 'idle' && status !== 'starting';
  if (underWay && place?.bar.cursor.step.id === step.id) {
    const { bar } = place;
    return joinedByDots(DOING[status], repeatLabel(bar), tempo(bar.cursor.step));
  }
  const due = underWay && next?.cursor.step.id === step.id ? next.cursor.step : undefined;
  return joinedByDots(due && 'Next', stepSignature(step), tempo(due ?? step));
}

function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
