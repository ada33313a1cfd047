import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/grid/Thumbnail';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { screenReaderProps } from '@/components/ui/access';
import { Icon } from '@/components/ui/Icon';
import { spoken } from '@/components/ui/musicSymbols';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { StepLabels } from '@/lib/text/listLabels';
import { FERMATA } from '@/lib/text/symbols';

import { DragHandle, namedActions, type RowActions } from './DragHandle';
import { Slot, type SlotProps } from './Slot';

interface SummaryProps extends StepLabels {
  readonly pictured: boolean;
}

interface Props extends SummaryProps, SlotProps {
  readonly id: string;
  readonly number: number;
  /** Whether it opens and closes its section's card. */
  readonly first: boolean;
  readonly last: boolean;
  readonly actions: RowActions;
}

/** Its props are plain values, so an edit or a new bar redraws only the rows that read differently. */
export const StepRow = memo(function StepRow(props: Props): ReactNode {
  const { id, number, first, last, actions, slot, height, vacant, ...labels } = props;
  const styles = useStyles();
  const row = { kind: 'step', id } as const;
  const card = [styles.card, first && styles.first, last && styles.last];

  return (
    <Slot slot={slot} height={height} vacant={vacant} style={card}>
      <Touch
        aria-label={spokenName(labels)}
        style={styles.button}
        onPress={() => actions.open(row)}
        {...screenReaderProps(namedActions(row, actions))}
      >
        <StepSummary {...labels} />
      </Touch>
      <DragHandle row={row} number={number} actions={actions} />
      {!first && <View style={styles.rule} />}
    </Slot>
  );
});

export function StepSummary(labels: SummaryProps): ReactNode {
  const { barNumber, beats, title, label, remarks, tempo, repeats, current, marked } = labels;
  const styles = useStyles();
  const accent = current ? 'action' : undefined;

  return (
    <View style={styles.summary}>
      <Text variant={current ? 'label' : 'caption'} tone={accent} style={styles.barNumber}>
        {barNumber}
      </Text>
      {labels.pictured && <Thumbnail beats={beats} scale={0.75} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <Text
            variant="strong"
            tone={beats ? accent : 'danger'}
            numberOfLines={1}
            style={styles.name}
          >
            {title}
          </Text>
          {labels.linked && <Icon name="link" size={16} tone="secondary" />}
          {!!label && (
            <Text variant="label" numberOfLines={1} style={[styles.detail, styles.label]}>
              {label}
            </Text>
          )}
          {labels.fermata && <Text style={styles.fermata}>{FERMATA}</Text>}
        </View>
        {remarks !== '' && (
          <Text variant="caption" numberOfLines={1} style={styles.detail}>
            {remarks}
          </Text>
        )}
        <Text
          variant={marked ? 'label' : 'caption'}
          tone={marked ? 'action' : undefined}
          numberOfLines={remarks ? 1 : 2}
          style={styles.detail}
        >
          {tempo}
        </Text>
      </View>
      <Text variant={repeats > 1 ? 'strong' : 'caption'}>{`×${repeats}`}</Text>
    </View>
  );
}

function spokenName(labels: StepLabels): string {
  const { title, linked, barNumber, label, fermata, remarks, tempo, repeats } = labels;
  const parts = [
    title,
    linked && 'saved pattern',
    barNumber !== undefined && `bar ${barNumber}`,
    label && `rehearsal mark ${label}`,
    fermata && 'fermata',
    remarks,
    spoken(tempo),
    `×${repeats}`,
  ];
  return parts.filter(Boolean).join(', ');
}

const useStyles = themed((palette) => ({
  card: { backgroundColor: palette.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  rule: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    height: 1,
    backgroundColor: palette.line,
    pointerEvents: 'none',
  },
  button: { flex: 1, flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
  },
  barNumber: { minWidth: SPACE.xl },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  // A name and two details, each on a line of its own, just fill a row.
  name: { flexShrink: 1, lineHeight: 20 },
  fermata: { lineHeight: 20 },
  detail: { flexShrink: 1, lineHeight: 16 },
  label: {
    // A long rehearsal mark gives way before the metre does.
    flexShrink: 100_000,
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1.5,
    borderColor: palette.text,
    borderRadius: 3,
  },
}));
