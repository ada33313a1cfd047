import { useShallow } from 'zustand/react/shallow';

import { useDrafts } from '@/components/hooks/services';
import type { Sequence } from '@/lib/model/sequence';
import { EMPTY_PROGRAM, sequenceProgram, type Program } from '@/lib/timing/program';

/** The sequence as it would play from the top, with the unsaved edits to its patterns. */
export function useProgram(sequence: Sequence | undefined): Program {
  const used = [...new Set(sequence?.steps.map(({ patternId }) => patternId))];
  const patterns = useDrafts(
    useShallow((drafts) => new Map(used.map((id) => [id, drafts.pattern.find(id)]))),
  );
  return sequence ? sequenceProgram(sequence, (id) => patterns.get(id)) : EMPTY_PROGRAM;
}
