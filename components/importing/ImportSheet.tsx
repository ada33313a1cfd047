import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { openEditor } from '@/components/shell/navigation';
import { Sheet } from '@/components/shell/Sheet';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { Sequence } from '@/lib/model/sequence';
import type { Settings } from '@/lib/model/settings';
import { counted } from '@/lib/text/labels';
import type { ImportStage } from '@/services/importFile';

import { chosenSequences, previewHeight, ScorePreview, type Choices } from './ScorePreview';

const MESSAGE_HEIGHT = 220;
const SUMMARY_HEIGHT = 380;

interface Props {
  readonly stage: ImportStage;
  readonly onClose: () => void;
}

/** One sheet for all stages, since iOS cannot open a modal while another is closing. */
export function ImportSheet({ stage, onClose }: Props): ReactNode {
  const [choices, setChoices] = useState<Choices>({ holdFermatas: true, leftOut: [] });

  if (stage.is === 'refused') {
    return (
      <Sheet title="Nothing was imported" height={MESSAGE_HEIGHT} doneLabel="OK" onClose={onClose}>
        <Text role="alert" tone="secondary">
          {stage.problem}
        </Text>
      </Sheet>
    );
  }
  if (stage.is === 'reading') {
    return (
      <Sheet title={stage.fileName} height={MESSAGE_HEIGHT} doneLabel="Cancel" onClose={onClose}>
        <Progress label={`Reading the ${stage.kind}`} done={stage.progress} />
      </Sheet>
    );
  }
  if (stage.is === 'backupStored') {
    const { summary, settings } = stage.imported;
    return (
      <Sheet
        title="Import finished"
        height={SUMMARY_HEIGHT}
        doneLabel="OK"
        footer={settings && <SettingsOffer offered={settings} onTaken={onClose} />}
        onClose={onClose}
      >
        <Text role="alert" tone="secondary">
          {summary}
          {settings && "\n\nThis backup's settings differ from yours."}
        </Text>
      </Sheet>
    );
  }
  const { preview } = stage;
  return (
    <Sheet
      title={preview.title}
      height={previewHeight(preview)}
      doneLabel="Cancel"
      footer={<Add sequences={chosenSequences(preview, choices)} onAdded={onClose} />}
      onClose={onClose}
    >
      <ScorePreview preview={preview} choices={choices} onChange={setChoices} />
    </Sheet>
  );
}

interface OfferProps {
  readonly offered: Settings;
  readonly onTaken: () => void;
}

function SettingsOffer({ offered, onTaken }: OfferProps): ReactNode {
  const { settings } = useServices();

  function take(): void {
    settings.replace(offered);
    onTaken();
  }

  return <Button label="Use its settings" onPress={take} />;
}

interface AddProps {
  readonly sequences: readonly Sequence[];
  readonly onAdded: () => void;
}

function Add({ sequences, onAdded }: AddProps): ReactNode {
  const { library, notices } = useServices();
  const [saving, setSaving] = useState(false);
  const count = counted(sequences.length, 'sequence');

  async function add(): Promise<void> {
    setSaving(true);
    const saved = await library.save({ patterns: [], sequences });
    setSaving(false);
    if (!saved) return;
    onAdded();
    const [first] = sequences;
    if (first && sequences.length === 1) return openEditor({ kind: 'sequence', id: first.id });
    router.dismissTo('/sequences');
    notices.post({ message: `Added ${count}`, tone: 'done' });
  }

  return (
    <Button
      label={`Add ${count}`}
      variant="primary"
      disabled={saving || sequences.length === 0}
      onPress={() => void add()}
    />
  );
}
