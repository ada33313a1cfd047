import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { RecordKind } from '@/lib/model/record';

import { goBack } from './navigation';

interface Props {
  readonly title: string;
  /** Is seen in place of the title, which is then left to screen readers. */
  readonly field?: ReactNode;
  /** The Library tab to return to when there is nothing to go back to. */
  readonly tab?: RecordKind;
  /** Actions, on the right. */
  readonly children?: ReactNode;
}

export function Header({ title, field, tab, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton onPress={() => goBack(tab)} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={field ? styles.unseen : styles.title}
      >
        {title}
      </Text>
      {field}
      {children}
    </View>
  );
}

export function BackButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  return (
    <IconButton
      label="Back"
      icon="chevron-back"
      variant="plain"
      style={styles.back}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  back: { marginLeft: -SPACE.m },
  title: { flex: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
