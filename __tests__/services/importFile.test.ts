import { createServices } from '@/services/createServices';
import { aBackup, aPattern } from '@/tests/builders';
import { fakeDevice } from '@/tests/fakes/fakeDevice';
import { musicXml, mxl, note, time } from '@/tests/scoreFiles';

const SCORE = musicXml([time('3/4') + note(3)]);
const LONG_SCORE = musicXml(Array(400).fill(note(0.25).repeat(16)));
const LONG_BACKUP = aBackup({ patterns: Array.from({ length: 20 }, () => aPattern()) });

async function launch(create = createServices) {
  const device = fakeDevice();
  const services = create(device);
  await services.load();

  /** Resolves to every stage that was reported. */
  async function pick(content, { cancelAt, ...options } = {}) {
    const [stages, cancelling] = [[], new AbortController()];
    if (content !== undefined) device.files.offer(content, options);
    await services.importFile((stage) => {
      if (stages.push(stage) === cancelAt) cancelling.abort();
    }, cancelling.signal);
    return stages;
  }
  return { ...services, device, pick };
}

/** Each look at the clock finds 20 ms gone. */
function slowDown() {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 20));
}

afterEach(() => jest.restoreAllMocks());

test('a score is told by its content, and is previewed without storing anything', async () => {
  const app = await launch();
  app.settings.state.setState({ defaultBpm: 90 });
  const { preview } = (await app.pick(SCORE, { name: 'Waltz.json' })).at(-1);
  expect(preview.title).toBe('Waltz');
  expect(preview.movements[0].built.value.rendition(true).summary).toBe(
    '1 bar · 1 metre · 1 tempo · 0:02',
  );
  expect(await app.device.storage.keys()).toEqual([]);
});

test('a backup is told by its content, and is stored', async () => {
  const app = await launch();
  const backup = `\ufeff\n${aBackup({ patterns: [aPattern()] })}`;
  const stages = await app.pick(backup, { name: 'library.mid' });
  expect(stages.at(-1).is).toBe('backupStored');
  expect(app.library.state.getState().patterns.size).toBe(1);
});

test('nothing is reported if no file is picked', async () => {
  expect(await (await launch()).pick(undefined)).toEqual([]);
});

test('an empty file and one that cannot be read are refused, and a large one unread', async () => {
  const app = await launch();
  const problemWith = async (...file) => (await app.pick(...file)).at(-1).problem;
  expect(await problemWith(' \n')).toBe('This file is empty.');
  app.device.files.failing = true;
  expect(await problemWith(SCORE)).toContain("Couldn't read this file");
  expect(await problemWith(SCORE, { size: 64_000_001 })).toContain('over 64 MB');
});

test.each([
  ['a long score', LONG_SCORE, 'preview'],
  ['a long score in a small zip', mxl(LONG_SCORE), 'preview'],
  ['a long backup', LONG_BACKUP, 'backupStored'],
])('%s is read in slices, between which timers run', async (_, file, outcome) => {
  const app = await launch();
  let turns = 0;
  const timer = setInterval(() => turns++);
  slowDown();
  const stages = await app.pick(file);
  clearInterval(timer);

  const progress = stages.slice(0, -1).map((stage) => stage.progress);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(turns).toBeGreaterThanOrEqual(3);
  expect(stages.at(-1).is).toBe(outcome);
});

test('Cancel stops the reading', async () => {
  const app = await launch();
  slowDown();
  expect(await app.pick(LONG_SCORE, { cancelAt: 1 })).toMatchObject([{ is: 'reading' }]);
  expect(performance.now.mock.calls.length).toBeLessThan(6);
});

test('a backup that is cancelled at any point of its progress stores nothing', async () => {
  slowDown();
  const { length: reports } = await (await launch()).pick(LONG_BACKUP);
  for (let cancelAt = 1; cancelAt < reports; cancelAt++) {
    const app = await launch();
    expect(await app.pick(LONG_BACKUP, { cancelAt })).toHaveLength(cancelAt);
    expect(app.device.storage.written).toEqual([]);
  }
});

test('start-up evaluates no code for scores, and the first score does', async () => {
  const evaluated = [];
  const modules = ['@/lib/score/preview', '@/lib/score/score', 'fflate', 'midi-file', 'saxen'];
  jest.resetModules();
  for (const name of modules) {
    jest.doMock(name, () => evaluated.push(name) && jest.requireActual(name));
  }
  const app = await launch(jest.requireActual('@/services/createServices').createServices);
  expect(evaluated).toEqual([]);
  await app.pick(SCORE);
  expect(evaluated.toSorted()).toEqual(modules);
});
