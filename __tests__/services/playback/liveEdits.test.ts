import * as fc from 'fast-check';

import { action, anyEdit, perform, weighted } from '@/tests/model/anyAction';
import { anyMusic, between } from '@/tests/model/anyMusic';
import { duetOf, expectSameClicks } from '@/tests/model/duet';

const anyDelay = weighted(
  [3, action('wait', between(0, 100))],
  [6, action('wait', fc.noBias(between(0, 900)))],
  [1, action('freeze', fc.oneof(between(0, 2000), fc.constant(2000)))],
);

const anyAction = weighted(
  [20, anyEdit],
  [8, action('play')],
  [3, action('pause')],
  [1, action('stop')],
  [2, action('skip')],
  [1, action('setSpeed', between(25, 200))],
);

const anyScript = fc.array(fc.tuple(anyDelay, anyAction), { maxLength: 80, size: 'max' });

function expectSameState({ player, model }) {
  const { status, place, next } = player.state();
  const { step, repeat } = place?.bar.cursor ?? {};
  const bar = model.place()?.bar;
  expect([status, step?.id, repeat, step?.repeats]).toEqual([
    model.status(),
    bar?.stepId,
    bar?.repeat,
    bar?.repeats,
  ]);
  expect(next?.cursor.step.id).toBe(model.nextStepId());
}

function expectSameLight({ player, model }) {
  const lit = model.light();
  if (!lit) return;
  const { light, tempo } = player.playhead.getState();
  const { bar, part, index } = light.place;
  expect([bar.cursor.step.id, part, index, light.subdivision, light.pulses, tempo]).toEqual([
    lit.bar.stepId,
    lit.part,
    lit.index,
    lit.subdivision,
    lit.layerPulses,
    expect.closeTo(lit.bpm, 8),
  ]);
  const written = Number((tempo / lit.speed).toFixed(8));
  expect(written >= 20 && written <= 400).toBe(true);
}

test('under any edits, pauses and freezes, what is heard and shown is what the model plays', () =>
  fc.assert(
    fc.asyncProperty(
      anyMusic,
      fc.constantFrom(0, 0, 0, 1, 2),
      anyScript,
      async (music, countInBars, script) => {
        const duet = duetOf(music, { countInBars });
        await duet.play();
        for (const [delay, then] of script) {
          perform(duet, delay);
          expectSameState(duet);
          expectSameLight(duet);
          await perform(duet, then);
          expectSameState(duet);
        }
        duet.wait(4000);
        expectSameClicks(duet.player.clock.heard, duet.model.clicksHeard());
      },
    ),
  ));
