import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/components/hooks/room';
import { usePlayback, useServices } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { commitEntry, holdEntry } from '@/components/ui/pendingEntry';
import { Text } from '@/components/ui/Text';
import { missingBarLabel } from '@/lib/text/playbackLabels';
import { readCount } from '@/lib/text/readNumber';
import { barNumbered, compareBars, type BarRange } from '@/lib/timing/barNumbers';

import { BarChart } from './BarChart';
import { Landmarks } from './Landmarks';

export function GoToSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { practice, transport } = useServices();
  const styles = useStyles();
  const program = usePlayback((state) => state.program);
  const looping = usePlayback((state) => state.practice.range !== undefined);
  const [here] = useState(() => transport.state.getState().position);
  /** Set while a loop is being chosen. It holds the first choice, once that is made. */
  const [loop, setLoop] = useState<{ readonly first?: BarRange }>();
  const narrow = useIsNarrow();

  function onHold(first: BarRange): void {
    practice.loop(first);
    setLoop({ first });
  }

  function onTap(bars: BarRange): void {
    const { first } = loop ?? {};
    if (loop && !first) return onHold(bars);
    if (!first) practice.startFrom(bars.from);
    else if (compareBars(program, first.from, bars.to) <= 0)
      practice.loop({ ...first, to: bars.to });
    else practice.loop({ ...first, from: bars.from });
    onClose();
  }

  function toTop(): void {
    practice.startFrom(undefined);
    onClose();
  }

  function endLoop(): void {
    practice.loop(undefined);
    setLoop(undefined);
  }

  const hint = loop
    ? `Tap the ${loop.first ? 'last' : 'first'} bar of the loop.`
    : 'Tap a bar to start there. Hold one to loop from it.';
  const parts = here && { program, here, choosing: { onTap, onHold } };

  return (
    <Sheet title="Go to" height={560} isList onClose={onClose}>
      <View style={styles.line}>
        <View>
          <Chip text="Top" onPress={toTop} />
        </View>
        <View style={styles.fill}>{parts && <Landmarks {...parts} />}</View>
        {!narrow && <BarNumberField onBar={onTap} />}
      </View>
      {parts && <BarChart {...parts} />}
      <View style={styles.line}>
        <Text
          aria-live="polite"
          variant="caption"
          tone={loop && 'action'}
          numberOfLines={narrow ? 2 : undefined}
          style={styles.fill}
        >
          {hint}
        </Text>
        {loop || looping ? (
          <Button label="End loop" variant="plain" onPress={endLoop} />
        ) : (
          <Button label="Loop" variant="plain" onPress={() => setLoop({})} />
        )}
      </View>
    </Sheet>
  );
}

function BarNumberField({ onBar }: { readonly onBar: (bars: BarRange) => void }): ReactNode {
  const { transport, notices } = useServices();
  const styles = useStyles();
  const [typed, setTyped] = useState('');

  function commit(text: string): void {
    const { program, position } = transport.state.getState();
    const number = readCount(text);
    const bar = number !== undefined && barNumbered(program, Math.round(number), position);
    const message =
      number === undefined ? 'Type the number of a bar' : missingBarLabel(program, number);
    setTyped('');
    if (message && text !== '') notices.post({ tone: 'info', message });
    if (bar) onBar({ from: bar, to: bar });
  }

  function type(text: string): void {
    setTyped(text);
    holdEntry(() => commit(text));
  }

  return (
    <Input
      aria-label="Bar number"
      placeholder="Bar…"
      value={typed}
      inputMode="numeric"
      enterKeyHint="done"
      style={styles.field}
      onChangeText={type}
      onSubmitEditing={commitEntry}
      onBlur={commitEntry}
    />
  );
}

const useStyles = themed((palette) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
  fill: { flex: 1 },
  field: {
    width: '18%',
    minWidth: TOUCH,
    textAlign: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.background,
  },
}));
