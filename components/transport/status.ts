import { aidsLabel, counterLabel } from '@/lib/text/playbackLabels';
import { isLonePattern } from '@/lib/timing/program';
import type { PlaybackState } from '@/services/playback/playbackState';
import { isQuickClick } from '@/services/playback/quickClick';
import { INTERRUPTED } from '@/services/playback/systemEvents';

const STATUS = {
  idle: undefined,
  starting: 'Starting',
  countIn: 'Count-in',
  playing: undefined,
  paused: 'Paused',
};

const PENDING = {
  edit: 'Edit waiting for the next bar',
  skip: 'Skipping at the next bar',
  go: 'Going on after this pass',
};

/** Nothing, while the music simply plays or rests. */
export function statusText({ status, pending, interrupted }: PlaybackState): string | undefined {
  if (interrupted) return INTERRUPTED;
  return STATUS[status] ?? (pending && PENDING[pending]);
}

/** Nothing for a lone pattern, which has no steps to count. */
export function counterText({ position, program }: PlaybackState): string | undefined {
  return position && !isLonePattern(program) ? counterLabel(position) : undefined;
}

/** The quick click's speed is no aid, but simply its tempo. */
export function aidsText(state: PlaybackState): string {
  const { practice, program } = state;
  return aidsLabel(isQuickClick(state) ? { ...practice, speedPercent: 100 } : practice, program);
}
