import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layerLane } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { useServices } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Choice, ChoiceRow } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Rule } from '@/components/ui/Rule';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { updateAt } from '@/lib/lists';
import { accentAfter, SOUNDS } from '@/lib/model/beat';
import { LAYER_KINDS, withHitCount, type Layer } from '@/lib/model/layer';
import { LAYER_HITS, MAX_LAYERS } from '@/lib/model/limits';
import { withLayer, withNewLayer, withoutLayer } from '@/lib/model/gridEdits';
import { capitalised } from '@/lib/text/labels';

import type { PatternProps, PatternSheetProps } from './patternProps';

export function LayersSheet({ pattern, edit, onClose }: PatternSheetProps): ReactNode {
  const { mint } = useServices();
  const { layers = [] } = pattern;

  return (
    <Sheet title="Layers" onClose={onClose}>
      <Text variant="caption">
        A polyrhythm spreads its pulses evenly over the bar. A polymetre puts one on each beat, and
        its cycle runs on across bar lines.
      </Text>
      {layers.map((layer, index) => (
        <LayerFields key={layer.id} layer={layer} index={index} edit={edit} />
      ))}
      {layers.length < MAX_LAYERS && (
        <Button
          label="Add layer"
          icon="add"
          style={styles.add}
          onPress={() => edit((draft) => withNewLayer(draft, mint))}
        />
      )}
    </Sheet>
  );
}

interface LayerProps extends Pick<PatternProps, 'edit'> {
  readonly layer: Layer;
  readonly index: number;
}

function LayerFields({ layer, index, edit }: LayerProps): ReactNode {
  const name = `Layer ${index + 1}`;

  function change(update: (layer: Layer) => Layer): void {
    edit((draft) => withLayer(draft, index, update));
  }

  return (
    <View role="group" aria-label={name}>
      <Row label={name}>
        <Choice
          label="Kind"
          options={LAYER_KINDS}
          value={layer.kind}
          textOf={capitalised}
          onChange={(kind) => change((old) => ({ ...old, kind }))}
        />
        <IconButton
          label={`Remove layer ${index + 1}`}
          icon="trash-outline"
          onPress={() => edit((draft) => withoutLayer(draft, index))}
        />
      </Row>
      <StepperRow
        label="Pulses"
        hint="Tap one for its accent"
        value={layer.accents.length}
        limits={LAYER_HITS}
        onChange={(count) => change((old) => withHitCount(old, count))}
      />
      <EditableGrid
        lane={layerLane(layer, index)}
        captionLines={0}
        onTap={(at) =>
          change((old) => ({ ...old, accents: updateAt(old.accents, at, accentAfter) }))
        }
      />
      <ChoiceRow
        label="Sound"
        options={SOUNDS}
        value={layer.sound}
        textOf={capitalised}
        onChange={(sound) => change((old) => ({ ...old, sound }))}
      />
      <SwitchRow
        label="Mute"
        value={layer.muted}
        onChange={(muted) => change((old) => ({ ...old, muted }))}
      />
      <Rule />
    </View>
  );
}

const styles = StyleSheet.create({ add: { marginTop: SPACE.m } });
