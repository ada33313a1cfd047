import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsCramped } from '@/components/hooks/room';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { StopAndGo } from '@/components/transport/StopAndGo';
import { Text } from '@/components/ui/Text';

import { Overlay } from './Overlay';

interface Props {
  readonly title: string;
  readonly message: string;
  readonly onDismiss: () => void;
  /** Its buttons. */
  readonly children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const tight = useIsCramped() && styles.tight;
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <SafeAreaView style={[styles.centre, tight]}>
        <ScrollView style={styles.dialog} contentContainerStyle={[styles.content, tight]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <StopAndGo />
          </View>
          <Text tone="secondary" style={styles.message}>
            {message}
          </Text>
          {children}
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACE.s, padding: SPACE.xl },
  tight: { padding: SPACE.m },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
  },
  title: { flex: 1, minWidth: '70%' },
  message: { marginBottom: SPACE.s },
}));
