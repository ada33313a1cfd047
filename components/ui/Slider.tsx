import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useOneEdit } from '@/components/hooks/services';
import { useSize } from '@/components/hooks/useSize';
import { themed } from '@/components/theme/theme';
import { RADIUS, TOUCH } from '@/components/theme/tokens';
import { clamp, roundTo, type Limits } from '@/lib/numbers';

import { keyProps, screenReaderProps } from './access';
import { LETS_SCROLL } from './touchScroll';

const THUMB = 20;
const KEY_PRESSES_END_TO_END = 20;

interface Props {
  readonly label: string;
  readonly value: number;
  readonly limits: Limits;
  readonly onChange: (value: number) => void;
}

/** Moves in hundredths. */
export function Slider(props: Props): ReactNode {
  const { value, limits, onChange } = props;
  const styles = useStyles();
  const [size, measured] = useSize();
  const [dragging, setDragging] = useState(false);
  useOneEdit(dragging);
  const range = limits.max - limits.min;
  const filled = `${(100 * (value - limits.min)) / range}%` as const;

  function slideTo({ x }: { readonly x: number }): void {
    if (size) onChange(fit(limits.min + (range * (x - THUMB / 2)) / (size.width - THUMB), limits));
  }

  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    onBegin: () => setDragging(true),
    onUpdate: slideTo,
    onFinalize: () => setDragging(false),
  });
  const tap = useTapGesture({ disableReanimated: true, onActivate: slideTo });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View style={styles.slider} {...measured} {...LETS_SCROLL} {...sliderProps(props)}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: filled }]} />
          <View style={[styles.thumb, { left: filled }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** Makes a view a slider to the keyboard and to screen readers. */
export function sliderProps({ label, value, limits, onChange }: Props): ViewProps {
  const step = (limits.max - limits.min) / KEY_PRESSES_END_TO_END;
  const more = (): void => onChange(fit(value + step, limits));
  const less = (): void => onChange(fit(value - step, limits));
  return {
    accessible: true,
    tabIndex: 0,
    // Not `role`, whose 'slider' gives VoiceOver nothing to adjust.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // Phones take whole numbers only.
    'aria-valuemin': limits.min * 100,
    'aria-valuemax': limits.max * 100,
    'aria-valuenow': Math.round(value * 100),
    ...keyProps({ ArrowRight: more, ArrowUp: more, ArrowLeft: less, ArrowDown: less }),
    ...screenReaderProps([
      { name: 'increment', label: 'Increase', run: more },
      { name: 'decrement', label: 'Decrease', run: less },
    ]),
  };
}

function fit(value: number, limits: Limits): number {
  return clamp(roundTo(value, 2), limits);
}

const useStyles = themed((palette) => ({
  slider: {
    flexGrow: 1,
    minWidth: 120,
    height: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    cursor: 'pointer',
  },
  track: { justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: palette.line },
  fill: { height: 6, borderRadius: RADIUS.round, backgroundColor: palette.action },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.action,
  },
}));
