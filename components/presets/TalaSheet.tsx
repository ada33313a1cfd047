import { useState, type ReactNode } from 'react';

import { useIsPlaying, useServices } from '@/components/hooks/services';
import { MusicSummary } from '@/components/grid/MusicSummary';
import { Sheet } from '@/components/shell/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Choice, ChoiceRow } from '@/components/ui/Choice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { refTo } from '@/lib/model/libraryEdits';
import type { Pattern } from '@/lib/model/pattern';
import type { Sequence } from '@/lib/model/sequence';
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
  readonly onPreview: (record: Pattern | Sequence) => void;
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
      <MusicSummary
        grid={preset.steps[0].bar[0]}
        title={preset.name}
        detail={preset.summary}
        clipped
      />
      <SectionTitle>Family</SectionTitle>
      <Choice
        label="Family"
        options={FAMILIES}
        value={tala.family}
        onChange={(family) => choose({ family })}
      />
      <SectionTitle>Jāti: beats in a laghu</SectionTitle>
      <Choice
        label="Jāti"
        options={JATIS}
        value={tala.jati}
        textOf={jatiText}
        onChange={(jati) => choose({ jati })}
      />
      <SectionTitle>Nadai: notes in a beat</SectionTitle>
      <Choice
        label="Nadai"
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
