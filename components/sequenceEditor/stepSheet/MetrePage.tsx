import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MetreField } from '@/components/gridControls/MetreField';
import { useServices } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { retypedAs } from '@/lib/editing/bars';
import { signatureOf, type Grid } from '@/lib/model/grid';
import { isLink } from '@/lib/model/step';
import { metreText, readBar } from '@/lib/notation/metre';

import { OneBarStepper } from './BarStepper';
import type { PageProps } from './pages';
import { scopeName, scopesOf, targetOf, type Scope } from './scopes';

interface Entry {
  readonly text: string;
  readonly scope: Scope;
  readonly repeat: number;
}

/** All that is done on this page is one edit, so the bars can be chosen before or after typing. */
export function MetrePage({ edits, onPage, ...props }: PageProps): ReactNode {
  const { mint } = useServices();
  const [{ sequence, program, step, visit }] = useState(() => ({ ...props, visit: mint.id() }));
  const { written, grids } = step;
  const [entry, setEntry] = useState<Entry>({ text: typedForm(grids), scope: 'step', repeat: 0 });
  const [problem, setProblem] = useState<string>();
  const scopes = scopesOf(sequence, written);

  function apply(wanted: Entry): void {
    setEntry(wanted);
    const bar = readBar(wanted.text, grids[0].beatUnit);
    if (!bar.ok) return setProblem(bar.problem);
    const isAsItWas = wanted.text.trim() === typedForm(grids);
    const target = isAsItWas ? undefined : targetOf(sequence, step, wanted, mint);
    const change = target?.changing(retypedAs(bar.value));
    const applied = edits.edit(change ?? ((draft) => draft), visit);
    if (applied) onPage({ name: 'metre' }, target?.stepId ?? step.id);
  }

  function type(text: string): void {
    setEntry({ ...entry, text });
    setProblem(undefined);
    onPage({ name: 'metre', unreadable: !readBar(text, grids[0].beatUnit).ok });
  }

  return (
    <>
      <MetreField
        value={entry.text}
        problem={problem}
        autoFocus
        onType={type}
        onCommit={(text) => apply({ ...entry, text })}
      />
      <Text variant="caption" style={styles.hint}>
        Type 7/8, or 2+2+3/8 to group the beats.
        {written.bar.some(isLink) && ' The saved pattern stays as it is.'}
      </Text>
      {scopes.length > 1 && (
        <Choice
          label="Bars to change"
          options={scopes}
          value={entry.scope}
          textOf={(scope) => scopeName(scope, written)}
          onChange={(scope) => apply({ ...entry, scope })}
        />
      )}
      <OneBarStepper
        step={step}
        program={program}
        value={{ stepId: step.id, repeat: entry.repeat }}
        onChange={({ repeat }) => apply({ ...entry, scope: 'bar', repeat })}
      />
    </>
  );
}

function typedForm(bar: readonly Grid[]): string {
  const [grid, ...others] = bar;
  return grid && others.length === 0
    ? metreText({ groups: grid.groups, unit: grid.beatUnit })
    : bar.map(signatureOf).join('+');
}

const styles = StyleSheet.create({ hint: { marginBottom: SPACE.m } });
