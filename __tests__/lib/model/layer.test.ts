import { layerSchema, newLayer, withHitCount } from '@/lib/model/layer';
import { aLayer, fakeMint } from '@/tests/builders';

test('a new layer is an audible polyrhythm that opens on a strong pulse', () => {
  expect(layerSchema.parse(newLayer(fakeMint(), 3, 'wood'))).toMatchObject({
    kind: 'polyrhythm',
    accents: ['strong', 'normal', 'normal'],
    muted: false,
  });
});

test('a resized layer keeps its accents', () => {
  const layer = aLayer({ accents: ['muted', 'strong'] });
  expect(withHitCount(layer, 3).accents).toEqual(['muted', 'strong', 'normal']);
});

test('a layer keeps from 1 to 20 pulses', () => {
  expect(withHitCount(aLayer(), 0).accents).toHaveLength(1);
  expect(withHitCount(aLayer(), 21).accents).toHaveLength(20);
});
