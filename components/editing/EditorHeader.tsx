import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useIsCramped } from '@/components/hooks/room';
import { useDrafts, useLibrary, useServices } from '@/components/hooks/services';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { Header } from '@/components/shell/Header';
import { themed } from '@/components/theme/theme';
import { SPACE, TYPE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import type { Music } from '@/lib/model/library';
import { fitName } from '@/lib/model/name';
import type { RecordRef } from '@/lib/model/record';

import { UndoRedo } from './UndoRedo';

const TOPIC = 'passage';
const PASSAGE_LEFT_OUT = 'The passage you typed is not added yet. Everything else is saved';

interface Props {
  readonly subject: RecordRef;
  readonly title: string;
}

export function EditorHeader({ subject, title }: Props): ReactNode {
  const { drafts, draftKeeper, notices } = useServices();
  const styles = useStyles();
  const cramped = useIsCramped();
  const { kind, id } = subject;
  const name = useDrafts((all) => all[kind].find(id)?.name);
  const isNew = useLibrary((library) => !library[`${kind}s`].has(id));
  const changed = useDrafts((all) => all[kind].hasChanges(id));
  const hasPassage = useDrafts((all) => all.hasPassage(subject));
  const notKept = useStore(draftKeeper.state, ({ failing }) => failing);
  const [sharing, setSharing] = useState(false);

  useEffect(() => (hasPassage ? () => notices.withdraw(TOPIC) : undefined), [notices, hasPassage]);

  function rename(text: string): void {
    drafts[kind].edit(
      id,
      <T extends Music>(draft: T): T => ({ ...draft, name: fitName(text) }),
      'name',
    );
  }

  async function save(): Promise<void> {
    if (!(await drafts.save(subject))) return;
    if (hasPassage) notices.post({ tone: 'info', message: PASSAGE_LEFT_OUT, topic: TOPIC });
    else notices.post({ tone: 'done', message: 'Saved' });
  }

  const field = (
    <Input
      aria-label="Name"
      placeholder="Name"
      value={name}
      enterKeyHint="done"
      onChangeText={rename}
      style={styles.name}
    />
  );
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
      <Header title={title} field={field} tab={kind}>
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

const useStyles = themed((palette) => ({
  name: { ...TYPE.heading, fontSize: 18, flex: 1, borderBottomWidth: 1, borderColor: palette.line },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -SPACE.xs,
  },
}));
