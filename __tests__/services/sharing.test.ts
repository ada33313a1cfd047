import { writeWav } from '@/lib/sharing';
import { createFileExchange } from '@/services/device/files';
import { aPattern } from '@/tests/builders';
import { disk } from '@/tests/fakes/fakeFileSystem';
import { opened } from '@/tests/player';
import { ANSWERS, aTake, midiOf, written } from '@/tests/sharing';
import { SAMPLES } from '@/tests/sound';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/fakes/fakeFileSystem'));
jest.mock('expo-sharing', () => jest.requireActual('@/tests/fakes/fakeFileSystem'));

const seven = aPattern({ beats: 7 });
const fileAt = (uri) => Buffer.concat(disk.files.get(uri));

beforeEach(() => disk.reset());
afterEach(() => {
  jest.restoreAllMocks();
  expect(disk.openHandles).toBe(0);
});

function phone(options) {
  const parts = { files: createFileExchange(), loadSamples: async () => SAMPLES };
  const app = opened(seven, { ...parts, ...options });
  const order = { title: '7/8', program: app.programOf(app.ref) };
  const cancel = new AbortController();
  const send = (format, { onProgress = () => {}, ...answers } = {}) =>
    app.sharing.send(
      { ...order, format, answers: { ...ANSWERS, ...answers } },
      onProgress,
      cancel.signal,
    );
  return { ...app, send, cancel: () => cancel.abort() };
}

/** Each piece of work seems to take a whole slice. */
function slowDown() {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
}

test('each kind of file reaches the share sheet whole, whatever the volume and the aids', async () => {
  const practice = { speedPercent: 50, gapTrainer: { heardBars: 1, silentBars: 1 } };
  const app = phone({ settings: { volume: 0 }, practice });
  expect([await app.send('wav'), await app.send('mid')]).toEqual([undefined, undefined]);
  await app.backups.exportRecord(app.ref);

  const names = ['Aksak 7-8.wav', 'Aksak 7-8.mid', 'Aksak Bar of 7.json'];
  expect(disk.shared).toEqual(names.map((name) => `file:///cache/${name}`));
  const [wav, midi, json] = disk.shared.map(fileAt);
  expect(wav.equals(written((append) => writeWav(aTake(seven), SAMPLES, append)))).toBe(true);
  expect(midi).toEqual(midiOf(aTake(seven), '7/8'));
  expect(JSON.parse(json).patterns).toEqual([seven]);
});

test('the sounds are those of the settings', async () => {
  const soundByAccent = { strong: 'wood', normal: 'wood', none: 'wood' };
  await phone({ settings: { soundByAccent } }).send('mid');
  expect(fileAt(disk.shared[0])).toEqual(midiOf({ ...aTake(seven), soundByAccent }, '7/8'));
});

test('a long file is written in pieces, with progress, and timers run between them', async () => {
  const app = phone();
  const progress = [];
  let turns = 0;
  const timer = setInterval(() => turns++);
  slowDown();
  await app.send('wav', { bars: 10, onProgress: (done) => progress.push(done) });
  clearInterval(timer);

  expect(disk.files.get(disk.shared[0])).toHaveLength(1 + 7);
  expect([...new Set(progress)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map((piece) => piece / 7));
  expect(turns).toBeGreaterThanOrEqual(7);
});

describe.each(['wav', 'mid'])('no part of a .%s file is left', (format) => {
  afterEach(() => expect([disk.files.size, disk.shared]).toEqual([0, []]));

  test('after Cancel', async () => {
    const app = phone();
    const onProgress = jest.fn((done) => done > 0.4 && app.cancel());
    slowDown();
    expect(await app.send(format, { bars: 10, onProgress })).toBeUndefined();
    expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
  });

  test('when the disk fills', async () => {
    disk.room = 100;
    expect(await phone().send(format)).toContain('Storage may be full');
  });
});

test('audio over two hours is refused with the limit, and still goes out as MIDI', async () => {
  const app = phone();
  expect(await app.send('wav', { bars: 2058 })).toContain('up to 2 hours');
  expect(await app.send('mid', { bars: 2058 })).toBeUndefined();
  expect([...disk.files.keys()]).toEqual(['file:///cache/Aksak 7-8.mid']);
});
