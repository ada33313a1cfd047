import { withAccent, withSubdivisions } from '@/lib/model/beat';
import { plainGrid } from '@/lib/model/grid';
import type { Bundle } from '@/lib/model/library';
import { newPattern, type Pattern } from '@/lib/model/pattern';
import { withBeat, withMetre } from '@/lib/model/gridEdits';
import type { Mint } from '@/lib/model/record';
import { newSection, newSequence, type Section } from '@/lib/model/sequence';
import { newLinkStep, newStep, type Step } from '@/lib/model/step';
import { LINEAR, STEP_START } from '@/lib/model/tempo';

export function sampleLibrary(mint: Mint): Bundle {
  function pattern(name: string, groups: number[], fields: Partial<Pattern>): Pattern {
    return withMetre(
      { ...newPattern(mint, 120), name, ...fields },
      { groups, unit: fields.beatUnit ?? 4 },
    );
  }

  function link({ id }: Pattern, repeats: number): Step {
    return { ...newLinkStep(mint, id), repeats };
  }

  function bar(groups: number[], unit: number, fields: Partial<Step> = {}): Step {
    return { ...newStep(mint, [plainGrid(groups, unit)]), ...fields };
  }

  function section(name: string, plays: Section['plays'], steps: Step[]): Section {
    return { ...newSection(mint, steps), name, plays };
  }

  let seven = pattern('Seven', [2, 2, 3], { beatUnit: 8, baseBpm: 210 });
  seven = withBeat(seven, 0, (beat) => withSubdivisions(beat, 3));
  seven = withBeat(seven, 2, (beat) => withSubdivisions(beat, 2));
  seven = withBeat(seven, 3, (beat) => withAccent(beat, 'muted'));
  const kopanitsa = pattern('Kopanitsa', [2, 2, 3, 2, 2], {
    beatUnit: 16,
    rampEnabled: true,
    rampStartBpm: 240,
    rampEndBpm: 320,
    curveType: 'easeIn',
  });
  const paidushko = pattern('Paidushko', [2, 3], { beatUnit: 16, baseBpm: 300 });
  const daichovo = pattern('Daichovo', [2, 2, 2, 3], { beatUnit: 16, baseBpm: 340 });
  const sections = [
    section('Intro', 'cue', [
      bar([2, 2, 3], 8, { repeats: 2, tempo: [{ at: STEP_START, start: 210, pulse: '1/8' }] }),
    ]),
    section('Verse', 4, [
      bar([2, 2, 3], 8, { repeats: 3, label: 'A' }),
      bar([4], 4),
      bar([2, 3], 8, { onPasses: [1, 2, 3] }),
    ]),
    section('Dances', 1, [
      link(seven, 2),
      link(kopanitsa, 4),
      link(paidushko, 8),
      link(daichovo, 4),
    ]),
    section('Ending', 1, [
      bar([4], 4, {
        repeats: 4,
        tempo: [{ at: STEP_START, start: 120, pulse: '1/4', ramp: { ...LINEAR, toBpm: 60 } }],
      }),
    ]),
  ];

  return {
    patterns: [seven, kopanitsa, paidushko, daichovo],
    sequences: [{ ...newSequence(mint), name: 'Wedding set', sections }],
  };
}
