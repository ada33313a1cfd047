import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import type { Passage } from '@/lib/notation/passage';
import { counted, joinedByDots } from '@/lib/text/labels';
import { sectionLabels, stepLabels, type StepLabels } from '@/lib/text/listLabels';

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
          <PreviewedStep {...stepLabels(step, passage.program)} opens={index === 0} />
        </Fragment>
      ))}
      {unshown > 0 && <Text variant="caption">{`and ${counted(unshown, 'more step')}`}</Text>}
    </View>
  );
}

function PreviewedStep(props: StepLabels & { readonly opens: boolean }): ReactNode {
  const { label, tempo, marked, opens, title, repeats, remarks } = props;
  const styles = useStyles();
  return (
    <View style={styles.step}>
      {label !== undefined && <Text variant="label">{`[${label}]`}</Text>}
      {(marked || opens) && (
        <Text variant="label" tone={marked ? 'action' : 'secondary'}>
          {tempo}
        </Text>
      )}
      <Text variant="label">{repeats > 1 ? `${title} ×${repeats}` : title}</Text>
      {remarks !== '' && <Text variant="caption">{remarks}</Text>}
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
