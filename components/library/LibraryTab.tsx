import { useState, type ReactNode } from 'react';

import { useNewRecord } from '@/components/editing/useNewRecord';
import { Thumbnail } from '@/components/grid/Thumbnail';
import { useLibrary } from '@/components/hooks/services';
import { useToday } from '@/components/hooks/useToday';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { openEditor } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { RecordList } from '@/components/ui/RecordList';
import { plainGrid } from '@/lib/model/grid';
import type { Music } from '@/lib/model/library';
import type { RecordKind } from '@/lib/model/record';

import { DeleteDialog } from './DeleteDialog';
import type { Entry } from './entries';
import { LibraryRow } from './LibraryRow';
import { UnsavedWork } from './UnsavedWork';

const WHEN_EMPTY = {
  pattern: { text: 'No patterns yet. Create your first grid.', action: 'Create a grid' },
  sequence: {
    text: 'No sequences yet. Type a piece, link your patterns or import a score.',
    action: 'Create a sequence',
  },
};
const EMBLEM = plainGrid([2, 2, 3], 8).beats;

export function LibraryTab({ kind }: { readonly kind: RecordKind }): ReactNode {
  const records = useLibrary<ReadonlyMap<string, Music>>((all) => all[`${kind}s`]);
  const newRecord = useNewRecord();
  const [shared, setShared] = useState<Entry>();
  const [doomed, setDoomed] = useState<Entry>();
  const [swipedId, setSwipedId] = useState<string>();
  const today = useToday();

  return (
    <>
      <UnsavedWork />
      {records.size === 0 ? (
        <Message picture={<Thumbnail beats={EMBLEM} scale={3} />} text={WHEN_EMPTY[kind].text}>
          <Button label={WHEN_EMPTY[kind].action} onPress={() => openEditor(newRecord(kind))} />
        </Message>
      ) : (
        <RecordList
          records={records}
          renderRow={(record) => (
            <LibraryRow
              record={record}
              today={today}
              swiped={record.id === swipedId}
              onSwiped={setSwipedId}
              onShare={setShared}
              onDelete={setDoomed}
            />
          )}
        />
      )}
      {shared && (
        <ShareSheet
          subject={shared.subject}
          title={shared.name}
          onClose={() => setShared(undefined)}
        />
      )}
      {doomed && <DeleteDialog entry={doomed} onClose={() => setDoomed(undefined)} />}
    </>
  );
}
