import type { ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';

export function Backup(): ReactNode {
  const { backups } = useServices();
  return (
    <Card>
      <LinkRow
        label="Export library"
        icon="share-outline"
        onPress={() => void backups.exportLibrary()}
      />
    </Card>
  );
}
