import { useState, type ReactNode } from 'react';

import { useIsPlaying, useServices } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceRow, ChoiceTable } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { refTo, type Music } from '@/lib/model/library';
import { buildPreset, type Preset } from '@/lib/presets/preset';
import {
  ADI,
  COUNT_OF,
  FAMILIES,
  JATIS,
  KALAIS,
  suladiPreset,
  type Jati,
  type SuladiTala,
} from '@/lib/presets/tala';

interface Props {
  readonly adding: boolean;
  readonly onPreview: (record: Music) => void;
  readonly onAdd: (preset: Preset) => void;
  readonly onClose: () => void;
}

export function TalaSheet({ adding, onPreview, onAdd, onClose }: Props): ReactNode {
  const { mint } = useServices();
  const [tala, setTala] = useState(ADI);
  const preset = suladiPreset(tala);
  const [record, setRecord] = useState(() => buildPreset(preset, mint));
  const playing = useIsPlaying(refTo(record));

  function choose(choice: Partial<SuladiTala>): void {
    const chosen = { ...tala, ...choice };
    const built = buildPreset(suladiPreset(chosen), mint);
    setTala(chosen);
    setRecord(built);
    if (playing) onPreview(built);
  }

  const footer = (
    <ButtonRow>
      <Button label="Play" icon="play" disabled={playing} onPress={() => onPreview(record)} />
      <Button
        label="Add"
        icon="add"
        variant="primary"
        disabled={adding}
        onPress={() => onAdd(preset)}
      />
    </ButtonRow>
  );

  return (
    <Sheet title="Choose a tāla" doneLabel="Cancel" footer={footer} onClose={onClose}>
      <Text variant="strong" tone="action" numberOfLines={1} aria-live="polite">
        {preset.summary}
      </Text>
      <ChoiceTable
        label="Family"
        columns={4}
        options={FAMILIES}
        value={tala.family}
        onChange={(family) => choose({ family })}
      />
      <ChoiceTable
        label="Jāti"
        hint="Beats in a laghu"
        columns={3}
        options={JATIS}
        value={tala.jati}
        textOf={jatiText}
        onChange={(jati) => choose({ jati })}
      />
      <ChoiceTable
        label="Nadai"
        hint="Notes in a beat"
        columns={3}
        options={[undefined, ...JATIS]}
        value={tala.nadai}
        textOf={jatiText}
        onChange={(nadai) => choose({ nadai })}
      />
      <ChoiceRow
        label="Kalai"
        options={KALAIS}
        value={tala.kalai}
        onChange={(kalai) => choose({ kalai })}
      />
    </Sheet>
  );
}

function jatiText(jati: Jati | undefined): string {
  return jati ? `${jati} ${COUNT_OF[jati]}` : 'Off';
}
