import type { ReactNode } from 'react';

import { Sheet } from '@/components/shell/Sheet';
import { BpmRow } from '@/components/tempo/BpmRow';
import { CurveFields } from '@/components/tempo/CurveFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { withRampEnabled, type Pattern } from '@/lib/model/pattern';
import { patternRamp } from '@/lib/timing/tempo';

import type { PatternSheetProps } from './PatternOptions';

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
        <CurveFields
          ramp={patternRamp(pattern)}
          milestones={beats.map((_, index) => ({
            label: `Beat ${index + 1}`,
            progress: index / beats.length,
          }))}
          onCurve={change}
        >
          <BpmRow
            label="Start BPM"
            pulse={pattern.pulse}
            value={pattern.rampStartBpm}
            onChange={(rampStartBpm) => change({ rampStartBpm })}
          />
          <BpmRow
            label="End BPM"
            pulse={pattern.pulse}
            value={pattern.rampEndBpm}
            onChange={(rampEndBpm) => change({ rampEndBpm })}
          />
        </CurveFields>
      ) : (
        <Text variant="caption">
          Speeds up or slows down within this bar, and starts again at each repeat. For a change
          over several bars, open Tempo on a step of a sequence.
        </Text>
      )}
    </Sheet>
  );
}
