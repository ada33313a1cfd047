import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/shell/Sheet';

import { FormWithReading, useReading, type PassageProps } from './PassageForm';

interface Props extends PassageProps {
  readonly onClose: () => void;
}

export function PassageSheet({ onClose, ...props }: Props): ReactNode {
  const reading = useReading(props);
  // Closing on a mistake would look as if the bars had been added.
  const done = reading.problem ? (): void => Keyboard.dismiss() : reading.add;
  return (
    <Sheet title="Type a passage" height={520} onDone={done} onClose={onClose}>
      <FormWithReading {...props} {...reading} />
    </Sheet>
  );
}
