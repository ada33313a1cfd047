import * as fc from 'fast-check';

import { action, anyEdit, perform, weighted } from '@/tests/model/anyAction';
import { anyMusic, between } from '@/tests/model/anyMusic';
import { appAndModel, expectSameClicks } from '@/tests/model/appAndModel';

/** The session and the clock answer only when told to, in any order, and either can refuse. */
function withSlowOutput(both) {
  const { player, model } = both;
  const requests = [];
  /** The press of Play that still counts, and the one whose request is being made. */
  let wanted, asking;

  const slow = (begin) => (request) =>
    new Promise((resolve, reject) => {
      requests.push({ press: asking, resolve, reject });
      begin(request);
    });
  player.session.activate = slow(player.session.activate);
  player.clock.start = slow(player.clock.start);

  const callingOff = (press) => () => {
    wanted = undefined;
    press();
  };

  const slowed = {
    ...both,
    refusals: 0,
    status: () => (wanted ? 'starting' : model.status()),
    pause: callingOff(both.pause),
    stop: callingOff(both.stop),
    play() {
      const canStart = ['idle', 'paused'].includes(slowed.status()) && model.shownBeat();
      if (canStart) wanted = asking = { answersDue: 2 };
      void player.play();
    },
    editSequence(edit) {
      const before = model.status();
      both.editSequence(edit);
      if (model.status() !== before) wanted = undefined;
    },
    async answer(which, agrees) {
      const [request] = requests.splice(which % requests.length, 1);
      if (!request) return;
      asking = request.press;
      request[agrees ? 'resolve' : 'reject']();
      await new Promise(setImmediate);
      if (asking !== wanted || (agrees && --wanted.answersDue > 0)) return;
      wanted = undefined;
      if (agrees) model.play();
      else slowed.refusals++;
    },
  };
  return slowed;
}

const anyPress = weighted(
  [5, action('play')],
  [2, action('pause')],
  [1, action('stop')],
  [3, anyEdit],
  [9, action('answer', between(0, 3), fc.constant(true))],
  [1, action('answer', between(0, 3), fc.constant(false))],
);

const anyScript = fc.array(fc.tuple(between(0, 150), anyPress), { maxLength: 80, size: 'max' });

function expectNothingLeftRunning({ clock, session, frames, wakeLock }) {
  const leftovers = [!clock.isQuiet(), clock.running, frames.isRunning(), wakeLock.holds > 0];
  expect([...leftovers, session.state === 'playing']).not.toContain(true);
}

test('any quick mix of Play, Pause, Stop and edits gives one stream and leaves none behind', () =>
  fc.assert(
    fc.asyncProperty(anyMusic, between(0, 1), anyScript, async (music, countInBars, script) => {
      const both = withSlowOutput(appAndModel(music, { countInBars }));
      const { player, model } = both;
      for (const [delay, press] of [...script, [500, ['stop']]]) {
        both.wait(delay);
        await perform(both, press);
        expect(player.state().status).toBe(both.status());
        if (['idle', 'paused'].includes(both.status())) expectNothingLeftRunning(player);
      }
      both.wait(5000);
      expectSameClicks(player.clock.heard, model.clicksHeard());
      expect(player.messages).toHaveLength(both.refusals);
    }),
  ));
