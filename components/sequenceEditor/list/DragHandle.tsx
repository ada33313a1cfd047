import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { keyProps, screenReaderProps, type NamedAction } from '@/components/ui/access';
import { Icon } from '@/components/ui/Icon';

import type { RowRef } from './rows';

export const HANDLE_WIDTH = 48;

/** What a row can ask of its list. One object serves all rows, and outlasts every edit. */
export interface RowActions {
  open(row: RowRef): void;
  move(row: RowRef, by: -1 | 1): void;
  remove(row: RowRef): void;
  fold(sectionId: string, folded: boolean): void;
}

/** All that a drag or a swipe does, for a screen reader or a keyboard. */
export function namedActions(
  row: RowRef,
  actions: RowActions,
): readonly [up: NamedAction, down: NamedAction, remove: NamedAction] {
  return [
    { label: 'Move up', run: () => actions.move(row, -1) },
    { label: 'Move down', run: () => actions.move(row, 1) },
    { label: `Remove ${row.kind}`, run: () => actions.remove(row) },
  ];
}

interface Props {
  readonly row: RowRef;
  readonly number: number;
  readonly actions: RowActions;
}

/** It has no gesture of its own: the list has one for the whole column of handles. */
export function DragHandle({ row, number, actions }: Props): ReactNode {
  const [up, down] = namedActions(row, actions);
  const open = { name: 'activate', label: `Open ${row.kind}`, run: () => actions.open(row) };
  return (
    <Grip
      accessible
      tabIndex={0}
      role="button"
      aria-label={`Reorder ${row.kind} ${number}`}
      {...keyProps({ ArrowUp: up.run, ArrowDown: down.run, Enter: open.run, ' ': open.run })}
      {...screenReaderProps([up, down, open])}
    />
  );
}

export function Grip(props: ViewProps): ReactNode {
  return (
    <View style={styles.grip} {...props}>
      <Icon name="reorder-two" size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    touchAction: 'none',
  },
});
