import { useState, type ReactNode } from 'react';

import { EditorHeader } from '@/components/editing/EditorHeader';
import { LeaveGuard } from '@/components/editing/LeaveGuard';
import { Beats } from '@/components/gridControls/Beats';
import { LayersForm } from '@/components/gridControls/LayersForm';
import { useIsLandscape } from '@/components/hooks/room';
import {
  useDrafts,
  useIsOpen,
  usePlayback,
  useProgram,
  useServices,
} from '@/components/hooks/services';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { Sheet } from '@/components/shell/Sheet';
import { TempoOverride } from '@/components/tempo/TempoOverride';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { TransportBar } from '@/components/transport/TransportBar';
import { useOpenMusic } from '@/components/transport/useOpenMusic';
import { Columns } from '@/components/ui/Columns';
import { Form } from '@/components/ui/Form';
import { patternName } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';
import { secondsLabel } from '@/lib/text/labels';
import { barDuration } from '@/lib/timing/length';

import { BeatSheet } from './BeatSheet';
import { MetreSheet } from './MetreSheet';
import { PatternOptions, type OptionSheet, type PatternProps } from './PatternOptions';
import { RampSheet } from './RampSheet';

interface Props {
  readonly id: string;
  /** Opened from a step: the sequence stays open, and is heard if it is playing. */
  readonly withinSequence: boolean;
}

export function GridEditorScreen({ id, withinSequence }: Props): ReactNode {
  const { drafts } = useServices();
  const subject: RecordRef = { kind: 'pattern', id };
  const pattern = useDrafts((all) => all.pattern.find(id));
  const [step] = useProgram(subject).steps.items;
  const isOpen = useIsOpen(subject);
  const sequenceUnderWay = usePlayback(({ status }) => !isOpen && status !== 'idle');
  const edit: PatternProps['edit'] = (change) => drafts.pattern.edit(id, change);
  const landscape = useIsLandscape();
  // Sheets are drawn outside the two layouts, so that turning the phone leaves them open.
  const [sheet, setSheet] = useState<'beat' | OptionSheet>();
  const [touched, setTouched] = useState(0);
  useOpenMusic(subject, pattern !== undefined && !withinSequence);

  if (!pattern || !step) return <NotFoundScreen kind="pattern" />;
  const title = patternName(pattern);
  const beat = { index: Math.min(touched, pattern.beats.length - 1), onIndex: setTouched };
  const closeSheet = (): void => setSheet(undefined);
  const sheetProps = { pattern, edit, onClose: closeSheet };
  const gridProps = { grid: pattern, onEdit: edit, stepId: id, part: 0 };
  const beats = <Beats {...gridProps} {...beat} onOpen={() => setSheet('beat')} />;
  const options = (
    <>
      <TempoOverride patternId={id} />
      <PatternOptions pattern={pattern} edit={edit} onOpen={setSheet} />
    </>
  );
  const barLength = `${secondsLabel(barDuration(step, 0))} a bar`;
  const transport = sequenceUnderWay ? (
    <NowPlaying />
  ) : (
    <TransportBar subject={subject} title="Preview" detail={barLength} />
  );

  return (
    <Screen title={title} wide={landscape}>
      <EditorHeader subject={subject} title={title} />
      {landscape ? (
        <Columns main={<Form>{beats}</Form>}>
          <Form>{options}</Form>
          {transport}
        </Columns>
      ) : (
        <>
          <Form>
            {beats}
            {options}
          </Form>
          {transport}
        </>
      )}
      {sheet === 'beat' && <BeatSheet {...gridProps} {...beat} onClose={closeSheet} />}
      {sheet === 'ramp' && <RampSheet {...sheetProps} />}
      {sheet === 'metre' && <MetreSheet {...sheetProps} />}
      {sheet === 'layers' && (
        <Sheet title="Layers" onClose={closeSheet}>
          <LayersForm {...gridProps} />
        </Sheet>
      )}
      <LeaveGuard {...subject} />
    </Screen>
  );
}
