import type { Mint } from '@/lib/model/record';
import type { Section } from '@/lib/model/sequence';

import type { Passage } from './passage';

/** The sections of a passage, with ids that a sequence can keep. */
export function buildPassage({ sections }: Passage, mint: Mint): Section[] {
  return sections.map((section) => ({
    ...section,
    id: mint.id(),
    steps: section.steps.map((step) => ({ ...step, id: mint.id() })),
  }));
}
