import type { ReactNode } from 'react';

import { useLibrary, useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import { sequencesUsing } from '@/lib/model/libraryEdits';
import { counted } from '@/lib/text/labels';

import type { Entry } from './entries';

interface Props {
  readonly entry: Entry;
  readonly onClose: () => void;
}

export function DeleteDialog({ entry: { subject, name }, onClose }: Props): ReactNode {
  const { library } = useServices();
  const uses = useLibrary((all) =>
    subject.kind === 'pattern' ? sequencesUsing(all, subject.id).length : 0,
  );
  const warning = `Used in ${counted(uses, 'sequence')}. The steps that play it will be removed.`;

  function confirm(): void {
    onClose();
    void library.remove(subject);
  }

  return (
    <Dialog
      title={`Delete “${name}”?`}
      message={uses > 0 ? warning : 'This cannot be undone.'}
      onDismiss={onClose}
    >
      <Button label="Cancel" onPress={onClose} />
      <Button label="Delete" variant="danger" onPress={confirm} />
    </Dialog>
  );
}
