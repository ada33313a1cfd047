import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatLane } from '@/components/grid/cells';
import { Grid } from '@/components/grid/Grid';
import { stripLayout } from '@/components/grid/layout';
import { usePlayback, useServices, useSettings } from '@/components/hooks/services';
import { useSize } from '@/components/hooks/useSize';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { usePreview } from '@/components/transport/usePreview';
import { Button } from '@/components/ui/Button';
import { StepperRow } from '@/components/ui/StepperRow';
import { Text } from '@/components/ui/Text';
import { LIGHT_DELAY_MS } from '@/lib/model/limits';
import { newPattern } from '@/lib/model/pattern';
import { isRunning } from '@/services/playback/playbackState';

/** Slow enough that no delay can be matched to the wrong click. */
const TEST_BPM = 60;
const GRID_HEIGHT = 96;

export function DelaySheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { mint, settings } = useServices();
  const delay = useSettings(({ lightDelayMs }) => lightDelayMs);
  const [testClick] = useState(() => ({ ...newPattern(mint, TEST_BPM), name: 'Test click' }));
  // Music that is already playing serves as well as the test click.
  const heard = usePlayback((state) => (isRunning(state) ? state.position : undefined));
  const [size, measured] = useSize();
  const preview = usePreview();
  const lane = beatLane(heard?.grid ?? testClick, heard ?? { stepId: testClick.id, part: 0 });

  return (
    <Sheet title="Light delay" height={390} onClose={onClose}>
      <Text variant="caption">
        Bluetooth headphones play late. Start the click, then raise the delay until the light moves
        just as you hear it.
      </Text>
      <View style={styles.grid} {...measured}>
        {size && <Grid lane={lane} layout={stripLayout(lane, size.width, GRID_HEIGHT)} />}
      </View>
      <StepperRow
        label="Delay"
        hint="In milliseconds"
        value={delay}
        limits={LIGHT_DELAY_MS}
        step={10}
        onChange={(lightDelayMs) => settings.change({ lightDelayMs })}
      />
      <Button
        label="Start the click"
        icon="play"
        variant="primary"
        disabled={heard !== undefined}
        onPress={() => preview(testClick)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { height: GRID_HEIGHT, marginVertical: SPACE.s } });
