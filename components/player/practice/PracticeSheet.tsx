import type { ReactNode } from 'react';

import { usePlayback, useServices, useSettings } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { CountInRow } from '@/components/tempo/CountInRow';
import { aidsText } from '@/components/transport/status';
import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { isLonePattern } from '@/lib/timing/program';

import { useShowsBall } from '../grid/Ball';
import { ClickOnFields, LayerSwitches } from './ClickOnFields';
import { RangeFields } from './RangeFields';
import { GapTrainerFields, SpeedTrainerFields } from './TrainerFields';

export function PracticeSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { practice, settings } = useServices();
  const hasBars = usePlayback(({ program }) => !isLonePattern(program));
  const anyAid = usePlayback((state) => aidsText(state) !== '');
  const countIn = useSettings(({ countInBars }) => countInBars);
  const showsBall = useShowsBall();

  return (
    <Sheet title="Practice" onClose={onClose}>
      <Text variant="caption">None of these changes the saved music.</Text>
      <ClickOnFields />
      <LayerSwitches />
      <CountInRow value={countIn} onChange={(countInBars) => settings.change({ countInBars })} />
      <Rule />
      {hasBars && <RangeFields />}
      <SpeedTrainerFields />
      <Rule />
      <GapTrainerFields />
      <Rule />
      <SwitchRow
        label="Ball"
        hint="Shows when the next beat will land"
        value={showsBall}
        onChange={(ball) => settings.change({ ball })}
      />
      <Button label="Play as written" disabled={!anyAid} onPress={practice.reset} />
    </Sheet>
  );
}
