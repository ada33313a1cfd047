import { nameApart, namesOf, type Named } from './name';
import { newRecord, type LibraryRecord, type Mint } from './record';

/** Named apart from `others`. The copy of a sequence links the same patterns as the original. */
export function copyOf<Item extends LibraryRecord>(
  saved: Item,
  others: Iterable<Named>,
  mint: Mint,
): Item {
  return { ...saved, ...newRecord(mint, nameApart(saved.name, 'copy', namesOf(others))) };
}
