import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices, useSettings } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { VOLUME } from '@/lib/model/limits';

export function Volume(): ReactNode {
  const { settings } = useServices();
  const level = useSettings(({ volume }) => volume);
  return (
    <View style={styles.row}>
      <Icon name={level === 0 ? 'volume-mute' : 'volume-high'} />
      <Slider
        label="Volume"
        value={level}
        limits={VOLUME}
        onChange={(volume) => settings.change({ volume })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
