import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useMemo } from 'react';

import { useLibrary } from '@/components/hooks/services';
import type { Grid } from '@/lib/model/grid';
import { EMPTY_LIBRARY, isSequence, refTo, type Library, type Music } from '@/lib/model/library';
import { patternName, type Pattern } from '@/lib/model/pattern';
import { beatPulse } from '@/lib/model/pulse';
import type { RecordRef } from '@/lib/model/record';
import { sequenceName, type Sequence } from '@/lib/model/sequence';
import { counted, joinedByDots, patternTempoLabel, tempoLabel } from '@/lib/text/labels';
import { sequenceProgram } from '@/lib/timing/program';
import { openingTempo, type Bars } from '@/lib/timing/tempo';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
/** A longer name needs the whole title, so its size goes to the line below. */
const SHORT_NAME = 24;

/** What the Library says of a record. */
export interface Entry {
  readonly subject: RecordRef;
  readonly name: string;
  readonly title: string;
  readonly detail: string;
  /** The first grid that is heard. Without one there is nothing to play. */
  readonly pictured: Grid | undefined;
}

export function useEntry(record: Music): Entry {
  // Only a sequence's row has to change when some pattern is saved.
  const patterns = useLibrary((library) => (isSequence(record) ? library : EMPTY_LIBRARY).patterns);
  return useMemo(
    () => (isSequence(record) ? sequenceEntry(record, patterns) : patternEntry(record)),
    [record, patterns],
  );
}

function patternEntry(pattern: Pattern): Entry {
  const size = counted(pattern.beats.length, 'beat');
  return {
    subject: refTo(pattern),
    ...wording(patternName(pattern), size, patternTempoLabel(pattern)),
    pictured: pattern,
  };
}

function sequenceEntry(sequence: Sequence, patterns: Library['patterns']): Entry {
  const { steps, barCount } = sequenceProgram(sequence, (id) => patterns.get(id));
  const [first] = steps.items;
  const tempo = barCount === 0 ? 'Empty sequence' : first && startingTempoLabel(first);
  return {
    subject: refTo(sequence),
    ...wording(sequenceName(sequence), counted(barCount, 'bar'), tempo),
    pictured: first?.grids[0],
  };
}

function startingTempoLabel(bars: Bars): string {
  const { bpm, pulse } = openingTempo(bars);
  return tempoLabel(bpm, bpm, pulse === beatPulse(bars.grids[0].beatUnit) ? undefined : pulse);
}

function wording(
  name: string,
  size: string,
  tempo: string = '',
): Omit<Entry, 'subject' | 'pictured'> {
  // An Arabic or Hebrew name is isolated, or it would turn "10 beats" into "beats 10".
  const shown = RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;
  return name.length > SHORT_NAME
    ? { name, title: shown, detail: joinedByDots(size, tempo) }
    : { name, title: joinedByDots(shown, size), detail: tempo };
}

/** Its spaces do not break, so a narrow row wraps before it and not within the date. */
export function editedLabel(date: string, today: number): string {
  const day = ['today', 'yesterday'][differenceInCalendarDays(today, date)];
  const label = `Edited ${day ?? format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy')}`;
  return label.replaceAll(' ', '\u00a0');
}
