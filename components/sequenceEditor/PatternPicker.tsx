import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { useLibrary } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { RecordList } from '@/components/ui/RecordList';
import { Touch } from '@/components/ui/Touch';
import { patternName, signatureOf } from '@/lib/model/pattern';
import { joinedByDots, patternTempoLabel } from '@/lib/text/labels';

interface Props {
  readonly onPick: (patternId: string) => void;
  readonly onNew: () => void;
  readonly onClose: () => void;
}

export function PatternPicker({ onPick, onNew, onClose }: Props): ReactNode {
  const patterns = useLibrary((library) => library.patterns);

  return (
    <Sheet title="Add step" isList onClose={onClose}>
      <View style={styles.picker}>
        {patterns.size > 0 ? (
          <RecordList
            records={patterns}
            renderRow={(pattern) => (
              <Touch style={styles.row} onPress={() => onPick(pattern.id)}>
                <MusicSummary
                  pattern={pattern}
                  title={patternName(pattern)}
                  detail={joinedByDots(signatureOf(pattern), patternTempoLabel(pattern))}
                />
              </Touch>
            )}
          />
        ) : (
          <Message text="A step plays a saved pattern. Make one, save it, and it is added here." />
        )}
        <Button
          label="New pattern"
          icon="add"
          variant={patterns.size > 0 ? 'outline' : 'primary'}
          onPress={onNew}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: SPACE.s, paddingBottom: SPACE.l, paddingTop: SPACE.s },
  row: { paddingHorizontal: SPACE.l },
});
