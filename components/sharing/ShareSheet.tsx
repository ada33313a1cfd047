import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProgram, useServices, useSettings } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { Rule } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { Touch, type TouchProps } from '@/components/ui/Touch';
import type { RecordRef } from '@/lib/model/record';
import type { Answers } from '@/lib/sharing/take';
import { durationLabel, joinedByDots } from '@/lib/text/labels';
import type { Format } from '@/services/sharing';

import { questionCount, Questions } from './Questions';
import { useSending } from './useSending';

const HEIGHT_WITHOUT_QUESTIONS = 304;
const FIRST_ANSWERS = { bars: 16, passes: {}, hold: 2 };

interface Props {
  readonly subject: RecordRef;
  readonly title: string;
  readonly onClose: () => void;
}

/** It stays open under the system's share sheet, which iOS would close along with it. */
export function ShareSheet({ subject, title, onClose }: Props): ReactNode {
  const { sharing, backups } = useServices();
  const program = useProgram(subject);
  const countInBars = useSettings((settings) => settings.countInBars);
  const [answers, setAnswers] = useState<Answers>({ ...FIRST_ANSWERS, countInBars });
  const { done, failed, send, cancel } = useSending(onClose);
  const duration = durationLabel(sharing.durationOf(program, answers));
  const height = HEIGHT_WITHOUT_QUESTIONS + questionCount(program) * (ROW_HEIGHT + SPACE.xs);
  const sheet = { title: 'Share', height, doneLabel: 'Cancel', onClose } as const;

  const sendsAs = (format: Format): Pick<FileRowProps, 'disabled' | 'problem' | 'onPress'> => ({
    disabled: program.steps.items.length === 0,
    problem: failed?.format === format && failed.answers === answers ? failed.problem : undefined,
    onPress: () => void send({ format, title, program, answers }),
  });

  if (done !== undefined) {
    return (
      <Sheet {...sheet} onDone={cancel}>
        <Progress label="Writing the file" done={done} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet}>
      <FileRow
        label="Audio file"
        icon="musical-notes-outline"
        hint={joinedByDots('The click as you hear it', duration)}
        {...sendsAs('wav')}
      />
      <FileRow
        label="MIDI file"
        icon="grid-outline"
        hint="Bars, tempos and marks, for a studio"
        {...sendsAs('mid')}
      />
      <FileRow
        label="Aksak file"
        icon="document-outline"
        hint="To open and edit in Aksak"
        onPress={() => void backups.exportRecord(subject).then(onClose)}
      />
      <Questions
        program={program}
        answers={answers}
        onChange={(change) => setAnswers((given) => ({ ...given, ...change }))}
      />
    </Sheet>
  );
}

interface FileRowProps extends TouchProps {
  readonly label: string;
  readonly icon: IconName;
  readonly hint: string;
  readonly problem?: string;
}

function FileRow({ label, icon, hint, problem, ...props }: FileRowProps): ReactNode {
  const hintId = useId();
  return (
    <>
      <Touch
        aria-label={label}
        aria-describedby={hintId}
        accessibilityHint={hint}
        style={styles.row}
        {...props}
      >
        <Icon name={icon} />
        <View style={styles.words}>
          <Text>{label}</Text>
          <Text id={hintId} variant="caption">
            {hint}
          </Text>
        </View>
      </Touch>
      {problem && (
        <Text role="alert" variant="caption" tone="danger">
          {problem}
        </Text>
      )}
      <Rule />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});
