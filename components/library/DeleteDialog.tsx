import type { ReactNode } from 'react';

import { useLibrary, useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import { sequencesUsing } from '@/lib/model/libraryEdits';
import type { Sequence } from '@/lib/model/sequence';
import { counted, listed } from '@/lib/text/labels';

import type { Entry } from './entries';

const MOST_NAMED = 5;

interface Props {
  readonly entry: Entry;
  readonly onClose: () => void;
}

export function DeleteDialog({ entry: { subject, name }, onClose }: Props): ReactNode {
  const { library, notices } = useServices();
  const warning = useLibrary((all) =>
    warningOf(subject.kind === 'pattern' ? sequencesUsing(all, subject.id) : []),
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

function warningOf(users: readonly Sequence[]): string {
  if (users.length === 0) return 'It will be removed from your library.';
  const names = users.map(({ name }) => `“${name}”`);
  return `Used in ${counted(users.length, 'sequence')}: ${listed(names, MOST_NAMED)}. The steps that play it will be removed.`;
}
