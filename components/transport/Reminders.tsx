import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/components/hooks/room';
import { useIsOpen, usePlayback, useServices, useSettings } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RecordRef } from '@/lib/model/record';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';

import { aidsText } from './status';

/** Says what was set in the Player, and keeps `subject` from sounding as it is written. */
export function Reminders({ subject }: { readonly subject: RecordRef }): ReactNode {
  const { settings } = useServices();
  const isOpen = useIsOpen(subject);
  const aids = usePlayback((state) => (isOpen ? aidsText(state) : ''));
  const silent = useSettings(({ volume }) => volume === 0);
  const narrow = useIsNarrow();
  const turnUp = (): void => settings.change({ volume: DEFAULT_SETTINGS.volume });

  return (
    <>
      {silent && (
        <View style={styles.line}>
          <Icon name="volume-mute" size={18} tone="action" />
          <Text variant="caption" tone="action" style={styles.text}>
            The volume is at 0
          </Text>
          <Button label="Turn it up" variant="plain" onPress={turnUp} />
        </View>
      )}
      {aids !== '' && (
        <View style={styles.line}>
          <Text variant="caption" tone="action" numberOfLines={narrow ? 1 : 3} style={styles.text}>
            {aids}
          </Text>
          {!narrow && <BackToTop />}
        </View>
      )}
    </>
  );
}

/** Shows at rest, while Play would not begin at the top. */
export function BackToTop(): ReactNode {
  const { practice } = useServices();
  const pinned = usePlayback((state) => state.status === 'idle' && !!state.practice.start);
  return pinned && <Button label="Back to top" variant="plain" onPress={practice.clearStart} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flex: 1 },
});
