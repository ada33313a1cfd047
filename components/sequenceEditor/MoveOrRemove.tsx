import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

const MOVES = [
  { by: -1, label: 'Move up', icon: 'arrow-up' },
  { by: 1, label: 'Move down', icon: 'arrow-down' },
] as const;

interface Props {
  readonly kind: 'step' | 'section';
  readonly canMove: (by: -1 | 1) => boolean;
  readonly onMove: (by: -1 | 1) => void;
  readonly onRemove: () => void;
}

/** The buttons that do in a sheet what a drag and a swipe do in the list. */
export function MoveOrRemove({ kind, canMove, onMove, onRemove }: Props): ReactNode {
  return (
    <View style={styles.line}>
      {MOVES.map(({ by, ...face }) => (
        <IconButton key={by} {...face} rapid disabled={!canMove(by)} onPress={() => onMove(by)} />
      ))}
      <Button label={`Remove ${kind}`} variant="danger" style={styles.remove} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  remove: { flex: 1 },
});
