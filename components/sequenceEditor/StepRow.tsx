import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { usePlayback } from '@/components/hooks/services';
import { themed } from '@/components/theme/theme';
import { SPACE } from '@/components/theme/tokens';
import { screenReaderProps } from '@/components/ui/access';
import { Chip } from '@/components/ui/Chip';
import { Swipeable } from '@/components/ui/Swipeable';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Step } from '@/lib/model/sequence';
import { stepName } from '@/lib/text/playbackLabels';
import type { PlayableStep } from '@/lib/timing/stepTempo';

import { DragHandle } from './DragHandle';
import { isCurrent, stepDetail } from './stepDetail';
import type { Dragging } from './useReorder';

const SWIPE_TO_REMOVE = 110;

interface Props {
  readonly index: number;
  readonly head: Step;
  /** Nothing, when the step's pattern cannot be read. */
  readonly playable: PlayableStep | undefined;
  readonly nameNote: boolean;
  readonly dragging: Dragging;
  readonly onOpen: (stepId: string) => void;
  readonly onMove: (from: number, to: number) => void;
  readonly onRemove: (stepId: string) => void;
}

export const StepRow = memo(function StepRow(props: Props): ReactNode {
  const { index, head, playable, nameNote, dragging, onOpen, onMove, onRemove } = props;
  const styles = useStyles();
  const current = usePlayback((state) => isCurrent(head.id, state));
  const detail = usePlayback((state) => stepDetail(playable, nameNote, state));
  const open = (): void => onOpen(head.id);
  const moveUp = { label: 'Move up', run: () => onMove(index, index - 1) };
  const moveDown = { label: 'Move down', run: () => onMove(index, index + 1) };
  const remove = { label: 'Remove step', run: () => onRemove(head.id) };

  const behind = (
    <View style={styles.remove}>
      <Text variant="strong" tone="background">
        Remove
      </Text>
    </View>
  );

  return (
    <Swipeable
      restsAt={0}
      behind={behind}
      onRelease={(distance) => distance > SWIPE_TO_REMOVE && remove.run()}
    >
      {(swiping) => (
        <View style={styles.row}>
          <Touch
            style={styles.summary}
            onPress={() => swiping || open()}
            {...screenReaderProps([moveUp, moveDown, remove])}
          >
            <MusicSummary
              pattern={playable?.parts[0]}
              title={playable ? stepName(playable) : 'Unreadable pattern'}
              detail={detail}
              tone={current ? 'action' : playable ? 'text' : 'danger'}
              clipped
            />
          </Touch>
          <View>
            <Chip
              text={`×${head.repeats}`}
              aria-label={`Repeats of step ${index + 1}: ×${head.repeats}`}
              onPress={() => swiping || open()}
            />
          </View>
          <DragHandle index={index} dragging={dragging} moves={[moveUp, moveDown]} onOpen={open} />
        </View>
      )}
    </Swipeable>
  );
});

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.l },
  summary: { flex: 1, marginRight: SPACE.xs },
  remove: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    backgroundColor: palette.danger,
  },
}));
