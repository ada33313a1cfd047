import { ACCENTS, MARKS, newBeat, type Beat } from '@/lib/model/beat';
import { newLayer } from '@/lib/model/layer';
import type { Bundle } from '@/lib/model/library';
import type { Pattern } from '@/lib/model/pattern';
import type { Mint, RecordRef } from '@/lib/model/record';
import { newSequence } from '@/lib/model/sequence';
import { barAccents, barPatterns, barSteps } from '@/lib/notation/buildBar';

import type { BeatsBy, Preset, PresetBar } from './preset';

/** Makes ordinary records: a pattern where one grid holds the preset, and otherwise a sequence. */
export function buildPreset(preset: Preset, mint: Mint): { bundle: Bundle; ref: RecordRef } {
  const bars = preset.bars.map((bar) => ({ ...bar, grids: patternsOf(bar, preset, mint) }));
  const patterns = bars.flatMap(({ grids }) => grids);
  const [first, second] = patterns;
  if (first && !second) {
    return { bundle: { patterns, sequences: [] }, ref: { kind: 'pattern', id: first.id } };
  }
  const steps = bars.flatMap(({ grids, repeats = 1 }) => barSteps(grids, repeats, mint));
  const sequence = { ...newSequence(mint), name: preset.name, steps };
  return {
    bundle: { patterns, sequences: [sequence] },
    ref: { kind: 'sequence', id: sequence.id },
  };
}

function patternsOf(bar: PresetBar, { name, pace, bars }: Preset, mint: Mint): Pattern[] {
  const { parts, crossPulses } = bar;
  return barPatterns(
    {
      ...pace,
      name: bars.length > 1 ? `${name} (${parts.flat().join('+')})` : name,
      parts,
      beats: beatsOf(bar, mint),
      layers: crossPulses ? [newLayer(mint, crossPulses, 'wood')] : undefined,
    },
    mint,
  );
}

function beatsOf({ parts, accents, marks = {} }: PresetBar, mint: Mint): Beat[] {
  return barAccents(parts.flat()).map((byGroup, index) => {
    const accent = accents ? (kindOn(index + 1, ACCENTS, accents) ?? 'none') : byGroup;
    const mark = kindOn(index + 1, MARKS, marks);
    // A wave is unstressed, yet players find their place by it, so it has a sound of its own.
    return { ...newBeat(mint, accent), mark, sound: mark === 'wave' ? 'wood' : undefined };
  });
}

function kindOn<Kind extends string>(
  beat: number,
  kinds: readonly Kind[],
  beatsBy: BeatsBy<Kind>,
): Kind | undefined {
  return kinds.find((kind) => beatsBy[kind]?.includes(beat));
}
