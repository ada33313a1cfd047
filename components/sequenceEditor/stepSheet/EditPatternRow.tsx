import type { ReactNode } from 'react';

import { openStepPattern } from '@/components/shell/navigation';
import { LinkRow } from '@/components/ui/LinkRow';
import { patternName, type Pattern } from '@/lib/model/pattern';

interface Props {
  readonly pattern: Pattern;
  readonly onClose: () => void;
}

export function EditPatternRow({ pattern, onClose }: Props): ReactNode {
  function open(): void {
    onClose();
    openStepPattern(pattern.id);
  }

  return <LinkRow label="Edit pattern" value={patternName(pattern)} onPress={open} />;
}
