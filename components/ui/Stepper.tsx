import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useBlink } from '@/components/hooks/useBlink';
import { themed } from '@/components/theme/theme';
import { RADIUS, TYPE } from '@/components/theme/tokens';
import { clamp, roundTo, type Limits } from '@/lib/numbers';
import { readCount, readNumber } from '@/lib/text/readNumber';

import { Input } from './Input';
import { commitEntry, holdEntry } from './pendingEntry';
import { RepeatButton } from './RepeatButton';

const FIELD_WIDTH = 72;
const FLASH_MS = 900;

export interface StepperProps {
  readonly label: string;
  readonly value: number;
  readonly limits: Limits;
  readonly onChange: (value: number) => void;
  readonly step?: number;
  /** Takes over from `onChange` for the two buttons, where values are not evenly spaced. */
  readonly onStep?: (direction: 1 | -1) => void;
  readonly decimals?: number;
  readonly format?: (value: number) => string;
  readonly buttonLabels?: readonly [less: string, more: string];
  /** With this, a value below the limits is refused rather than clamped. */
  readonly onRefused?: () => void;
  /** Follows `onChange` when the entry lay outside the limits. */
  readonly onClamped?: (entered: number) => void;
}

/** A number that can be stepped or typed. An entry is checked when it is committed. */
export function Stepper(props: StepperProps): ReactNode {
  const { label, value, limits, onChange, onRefused, onClamped } = props;
  const { step = 1, decimals = 0, format = String, buttonLabels } = props;
  const [less, more] = buttonLabels ?? [`Decrease ${label}`, `Increase ${label}`];
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string>();
  const [mistakes, setMistakes] = useState(0);
  const read = decimals > 0 ? readNumber : readCount;
  const shown = read(typed ?? '') ?? value;

  useEffect(() => () => void commitEntry(), []);

  function offer(wanted: number): void {
    if (wanted < limits.min && onRefused) onRefused();
    else onChange(clamp(roundTo(wanted, decimals), limits));
  }

  function commit(text: string): void {
    setTyped(undefined);
    const entered = read(text);
    if (entered !== undefined) offer(entered);
    if (entered !== undefined && entered === clamp(entered, limits)) return;
    setMistakes((count) => count + 1);
    if (entered !== undefined && (entered > limits.max || !onRefused)) onClamped?.(entered);
  }

  function type(text: string): void {
    setTyped(text);
    holdEntry(() => commit(text));
  }

  const onStep = props.onStep ?? ((direction) => offer(value + direction * step));

  return (
    <View style={styles.stepper}>
      <RepeatButton
        icon="remove"
        label={less}
        disabled={shown <= limits.min && !onRefused}
        onPress={() => onStep(-1)}
      />
      <View style={[styles.slot, { width: FIELD_WIDTH * fontScale }]}>
        {mistakes > 0 && <Glow key={mistakes} />}
        <Input
          aria-label={label}
          value={typed ?? format(value)}
          inputMode={decimals > 0 ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={type}
          onSubmitEditing={commitEntry}
          onBlur={commitEntry}
          style={styles.field}
        />
      </View>
      <RepeatButton
        icon="add"
        label={more}
        disabled={shown >= limits.max}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/** Lights up once and fades. */
function Glow(): ReactNode {
  const styles = useStyles();
  const [fading, blink] = useBlink(FLASH_MS);
  useEffect(() => blink(0.45), [blink]);
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, fading]} />;
}

const useStyles = themed((palette) => ({
  stepper: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  slot: { flexShrink: 1 },
  field: { ...TYPE.heading, zIndex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
  flash: { borderRadius: RADIUS.control, backgroundColor: palette.danger },
}));
