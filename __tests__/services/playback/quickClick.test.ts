import { createServices } from '@/services/createServices';
import { QUICK_CLICK } from '@/services/playback/quickClick';
import { aPattern } from '@/tests/builders';
import { fakeDevice } from '@/tests/fakes/fakeDevice';
import { opened } from '@/tests/player';

async function quickClick(settings) {
  const player = opened(aPattern());
  await player.load();
  player.settings.change(settings);
  await player.openMusic.play(QUICK_CLICK);
  return player;
}

test('starts at the default BPM, and changes at the next beat', async () => {
  const player = await quickClick({ defaultBpm: 60 });
  player.advance(0.5);
  player.quickClick.setTempo(400);
  player.advance(0.9);
  expect(player.times()).toEqual([0, 1, 1.15, 1.3]);
});

test('keeps its tempo through Play as written, Stop and other music', async () => {
  const player = await quickClick({});
  const tempo = () => player.playhead.getState().tempo.bpm;
  player.practice.trainSpeed({});
  player.quickClick.setTempo(96);
  player.advance(3);
  expect(tempo()).toBeCloseTo(96);
  player.practice.reset();
  player.advance(3);
  expect(tempo()).toBeCloseTo(96);
  player.openMusic.open(player.ref);
  expect(tempo()).toBe(120);
  player.openMusic.open(QUICK_CLICK);
  expect(tempo()).toBe(96);
});

test('is trained up to the tempo that it has by then', async () => {
  const player = await quickClick({});
  player.quickClick.setTempo(80);
  player.practice.trainSpeed({});
  expect(player.state().practice.speedTrainer).toMatchObject({ start: 56, target: 80 });
});

test('is remembered at the next launch, and stores no record or draft', async () => {
  const player = await quickClick({});
  player.quickClick.setTempo(96);
  player.appLife.leaveScreen();
  await player.settings.forBackup();
  expect([[...player.storage.data.keys()], player.drafts.unsaved()]).toEqual([['settings'], []]);

  const next = createServices(fakeDevice({ storage: player.storage }));
  await next.load();
  expect(next.drafts.pattern.find(QUICK_CLICK.id).baseBpm).toBe(96);
});
