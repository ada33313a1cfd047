import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrafts } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { withSectionDuplicated, withSectionJoined } from '@/lib/editing/sections';

import { MoveOrRemove } from './MoveOrRemove';
import { SectionFields } from './SectionFields';
import { useSequenceEdits } from './useSequenceEdits';

interface Props {
  readonly sequenceId: string;
  readonly sectionId: string;
  readonly onClose: () => void;
}

export function SectionSheet({ sequenceId, sectionId, onClose }: Props): ReactNode {
  const edits = useSequenceEdits(sequenceId);
  const sections = useDrafts((drafts) => drafts.sequence.find(sequenceId)?.sections) ?? [];
  const index = sections.findIndex(({ id }) => id === sectionId);
  const section = sections[index];

  function closeAnd(change: typeof withSectionDuplicated): void {
    onClose();
    edits.edit((sequence, context) => change(sequence, sectionId, context));
  }

  function remove(): void {
    onClose();
    edits.removeSection(sectionId);
  }

  if (!section) return null;
  return (
    <Sheet title={`Section ${index + 1}`} height={400} onClose={onClose}>
      <SectionFields section={section} edits={edits} />
      <View style={styles.actions}>
        <ButtonRow>
          <Button label="Duplicate" onPress={() => closeAnd(withSectionDuplicated)} />
          <Button
            label="Join to above"
            disabled={index === 0}
            onPress={() => closeAnd(withSectionJoined)}
          />
        </ButtonRow>
        <MoveOrRemove
          kind="section"
          canMove={(by) => sections[index + by] !== undefined}
          onMove={(by) => edits.moveSection(sectionId, index + by)}
          onRemove={remove}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.s } });
