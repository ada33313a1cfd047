import { useNavigation, usePreventRemove } from 'expo-router';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { useDrafts, useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import { commitEntry, useIsEntryPending } from '@/components/ui/pendingEntry';
import type { RecordRef } from '@/lib/model/record';

/** Opens an editor's draft, asks before any way out with changes, and ends draft and sound with it. */
export function LeaveGuard({ kind, id }: RecordRef): ReactNode {
  const { drafts, notices, openMusic } = useServices();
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

  useLayoutEffect(() => {
    if (drafts[kind].isWaiting(id) && drafts.hasChanges({ kind, id })) {
      notices.post({ tone: 'done', message: 'Your unsaved work is back' });
    }
    drafts[kind].open(id);
  }, [drafts, notices, kind, id]);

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

  const message = drafts.hasPassage({ kind, id })
    ? 'The passage you typed is not added yet. Save keeps it for later, with your other changes.'
    : `Save your changes to this ${kind} before leaving?`;

  return (
    <Dialog title="Unsaved changes" message={message} onDismiss={cancel}>
      <Button label="Save" variant="primary" onPress={() => void save()} />
      <Button label="Discard" variant="danger" onPress={discard} />
      <Button label="Cancel" onPress={cancel} />
    </Dialog>
  );
}
