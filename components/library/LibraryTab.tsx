import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNewRecord } from '@/components/editing/useNewRecord';
import { Thumbnail } from '@/components/grid/Thumbnail';
import { useLibrary } from '@/components/hooks/services';
import { useIsCramped } from '@/components/hooks/useIsCramped';
import { useIsLandscape } from '@/components/hooks/useIsLandscape';
import { openEditor } from '@/components/shell/navigation';
import { SPACE } from '@/components/theme/tokens';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Message } from '@/components/ui/Message';
import { RecordList } from '@/components/ui/RecordList';
import type { Pattern } from '@/lib/model/pattern';
import { accentsOfGroups } from '@/lib/model/patternEdits';
import type { RecordKind } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';

import { DeleteDialog } from './DeleteDialog';
import type { Entry } from './entries';
import { LibraryRow } from './LibraryRow';

const WHEN_EMPTY = {
  pattern: { text: 'No patterns yet. Create your first grid.', action: 'Create a grid' },
  sequence: { text: 'No sequences yet. Link grids into a piece.', action: 'Create a sequence' },
};
const EMBLEM = accentsOfGroups([2, 2, 3]).map((accent) => ({ accent }));

export function LibraryTab({ kind }: { readonly kind: RecordKind }): ReactNode {
  const records = useLibrary<ReadonlyMap<string, Pattern | Sequence>>((all) => all[`${kind}s`]);
  const newRecord = useNewRecord();
  const landscape = useIsLandscape();
  const cramped = useIsCramped();
  const [doomed, setDoomed] = useState<Entry>();
  const [swipedId, setSwipedId] = useState<string>();
  const creating = useRef(false);
  useFocusEffect(useCallback(() => void (creating.current = false), []));

  // The second tap of a double tap would open another editor over the first.
  function create(): void {
    if (!creating.current) openEditor(newRecord(kind));
    creating.current = true;
  }

  return (
    <View style={[styles.tab, landscape && styles.sideBySide]}>
      <View style={landscape && styles.beside}>
        <NowPlaying />
        <ButtonRow>
          <Button label="Presets" onPress={() => router.navigate('/presets')} />
          <Button
            label="New"
            icon={cramped ? undefined : 'add'}
            variant="primary"
            onPress={create}
          />
        </ButtonRow>
      </View>
      {records.size > 0 ? (
        <RecordList
          records={records}
          footnote="Swipe a row to export, duplicate or delete it."
          renderRow={(record) => (
            <LibraryRow
              record={record}
              swiped={record.id === swipedId}
              onSwiped={setSwipedId}
              onDelete={setDoomed}
            />
          )}
        />
      ) : (
        <Message picture={<Thumbnail beats={EMBLEM} scale={3} />} text={WHEN_EMPTY[kind].text}>
          <Button label={WHEN_EMPTY[kind].action} onPress={create} />
        </Message>
      )}
      {doomed && <DeleteDialog entry={doomed} onClose={() => setDoomed(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that keyboards and screen readers reach Stop and New before a long list.
  tab: { flex: 1, flexDirection: 'column-reverse', gap: SPACE.s, paddingBottom: SPACE.m },
  sideBySide: { flexDirection: 'row-reverse', gap: SPACE.l },
  beside: { width: 210, justifyContent: 'flex-end' },
});
