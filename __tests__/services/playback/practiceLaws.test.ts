import * as fc from 'fast-check';

import { anyMusic, between } from '@/tests/model/anyMusic';
import { barAfter, topBar } from '@/tests/model/order';
import { beatsOf } from '@/tests/model/beats';
import { expectSameClicks, playerOf } from '@/tests/model/appAndModel';
import { stepsOf, total } from '@/tests/model/steps';

const START_LEAD = 0.02;

/** Nothing in it loops or waits for Go. */
const anyPiece = anyMusic
  .map((music) => JSON.parse(JSON.stringify(music).replaceAll('"cue"', '2')))
  .map(({ patterns, sequence }) => ({ patterns, sequence: { ...sequence, loop: false } }))
  .filter(topBar);

/** Carry follows what was heard, which a step that plays on some passes only can change. */
const isAsWritten = (music) =>
  !music.sequence.carryTempo || stepsOf(music).every(({ onPasses }) => !onPasses);

/** The clicks from Play to the end, timed from the first beat. */
async function clicksToEnd(player) {
  await player.play();
  while (player.state().status !== 'idle') player.clock.advance(60);
  return player.clock.heard.map((click) => ({ ...click, time: click.time - START_LEAD }));
}

/** Each bar as the model plays it. */
function barsOf(music) {
  const bars = [];
  for (let bar = topBar(music); bar; bar = barAfter(music, bar)) {
    bars.push({
      ...bar,
      seconds: total(beatsOf(bar).map(({ pulses, bpm }) => (pulses * 60) / bpm)),
    });
  }
  return bars;
}

test('starting at any bar plays a run from the top, from that bar’s first playing on', () =>
  fc.assert(
    fc.asyncProperty(anyPiece.filter(isAsWritten), fc.noBias(fc.nat()), async (music, choice) => {
      const bars = barsOf(music);
      const { stepId, repeat } = bars[choice % bars.length];
      const skipped = bars.slice(
        0,
        bars.findIndex((bar) => bar.stepId === stepId && bar.repeat === repeat),
      );
      const skippedTime = total(skipped.map(({ seconds }) => seconds));
      const tail = (await clicksToEnd(playerOf(music)))
        .map((click) => ({ ...click, time: click.time - skippedTime }))
        .filter(({ time }) => time > -1e-9);

      const player = playerOf(music);
      player.practice.startFrom({ stepId, repeat });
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
