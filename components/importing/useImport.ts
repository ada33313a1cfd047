import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/components/hooks/services';
import type { ImportStage } from '@/services/importFile';

interface Importing {
  readonly stage?: ImportStage;
  /** Opens the file picker. */
  readonly start: () => void;
  /** Also stops the reading of a file. */
  readonly close: () => void;
}

/** "Import from a file". `ImportSheet` shows how it goes. */
export function useImport(): Importing {
  const { importFile } = useServices();
  const [stage, setStage] = useState<ImportStage>();
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => running.current?.abort(), []);

  function close(): void {
    running.current?.abort();
    setStage(undefined);
  }

  function start(): void {
    if (stage) return;
    close();
    running.current = new AbortController();
    void importFile(setStage, running.current.signal);
  }

  return { stage, start, close };
}
