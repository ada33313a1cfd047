import type { Mint } from '@/lib/model/record';
import { newSection, type Section } from '@/lib/model/sequence';
import { newStep } from '@/lib/model/step';
import { LINEAR, STEP_START } from '@/lib/model/tempo';

import type { Passage } from './passage';
import { barGrids } from './splitBar';

export function buildPassage({ bars }: Passage, mint: Mint): Section[] {
  const steps = bars.map(({ metre, repeats, mark, pulse }) => {
    const ramp = mark?.endBpm === undefined ? undefined : { ...LINEAR, toBpm: mark.endBpm };
    const tempo = mark && [{ at: STEP_START, start: mark.startBpm, pulse, ramp }];
    return { ...newStep(mint, barGrids(metre.groups, metre.unit)), repeats, tempo };
  });
  return [newSection(mint, steps)];
}
