import { useServices } from '@/components/hooks/services';
import { newPattern } from '@/lib/model/pattern';
import type { RecordKind, RecordRef } from '@/lib/model/record';
import { newSequence } from '@/lib/model/sequence';

/** Begins a draft, which stays out of the library until it is saved. */
export function useNewRecord(): (kind: RecordKind) => RecordRef {
  const { drafts, mint, settings } = useServices();

  return (kind) => {
    if (kind === 'pattern') {
      const pattern = newPattern(mint, settings.state.getState().defaultBpm);
      drafts.pattern.add(pattern);
      return { kind, id: pattern.id };
    }
    const sequence = newSequence(mint);
    drafts.sequence.add(sequence);
    return { kind, id: sequence.id };
  };
}
