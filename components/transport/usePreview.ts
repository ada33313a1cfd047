import { useEffect, useState } from 'react';

import { useServices } from '@/components/hooks/services';
import type { Bundle } from '@/lib/model/library';
import type { RecordRef } from '@/lib/model/record';

/** Plays music that is not in the library, until another takes its place or the caller goes. */
export function usePreview(): (bundle: Bundle, subject: RecordRef) => void {
  const { drafts, openMusic } = useServices();
  const [previewed, setPreviewed] = useState<RecordRef>();

  useEffect(() => previewed && (() => drafts.discard(previewed)), [drafts, previewed]);

  return (bundle, subject) => {
    drafts.add(bundle, subject);
    setPreviewed((current) => (current?.id === subject.id ? current : subject));
    void openMusic.play(subject);
  };
}
