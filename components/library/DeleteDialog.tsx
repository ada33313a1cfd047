import type { ReactNode } from 'react';

import { useDrafts, useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import { bundled, refTo, type Library, type Music } from '@/lib/model/library';
import { isSameRecord, type RecordRef } from '@/lib/model/record';
import { sequenceName, usesPattern } from '@/lib/model/sequence';
import { counted, listed } from '@/lib/text/labels';

import type { Entry } from './entries';

const MOST_NAMED = 5;

interface Props {
  readonly entry: Entry;
  readonly onClose: () => void;
}

export function DeleteDialog({ entry: { subject, name }, onClose }: Props): ReactNode {
  const { library, notices } = useServices();
  const warning = useDrafts((drafts) =>
    warningOf(subject, library.state.getState(), drafts.unsaved()),
  );

  async function confirm(): Promise<void> {
    onClose();
    if (!(await library.remove(subject))) return;
    const action = { label: 'Undo', run: () => void library.restore(subject) };
    notices.post({ tone: 'done', message: `Deleted “${name}”`, action });
  }

  return (
    <Dialog title={`Delete “${name}”?`} message={warning} onDismiss={onClose}>
      <Button label="Cancel" onPress={onClose} />
      <Button label="Delete" variant="danger" onPress={() => void confirm()} />
    </Dialog>
  );
}

function warningOf(subject: RecordRef, saved: Library, unsaved: readonly Music[]): string {
  const users = [...bundled(unsaved).sequences, ...saved.sequences.values()].filter(
    (sequence) => subject.kind === 'pattern' && usesPattern(sequence, subject.id),
  );
  const names = [...new Map(users.map((user) => [user.id, `“${sequenceName(user)}”`])).values()];
  const warning =
    names.length > 0
      ? `Used in ${counted(names.length, 'sequence')}: ${listed(names, MOST_NAMED)}. The steps that play it will be removed.`
      : 'It will be removed from your library.';
  const hasDraft = unsaved.some((draft) => isSameRecord(subject, refTo(draft)));
  return hasDraft ? `${warning} Its unsaved changes go too.` : warning;
}
