import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { CURVE_TYPES, type Curve, type CurveType } from '@/lib/model/tempo';
import { TENSION } from '@/lib/model/limits';
import { bpmText } from '@/lib/text/labels';
import { tempoAt, type Ramp } from '@/lib/timing/curves';

import { CurveHandle } from './CurveHandle';
import { TempoGraph } from './TempoGraph';

const FIGURES_IN_A_LINE = 5;

const CURVE_NAMES: Readonly<Record<CurveType, string>> = {
  linear: 'Linear',
  easeIn: 'Ease-in',
  easeOut: 'Ease-out',
  sCurve: 'S-curve',
  custom: 'Custom',
};

/** A beat or a bar along the ramp. */
export interface Milestone {
  readonly label: string;
  readonly progress: number;
}

interface Props {
  readonly ramp: Ramp;
  readonly milestones: readonly Milestone[];
  readonly onCurve: (curve: Curve) => void;
  /** Further controls. */
  readonly children?: ReactNode;
}

/** Shapes a tempo change, whether it runs across one grid or many bars. */
export function CurveFields({ ramp, milestones, onCurve, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { curve } = ramp;
  const bend = (curveTension: number): void => onCurve({ curveType: 'custom', curveTension });
  // A long table goes last, where it cannot push the controls out of sight.
  const fitsOneLine = milestones.length <= FIGURES_IN_A_LINE;
  const figures = (
    <View style={styles.figures}>
      {milestones.map(({ label, progress }) => (
        <View key={label} accessible style={[styles.figure, { minWidth: 60 * fontScale }]}>
          <Text variant="caption">{label}</Text>
          <Text variant={fitsOneLine ? 'strong' : 'label'}>{bpmText(tempoAt(ramp, progress))}</Text>
        </View>
      ))}
    </View>
  );

  return (
    <>
      <TempoGraph ramp={ramp} dots={milestones.map(({ progress }) => progress)} height={176}>
        {(plot) => <CurveHandle plot={plot} curve={curve} onTension={bend} />}
      </TempoGraph>
      <View style={styles.underGraph}>{fitsOneLine && figures}</View>
      <Choice
        label="Curve type"
        options={CURVE_TYPES}
        value={curve.curveType}
        textOf={(type) => CURVE_NAMES[type]}
        onChange={(curveType) => onCurve({ ...curve, curveType })}
      />
      {curve.curveType === 'custom' && (
        <Row label="Tension" hint={curve.curveTension.toFixed(2)}>
          <Slider label="Tension" value={curve.curveTension} limits={TENSION} onChange={bend} />
        </Row>
      )}
      {children}
      {!fitsOneLine && figures}
    </>
  );
}

const styles = StyleSheet.create({
  underGraph: { minHeight: SPACE.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACE.s,
    paddingVertical: SPACE.m,
  },
  figure: { width: `${100 / FIGURES_IN_A_LINE}%`, alignItems: 'center' },
});
