import type { ReactNode } from 'react';

import { LibraryTab } from '@/components/library/LibraryTab';

export default function PatternsRoute(): ReactNode {
  return <LibraryTab kind="pattern" />;
}
