import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/components/hooks/services';
import type { Order } from '@/services/sharing';

interface Sending {
  /** How far the file that is being written has come, from 0 to 1. */
  readonly done?: number;
  readonly failed?: Order & { readonly problem: string };
  readonly send: (order: Order) => Promise<void>;
  readonly cancel: () => void;
}

/** The writing also stops when the component goes. */
export function useSending(onSent: () => void): Sending {
  const { sharing } = useServices();
  const [stage, setStage] = useState<Pick<Sending, 'done' | 'failed'>>();
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => running.current?.abort(), []);

  function cancel(): void {
    running.current?.abort();
    setStage(undefined);
  }

  async function send(order: Order): Promise<void> {
    cancel();
    running.current = new AbortController();
    const { signal } = running.current;
    setStage({ done: 0 });
    const problem = await sharing.send(order, (done) => setStage({ done }), signal);
    if (signal.aborted) return;
    if (problem) setStage({ failed: { ...order, problem } });
    else onSent();
  }

  return { ...stage, send, cancel };
}
