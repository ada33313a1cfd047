import { aidsLabel, counterLabel } from '@/lib/text/playbackLabels';
import { isLonePattern } from '@/lib/timing/program';
import type { PlaybackState } from '@/services/playback/playbackState';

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
export function statusText({ status, pending }: PlaybackState): string | undefined {
  return STATUS[status] ?? (pending && PENDING[pending]);
}

/** Nothing for a lone pattern, which has no steps to count. */
export function counterText({ position, program }: PlaybackState): string | undefined {
  return position && !isLonePattern(program) ? counterLabel(position) : undefined;
}

export function aidsText({ practice, program }: PlaybackState): string {
  return aidsLabel(practice, program);
}
