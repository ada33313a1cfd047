import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOpen, useIsPlaying, usePlayback, useServices } from '@/components/hooks/services';
import { useIsNarrow } from '@/components/hooks/useIsCramped';
import { openPlayer } from '@/components/shell/navigation';
import { SPACE } from '@/components/theme/tokens';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { RecordRef } from '@/lib/model/record';

import { GoButton } from './GoButton';
import { aidsText, statusText } from './status';
import { useTransportKeys } from './useTransportKeys';

interface Props {
  readonly subject: RecordRef;
  readonly title: string;
  /** Gives way to the playback status when there is one. */
  readonly detail: string;
  readonly disabled?: boolean;
  /** On a screen whose main action is something else. */
  readonly quiet?: boolean;
}

/** Plays and stops from the foot of a screen, and leads to the Player. */
export function TransportBar({ subject, title, detail, disabled, quiet }: Props): ReactNode {
  const { openMusic, transport } = useServices();
  const isOpen = useIsOpen(subject);
  const playing = useIsPlaying(subject);
  const paused = usePlayback(({ status }) => isOpen && status === 'paused');
  const status = usePlayback((state) => (isOpen ? statusText(state) : undefined));
  const aids = usePlayback((state) => (isOpen ? aidsText(state) : ''));
  const narrow = useIsNarrow();
  useTransportKeys(subject);

  return (
    <View style={styles.bar}>
      <View style={[styles.text, narrow && !quiet && styles.ownLine]}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {status ?? detail}
        </Text>
        {aids !== '' && (
          <Text variant="caption" tone="action" numberOfLines={narrow ? 1 : undefined}>
            {aids}
          </Text>
        )}
      </View>
      {isOpen && <GoButton />}
      {paused && <IconButton label="Stop" icon="square" onPress={transport.stop} />}
      <IconButton label="Open Player" icon="expand" onPress={() => openPlayer(subject)} />
      <IconButton
        label={playing ? 'Stop' : 'Play'}
        icon={playing ? 'square' : 'play'}
        variant={quiet || narrow ? 'on' : 'main'}
        disabled={disabled && !playing}
        onPress={playing ? transport.stop : () => void openMusic.play(subject)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingVertical: SPACE.m,
  },
  text: { flex: 1 },
  ownLine: { minWidth: '100%' },
});
