import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { BpmRow } from '@/components/tempo/BpmRow';
import { ChoiceRow } from '@/components/ui/Choice';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TRAINER_COUNT, TRAINER_STEP } from '@/lib/model/limits';
import { capitalised } from '@/lib/text/labels';

import { PercentRow } from './PercentRow';

export function SpeedTrainerFields(): ReactNode {
  const { change, trainSpeed } = useServices().practice;
  const trainer = usePlayback((state) => state.practice.speedTrainer);
  const inBpm = trainer?.unit === 'bpm';
  const LevelRow = inBpm ? BpmRow : PercentRow;

  return (
    <>
      <SwitchRow
        label="Speed trainer"
        hint="Works up, or down, to a target"
        value={trainer !== undefined}
        onChange={(on) => (on ? trainSpeed({}) : change({ speedTrainer: undefined }))}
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
            label="Step"
            hint={inBpm ? 'In BPM' : 'In percent'}
            value={trainer.step}
            limits={TRAINER_STEP}
            decimals={1}
            refusal="A step must be above 0 to reach the target"
            onChange={(step) => trainSpeed({ step })}
          />
          <StepperRow
            label="Every"
            hint={capitalised(trainer.counting)}
            value={trainer.every}
            limits={TRAINER_COUNT}
            onChange={(every) => trainSpeed({ every })}
          />
          {!inBpm && (
            <ChoiceRow
              label="Counting"
              options={['bars', 'runs'] as const}
              value={trainer.counting}
              textOf={capitalised}
              onChange={(counting) => trainSpeed({ counting })}
            />
          )}
        </>
      )}
    </>
  );
}

export function GapTrainerFields(): ReactNode {
  const { change, trainGaps } = useServices().practice;
  const trainer = usePlayback((state) => state.practice.gapTrainer);

  return (
    <>
      <SwitchRow
        label="Gap trainer"
        hint="Leaves you alone for some bars"
        value={trainer !== undefined}
        onChange={(on) => (on ? trainGaps({}) : change({ gapTrainer: undefined }))}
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
