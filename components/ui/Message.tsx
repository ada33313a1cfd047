import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

import { Form } from './Form';
import { Text } from './Text';

interface Props {
  readonly picture?: ReactNode;
  readonly text: string;
  /** What can be done next. */
  readonly children?: ReactNode;
}

/** Stands where content would be, when there is none. */
export function Message({ picture, text, children }: Props): ReactNode {
  return (
    <Form contentContainerStyle={styles.message}>
      {picture}
      <Text tone="secondary" style={styles.text}>
        {text}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </Form>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.l,
    paddingVertical: SPACE.l,
  },
  action: { width: 200, maxWidth: '100%' },
  text: { textAlign: 'center' },
});
