import type { ReactNode } from 'react';

import { LibraryTab } from '@/components/library/LibraryTab';

export default function SequencesRoute(): ReactNode {
  return <LibraryTab kind="sequence" />;
}
