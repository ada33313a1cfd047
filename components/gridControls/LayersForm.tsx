import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layerLane } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/Card';
import { Choice, ChoiceRow } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { updateAt } from '@/lib/lists';
import { accentAfter, SOUNDS } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { LAYER_KINDS, withHitCount, type Layer } from '@/lib/model/layer';
import { LAYER_HITS, MAX_LAYERS } from '@/lib/model/limits';
import { withLayer, withNewLayer, withoutLayer } from '@/lib/model/gridEdits';
import { capitalised } from '@/lib/text/labels';

import type { GridProps } from './gridProps';

export function LayersForm(props: GridProps): ReactNode {
  const { layers = [] } = props.grid;

  return (
    <>
      <Text variant="caption">
        A polyrhythm spreads its hits evenly over the bar. A polymetre puts one on each beat, and
        its cycle runs on across bar lines.
      </Text>
      {layers.map((layer, index) => (
        <LayerFields key={index} {...props} layer={layer} index={index} />
      ))}
      {layers.length < MAX_LAYERS && (
        <Button
          label="Add layer"
          icon="add"
          style={styles.add}
          onPress={() => props.onEdit(withNewLayer)}
        />
      )}
    </>
  );
}

/** "5:4, cycle of 3" */
export function layersLabel({ beats, layers = [] }: Grid): string {
  const labels = layers.map(({ kind, accents }) =>
    kind === 'polyrhythm' ? `${accents.length}:${beats.length}` : `cycle of ${accents.length}`,
  );
  return labels.join(', ') || 'None';
}

interface LayerProps extends GridProps {
  readonly layer: Layer;
  readonly index: number;
}

function LayerFields(props: LayerProps): ReactNode {
  const { layer, index, onEdit } = props;
  const name = `Layer ${index + 1}`;

  function change(update: (layer: Layer) => Layer): void {
    onEdit((draft) => withLayer(draft, index, update));
  }

  return (
    <View role="group" aria-label={name} style={styles.layer}>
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
          onPress={() => onEdit((draft) => withoutLayer(draft, index))}
        />
      </Row>
      <StepperRow
        label="Hits"
        hint="Tap one for its accent"
        value={layer.accents.length}
        limits={LAYER_HITS}
        onChange={(count) => change((old) => withHitCount(old, count))}
      />
      <EditableGrid
        lane={layerLane(layer, index, props)}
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

const styles = StyleSheet.create({ layer: { gap: SPACE.xs }, add: { marginTop: SPACE.m } });
