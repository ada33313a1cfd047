import { screenReaderProps } from '@/components/ui/access';
import type { TouchProps } from '@/components/ui/Touch';
import type { BarRange } from '@/lib/timing/barNumbers';

/** Both are given one bar, or all the bars of a section or rehearsal mark. */
export interface Choosing {
  readonly onTap: (bars: BarRange) => void;
  readonly onHold: (bars: BarRange) => void;
}

/** Makes a control the way to choose `bars`. */
export function choosingProps({ onTap, onHold }: Choosing, bars: BarRange): TouchProps {
  return {
    onPress: () => onTap(bars),
    onLongPress: () => onHold(bars),
    ...screenReaderProps([{ label: 'Loop from here', run: () => onHold(bars) }]),
  };
}
