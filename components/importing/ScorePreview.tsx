import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { Rule } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Sequence } from '@/lib/model/sequence';
import { sum } from '@/lib/numbers';
import type { BuiltMovement } from '@/lib/score/building/buildMovement';
import type { MovementPreview, Preview } from '@/lib/score/preview';

const FRAME_HEIGHT = 160;
const REMARK_HEIGHT = 72;

export interface Choices {
  readonly holdFermatas: boolean;
  readonly leftOut: readonly MovementPreview[];
}

interface Props {
  readonly preview: Preview;
  readonly choices: Choices;
  readonly onChange: (choices: Choices) => void;
}

export function ScorePreview({ preview: { movements }, choices, onChange }: Props): ReactNode {
  const { holdFermatas, leftOut } = choices;
  const fermatas = sum(builtOf(movements).map((built) => built.fermatas));
  const manner = holdFermatas ? 'each for twice its length' : 'played in time';

  function rowOf(movement: MovementPreview): ReactNode {
    const { title, built } = movement;
    if (!built.ok)
      return (
        <Row label={title} problem={`Can't be imported. ${built.problem}`}>
          {null}
        </Row>
      );
    const { summary } = built.value.rendition(holdFermatas);
    if (movements.length === 1) return <Row label={summary}>{null}</Row>;
    const others = leftOut.filter((one) => one !== movement);
    return (
      <SwitchRow
        label={title}
        hint={summary}
        value={!leftOut.includes(movement)}
        onChange={(taken) =>
          onChange({ holdFermatas, leftOut: taken ? others : [...others, movement] })
        }
      />
    );
  }

  return (
    <>
      {movements.map((movement, index) => (
        <Fragment key={index}>
          {rowOf(movement)}
          <Rule />
        </Fragment>
      ))}
      <SwitchRow
        label="Hold fermatas"
        hint={fermatas > 0 ? `${fermatas} in this score, ${manner}` : 'None in this score'}
        value={holdFermatas}
        onChange={(hold) => onChange({ holdFermatas: hold, leftOut })}
      />
      {movements.map((movement, index) => (
        <Remarks key={index} movement={movement} named={movements.length > 1} />
      ))}
    </>
  );
}

interface RemarksProps {
  readonly movement: MovementPreview;
  readonly named: boolean;
}

function Remarks({ movement: { title, built }, named }: RemarksProps): ReactNode {
  if (!built.ok || built.value.remarks.length === 0) return null;
  return (
    <View style={styles.remarks}>
      {named && (
        <Text variant="label" tone="secondary">
          {title}
        </Text>
      )}
      {built.value.remarks.map((remark) => (
        <Text key={remark} variant="caption">
          {remark}
        </Text>
      ))}
    </View>
  );
}

export function chosenSequences({ movements }: Preview, choices: Choices): Sequence[] {
  const chosen = movements.filter((movement) => !choices.leftOut.includes(movement));
  return builtOf(chosen).map((built) => built.rendition(choices.holdFermatas).sequence);
}

/** About what the preview needs. It scrolls if that is too little. */
export function previewHeight({ movements }: Preview): number {
  const remarks = builtOf(movements).flatMap((built) => built.remarks);
  return (
    FRAME_HEIGHT + (movements.length + 1) * (ROW_HEIGHT + SPACE.s) + remarks.length * REMARK_HEIGHT
  );
}

function builtOf(movements: readonly MovementPreview[]): BuiltMovement[] {
  return movements.flatMap(({ built }) => (built.ok ? built.value : []));
}

const styles = StyleSheet.create({ remarks: { gap: SPACE.xs, paddingVertical: SPACE.xs } });
