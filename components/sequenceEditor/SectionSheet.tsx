import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrafts } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { withSectionDuplicated, withSectionJoined } from '@/lib/editing/sections';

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
      <ButtonRow>
        <Button label="Duplicate" onPress={() => closeAnd(withSectionDuplicated)} />
        <Button
          label="Join to above"
          disabled={index === 0}
          onPress={() => closeAnd(withSectionJoined)}
        />
      </ButtonRow>
      <View style={styles.last}>
        <IconButton
          label="Move up"
          icon="arrow-up"
          rapid
          disabled={index === 0}
          onPress={() => edits.moveSection(sectionId, index - 1)}
        />
        <IconButton
          label="Move down"
          icon="arrow-down"
          rapid
          disabled={index === sections.length - 1}
          onPress={() => edits.moveSection(sectionId, index + 1)}
        />
        <Button label="Remove section" variant="danger" style={styles.remove} onPress={remove} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  last: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, marginTop: SPACE.xs },
  remove: { flex: 1 },
});
