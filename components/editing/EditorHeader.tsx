import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsCramped } from '@/components/hooks/room';
import { useDrafts, useLibrary, useServices } from '@/components/hooks/services';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { Header } from '@/components/shell/Header';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { RecordRef } from '@/lib/model/record';

import { NameField } from './NameField';
import { UndoRedo } from './UndoRedo';

const TOPIC = 'passage';
const PASSAGE_LEFT_OUT = 'The passage you typed is not added yet. Everything else is saved';

interface Props {
  readonly subject: RecordRef;
  readonly title: string;
}

export function EditorHeader({ subject, title }: Props): ReactNode {
  const { drafts, draftKeeper, notices } = useServices();
  const cramped = useIsCramped();
  const { kind, id } = subject;
  const isNew = useLibrary((library) => !library[`${kind}s`].has(id));
  const changed = useDrafts((all) => all[kind].hasChanges(id));
  const hasPassage = useDrafts((all) => all.hasPassage(subject));
  const notKept = useStore(draftKeeper.state, ({ failing }) => failing);
  const [sharing, setSharing] = useState(false);

  useEffect(() => (hasPassage ? () => notices.withdraw(TOPIC) : undefined), [notices, hasPassage]);

  async function save(): Promise<void> {
    if (!(await drafts.save(subject))) return;
    if (hasPassage) notices.post({ tone: 'info', message: PASSAGE_LEFT_OUT, topic: TOPIC });
    else notices.post({ tone: 'done', message: 'Saved' });
  }

  const tools = (
    <>
      <UndoRedo {...subject} />
      <IconButton
        label="Share"
        icon="share-outline"
        variant="plain"
        onPress={() => setSharing(true)}
      />
    </>
  );

  return (
    <>
      <Header title={title} field={<NameField {...subject} />} tab={kind}>
        <View style={styles.actions}>
          {!cramped && tools}
          <Button
            label="Save"
            variant={isNew || changed ? 'plain' : 'quiet'}
            onPress={() => void save()}
          />
        </View>
      </Header>
      {cramped && <View style={styles.actions}>{tools}</View>}
      {notKept && changed && (
        <Text variant="caption" tone="danger" aria-live="polite">
          Storage may be full. These changes last only until Aksak closes.
        </Text>
      )}
      {sharing && <ShareSheet subject={subject} title={title} onClose={() => setSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -SPACE.xs,
  },
});
