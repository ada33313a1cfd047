import { withoutStep } from '@/lib/model/sequenceEdits';
import {
  aidsLabel,
  barLabel,
  counterLabel,
  mixesBeatUnits,
  stepSignature,
  stepTempoLabel,
} from '@/lib/text/playbackLabels';
import { aPattern } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));

function position(player) {
  const { place, program } = player.state();
  return [counterLabel(place.bar, program), barLabel(place.bar, program)];
}

test('the counter follows the playing step through a move, and outlasts its removal', async () => {
  const player = await playing(
    sequenceOf([
      [A, { repeats: 4 }],
      [B, { repeats: 2 }],
    ]),
  );
  player.advance(2.2);
  expect(position(player)).toEqual(['Step 1/2 · Rep 3/4', 'Bar 3/6']);
  player.moveStep(1, 0);
  expect(position(player)).toEqual(['Step 2/2 · Rep 3/4', 'Bar 5/6']);
  player.advance(1);
  player.editSequence((sequence) => withoutStep(sequence, player.stepId(1)));
  expect(position(player)).toEqual(['Step 2/2 · Rep 4/4', 'Bar 6/6']);
});

test('a lone pattern counts its bars without end', async () => {
  const player = await playing(A);
  player.advance(2.2);
  expect(position(player)[1]).toBe('Bar 3');
});

test('a step shows the tempo that it will play, and its note where beat units are mixed', () => {
  const steps = [aPattern({ ramp: [60, 100] }), aPattern({ bpm: 80, beatUnit: 8 })];
  const { program } = opened(sequenceOf(steps, { carryTempo: true })).state();
  const labels = (nameNote) => program.steps.map((step) => stepTempoLabel(step, nameNote));
  expect(labels(false)).toEqual(['60 → 100 BPM', '100 BPM']);
  expect(labels(mixesBeatUnits(program))).toEqual(['♩ = 60 → 100', '♪ = 100']);
});

test('a long bar has one signature', () => {
  const [head, part] = [9, 13].map((beats) => aPattern({ beats, beatUnit: 16 }));
  const { program } = opened(sequenceOf([head, [part, { continues: true }]])).state();
  expect(program.steps.map(stepSignature)).toEqual(['22/16']);
});

test('every aid is named while it is on', () => {
  const player = opened(sequenceOf([[A, { repeats: 9 }]]), { practice: { speedPercent: 65 } });
  const aids = () => aidsLabel(player.state().practice, player.state().program);
  player.startFromBar(6);
  player.loopBars(5, 8);
  player.practice.trainGaps({ silentBars: 2 });
  expect(aids()).toBe('Speed 65% · From bar 6 · Looping bars 5–8 · 3 heard, 2 silent');
  player.practice.reset();
  expect(aids()).toBe('');
  player.practice.trainSpeed({ start: 60 });
  expect(aids()).toBe('Trainer 60 → 100%');
  player.openMusic.open({ kind: 'pattern', id: A.id });
  player.practice.trainSpeed({});
  expect(aids()).toBe('Trainer 84 → 120 BPM');
});
