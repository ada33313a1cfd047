import { aBeat, aLayer, aPattern } from '@/tests/builders';
import { playing } from '@/tests/player';

const nines = (fields) => aPattern({ beats: 1, subdivisions: 9, bpm: 400, ...fields });
const layered = () => nines({ layers: [20, 19, 17].map((hits) => aLayer({ hits })) });

/** The times of the clicks that go to the output during `act`, from the first that was heard. */
function handedOver({ clock }, act) {
  const playAt = jest.spyOn(clock, 'playAt').mockClear();
  act();
  return playAt.mock.calls.map(([, time]) => time - clock.heard[0].time);
}

test('an edit is mixed only from the first beat that sounds different', async () => {
  const pattern = aPattern({ beats: 3 });
  const player = await playing(pattern);
  player.advance(0.1);
  const beats = pattern.beats.with(2, aBeat({ accent: 'none' }));
  const times = handedOver(player, () => player.changePattern(pattern, { beats }));
  expect(times).toEqual([expect.closeTo(2.5)]);
});

test('a held stepper mixes half a second of a dense grid at each step', async () => {
  const pattern = layered();
  const player = await playing(pattern);
  for (let baseBpm = 399; baseBpm > 380; baseBpm--) {
    const times = handedOver(player, () => {
      player.changePattern(pattern, { baseBpm });
      player.advance(0.07);
    });
    expect(times.at(-1) - times[0]).toBeLessThan(0.5);
  }
});

test.each([
  ['straight after edits of 60 clicks a second', nines(), 0],
  ['200 ms after edits of a denser grid', layered(), 0.2],
])('a 2 s freeze %s loses no click', async (_when, pattern, lull) => {
  async function heardThrough(pass) {
    const player = await playing(pattern);
    for (let baseBpm = 390; baseBpm <= 400; baseBpm++) {
      player.clock.advance(0.07);
      player.changePattern(pattern, { baseBpm });
    }
    player.clock.advance(lull);
    player.clock[pass](2);
    player.clock.advance(0.5);
    return player.times();
  }
  expect(await heardThrough('freeze')).toEqual(await heardThrough('advance'));
});
