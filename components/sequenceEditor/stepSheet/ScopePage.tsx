import { useState, type ReactNode } from 'react';

import { useLibrary, useServices } from '@/components/hooks/services';
import { openStepPattern } from '@/components/shell/navigation';
import { LinkRow } from '@/components/ui/LinkRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { equalSteps } from '@/lib/editing/bars';
import { pointIn } from '@/lib/editing/points';
import { patternName, type Pattern } from '@/lib/model/pattern';
import { usesPattern } from '@/lib/model/sequence';
import { sum } from '@/lib/numbers';
import { capitalised, counted } from '@/lib/text/labels';
import { firstBarOf } from '@/lib/timing/barNumbers';
import { isPattern } from '@/lib/timing/tempo';

import { OneBarStepper } from './BarStepper';
import { barsLabel, pointLabel } from './labels';
import { gridPageOf, type PageProps } from './pages';
import { scopeName, scopesOf, targetOf, type Scope } from './scopes';

/** Asks which bars are meant, before their beats are edited. */
export function ScopePage(props: PageProps): ReactNode {
  const { sequence, program, step, onPage } = props;
  const { mint } = useServices();
  const [bar, setBar] = useState(firstBarOf(step));
  const { written } = step;
  const patterns = step.grids.filter(isPattern);
  const extents: Record<Scope, string> = {
    bar: capitalised(pointLabel(program, pointIn(bar))),
    step: barsLabel(step),
    equals: counted(sum(equalSteps(sequence, written).map(({ repeats }) => repeats)), 'bar'),
  };

  function choose(scope: Scope): void {
    onPage(gridPageOf(targetOf(sequence, step, { scope, repeat: bar.repeat }, mint)));
  }

  return (
    <>
      {patterns.map((pattern, part) => (
        <LinkedPattern key={part} {...props} pattern={pattern} />
      ))}
      <SectionTitle>
        {patterns.length > 0
          ? 'Or leave the pattern as it is, and change'
          : 'Which bars should change?'}
      </SectionTitle>
      <OneBarStepper step={step} program={program} value={bar} onChange={setBar} />
      {scopesOf(sequence, written).map((scope) => (
        <LinkRow
          key={scope}
          label={scopeName(scope, written)}
          value={extents[scope]}
          onPress={() => choose(scope)}
        />
      ))}
    </>
  );
}

function LinkedPattern(props: PageProps & { readonly pattern: Pattern }): ReactNode {
  const { sequence, pattern, onClose } = props;
  const saved = useLibrary((library) => library.sequences);
  const others = [...saved.values()].filter(
    (other) => other.id !== sequence.id && usesPattern(other, pattern.id),
  );
  const users = counted(others.length + 1, 'sequence');
  return (
    <>
      <Text tone="secondary">{`“${patternName(pattern)}” is a saved pattern, used in ${users}.`}</Text>
      <EditPatternRow pattern={pattern} onClose={onClose} />
    </>
  );
}

export function EditPatternRow(
  props: Pick<PageProps, 'onClose'> & { readonly pattern: Pattern },
): ReactNode {
  const { pattern, onClose } = props;

  function open(): void {
    onClose();
    openStepPattern(pattern.id);
  }

  return <LinkRow label="Edit pattern" value={patternName(pattern)} onPress={open} />;
}
