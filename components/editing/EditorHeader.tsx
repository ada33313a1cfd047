import type { ReactNode } from 'react';

import { useDrafts, useServices } from '@/components/hooks/services';
import { Header } from '@/components/shell/Header';
import { themed } from '@/components/theme/theme';
import { SPACE, TYPE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { fitName } from '@/lib/model/name';
import type { RecordRef } from '@/lib/model/record';

interface Props {
  readonly subject: RecordRef;
  readonly title: string;
  /** As typed, so it may be blank. */
  readonly name: string;
  readonly onRename: (name: string) => void;
}

export function EditorHeader({ subject, title, name, onRename }: Props): ReactNode {
  const { drafts, notices } = useServices();
  const styles = useStyles();
  const { kind, id } = subject;
  const unsaved = useDrafts((all) => all[kind].isFresh(id) || all[kind].hasChanges(id));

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
