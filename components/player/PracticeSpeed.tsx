import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { useShortcuts } from '@/components/hooks/useShortcuts';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPEED_PERCENT } from '@/lib/model/limits';
import { clamp } from '@/lib/numbers';

import { PERCENT_STEP, PercentRow } from './PercentRow';

export function PracticeSpeed(): ReactNode {
  const { practice } = useServices();
  const percent = usePlayback((state) => state.practice.speedPercent);
  const trained = usePlayback((state) => state.practice.speedTrainer && state.position?.speed);

  function setSpeed(wanted: number): void {
    if (!trained) practice.change({ speedPercent: clamp(wanted, SPEED_PERCENT) });
  }

  useShortcuts({
    ArrowUp: () => setSpeed(percent + PERCENT_STEP),
    ArrowDown: () => setSpeed(percent - PERCENT_STEP),
  });

  return trained ? (
    <Row label="Practice speed" hint="Set by the trainer">
      <Text variant="heading">{`${Math.round(trained * 100)}%`}</Text>
    </Row>
  ) : (
    <PercentRow label="Practice speed" value={percent} onChange={setSpeed} />
  );
}
