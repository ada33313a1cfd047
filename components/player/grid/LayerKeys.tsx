import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { usePalette } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH, type Palette } from '@/components/theme/tokens';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Layer } from '@/lib/model/layer';
import { layerLabel } from '@/lib/text/playbackLabels';

export function layerColour({ muted }: Layer, index: number, palette: Palette): string | undefined {
  return muted ? palette.softBeat : palette.layers[index];
}

/** Names each layer in the colour of its hits. A tap mutes it. */
export function LayerKeys({ layers }: { readonly layers: readonly Layer[] }): ReactNode {
  const { practice } = useServices();
  const palette = usePalette();
  return (
    <View style={styles.keys}>
      {layers.map((layer, index) => (
        <Touch
          key={index}
          role="switch"
          aria-label={`Layer ${index + 1}, ${layerLabel(layer)}`}
          aria-checked={!layer.muted}
          style={styles.target}
          onPress={() => practice.muteLayer(index, !layer.muted)}
        >
          <View style={[styles.key, { borderColor: layerColour(layer, index, palette) }]}>
            <Icon name={layer.muted ? 'volume-mute' : 'volume-medium'} size={16} />
            <Text
              variant={layer.muted ? 'caption' : 'label'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {layerLabel(layer)}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { height: TOUCH, flexDirection: 'row', gap: SPACE.s },
  target: { flexShrink: 1, paddingVertical: SPACE.s - 1 },
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
