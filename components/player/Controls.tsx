import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/components/hooks/room';
import { usePlayback, useServices, useSettings } from '@/components/hooks/services';
import { useShortcuts } from '@/components/hooks/useShortcuts';
import { SPACE, TOUCH } from '@/components/theme/tokens';
import { useTransportKeys } from '@/components/transport/useTransportKeys';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { RecordRef } from '@/lib/model/record';
import { capitalised } from '@/lib/text/labels';
import { isRunning } from '@/services/playback/playbackState';

export function Controls({ subject }: { readonly subject: RecordRef }): ReactNode {
  const { openMusic, transport, practice } = useServices();
  const running = usePlayback(isRunning);
  const atRest = usePlayback(({ status, interrupted }) => status === 'idle' && !interrupted);
  const playable = usePlayback(({ position }) => position !== undefined);
  const canSkip = usePlayback(({ nextStep }) => nextStep !== undefined);

  useTransportKeys(subject);
  useShortcuts({ ArrowRight: practice.goOrSkip, ArrowLeft: practice.previousStep });

  return (
    <View style={styles.controls}>
      <Sense setting="flash" icon="flash" />
      <Captioned
        label="Stop"
        icon="square"
        onPress={atRest ? practice.clearStart : transport.stop}
      />
      <IconButton
        label={running ? 'Pause' : 'Play'}
        icon={running ? 'pause' : 'play'}
        variant="main"
        rapid
        disabled={!playable}
        onPress={running ? transport.pause : () => void openMusic.play(subject)}
      />
      {subject.kind === 'sequence' ? (
        <Captioned
          label="Skip to next step"
          caption="Skip"
          icon="play-skip-forward"
          rapid
          disabled={!canSkip}
          onPress={practice.nextStep}
        />
      ) : (
        <View style={styles.captioned} />
      )}
      <Sense setting="haptics" icon="pulse" />
    </View>
  );
}

interface SenseProps {
  readonly setting: 'flash' | 'haptics';
  readonly icon: 'flash' | 'pulse';
}

function Sense({ setting, icon }: SenseProps): ReactNode {
  const { settings } = useServices();
  const on = useSettings((all) => all[setting]);
  return (
    <Captioned
      role="switch"
      aria-checked={on}
      label={capitalised(setting)}
      icon={on ? icon : `${icon}-outline`}
      variant={on ? 'on' : 'outline'}
      onPress={() => settings.change({ [setting]: !on })}
    />
  );
}

function Captioned({
  caption,
  ...button
}: IconButtonProps & { readonly caption?: string }): ReactNode {
  const narrow = useIsNarrow();
  return (
    <View style={styles.captioned}>
      <IconButton {...button} />
      {!narrow && (
        <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.3} style={styles.caption}>
          {caption ?? button.label}
        </Text>
      )}
    </View>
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
  captioned: { minWidth: TOUCH, alignItems: 'center', gap: SPACE.xs },
  caption: { fontSize: 11 },
});
