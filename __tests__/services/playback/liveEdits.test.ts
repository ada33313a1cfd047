import * as fc from 'fast-check';

import { action, anyEdit, perform, weighted } from '@/tests/model/anyAction';
import { anyMusic, between } from '@/tests/model/anyMusic';
import { appAndModel, expectSameClicks } from '@/tests/model/appAndModel';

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
  [3, action('skip')],
  [5, action('go')],
  [2, action('loop', fc.option(fc.tuple(between(1, 12), between(1, 12)), { freq: 3 }))],
  [1, action('setSpeed', between(25, 200))],
);

const anyScript = fc.array(fc.tuple(anyDelay, anyAction), { maxLength: 80, size: 'max' });

function expectSameState({ player, model }) {
  const { status, position, nextStep } = player.state();
  const { stepId, repeat, repeats, pass } = position ?? {};
  const bar = model.shownBeat()?.bar;
  expect([status, stepId, repeat, repeats, pass]).toEqual([
    model.status(),
    bar?.stepId,
    bar?.repeat,
    bar?.repeats,
    bar?.pass.number,
  ]);
  expect(nextStep?.stepId).toBe(model.nextStepId());
}

function expectSameLight({ player, model }) {
  const lit = model.light();
  if (!lit) return;
  const { flurry, tempo, ...shown } = player.playhead.getState();
  const isDue = ({ phase }) =>
    flurry.start + phase * (flurry.end - flurry.start) <= player.transport.heardNow() + 1 / 120;
  const light = flurry ? flurry.lights.findLast(isDue) : shown.light;
  expect([light.stepId, light.part, light.cell, light.subdivision, light.hits, tempo.bpm]).toEqual([
    lit.bar.stepId,
    lit.part,
    lit.index,
    lit.subdivision,
    lit.hits,
    expect.closeTo(lit.bpm, 8),
  ]);
  const written = Number((tempo.bpm / lit.speed).toFixed(8));
  expect(written >= 20 && written <= 400).toBe(true);
}

test('under any edits, pauses and freezes, what is heard and shown is what the model plays', () =>
  fc.assert(
    fc.asyncProperty(
      anyMusic,
      fc.constantFrom(0, 0, 0, 1, 2),
      anyScript,
      async (music, countInBars, script) => {
        const both = appAndModel(music, { countInBars });
        await both.play();
        for (const [delay, then] of script) {
          // A dense grid has its whole reserve again only this long after an edit.
          if (delay[0] === 'freeze') both.wait(200);
          perform(both, delay);
          expectSameState(both);
          expectSameLight(both);
          await perform(both, then);
          expectSameState(both);
        }
        both.wait(4000);
        expectSameClicks(both.player.clock.heard, both.model.clicksHeard());
      },
    ),
  ));
