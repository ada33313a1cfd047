import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/components/hooks/room';
import { useIsOpen, useIsPlaying, usePlayback, useServices } from '@/components/hooks/services';
import { openPlayer } from '@/components/shell/navigation';
import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { RecordRef } from '@/lib/model/record';

import { GoButton } from './GoButton';
import { Reminders } from './Reminders';
import { statusText } from './status';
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
  const waits = usePlayback(({ cue }) => isOpen && cue !== undefined);
  const narrow = useIsNarrow();
  const room = [styles.text, narrow && (waits || !quiet) && styles.ownLine];
  useTransportKeys(subject);

  return (
    <View style={!quiet && styles.padded}>
      <Reminders subject={subject} />
      <View style={styles.bar}>
        {waits ? (
          <GoButton hint={title} style={room} />
        ) : (
          <View style={room}>
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {status ?? detail}
            </Text>
          </View>
        )}
        {paused && <IconButton label="Stop" icon="square" onPress={transport.stop} />}
        <IconButton label="Open Player" icon="expand" onPress={() => openPlayer(subject)} />
        <IconButton
          label={playing ? 'Stop' : 'Play'}
          icon={playing ? 'square' : 'play'}
          variant={quiet || narrow ? 'on' : 'main'}
          rapid
          disabled={disabled && !playing}
          onPress={playing ? transport.stop : () => void openMusic.play(subject)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: SPACE.s },
  bar: {
    minHeight: ROW_HEIGHT + SPACE.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'stretch',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  ownLine: { minWidth: '100%' },
});
