import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import type { Step } from '@/lib/model/step';
import type { Passage } from '@/lib/notation/passage';
import { groupingLabel } from '@/lib/text/gridLabels';
import { counted, joinedByDots } from '@/lib/text/labels';
import { sectionLabels, stepLabels } from '@/lib/text/listLabels';
import { stepById, type Program } from '@/lib/timing/program';

const PREVIEWED_STEPS = 40;

/** How a passage was read, with the tempos that it will have in its piece. */
export function Preview({ passage }: { readonly passage: Passage }): ReactNode {
  const styles = useStyles();
  const rows = passage.sections.flatMap((section, index) => {
    const { remarks } = sectionLabels({ section, number: index + 1, folded: false });
    const heading = joinedByDots(section.name, remarks) || (index > 0 && 'Then');
    return section.steps.map((step, at) => ({ step, heading: at === 0 && heading }));
  });
  const unshown = rows.length - PREVIEWED_STEPS;

  return (
    <View role="group" aria-label="Preview" style={styles.preview}>
      {rows.slice(0, PREVIEWED_STEPS).map(({ step, heading }, index) => (
        <Fragment key={step.id}>
          {heading && (
            <Text variant="label" tone="secondary" style={styles.heading}>
              {heading}
            </Text>
          )}
          <PreviewedStep step={step} program={passage.program} opens={index === 0} />
        </Fragment>
      ))}
      {unshown > 0 && <Text variant="caption">{`and ${counted(unshown, 'more step')}`}</Text>}
    </View>
  );
}

interface StepProps {
  readonly step: Step;
  readonly program: Program;
  /** The first step shows its tempo even if none was typed. */
  readonly opens: boolean;
}

function PreviewedStep({ step, program, opens }: StepProps): ReactNode {
  const styles = useStyles();
  const { label, tempo, marked, title, repeats, remarks } = stepLabels(step, program);
  const details = joinedByDots(groupingLabel(stepById(program, step.id)?.grids ?? []), remarks);
  return (
    <View style={styles.step}>
      {label !== undefined && <Text variant="label">{`[${label}]`}</Text>}
      {(marked || opens) && (
        <Text variant="label" tone={marked ? 'action' : 'secondary'}>
          {tempo}
        </Text>
      )}
      <Text variant="label">{repeats > 1 ? `${title} ×${repeats}` : title}</Text>
      {details !== '' && <Text variant="caption">{details}</Text>}
    </View>
  );
}

const useStyles = themed((palette) => ({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    marginBottom: SPACE.s,
  },
  heading: { width: '100%' },
  step: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.background,
  },
}));
