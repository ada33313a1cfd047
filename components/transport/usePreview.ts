import { useEffect, useState } from 'react';

import { useServices } from '@/components/hooks/services';
import { isSequence, refTo, type Music } from '@/lib/model/library';
import type { RecordRef } from '@/lib/model/record';

/** Plays music that is not in the library, until another takes its place or the caller goes. */
export function usePreview(): (record: Music) => void {
  const { drafts, openMusic } = useServices();
  const [previewed, setPreviewed] = useState<RecordRef>();

  useEffect(() => previewed && (() => drafts.discard(previewed)), [drafts, previewed]);

  return (record) => {
    const subject = refTo(record);
    if (isSequence(record)) drafts.sequence.add(record);
    else drafts.pattern.add(record);
    setPreviewed((current) => (current?.id === subject.id ? current : subject));
    void openMusic.play(subject);
  };
}
