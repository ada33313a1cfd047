import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { aidsText } from '@/components/transport/status';
import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import { isLonePattern } from '@/lib/timing/program';

import { PassageFields } from './PassageFields';
import { GapTrainerFields, SpeedTrainerFields } from './TrainerFields';

export function PracticeSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { practice } = useServices();
  const hasBars = usePlayback(
    ({ program }) => program.steps.items.length > 0 && !isLonePattern(program),
  );
  const anyAid = usePlayback((state) => aidsText(state) !== '');

  return (
    <Sheet title="Practice" onClose={onClose}>
      <Text variant="caption">These change what you hear, and never what is saved.</Text>
      {hasBars && <PassageFields />}
      {hasBars && <Rule />}
      <SpeedTrainerFields />
      <Rule />
      <GapTrainerFields />
      <Button label="Play as written" disabled={!anyAid} onPress={practice.reset} />
    </Sheet>
  );
}
