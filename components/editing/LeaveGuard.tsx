import { useNavigation, usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useDrafts, useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import { commitEntry, useIsEntryPending } from '@/components/ui/pendingEntry';
import type { RecordRef } from '@/lib/model/record';

/** Asks before any way out of an editor with changes, and ends its draft and sound with it. */
export function LeaveGuard({ kind, id }: RecordRef): ReactNode {
  const { drafts, openMusic } = useServices();
  const navigation = useNavigation();
  const changed = useDrafts((all) => all.hasChanges({ kind, id }));
  const typing = useIsEntryPending();
  const [blocked, setBlocked] = useState<{ repeat(): void }>();
  const cancel = (): void => setBlocked(undefined);

  usePreventRemove(changed || typing, (leaving) => {
    commitEntry();
    if (drafts.hasChanges({ kind, id })) setBlocked(leaving);
    else leaving.repeat();
  });

  // Not on unmount: a screen that crashes must find its draft again.
  useEffect(() => {
    const unsubscribe = navigation.addListener('removed', () => {
      openMusic.close({ kind, id });
      drafts.close({ kind, id });
    });
    // The router sends the event after this clean-up.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, drafts, openMusic, kind, id]);

  if (!blocked) return null;

  function discard(): void {
    cancel();
    drafts.revert({ kind, id });
    blocked?.repeat();
  }

  async function save(): Promise<void> {
    cancel();
    if (await drafts.save({ kind, id })) blocked?.repeat();
  }

  return (
    <Dialog
      title="Unsaved changes"
      message={`Save your changes to this ${kind} before leaving?`}
      onDismiss={cancel}
    >
      <Button label="Save" variant="primary" onPress={() => void save()} />
      <Button label="Discard" variant="danger" onPress={discard} />
      <Button label="Cancel" onPress={cancel} />
    </Dialog>
  );
}
