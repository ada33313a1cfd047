import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { BpmRow } from '@/components/tempo/BpmRow';
import { ChoiceRow } from '@/components/ui/Choice';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TRAINER_COUNT, TRAINER_STEP } from '@/lib/model/limits';

import { PercentRow } from '../PercentRow';

const COUNTED = { bars: 'Bars', runs: 'Runs' };

export function SpeedTrainerFields(): ReactNode {
  const { trainSpeed } = useServices().practice;
  const trainer = usePlayback((state) => state.practice.speedTrainer);
  const inBpm = trainer?.unit === 'bpm';
  const LevelRow = inBpm ? BpmRow : PercentRow;

  return (
    <>
      <SwitchRow
        label="Speed trainer"
        hint="Works up, or down, to a target"
        value={trainer !== undefined}
        onChange={(on) => trainSpeed(on ? {} : undefined)}
      />
      {trainer && (
        <>
          <LevelRow
            label="Start"
            value={trainer.start}
            onChange={(start) => trainSpeed({ start })}
          />
          <LevelRow
            label="Target"
            value={trainer.target}
            onChange={(target) => trainSpeed({ target })}
          />
          <StepperRow
            label="Change by"
            hint={inBpm ? 'In BPM' : 'In percent'}
            value={trainer.step}
            limits={TRAINER_STEP}
            decimals={1}
            refusal="The change must be above 0 to reach the target"
            onChange={(step) => trainSpeed({ step })}
          />
          <StepperRow
            label="Every"
            hint={COUNTED[trainer.counting]}
            value={trainer.every}
            limits={TRAINER_COUNT}
            onChange={(every) => trainSpeed({ every })}
          />
          {!inBpm && (
            <ChoiceRow
              label="Counting"
              options={['bars', 'runs'] as const}
              value={trainer.counting}
              textOf={(counting) => COUNTED[counting]}
              onChange={(counting) => trainSpeed({ counting })}
            />
          )}
        </>
      )}
    </>
  );
}

export function GapTrainerFields(): ReactNode {
  const { trainGaps } = useServices().practice;
  const trainer = usePlayback((state) => state.practice.gapTrainer);

  return (
    <>
      <SwitchRow
        label="Gap trainer"
        hint="Leaves you alone for some bars"
        value={trainer !== undefined}
        onChange={(on) => trainGaps(on ? {} : undefined)}
      />
      {trainer && (
        <>
          <StepperRow
            label="Bars heard"
            value={trainer.heardBars}
            limits={TRAINER_COUNT}
            onChange={(heardBars) => trainGaps({ heardBars })}
          />
          <StepperRow
            label="Bars silent"
            value={trainer.silentBars}
            limits={TRAINER_COUNT}
            onChange={(silentBars) => trainGaps({ silentBars })}
          />
        </>
      )}
    </>
  );
}
