import * as v from 'valibot';

import { layerSchema, newLayer, withHitCount } from '@/lib/model/layer';
import { aLayer } from '@/tests/builders';

test('a new layer is an audible polyrhythm that opens on a strong hit', () => {
  expect(v.parse(layerSchema, newLayer(3, 'wood'))).toMatchObject({
    kind: 'polyrhythm',
    accents: ['strong', 'normal', 'normal'],
    muted: false,
  });
});

test('a resized layer keeps its accents', () => {
  const layer = aLayer({ accents: ['muted', 'strong'] });
  expect(withHitCount(layer, 3).accents).toEqual(['muted', 'strong', 'normal']);
});

test('a layer keeps from 1 to 20 hits', () => {
  expect(withHitCount(aLayer(), 0).accents).toHaveLength(1);
  expect(withHitCount(aLayer(), 21).accents).toHaveLength(20);
});
