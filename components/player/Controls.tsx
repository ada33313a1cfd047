import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback, useServices, useSettings } from '@/components/hooks/services';
import { useShortcuts } from '@/components/hooks/useShortcuts';
import { SPACE, TOUCH } from '@/components/theme/tokens';
import { useTransportKeys } from '@/components/transport/useTransportKeys';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordRef } from '@/lib/model/record';
import { capitalised } from '@/lib/text/labels';
import { isRunning } from '@/services/playback/playbackState';

export function Controls({ subject }: { readonly subject: RecordRef }): ReactNode {
  const { openMusic, transport, practice } = useServices();
  const running = usePlayback(isRunning);
  const playable = usePlayback(({ position }) => position !== undefined);
  const canSkip = usePlayback(({ nextStep }) => nextStep !== undefined);

  useTransportKeys(subject);
  useShortcuts({ ArrowRight: practice.goOrSkip, ArrowLeft: practice.previousStep });

  return (
    <View style={styles.controls}>
      <Sense setting="flash" icon="flash" />
      <IconButton label="Stop" icon="square" onPress={transport.stop} />
      <IconButton
        label={running ? 'Pause' : 'Play'}
        icon={running ? 'pause' : 'play'}
        variant="main"
        disabled={!playable}
        onPress={running ? transport.pause : () => void openMusic.play(subject)}
      />
      {subject.kind === 'sequence' ? (
        <IconButton
          label="Skip to next step"
          icon="play-skip-forward"
          disabled={!canSkip}
          onPress={practice.nextStep}
        />
      ) : (
        <View style={styles.gap} />
      )}
      <Sense setting="haptics" icon="phone-portrait" />
    </View>
  );
}

interface SenseProps {
  readonly setting: 'flash' | 'haptics';
  readonly icon: 'flash' | 'phone-portrait';
}

function Sense({ setting, icon }: SenseProps): ReactNode {
  const { settings } = useServices();
  const on = useSettings((all) => all[setting]);
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={capitalised(setting)}
      icon={on ? icon : `${icon}-outline`}
      variant={on ? 'on' : 'outline'}
      onPress={() => settings.change({ [setting]: !on })}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACE.m,
  },
  gap: { width: TOUCH },
});
