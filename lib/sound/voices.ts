import type { AudibleAccent, Sound } from '@/lib/model/beat';

/** The count-in has a timbre of its own, so it is never taken for the music. */
export type Timbre = Sound | 'countIn';

/** A timbre at its own pitch, or raised for a strong accent. */
export type Voice = Timbre | `${Timbre}Strong`;

export const ACCENT_GAIN: Readonly<Record<AudibleAccent, number>> = {
  strong: 1,
  normal: 0.6,
  none: 0.3,
};

/** An unaccented note between the beats, which must not hide an unaccented beat. */
export const SUBDIVISION_GAIN = 0.15;

export function voiceOf(timbre: Timbre, accent: AudibleAccent): Voice {
  return accent === 'strong' ? `${timbre}Strong` : timbre;
}
