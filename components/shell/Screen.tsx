import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsCramped } from '@/components/hooks/room';
import { COLUMN_WIDTH, SPACE } from '@/components/theme/tokens';

interface Props {
  /** The browser's page title. */
  readonly title: string;
  /** Uses the whole width, rather than one column. */
  readonly wide?: boolean;
  readonly children: ReactNode;
}

export function Screen({ title, wide, children }: Props): ReactNode {
  const cramped = useIsCramped();
  return (
    <SafeAreaView style={styles.fill}>
      {/* On iOS, Head publishes the screen to Handoff, which the app has no use for. */}
      {Platform.OS === 'web' && (
        <Head>
          <title>{`${title} · Aksak`}</title>
        </Head>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View role="main" style={[styles.content, !wide && styles.column, cramped && styles.tight]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.l },
  tight: { paddingHorizontal: SPACE.m },
  column: { maxWidth: COLUMN_WIDTH },
});
