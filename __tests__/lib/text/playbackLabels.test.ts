import {
  aidsLabel,
  counterLabel,
  missingBarLabel,
  nextLabel,
  placeLabel,
} from '@/lib/text/playbackLabels';
import { barLabel, tileLabels, tileName } from '@/lib/text/tileLabels';
import { aLayer, aPattern } from '@/tests/builders';
import { typed } from '@/tests/passages';
import { opened, playing, sequenceOf } from '@/tests/player';

const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));

const aidsOf = (player) => aidsLabel(player.state().practice, player.state().program);

function counters(player) {
  const { position } = player.state();
  return [counterLabel(position), barLabel(position.barNumber)];
}

function tilesOf(player) {
  const { position, barsAhead } = player.state();
  return [position, ...barsAhead].map((bar, at, bars) => tileName(tileLabels(bar, bars[at - 1])));
}

test('the counter follows the playing step through a move, and outlasts its removal', async () => {
  const player = await playing(
    sequenceOf([
      [A, { repeats: 4 }],
      [B, { repeats: 2 }],
    ]),
  );
  player.advance(2.2);
  expect(counters(player)).toEqual(['Step 1/2 · Rep 3/4', 'Bar 3']);
  player.moveStep(1, 0);
  expect(counters(player)).toEqual(['Step 2/2 · Rep 3/4', 'Bar 5']);
  player.advance(1);
  player.removeStep(1);
  expect(counters(player)).toEqual(['Step 2/2 · Rep 4/4', 'Bar 6']);
  expect(placeLabel(player.state().position)).toBe('A');
});

test('a lone pattern counts its bars without end', async () => {
  const player = await playing(A);
  player.advance(2.2);
  expect(counters(player)[1]).toBe('Bar 3');
});

test('the section, its pass and the next step are those that are played', async () => {
  const player = await playing(typed('q=120 Verse: |: 2/4 |1 3/4 :|2 1/4 Chorus: 5/8'));
  const seen = [0.5, 1, 1.5, 0.75, 0.5].map((wait) => {
    player.advance(wait);
    const { position, nextStep } = player.state();
    return [placeLabel(position), nextLabel(position, nextStep)];
  });
  expect(seen).toEqual([
    ['Verse · pass 1 of 2', 'Next: 3/4'],
    ['Verse · pass 1 of 2', 'Next: 2/4'],
    ['Verse · pass 2 of 2', 'Next: 1/4'],
    ['Verse · pass 2 of 2', 'Next: Chorus, 5/8'],
    ['Chorus', 'Last step'],
  ]);
});

test.each([
  [
    'q=120 pickup 1/4 [A] 4/4 rit. >60 3/4x2 a tempo 2/4',
    [
      'Pickup, 1/4, ♩ = 120',
      'Bar 1, rehearsal mark A, 4/4',
      'Bar 2, 3/4, rit.',
      'Bar 3, 3/4, rit.',
      'Bar 4, 2/4, a tempo',
    ],
  ],
  [
    'q=90 |: 4/4 |1 q=60 3/4 :|2 q.=q 5/4',
    ['Bar 1, 4/4, ♩ = 90', 'Bar 2, 3/4, ♩ = 60', 'Bar 1, 4/4, ♩ = 90', 'Bar 3, 5/4, ♩. = ♩'],
  ],
])('the tiles of %s are its bars as they will be played', (text, tiles) => {
  expect(tilesOf(opened(typed(text)))).toEqual(tiles);
});

test('a tile gives the tempo that will be heard, with carry and the practice speed', () => {
  const steps = [aPattern({ ramp: [60, 100] }), aPattern({ beatUnit: 8, beats: [{ hold: 2 }] })];
  const music = sequenceOf(steps, { carryTempo: true });
  expect(tilesOf(opened(music, { practice: { speedPercent: 50 } }))).toEqual([
    'Bar 1, 4/4, 30 accel.',
    'Bar 2, 1/8, fermata, 50 BPM',
  ]);
});

test.each([
  [3, 'No bar 3. The nearest is 10'],
  [11, undefined],
  [99, 'No bar 99. The nearest is 142'],
  [999, 'The last bar is 143'],
])('bar %d of a piece with a gap in its numbers', (number, label) => {
  const { program } = opened(typed('bar 10 4/4x2 bar 142 3/4x2')).state();
  expect(missingBarLabel(program, number)).toBe(label);
});

test('every aid is named while it is on', () => {
  const player = opened(sequenceOf([[A, { repeats: 9 }]]), { practice: { speedPercent: 65 } });
  player.startFromBar(6);
  player.loopBars(5, 8);
  player.practice.trainGaps({ silentBars: 2 });
  expect(aidsOf(player)).toBe('Speed 65% · From bar 6 · Looping bars 5–8 · 3 heard, 2 silent');
  player.practice.reset();
  expect(aidsOf(player)).toBe('');
  player.practice.trainSpeed({ start: 60 });
  player.practice.change({ clickOn: 'backbeat' });
  expect(aidsOf(player)).toBe('Trainer 60 → 100% · Click on 2 and 4');
  player.openMusic.open({ kind: 'pattern', id: A.id });
  player.practice.trainSpeed({});
  player.practice.change({ clickOn: 5 });
  expect(aidsOf(player)).toBe('Trainer 84 → 120 BPM · Every beat in 5');
});

test('a layer is named only while it does not sound as it was saved', () => {
  const player = opened(aPattern({ layers: [aLayer(), aLayer({ muted: true })] }));
  [true, false].forEach((muted, layer) => player.practice.muteLayer(layer, muted));
  expect(aidsOf(player)).toBe('Layer 1 muted · Layer 2 unmuted');
  [false, true].forEach((muted, layer) => player.practice.muteLayer(layer, muted));
  expect(aidsOf(player)).toBe('');
});
