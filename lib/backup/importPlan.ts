import { stringify } from 'safe-stable-stringify';

import { cached } from '@/lib/cached';
import { mapEach } from '@/lib/lists';
import { storedForm, type Bundle, type Library, type Music } from '@/lib/model/library';
import { refTo } from '@/lib/model/libraryEdits';
import { nameApart, namesOf, suffixedName } from '@/lib/model/name';
import { isSameRecord, type Mint, type RecordRef } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';
import { isLink, type BarPart } from '@/lib/model/step';

const SUFFIX = 'imported';
const HIGHEST_NUMBER = 9999;

export interface Arrival {
  /** As it is to be written. */
  readonly record: Music;
  readonly nameInFile: string;
  /** It takes the place of a damaged record. */
  readonly repairs: boolean;
}

export interface ImportPlan {
  readonly arrivals: readonly Arrival[];
  /** How many of the file's records the library already holds. */
  readonly skipped: number;
}

/** What a file adds to a library. Planning it again once all or some was written adds only the rest. */
export function planImport(
  file: Bundle,
  library: Library,
  unreadable: readonly (RecordRef & { readonly cause: string })[],
  mint: Mint,
): ImportPlan {
  const arrivals: Arrival[] = [];

  /** Gives, for each id in the file, the id that its music has in the library. */
  function place(records: readonly Music[], held: ReadonlyMap<string, Music>): Map<string, string> {
    const findTwin = twinFinder([...held.values()]);
    const freeName = nameFinder([...held.values()], records);
    const ids = new Map<string, string>();
    for (const record of records) {
      const blocker = unreadable.find((other) => isSameRecord(refTo(record), other));
      const repairs = blocker?.cause === 'damaged';
      const twin = repairs ? undefined : findTwin(record);
      const keepsId = repairs || !(blocker || held.has(record.id));
      const id = twin?.id ?? (keepsId ? record.id : mint.id());
      ids.set(record.id, id);
      if (twin) continue;
      const name = repairs ? record.name : freeName(record.name);
      arrivals.push({ record: { ...record, id, name }, nameInFile: record.name, repairs });
    }
    return ids;
  }

  const patternIds = place(file.patterns, library.patterns);
  const sequences = file.sequences.map((sequence) => relinked(sequence, patternIds));
  place(sequences, library.sequences);
  return { arrivals, skipped: file.patterns.length + sequences.length - arrivals.length };
}

/** A twin has the same music, under the same name or the one that an earlier import gave it. */
function twinFinder(held: readonly Music[]): (record: Music) => Music | undefined {
  const namesakes = new Map<string, Music[]>();
  // In the order of their ids, so that the order of loading does not choose among equals.
  for (const record of [...held].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const stem = stemOf(record);
    namesakes.set(stem, [...(namesakes.get(stem) ?? []), record]);
  }
  return (record) => {
    const twins = (namesakes.get(stemOf(record)) ?? [])
      .filter(({ name }) => name === record.name || name.includes(SUFFIX))
      .filter((namesake) => musicOf(namesake) === musicOf(record));
    return twins.find(({ id }) => id === record.id) ?? twins[0];
  };
}

/** The same for a name and for all that imports make of it, even by shortening it. */
function stemOf({ name }: Music): string {
  return suffixedName(name, SUFFIX, HIGHEST_NUMBER);
}

const musicOf = cached((record: Music) => {
  const music = { ...storedForm(record), name: '', createdAt: '', updatedAt: '' };
  return stringify(music, (key, value: unknown) => (key === 'id' ? undefined : value));
});

/** Gives a name that the library holds a suffix, so that neither it nor the file has that name. */
function nameFinder(held: readonly Music[], inFile: readonly Music[]): (name: string) => string {
  const [heldNames, taken] = [namesOf(held), namesOf([...held, ...inFile])];
  return (name) => {
    const free = heldNames.has(name) ? nameApart(name, SUFFIX, taken) : name;
    taken.add(free);
    return free;
  };
}

function relinked(sequence: Sequence, patternIds: ReadonlyMap<string, string>): Sequence {
  const relink = (part: BarPart): BarPart =>
    isLink(part) ? { patternId: patternIds.get(part.patternId) ?? part.patternId } : part;
  const sections = sequence.sections.map((section) => ({
    ...section,
    steps: section.steps.map((step) => ({ ...step, bar: mapEach(step.bar, relink) })),
  }));
  return { ...sequence, sections };
}
