import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDrafts, useLibrary } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { cached } from '@/lib/cached';
import { sequenceName, stepsOf, type Section } from '@/lib/model/sequence';
import { linkedIds } from '@/lib/model/step';
import { counted } from '@/lib/text/labels';

const overriddenIn = cached((sections: readonly Section[]): ReadonlySet<string> => {
  const underMarks = stepsOf({ sections }).filter(({ tempo }) => tempo !== 'pattern');
  return new Set(underMarks.flatMap(linkedIds));
});

/** Tells a pattern's editor where a change of its tempo will not be heard. */
export function TempoOverride({ patternId }: { readonly patternId: string }): ReactNode {
  const saved = useLibrary((library) => library.sequences);
  const where = useDrafts(({ sequence: drafts }) => {
    const ids = new Set([...drafts.all().map(({ id }) => id), ...saved.keys()]);
    const [first, ...others] = [...ids]
      .flatMap((id) => drafts.find(id) ?? [])
      .filter(({ sections }) => overriddenIn(sections).has(patternId));
    const more = others.length > 0 ? ` and ${counted(others.length, 'other sequence')}` : '';
    return first && `“${sequenceName(first)}”${more}`;
  });
  if (!where) return null;
  return (
    <Text variant="caption" style={styles.line}>
      {`In ${where}, a tempo mark overrides this pattern's tempo.`}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: SPACE.s } });
