import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { withPickup, withStepSplit } from '@/lib/editing/bars';
import { barsOf } from '@/lib/editing/points';
import { withPasses, withSectionSplit } from '@/lib/editing/sections';
import { withStep } from '@/lib/editing/steps';
import { times } from '@/lib/lists';
import { BAR_NUMBER } from '@/lib/model/limits';
import { fitName, tidyName } from '@/lib/model/name';
import { lastPassOf } from '@/lib/model/sequence';
import { playsOn, type Step } from '@/lib/model/step';

import { SectionFields } from '../SectionFields';
import { BarStepper } from './BarStepper';
import type { PageProps } from './pages';

/** Where the step stands in the form of the piece. */
export function FormPage(props: PageProps): ReactNode {
  const { found, step, edits } = props;
  const { id, label = '', barNumber, pickup = false } = found.step;
  const [typedLabel, setTypedLabel] = useState(label);

  function set(fields: Partial<Step>, amends?: string): void {
    edits.edit((draft) => withStep(draft, id, (written) => ({ ...written, ...fields })), amends);
  }

  function typeLabel(text: string): void {
    setTypedLabel(fitName(text));
    set({ label: tidyName(text, '') || undefined }, `label ${id}`);
  }

  function setPickup(on: boolean): void {
    edits.adjust(`pickup ${id}`, (draft, context) => withPickup(draft, id, on, context));
  }

  return (
    <>
      <Row label="Rehearsal mark">
        <TextField
          label="Rehearsal mark"
          placeholder="None"
          value={typedLabel}
          autoCapitalize="sentences"
          style={styles.label}
          onChangeText={typeLabel}
        />
      </Row>
      <StepperRow
        label="Bar number"
        hint={pickup ? 'Of the bar that it leads into' : 'Later bars count on from it'}
        value={step.firstBar}
        limits={BAR_NUMBER}
        onChange={(number) => set({ barNumber: number })}
      />
      {barNumber !== undefined && (
        <Button
          label="Remove bar number"
          variant="plain"
          onPress={() => set({ barNumber: undefined })}
        />
      )}
      <SwitchRow
        label="Pickup"
        hint="No downbeat and no number"
        value={pickup}
        onChange={setPickup}
      />
      <SectionTitle>Section</SectionTitle>
      {found.index > 0 ? (
        <Button
          label="Start a section here"
          onPress={() => edits.edit((draft, context) => withSectionSplit(draft, id, context))}
        />
      ) : (
        <SectionFields key={found.section.id} section={found.section} edits={edits} />
      )}
      <Passes {...props} />
      {step.repeats > 1 && <Split {...props} />}
    </>
  );
}

/** Rehearsal marks, numbers and sections begin with a step, so a later repeat is split off first. */
function Split({ program, step, edits, onPage }: PageProps): ReactNode {
  const { mint } = useServices();
  const [bar, setBar] = useState({ stepId: step.id, repeat: 1 });

  function split(): void {
    const id = mint.id();
    const isSplit = edits.edit((draft, context) => withStepSplit(draft, bar, id, context));
    if (isSplit) onPage({ name: 'form' }, id);
  }

  return (
    <>
      <SectionTitle>To mark a later bar</SectionTitle>
      <BarStepper
        label="Split at bar"
        program={program}
        bars={barsOf(step).slice(1)}
        value={bar}
        onChange={setBar}
      />
      <Button label="Split the step" onPress={split} />
    </>
  );
}

function Passes({ found: { step, section }, edits }: PageProps): ReactNode {
  const all = times(lastPassOf(section), (index) => index + 1);
  const played = all.filter((pass) => playsOn(step, pass));
  if (all.length === 1 && played.length === 1) return null;

  function toggle(pass: number): void {
    const passes = all.filter((one) => played.includes(one) !== (one === pass));
    const onPasses = passes.length < all.length ? passes : undefined;
    edits.adjust(`passes ${step.id}`, (draft, context) =>
      withPasses(draft, step.id, onPasses, context),
    );
  }

  return (
    <>
      <SectionTitle>This step plays on passes</SectionTitle>
      <View role="group" aria-label="Passes" style={styles.passes}>
        {all.map((pass) => (
          <Chip
            key={pass}
            role="checkbox"
            aria-label={`Pass ${pass}`}
            aria-checked={played.includes(pass)}
            text={section.plays === 'cue' && pass === all.length ? 'After Go' : String(pass)}
            rapid
            disabled={played.length === 1 && played[0] === pass}
            onPress={() => toggle(pass)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { width: 160 },
  passes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
