import type { ReactNode } from 'react';

import { Sheet } from '@/components/shell/Sheet';
import { RampFields } from '@/components/tempo/RampFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { withRampEnabled, type Pattern } from '@/lib/model/pattern';
import { patternRamp } from '@/lib/timing/tempo';

import type { PatternSheetProps } from './patternProps';

export function RampSheet({ pattern, edit, onClose }: PatternSheetProps): ReactNode {
  const { beats, rampEnabled } = pattern;
  const change = (fields: Partial<Pattern>): void => edit((draft) => ({ ...draft, ...fields }));

  return (
    <Sheet title="Tempo ramp" onClose={onClose}>
      <SwitchRow
        label="Tempo change across grid"
        value={rampEnabled}
        onChange={(enabled) => edit((draft) => withRampEnabled(draft, enabled))}
      />
      {rampEnabled ? (
        <RampFields
          ramp={patternRamp(pattern)}
          pulse={pattern.pulse}
          milestones={beats.map((_, index) => ({
            label: `Beat ${index + 1}`,
            progress: index / beats.length,
          }))}
          onStart={(rampStartBpm) => change({ rampStartBpm })}
          onEnd={(rampEndBpm) => change({ rampEndBpm })}
          onCurve={change}
        />
      ) : (
        <Text variant="caption">
          Speeds up or slows down within this bar, and starts again at each repeat. For a change
          over several bars, give a step of a sequence its own tempo.
        </Text>
      )}
    </Sheet>
  );
}
