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

const WAITING = { edit: 'Edit waiting for the next bar', skip: 'Skipping at the next bar' };

/** Nothing, while the music simply plays or rests. */
export function statusText({ status, waiting }: PlaybackState): string | undefined {
  return STATUS[status] ?? (waiting && WAITING[waiting]);
}

/** Nothing for a lone pattern, which has no steps to count. */
export function counterText({ place, program }: PlaybackState): string | undefined {
  return place && !isLonePattern(program) ? counterLabel(place.bar, program) : undefined;
}

export function aidsText({ practice, program }: PlaybackState): string {
  return aidsLabel(practice, program);
}
