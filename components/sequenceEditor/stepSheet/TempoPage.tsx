import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { atPatternTempo, atTempoReached, withMark, withoutMark } from '@/lib/editing/marks';
import { freePointIn, markAt, markPointOf, stretchBefore, type Point } from '@/lib/editing/points';
import { marksOf } from '@/lib/model/step';
import { compareAt, STEP_START } from '@/lib/model/tempo';
import { patternTempoLabel } from '@/lib/text/labels';
import { stepById } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { isSteady, tempoOn } from '@/lib/timing/tempo';
import { arePatterns } from '@/lib/timing/tempoMap';

import { pointLabel } from './labels';
import { impliedMark, type MarkProps } from './markChanges';
import { MarkHeading } from './MarkHeading';
import { MarkPlace } from './MarkPlace';
import { MAIN, type MarkPage, type PageProps } from './pages';
import { RampFields } from './RampFields';
import { StartFields } from './StartFields';

/** Edits one mark at a time. Where there is none, the first change writes one. */
export function TempoPage(props: PageProps & { readonly page: MarkPage }): ReactNode {
  const { sequence, program, step, edits, page, onPage } = props;
  const [chosen, setChosen] = useState(page.point);
  const { id, grids, spans } = step;
  const point = chosen ?? firstPointOf(step);
  const pointKey = JSON.stringify(point);
  const owner = stepById(program, point.stepId) ?? step;
  const written = markAt(program, point);
  const now = tempoOn(owner, point.at.bar, point.at.beat);
  const fields: MarkProps = {
    sequence,
    program,
    point,
    now,
    mark: written ?? impliedMark(owner, point, now),
    onMark(mark) {
      edits.adjust(`mark ${pointKey}`, (draft, context) =>
        withMark(draft, owner.id, mark, context),
      );
      setChosen(point);
    },
  };

  function setPatternTempo(on: boolean): void {
    const change = on ? atPatternTempo : atTempoReached;
    edits.adjust(`pattern tempo ${id}`, (draft, context) => change(draft, id, context));
    setChosen(undefined);
  }

  function turnTo(other: Point): void {
    onPage({ ...page, point: other, key: page.key + 1 });
  }

  function remove(): void {
    edits.edit((draft, context) => withoutMark(draft, point, context));
    const others = marksOf(step.written).filter((mark) => mark !== written);
    const next = others.find(({ at }) => compareAt(at, point.at) > 0) ?? others.at(-1);
    if (next) turnTo({ stepId: id, at: next.at });
    else onPage(MAIN);
  }

  const inForce = !written && markPointOf(now.stretch);
  const free = written && freePointIn(step);
  const canRemove = written && (arePatterns(owner.grids) || stretchBefore(program, point));
  const hasPatternRamp = step.atPatternTempo && spans.some(({ stretch }) => !isSteady(stretch));
  return (
    <>
      {arePatterns(grids) && (
        <SwitchRow
          label="Pattern's own tempo"
          hint={patternTempoLabel(grids[0])}
          value={step.atPatternTempo}
          onChange={setPatternTempo}
        />
      )}
      {hasPatternRamp ? (
        <Text variant="caption">
          Switch this off to give the step a tempo, or edit the pattern to shape its ramp.
        </Text>
      ) : (
        <>
          <MarkHeading {...fields} step={step} onPoint={setChosen} />
          <StartFields key={pointKey} {...fields} />
          <RampFields {...fields}>
            {!step.atPatternTempo && (
              <MarkPlace {...fields} beats={owner.beats} edits={edits} onPoint={setChosen} />
            )}
          </RampFields>
          {inForce && (
            <LinkRow
              label={`Edit the mark at ${pointLabel(program, inForce)}`}
              onPress={() => turnTo(inForce)}
            />
          )}
          <View style={styles.actions}>
            <ButtonRow>
              {free && <Button label="Add a mark" onPress={() => turnTo(free)} />}
              {canRemove && <Button label="Remove mark" variant="danger" onPress={remove} />}
            </ButtonRow>
          </View>
        </>
      )}
    </>
  );
}

/** The ramp that the step begins in, or else its own first mark, or else its start. */
function firstPointOf({ id, written, spans: [{ stretch }] }: ProgramStep): Point {
  const ramp = stretch.mark?.ramp && markPointOf(stretch);
  return ramp ?? { stepId: id, at: marksOf(written)[0]?.at ?? STEP_START };
}

const styles = StyleSheet.create({ actions: { paddingTop: SPACE.s } });
