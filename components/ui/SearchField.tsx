import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH } from '@/components/theme/tokens';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Props): ReactNode {
  return (
    <View style={styles.search}>
      <TextField
        label="Search"
        inputMode="search"
        value={query}
        onChangeText={onChange}
        style={styles.field}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          variant="plain"
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center', marginBottom: SPACE.m },
  field: { paddingRight: TOUCH },
  clear: { position: 'absolute', right: 0 },
});
