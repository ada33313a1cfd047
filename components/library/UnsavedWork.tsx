import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDrafts, useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { openEditor } from '@/components/shell/navigation';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Form } from '@/components/ui/Form';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { nameOf, refTo, type Music } from '@/lib/model/library';

/** Offers to continue or discard each draft that was left behind, as when the app was ended. */
export function UnsavedWork(): ReactNode {
  const inFront = useIsFocused();
  const waiting = useDrafts(useShallow((drafts) => (inFront ? drafts.waiting() : [])));
  const notKept = useStore(useServices().draftKeeper.state, ({ failing }) => failing);
  if (waiting.length === 0) return null;

  return (
    <View role="group" aria-label="Unsaved work" style={styles.work}>
      {notKept && (
        <Text variant="caption" tone="danger" aria-live="polite">
          Storage may be full. Unsaved work lasts only until Aksak closes.
        </Text>
      )}
      <Form>
        <Card>
          {waiting.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </Card>
      </Form>
    </View>
  );
}

function DraftRow({ draft }: { readonly draft: Music }): ReactNode {
  const { drafts } = useServices();
  const [asking, setAsking] = useState(false);
  const subject = refTo(draft);
  const name = nameOf(draft);
  const cancel = (): void => setAsking(false);

  return (
    <Row label={name} hint={`Unsaved ${subject.kind}`}>
      <Button
        label="Discard"
        aria-label={`Discard ${name}`}
        variant="quiet"
        onPress={() => setAsking(true)}
      />
      <Button
        label="Continue"
        aria-label={`Continue ${name}`}
        variant="plain"
        onPress={() => openEditor(subject)}
      />
      {asking && (
        <Dialog
          title="Discard unsaved work?"
          message={`What you have not saved of “${name}” will be lost.`}
          onDismiss={cancel}
        >
          <Button label="Cancel" onPress={cancel} />
          <Button label="Discard" variant="danger" onPress={() => drafts.discard(subject)} />
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  work: { maxHeight: '35%', gap: SPACE.xs, marginBottom: SPACE.m },
});
