import type { ReactNode } from 'react';

import { layersLabel } from '@/components/gridControls/LayersForm';
import { BpmRow } from '@/components/tempo/BpmRow';
import { TapTempo } from '@/components/tempo/TapTempo';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { startBpm, withStartBpm, type Pattern } from '@/lib/model/pattern';
import { feelLabel, groupingLabel } from '@/lib/text/gridLabels';
import { joinedByDots, patternTempoLabel } from '@/lib/text/labels';
import { pulseSymbol } from '@/lib/text/symbols';

/** Any other unit is typed as part of the metre. */
const BEAT_UNITS = [2, 4, 8, 16];

export type OptionSheet = 'ramp' | 'metre' | 'layers';

/** What the options and their sheets are given. */
export interface PatternProps {
  readonly pattern: Pattern;
  readonly edit: (change: (pattern: Pattern) => Pattern) => void;
}

export interface PatternSheetProps extends PatternProps {
  readonly onClose: () => void;
}

interface Props extends PatternProps {
  readonly onOpen: (sheet: OptionSheet) => void;
}

export function PatternOptions({ pattern, edit, onOpen }: Props): ReactNode {
  const { rampEnabled, pulse, beatUnit } = pattern;
  const setBpm = (bpm: number): void => edit((draft) => withStartBpm(draft, bpm));

  return (
    <Card>
      <BpmRow
        label="BPM"
        hint={rampEnabled ? 'Ramp start' : undefined}
        pulse={pulse}
        value={startBpm(pattern)}
        onChange={setBpm}
      >
        <TapTempo onTempo={setBpm} />
      </BpmRow>
      <Row
        label="Beat unit"
        hint={BEAT_UNITS.includes(beatUnit) ? undefined : `Typed: ${beatUnit}`}
      >
        <Choice
          label="Beat unit"
          options={BEAT_UNITS}
          value={beatUnit}
          onChange={(unit) => edit((draft) => ({ ...draft, beatUnit: unit }))}
        />
      </Row>
      <LinkRow
        label="Tempo ramp"
        value={rampEnabled ? patternTempoLabel(pattern) : 'Off'}
        onPress={() => onOpen('ramp')}
      />
      <LinkRow
        label="Metre and pulse"
        value={
          joinedByDots(
            feelLabel(pattern) ?? groupingLabel([pattern]),
            pulse && pulseSymbol(pulse),
          ) || 'Plain'
        }
        onPress={() => onOpen('metre')}
      />
      <LinkRow label="Layers" value={layersLabel(pattern)} onPress={() => onOpen('layers')} />
    </Card>
  );
}
