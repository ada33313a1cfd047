import { useState, type ReactNode } from 'react';

import { BpmRow } from '@/components/tempo/BpmRow';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/Choice';
import { LinkRow } from '@/components/ui/LinkRow';
import { BEAT_UNITS } from '@/lib/model/pattern';
import { patternTempoLabel, PULSE_SYMBOLS } from '@/lib/text/labels';
import { dotted, groupsLabel } from '@/lib/text/playbackLabels';

import { LayersSheet } from './LayersSheet';
import { MetreSheet } from './MetreSheet';
import type { PatternProps } from './patternProps';
import { RampSheet } from './RampSheet';
import { TapTempo } from './TapTempo';

export function PatternOptions({ pattern, edit }: PatternProps): ReactNode {
  const [sheet, setSheet] = useState<'ramp' | 'metre' | 'layers'>();
  const { rampEnabled, pulse, layers = [] } = pattern;
  const sheetProps = { pattern, edit, onClose: () => setSheet(undefined) };
  const setBpm = (baseBpm: number): void => edit((draft) => ({ ...draft, baseBpm }));

  return (
    <>
      <Card>
        <BpmRow
          label="BPM"
          hint={rampEnabled ? 'Ramp is on' : pulse && patternTempoLabel(pattern)}
          value={pattern.baseBpm}
          onChange={setBpm}
        >
          <TapTempo onTempo={setBpm} />
        </BpmRow>
        <ChoiceRow
          label="Beat unit"
          options={BEAT_UNITS}
          value={pattern.beatUnit}
          onChange={(beatUnit) => edit((draft) => ({ ...draft, beatUnit }))}
        />
        <LinkRow
          label="Tempo ramp"
          value={rampEnabled ? patternTempoLabel(pattern) : 'Off'}
          onPress={() => setSheet('ramp')}
        />
        <LinkRow
          label="Metre and pulse"
          value={dotted(groupsLabel(pattern), pulse && PULSE_SYMBOLS[pulse]) || 'Plain'}
          onPress={() => setSheet('metre')}
        />
        <LinkRow
          label="Layers"
          value={
            layers.map(({ accents }) => `${accents.length}:${pattern.beats.length}`).join(', ') ||
            'None'
          }
          onPress={() => setSheet('layers')}
        />
      </Card>
      {sheet === 'ramp' && <RampSheet {...sheetProps} />}
      {sheet === 'metre' && <MetreSheet {...sheetProps} />}
      {sheet === 'layers' && <LayersSheet {...sheetProps} />}
    </>
  );
}
