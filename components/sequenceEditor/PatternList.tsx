import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { useLibrary } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Message } from '@/components/ui/Message';
import { RecordList } from '@/components/ui/RecordList';
import { Touch } from '@/components/ui/Touch';
import { patternName } from '@/lib/model/pattern';
import { metreLabel } from '@/lib/text/gridLabels';
import { joinedByDots, patternTempoLabel } from '@/lib/text/labels';

interface Props {
  readonly onPick: (patternId: string) => void;
}

/** The saved patterns that a step can link. It scrolls by itself. */
export function PatternList({ onPick }: Props): ReactNode {
  const patterns = useLibrary((library) => library.patterns);
  if (patterns.size === 0)
    return <Message text="A step can play a saved pattern. You have none yet." />;

  return (
    <RecordList
      records={patterns}
      inSheet
      renderRow={(pattern) => (
        <Touch style={styles.row} onPress={() => onPick(pattern.id)}>
          <MusicSummary
            grid={pattern}
            title={patternName(pattern)}
            detail={joinedByDots(metreLabel([pattern]), patternTempoLabel(pattern))}
          />
        </Touch>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l } });
