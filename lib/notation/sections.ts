import { cached } from '@/lib/cached';
import type { Mint } from '@/lib/model/record';
import type { Section } from '@/lib/model/sequence';
import { beatsIn, type Step } from '@/lib/model/step';
import type { TempoMark } from '@/lib/model/tempo';
import { counted } from '@/lib/text/labels';

import { barsIn, itemsIn, itemsOnPass, type Item, type Repeat } from './form';
import { metreGrids } from './metre';
import { Mistake } from './mistake';
import { STEP_LIMIT, type TypedBar } from './rows';

interface Layout {
  readonly sections: readonly Section[];
  /** For each bar, the id of the step at which it first plays. */
  readonly firstSteps: ReadonlyMap<TypedBar, string>;
  /** False if a repeat has only its last pass, because its opening tempo was not known. */
  readonly complete: boolean;
}

interface Options {
  readonly mint: Mint;
  /** How many more steps the sequence can take. */
  readonly room: number;
  /** A mark that states the tempo at which a bar first plays, if that is known. */
  readonly stated: (bar: TypedBar) => TempoMark | undefined;
}

/** A few digits can ask for millions of beats, which no sequence could store. */
const MOST_BEATS = 100_000;
const BEAT_LIMIT = `does not fit; a passage holds up to ${counted(MOST_BEATS, 'beat')}`;

const gridsOfBar = cached(({ metres }: TypedBar) => metreGrids(metres));

/** Sections have one level, so of a repeat within a repeat, one or the other is written out. */
export function layOut(items: readonly Item[], { mint, room, stated }: Options): Layout {
  refuseExcess(items, room);
  const sections: Section[] = [];
  const firstSteps = new Map<TypedBar, string>();
  let complete = true;
  /** The steps of the section that the next bar joins. */
  let open: Step[] | undefined;
  /** Takes the place of the next bar's own mark, where that bar opens a later pass. */
  let reopening: { readonly mark?: TempoMark } | undefined;

  function startSection({ name }: TypedBar, plays: Section['plays']): Step[] {
    const steps: Step[] = [];
    sections.push({ id: mint.id(), name: name?.value, plays, steps });
    return steps;
  }

  function addAsSections(item: Item): void {
    if (item.kind === 'bar') {
      if (!open || item.name) open = startSection(item, 1);
      open.push(stepFor(item));
      return;
    }
    if (holdsSections(item)) {
      writeOut(item, (pass) => {
        open = undefined;
        pass.forEach(addAsSections);
      });
    } else {
      const steps = startSection(barsIn(item)[0], item.plays);
      addAsSteps(item.body, steps);
      for (const ending of item.endings) addAsSteps(ending.items, steps, ending.passes);
    }
    open = undefined;
  }

  function addAsSteps(within: readonly Item[], steps: Step[], onPasses?: Step['onPasses']): void {
    for (const item of within) {
      if (item.kind === 'bar') steps.push({ ...stepFor(item), onPasses });
      else writeOut(item, (pass) => addAsSteps(pass, steps, onPasses));
    }
  }

  /** If the tempo changes within the repeat, each later pass states the tempo that it opens at. */
  function writeOut(repeat: Repeat, addPass: (pass: Item[]) => void): void {
    const plays = Number(repeat.plays);
    const [first, ...later] = barsIn(repeat);
    const changesTempo = later.some(({ tempo }) => tempo);
    const mark = changesTempo ? stated(first) : undefined;
    if (changesTempo && !mark) {
      complete = false;
      return addPass(itemsOnPass(repeat, plays));
    }
    for (let pass = 1; pass <= plays; pass++) {
      if (pass > 1) reopening = { mark };
      addPass(itemsOnPass(repeat, pass));
    }
  }

  /** Only a bar's first playing has its label and number. */
  function stepFor(bar: TypedBar): Step {
    const again = firstSteps.has(bar);
    const own = bar.tempo && {
      ...bar.tempo.value,
      start: bar.tempo.relation ?? bar.tempo.value.start,
    };
    // On a later pass, "a tempo" could look back to another ramp than it did at first.
    const { mark } = reopening ?? {
      mark: (again && own?.start === 'aTempo' && stated(bar)) || own,
    };
    reopening = undefined;
    const step: Step = {
      id: mint.id(),
      bar: gridsOfBar(bar),
      repeats: bar.repeats ?? 1,
      tempo: mark && [mark],
      pickup: bar.pickup?.value,
    };
    if (again) return step;
    firstSteps.set(bar, step.id);
    return { ...step, label: bar.label?.value, barNumber: bar.barNumber?.value };
  }

  items.forEach(addAsSections);
  return { sections, firstSteps, complete };
}

/** A name or a cue within a repeat needs a section of its own, so the repeat cannot be one. */
const holdsSections = cached((repeat: Repeat): boolean => {
  const hasName = barsIn(repeat).some(({ name }, index) => name && index > 0);
  const hasCue = itemsIn(repeat).some(
    (item) => item.kind === 'repeat' && (item.plays === 'cue' || holdsSections(item)),
  );
  if (repeat.plays === 'cue' && (hasName || hasCue)) {
    throw new Mistake(repeat.source, 'waits for a cue, so it must be one section; close it sooner');
  }
  return hasName || hasCue;
});

/** Measures what the passage would come to, without writing anything out. */
function refuseExcess(items: readonly Item[], room: number): void {
  let [steps, beats] = [0, 0];

  function measure(item: Item, copies: number, outermost: Item, inSection: boolean): void {
    if (item.kind === 'bar') {
      steps += copies;
      if (steps > room) throw new Mistake(outermost.source, STEP_LIMIT);
      beats += copies * beatsIn(gridsOfBar(item));
      if (beats > MOST_BEATS) throw new Mistake(outermost.source, BEAT_LIMIT);
      return;
    }
    const isSection = !holdsSections(item) && !inSection;
    const measureAll = (within: readonly Item[], passes: number): void =>
      within.forEach((one) =>
        measure(one, isSection ? copies : copies * passes, outermost, inSection || isSection),
      );
    measureAll(item.body, Number(item.plays));
    for (const ending of item.endings) measureAll(ending.items, ending.passes.length);
  }

  for (const item of items) measure(item, 1, item, false);
}
