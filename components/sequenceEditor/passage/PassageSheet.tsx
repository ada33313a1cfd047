import type { ReactNode } from 'react';

import { Sheet } from '@/components/shell/Sheet';

import { PassageForm, type PassageProps } from './PassageForm';

interface Props extends PassageProps {
  readonly onClose: () => void;
}

export function PassageSheet({ onClose, ...form }: Props): ReactNode {
  return (
    <Sheet title="Type a passage" height={520} onClose={onClose}>
      <PassageForm {...form} />
    </Sheet>
  );
}
