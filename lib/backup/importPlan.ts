import { stringify } from 'safe-stable-stringify';

import { cached } from '@/lib/cached';
import { mapSteps } from '@/lib/editing/steps';
import { mapEach } from '@/lib/lists';
import {
  isSequence,
  refTo,
  storedForm,
  type Bundle,
  type Library,
  type Music,
} from '@/lib/model/library';
import { nameApart, namesOf, suffixedName } from '@/lib/model/name';
import { isSameRecord, type Mint, type RecordRef } from '@/lib/model/record';
import { linkedPatternIds, type Sequence } from '@/lib/model/sequence';
import { isLink, type BarPart } from '@/lib/model/step';
import type { Work } from '@/lib/work';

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

/** Works out what a file adds to a library. After an import that was cut short, that is the rest. */
export function* planImport(
  file: Bundle,
  library: Library,
  unreadable: readonly (RecordRef & { readonly cause: string })[],
  mint: Mint,
): Work<ImportPlan> {
  const total = file.patterns.length + file.sequences.length;
  const arrivals: Arrival[] = [];
  let skipped = 0;
  /** The patterns whose id in the library is not their id in the file. */
  const newIds = new Map<string, string>();

  function* place(records: readonly Music[], held: ReadonlyMap<string, Music>): Work<void> {
    const findTwin = twinFinder([...held.values()]);
    const freeName = nameFinder([...held.values()], records);
    for (const inFile of records) {
      yield (arrivals.length + skipped) / total;
      const record = isSequence(inFile) ? relinked(inFile, newIds) : inFile;
      const blocker = unreadable.find((other) => isSameRecord(refTo(record), other));
      const repairs = blocker?.cause === 'damaged';
      const twin = repairs ? undefined : findTwin(record);
      const keepsId = repairs || !(blocker || held.has(record.id));
      const id = twin?.id ?? (keepsId ? record.id : mint.id());
      if (id !== record.id && !isSequence(record)) newIds.set(record.id, id);
      if (twin) {
        skipped++;
      } else {
        const name = repairs ? record.name : freeName(record.name);
        arrivals.push({ record: { ...record, id, name }, nameInFile: record.name, repairs });
      }
    }
  }

  yield* place(file.patterns, library.patterns);
  yield* place(file.sequences, library.sequences);
  return { arrivals, skipped };
}

/** A twin has the same music, under the same name or the one that an earlier import gave it. */
function twinFinder(held: readonly Music[]): (record: Music) => Music | undefined {
  const byName = new Map<string, Music[]>();
  // In the order of their ids, so that the order of loading does not choose among equals.
  for (const record of [...held].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const name = record.name.includes(SUFFIX) ? anyImportOf(record.name) : record.name;
    byName.set(name, [...(byName.get(name) ?? []), record]);
  }
  return (record) => {
    const twins = [record.name, anyImportOf(record.name)]
      .flatMap((name) => byName.get(name) ?? [])
      .filter((namesake) => musicOf(namesake) === musicOf(record));
    return twins.find(({ id }) => id === record.id) ?? twins[0];
  };
}

/** One text for "Reel", "Reel imported" and "Reel imported 2", even if a suffix shortened the name. */
function anyImportOf(name: string): string {
  return suffixedName(name, SUFFIX, HIGHEST_NUMBER);
}

const musicOf = cached((record: Music) => {
  const music = { ...storedForm(record), name: '', createdAt: '', updatedAt: '' };
  return stringify(music, (key, value: unknown) => (key === 'id' ? undefined : value));
});

/** A name that the library holds gets a suffix, which sets it apart from the file's names too. */
function nameFinder(held: readonly Music[], inFile: readonly Music[]): (name: string) => string {
  const [heldNames, taken] = [namesOf(held), namesOf([...held, ...inFile])];
  return (name) => {
    const free = heldNames.has(name) ? nameApart(name, SUFFIX, taken) : name;
    taken.add(free);
    return free;
  };
}

function relinked(sequence: Sequence, newIds: ReadonlyMap<string, string>): Sequence {
  if (![...linkedPatternIds(sequence.sections)].some((id) => newIds.has(id))) return sequence;
  const relink = (part: BarPart): BarPart =>
    isLink(part) ? { patternId: newIds.get(part.patternId) ?? part.patternId } : part;
  const sections = mapSteps(sequence.sections, (step) => ({
    ...step,
    bar: mapEach(step.bar, relink),
  }));
  return { ...sequence, sections };
}
