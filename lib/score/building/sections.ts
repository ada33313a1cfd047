import { cached } from '@/lib/cached';
import { isEqual } from '@/lib/equality';
import type { NonEmpty } from '@/lib/lists';
import type { Grid } from '@/lib/model/grid';
import { MAX_STEPS, REPEATS } from '@/lib/model/limits';
import { tidyName } from '@/lib/model/name';
import type { Mint } from '@/lib/model/record';
import { newSection, TOO_MANY_STEPS, type Section } from '@/lib/model/sequence';
import { newStep, playsOn, type Step } from '@/lib/model/step';
import type { TempoMark } from '@/lib/model/tempo';
import { Refusal } from '@/lib/score/refusal';
import type { ScoreBar } from '@/lib/score/score';

import type { FormSection } from './form';
import { gridsOfBar } from './grids';
import { isSameTempo, marksOfBar } from './marks';
import type { TimedBar } from './timedBars';

export function buildSections(
  bars: readonly TimedBar[],
  form: readonly FormSection[],
  mint: Mint,
): Section[] {
  const gridsOf = sharedGrids();
  /** What the sequence so far would give the next bar. */
  let inForce: TempoMark | undefined;
  let nextNumber = 1;
  let stepCount = 0;

  /** What a bar must state, because it would not follow from the bars above it. */
  function statedBy(bar: TimedBar): Partial<Step> {
    const marks = marksOfBar(bar, gridsOf(bar));
    const tempo = marks.filter((mark, index) => index > 0 || !isSameTempo(mark, inForce));
    const label = tidyName(bar.label ?? '', '');
    const barNumber = bar.number === nextNumber ? undefined : bar.number;
    inForce = marks.at(-1);
    if (bar.number !== undefined) nextNumber = bar.number + 1;
    return {
      ...(tempo.length > 0 && { tempo }),
      ...(label && { label }),
      ...(barNumber !== undefined && { barNumber }),
      ...(bar.number === undefined && { pickup: true }),
    };
  }

  function stepsOf(section: FormSection): Step[] {
    const steps: Step[] = [];
    let beforeEnding = inForce;
    section.bars.forEach(({ index, onPasses }, at) => {
      const bar = bars[index];
      if (!bar) return;
      const stated = statedBy(bar);
      const last = steps.at(-1);
      const isAlike =
        last?.bar === gridsOf(bar) && isEqual(last.onPasses, onPasses) && !last.pickup;
      if (isAlike && last.repeats < REPEATS.max && Object.keys(stated).length === 0) {
        steps[steps.length - 1] = { ...last, repeats: last.repeats + 1 };
      } else {
        if (++stepCount > MAX_STEPS) throw new Refusal(TOO_MANY_STEPS);
        steps.push({ ...newStep(mint, gridsOf(bar)), ...stated, ...(onPasses && { onPasses }) });
      }
      // A mark in an ending that leads back stops with that ending.
      if (playsOn({ onPasses }, section.plays)) beforeEnding = inForce;
      else if (!isEqual(onPasses, section.bars[at + 1]?.onPasses)) inForce = beforeEnding;
    });
    return steps;
  }

  return form.map((section) => ({
    ...newSection(mint, stepsOf(section)),
    ...(section.name && { name: section.name }),
    plays: section.plays,
  }));
}

/** Equal bars get the very same grids. */
function sharedGrids(): (bar: ScoreBar) => NonEmpty<Grid> {
  const known = new Map<string, NonEmpty<Grid>>();
  return cached(({ signature, length, upbeat, fermatas, number }: ScoreBar) => {
    const shape = { signature, length, upbeat, fermatas };
    const key = JSON.stringify(shape);
    const grids = known.get(key) ?? gridsOfBar(shape);
    if (!grids) throw new Refusal(`Bar ${number ?? 0} is too long to count.`);
    known.set(key, grids);
    return grids;
  });
}
