import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrafts, useServices } from '@/components/hooks/services';
import { themed } from '@/components/theme/theme';
import { TYPE } from '@/components/theme/tokens';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import type { Music } from '@/lib/model/library';
import { fitName } from '@/lib/model/name';
import type { RecordRef } from '@/lib/model/record';

export function NameField({ kind, id }: RecordRef): ReactNode {
  const { drafts } = useServices();
  const styles = useStyles();
  const name = useDrafts((all) => all[kind].find(id)?.name);
  const [focused, setFocused] = useState(false);

  function rename(text: string): void {
    const renamed = <T extends Music>(draft: T): T => ({ ...draft, name: fitName(text) });
    drafts[kind].edit(id, renamed, 'name');
  }

  return (
    <View style={styles.field}>
      <Input
        aria-label="Name"
        placeholder="Name"
        value={name}
        enterKeyHint="done"
        onChangeText={rename}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.name}
      />
      {/* A field cuts a long name without an ellipsis, so at rest a text covers it. */}
      {!focused && !!name && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
          <Text numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  field: { flex: 1, borderBottomWidth: 1, borderColor: palette.line },
  name: { ...TYPE.heading, fontSize: 18 },
  cover: { justifyContent: 'center', backgroundColor: palette.background, pointerEvents: 'none' },
}));
