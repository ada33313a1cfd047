import * as fc from 'fast-check';

import { anyMusic, between } from '@/tests/model/anyMusic';
import { barAfter, topBar } from '@/tests/model/bars';
import { beatsOf } from '@/tests/model/beats';
import { expectSameClicks, playerOf } from '@/tests/model/duet';
import { stepsOf, total } from '@/tests/model/steps';

const START_LEAD = 0.02;

const anyPiece = anyMusic
  .map(({ patterns, sequence }) => ({ patterns, sequence: { ...sequence, loop: false } }))
  .filter(topBar);

/** The clicks from Play to the end, timed from the first beat. */
async function clicksToEnd(player) {
  await player.play();
  while (player.state().status !== 'idle') player.clock.advance(60);
  return player.clock.heard.map((click) => ({ ...click, time: click.time - START_LEAD }));
}

/** Each bar that can be played, by the model. Bars that cannot be played keep their numbers. */
function barsOf(music) {
  const steps = stepsOf(music);
  const bars = [];
  for (let bar = topBar(music); bar; bar = barAfter(music, bar)) {
    const above = steps.slice(
      0,
      steps.findIndex(({ id }) => id === bar.stepId),
    );
    bars.push({
      number: total(above.map(({ repeats }) => repeats)) + bar.repeat + 1,
      seconds: total(beatsOf(bar).map(({ pulses, bpm }) => (pulses * 60) / bpm)),
    });
  }
  return bars;
}

test('starting at any bar plays the tail of a run from the top', () =>
  fc.assert(
    fc.asyncProperty(anyPiece, fc.noBias(fc.nat()), async (music, choice) => {
      const bars = barsOf(music);
      const skipped = bars.slice(0, choice % bars.length);
      const skippedTime = total(skipped.map(({ seconds }) => seconds));
      const tail = (await clicksToEnd(playerOf(music)))
        .map((click) => ({ ...click, time: click.time - skippedTime }))
        .filter(({ time }) => time > -1e-9);

      const player = playerOf(music);
      player.startFromBar(bars[skipped.length].number);
      expectSameClicks(await clicksToEnd(player), tail);
    }),
  ));

test('a practice speed divides every interval by itself, in the count-in too', () =>
  fc.assert(
    fc.asyncProperty(
      anyPiece,
      between(25, 200),
      between(0, 2),
      async (music, speedPercent, countInBars) => {
        const settings = { countInBars };
        const written = await clicksToEnd(playerOf(music, { settings }));
        expectSameClicks(
          await clicksToEnd(playerOf(music, { settings, practice: { speedPercent } })),
          written.map((click) => ({ ...click, time: (click.time * 100) / speedPercent })),
        );
      },
    ),
  ));
