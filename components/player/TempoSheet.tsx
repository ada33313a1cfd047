import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { usePlayback, useServices } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { TapTempo } from '@/components/tempo/TapTempo';
import { Button } from '@/components/ui/Button';
import { StepperRow } from '@/components/ui/StepperRow';
import { Text } from '@/components/ui/Text';
import { BPM, BPM_DECIMALS, DEFAULT_BPM } from '@/lib/model/limits';
import { roundTo, type Limits } from '@/lib/numbers';
import { bpmText } from '@/lib/text/labels';
import { hasTempoCurve } from '@/lib/timing/program';
import { isQuickClick } from '@/services/playback/quickClick';

export function TempoSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { practice } = useServices();
  const { written } = useTempoInHand();
  const asWritten = usePlayback(({ position }) => position?.speed === 1);
  const quick = usePlayback(isQuickClick);
  const ramps = usePlayback(({ program }) => hasTempoCurve(program));

  return (
    <Sheet title="Tempo" height={quick ? 160 : 244} onClose={onClose}>
      <TempoRow />
      {!quick && (
        <>
          <Button
            label={`Back to ${bpmText(written)}, as written`}
            disabled={asWritten}
            onPress={() => practice.setTempo(written)}
          />
          <Text variant="caption">
            This sets the practice speed, and saves nothing.
            {ramps && " On a ramp it is the tempo of this bar's first beat."}
          </Text>
        </>
      )}
    </Sheet>
  );
}

/** The tempo that should be heard, to type, step or tap. */
export function TempoRow(): ReactNode {
  const { practice, quickClick } = useServices();
  const { written, min, max } = useTempoInHand();
  const speed = usePlayback(({ position }) => position?.speed ?? 1);
  const { setTempo } = usePlayback(isQuickClick) ? quickClick : practice;
  const rounded = (tempo: number): number => roundTo(tempo, BPM_DECIMALS);

  return (
    <StepperRow
      label="BPM"
      value={rounded(written * speed)}
      limits={{ min: rounded(min), max: rounded(max) }}
      decimals={BPM_DECIMALS}
      onChange={setTempo}
    >
      <TapTempo onTempo={setTempo} />
    </StepperRow>
  );
}

function useTempoInHand(): Limits & { readonly written: number } {
  const { playhead, practice } = useServices();
  return useStore(
    playhead,
    useShallow(() => {
      const { written = DEFAULT_BPM, limits = BPM } = practice.tempoInHand() ?? {};
      return { written, ...limits };
    }),
  );
}
