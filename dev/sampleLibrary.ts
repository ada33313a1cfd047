import { withAccent, withSubdivisions } from '@/lib/model/beat';
import type { Bundle } from '@/lib/model/library';
import { newPattern, type Pattern } from '@/lib/model/pattern';
import { withBeat, withMetre } from '@/lib/model/gridEdits';
import type { Mint } from '@/lib/model/record';
import { newSequence, newStep, type Step } from '@/lib/model/sequence';

export function sampleLibrary(mint: Mint): Bundle {
  function bar(name: string, groups: number[], fields: Partial<Pattern>): Pattern {
    return withMetre(
      { ...newPattern(mint, 120), name, ...fields },
      { groups, unit: fields.beatUnit ?? 4 },
    );
  }

  function step({ id }: Pattern, repeats: number): Step {
    return { ...newStep(mint, id), repeats };
  }

  let seven = bar('Seven', [2, 2, 3], { beatUnit: 8, baseBpm: 210 });
  seven = withBeat(seven, 0, (beat) => withSubdivisions(beat, 3));
  seven = withBeat(seven, 2, (beat) => withSubdivisions(beat, 2));
  seven = withBeat(seven, 3, (beat) => withAccent(beat, 'muted'));
  const kopanitsa = bar('Kopanitsa', [2, 2, 3, 2, 2], {
    beatUnit: 16,
    rampEnabled: true,
    rampStartBpm: 240,
    rampEndBpm: 320,
    curveType: 'easeIn',
  });
  const paidushko = bar('Paidushko', [2, 3], { beatUnit: 16, baseBpm: 300 });
  const daichovo = bar('Daichovo', [2, 2, 2, 3], { beatUnit: 16, baseBpm: 340 });
  const ending = bar('Ending', [4], { rampEnabled: true, rampEndBpm: 60, curveType: 'sCurve' });
  const steps = [
    step(seven, 2),
    step(kopanitsa, 4),
    step(paidushko, 8),
    step(daichovo, 4),
    step(ending, 1),
  ];

  return {
    patterns: [seven, kopanitsa, paidushko, daichovo, ending],
    sequences: [{ ...newSequence(mint), name: 'Wedding set', steps }],
  };
}
