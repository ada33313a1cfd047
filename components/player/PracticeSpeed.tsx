import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { useShortcuts } from '@/components/hooks/useShortcuts';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPEED_PERCENT } from '@/lib/model/limits';
import { clamp } from '@/lib/numbers';

import { PERCENT_STEP, PercentRow, percentText } from './PercentRow';

export function PracticeSpeed(): ReactNode {
  const { practice } = useServices();
  const percent = usePlayback((state) => state.practice.speedPercent);
  const trained = usePlayback((state) => state.practice.speedTrainer && state.position?.speed);
  const setSpeed = (speedPercent: number): void => practice.change({ speedPercent });

  /** A tempo set by hand can lie beyond the usual limits, and is stepped back from there. */
  function step(by: number): void {
    const { min, max } = SPEED_PERCENT;
    const reach = { min: Math.min(min, percent), max: Math.max(max, percent) };
    if (!trained) setSpeed(clamp(Math.round(percent) + by * PERCENT_STEP, reach));
  }

  useShortcuts({ ArrowUp: () => step(1), ArrowDown: () => step(-1) });

  return trained ? (
    <Row label="Practice speed" hint="Set by the trainer">
      <Text variant="heading">{percentText(trained * 100)}</Text>
    </Row>
  ) : (
    <PercentRow label="Practice speed" value={percent} onChange={setSpeed} onStep={step} />
  );
}
