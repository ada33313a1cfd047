import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH } from '@/components/theme/tokens';
import { screenReaderProps } from '@/components/ui/access';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { SectionLabels } from '@/lib/text/listLabels';

import { DragHandle, namedActions, type RowActions } from './DragHandle';
import { Slot, type SlotProps } from './Slot';

interface Props extends SectionLabels, SlotProps {
  readonly id: string;
  readonly number: number;
  readonly folded: boolean;
  readonly actions: RowActions;
}

export const SectionHeading = memo(function SectionHeading(props: Props): ReactNode {
  const { id, number, folded, actions, slot, height, vacant, ...labels } = props;
  const row = { kind: 'section', id } as const;

  return (
    <Slot slot={slot} height={height} vacant={vacant}>
      <Touch
        aria-label={`${folded ? 'Unfold' : 'Fold'} ${labels.title}`}
        style={styles.fold}
        rapid
        onPress={() => actions.fold(id, !folded)}
      >
        <Icon name={folded ? 'chevron-forward' : 'chevron-down'} size={20} />
      </Touch>
      <Touch
        style={styles.button}
        onPress={() => actions.open(row)}
        {...screenReaderProps(namedActions(row, actions))}
      >
        <SectionSummary {...labels} />
      </Touch>
      <DragHandle row={row} number={number} actions={actions} />
    </Slot>
  );
});

export function SectionSummary({ title, remarks, current }: SectionLabels): ReactNode {
  return (
    <View style={styles.summary}>
      <Text
        variant="strong"
        tone={current ? 'action' : undefined}
        numberOfLines={1}
        style={styles.text}
      >
        {title}
      </Text>
      <Text variant="caption" numberOfLines={1} style={styles.text}>
        {remarks}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
  button: { flex: 1, flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.s,
  },
  text: { flexShrink: 1 },
});
