import { useState, type ReactNode } from 'react';

import { BeatForm } from '@/components/gridControls/BeatForm';
import type { BeatProps } from '@/components/gridControls/gridProps';
import { TupletForm } from '@/components/gridControls/TupletForm';
import { Sheet } from '@/components/shell/Sheet';

interface Props extends BeatProps {
  readonly onIndex: (index: number) => void;
  readonly onClose: () => void;
}

export function BeatSheet({ onClose, ...beat }: Props): ReactNode {
  const [atTuplet, setAtTuplet] = useState(false);
  return atTuplet ? (
    <Sheet title="Tuplet" onBack={() => setAtTuplet(false)} onClose={onClose}>
      <TupletForm {...beat} />
    </Sheet>
  ) : (
    <Sheet title={`Beat ${beat.index + 1}`} onClose={onClose}>
      <BeatForm {...beat} onTuplet={() => setAtTuplet(true)} />
    </Sheet>
  );
}
