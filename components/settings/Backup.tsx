import type { ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { ImportOverlay } from '@/components/importing/ImportOverlay';
import { useImport } from '@/components/importing/useImport';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';

export function Backup(): ReactNode {
  const { backups } = useServices();
  const importing = useImport();
  const busy = importing.stage?.is === 'storingBackup';
  return (
    <>
      <Card>
        <LinkRow
          label="Export library"
          icon="share-outline"
          onPress={() => void backups.exportLibrary()}
        />
        <LinkRow
          label="Import from a file"
          value={busy ? 'Importing…' : undefined}
          icon="download-outline"
          aria-busy={busy}
          onPress={importing.start}
        />
      </Card>
      <ImportOverlay {...importing} />
    </>
  );
}
