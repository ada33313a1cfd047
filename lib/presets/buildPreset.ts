import { isNonEmpty } from '@/lib/lists';
import { ACCENTS, KRIYAS, plainBeat, type Beat } from '@/lib/model/beat';
import { accentsOfGroups, type Grid } from '@/lib/model/grid';
import { newLayer } from '@/lib/model/layer';
import type { Bundle } from '@/lib/model/library';
import { newPattern } from '@/lib/model/pattern';
import { beatPulse } from '@/lib/model/pulse';
import type { Mint, RecordRef } from '@/lib/model/record';
import { newSection, newSequence } from '@/lib/model/sequence';
import { newStep } from '@/lib/model/step';
import { STEP_START } from '@/lib/model/tempo';
import { sum } from '@/lib/numbers';

import type { BeatsBy, Preset, PresetBar } from './preset';

/** Makes one ordinary record: a pattern where a grid holds the preset, and otherwise a sequence. */
export function buildPreset(preset: Preset, mint: Mint): { bundle: Bundle; ref: RecordRef } {
  const { name, pace } = preset;
  const [first, second] = gridsOfPreset(preset);
  if (!second) {
    const pattern = { ...newPattern(mint, pace.baseBpm), ...first, ...pace, name };
    return {
      bundle: { patterns: [pattern], sequences: [] },
      ref: { kind: 'pattern', id: pattern.id },
    };
  }
  const mark = {
    at: STEP_START,
    start: pace.baseBpm,
    pulse: pace.pulse ?? beatPulse(pace.beatUnit),
  };
  const steps = preset.bars.flatMap((bar, index) => {
    const grids = gridsOfBar(bar, pace.beatUnit);
    const tempo = index === 0 ? [mark] : undefined;
    return isNonEmpty(grids) ? { ...newStep(mint, grids), repeats: bar.repeats ?? 1, tempo } : [];
  });
  const sequence = { ...newSequence(mint), name, sections: [newSection(mint, steps)] };
  return {
    bundle: { patterns: [], sequences: [sequence] },
    ref: { kind: 'sequence', id: sequence.id },
  };
}

export function gridsOfPreset({ bars, pace }: Preset): Grid[] {
  return bars.flatMap((bar) => gridsOfBar(bar, pace.beatUnit));
}

function gridsOfBar(bar: PresetBar, beatUnit: number): Grid[] {
  const beats = beatsOf(bar);
  const layers = bar.crossPulses ? [newLayer(bar.crossPulses, 'wood')] : undefined;
  return bar.parts.map((groups) => ({
    beatUnit,
    groups,
    beats: beats.splice(0, sum(groups)),
    layers,
  }));
}

function beatsOf({ parts, accents, kriyas = {} }: PresetBar): Beat[] {
  return accentsOfGroups(parts.flat()).map((byGroup, index) => {
    const accent = accents ? (kindOn(index + 1, ACCENTS, accents) ?? 'none') : byGroup;
    const kriya = kindOn(index + 1, KRIYAS, kriyas);
    // A wave is unstressed, yet players find their place by it, so it has a sound of its own.
    return { ...plainBeat(accent), kriya, sound: kriya === 'wave' ? 'wood' : undefined };
  });
}

function kindOn<Kind extends string>(
  beat: number,
  kinds: readonly Kind[],
  beatsBy: BeatsBy<Kind>,
): Kind | undefined {
  return kinds.find((kind) => beatsBy[kind]?.includes(beat));
}
