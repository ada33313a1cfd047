import { useEffect, useState } from 'react';

import { useServices } from '@/components/hooks/services';
import type { Pattern } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';

/** Plays music that is not in the library, until another takes its place or the caller goes. */
export function usePreview(): (record: Pattern | Sequence) => void {
  const { drafts, openMusic } = useServices();
  const [previewed, setPreviewed] = useState<RecordRef>();

  useEffect(() => previewed && (() => drafts.discard(previewed)), [drafts, previewed]);

  return (record) => {
    const subject: RecordRef = { kind: 'beats' in record ? 'pattern' : 'sequence', id: record.id };
    if ('beats' in record) drafts.pattern.add(record);
    else drafts.sequence.add(record);
    setPreviewed((current) => (current?.id === subject.id ? current : subject));
    void openMusic.play(subject);
  };
}
