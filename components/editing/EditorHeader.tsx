import type { ReactNode } from 'react';

import { useDrafts, useLibrary, useServices } from '@/components/hooks/services';
import { Header } from '@/components/shell/Header';
import { themed } from '@/components/theme/theme';
import { SPACE, TYPE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { fitName } from '@/lib/model/name';
import type { RecordRef } from '@/lib/model/record';

interface Props {
  readonly subject: RecordRef;
  readonly title: string;
  /** As typed, so it may be blank. */
  readonly name: string;
  readonly onRename: (name: string) => void;
  /** Further actions, such as Share. */
  readonly children?: ReactNode;
}

export function EditorHeader({ subject, title, name, onRename, children }: Props): ReactNode {
  const { drafts, notices } = useServices();
  const styles = useStyles();
  const { kind, id } = subject;
  const isNew = useLibrary((library) => !library[`${kind}s`].has(id));
  const unsaved = useDrafts((all) => isNew || all[kind].hasChanges(id));
  const canUndo = useDrafts((all) => all[kind].canUndo(id));
  const canRedo = useDrafts((all) => all[kind].canRedo(id));

  async function save(): Promise<void> {
    if (await drafts.save(subject)) notices.post({ tone: 'done', message: 'Saved' });
  }

  const field = (
    <Input
      aria-label="Name"
      placeholder={`Name this ${kind}`}
      value={name}
      enterKeyHint="done"
      onChangeText={(text) => onRename(fitName(text))}
      style={styles.name}
    />
  );

  return (
    <Header title={title} field={field} tab={kind}>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        variant="plain"
        disabled={!canUndo}
        onPress={() => drafts[kind].undo(id)}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        variant="plain"
        disabled={!canRedo}
        onPress={() => drafts[kind].redo(id)}
      />
      {children}
      <Button
        label="Save"
        variant={unsaved ? 'plain' : 'quiet'}
        style={styles.save}
        onPress={() => void save()}
      />
    </Header>
  );
}

const useStyles = themed((palette) => ({
  name: { ...TYPE.heading, flex: 1, borderBottomWidth: 1, borderColor: palette.line },
  save: { marginLeft: SPACE.s, marginRight: -SPACE.xs },
}));
