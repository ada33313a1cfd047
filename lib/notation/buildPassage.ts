import { updateAt } from '@/lib/lists';
import { newBeat } from '@/lib/model/beat';
import { LINEAR } from '@/lib/model/tempo';
import { MAX_NAME_LENGTH } from '@/lib/model/limits';
import type { Pattern } from '@/lib/model/pattern';
import type { Mint } from '@/lib/model/record';
import type { Step } from '@/lib/model/sequence';
import { sum } from '@/lib/numbers';

import { barAccents, barPatterns, barSteps, partName } from './buildBar';
import { metreText, type Metre } from './metre';
import type { Passage, PassageBar } from './passage';
import { splitBar } from './splitBar';
import type { TempoMark } from './tempoMark';

interface BuildOptions {
  readonly mint: Mint;
  /** The tempo of the bars before the first mark. */
  readonly defaultBpm: number;
}

/** The bars from one tempo mark to the next. */
interface Span {
  readonly mark?: TempoMark;
  readonly bars: PassageBar[];
}

/** Bars of one metre and pulse share their patterns at any tempo, since the steps carry that. */
export function buildPassage(
  passage: Passage,
  { mint, defaultBpm }: BuildOptions,
): { patterns: Pattern[]; steps: Step[] } {
  const made = new Map<string, Pattern[]>();

  function patternsFor(bar: PassageBar, baseBpm: number): Pattern[] {
    const key = `${metreText(bar.metre)} ${bar.pulse}`;
    const patterns = made.get(key) ?? newPatterns(bar, baseBpm, mint);
    made.set(key, patterns);
    return patterns;
  }

  function stepsOf({ mark, bars }: Span): Step[] {
    const baseBpm = mark?.startBpm ?? defaultBpm;
    const steps = bars.flatMap((bar) => barSteps(patternsFor(bar, baseBpm), bar.repeats, mint));
    const tempo = mark && { ...mark, ...LINEAR, spanSteps: steps.length };
    return updateAt(steps, 0, (first) => ({ ...first, tempo }));
  }

  const steps = spansOf(passage).flatMap(stepsOf);
  return { patterns: [...made.values()].flat(), steps };
}

/** A ramp without a start gets the tempo reached, as a shared pattern's own may be another. */
function spansOf({ bars }: Passage): Span[] {
  const spans: Span[] = [];
  for (const bar of bars) {
    const open = spans.at(-1);
    if (open && !bar.mark) {
      open.bars.push(bar);
    } else {
      const startBpm = bar.mark?.startBpm ?? open?.mark?.endBpm ?? open?.mark?.startBpm;
      spans.push({ mark: bar.mark && { ...bar.mark, startBpm }, bars: [bar] });
    }
  }
  return spans;
}

function newPatterns({ metre, pulse }: PassageBar, baseBpm: number, mint: Mint): Pattern[] {
  const parts = splitBar(metre.groups);
  const beats = barAccents(metre.groups).map((accent) => newBeat(mint, accent));
  const name = nameOf(metre, parts.length);
  return barPatterns({ name, beatUnit: metre.unit, baseBpm, pulse, beats, parts }, mint);
}

/** The metre as written, or its plain time signature where the groups would not fit in a name. */
function nameOf(metre: Metre, partCount: number): string {
  const fits = partName(metreText(metre), partCount, partCount).length <= MAX_NAME_LENGTH;
  return metreText(fits ? metre : { ...metre, groups: [sum(metre.groups)] });
}
