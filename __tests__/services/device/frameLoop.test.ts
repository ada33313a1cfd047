import { AppState } from 'react-native';

import { createFrameLoop } from '@/services/device/frameLoop';

jest.mock('react-native', () => ({
  AppState: jest.requireActual('@/tests/fakes/fakeAppState').fakeAppState(),
}));
jest.useFakeTimers();

globalThis.requestAnimationFrame = (draw) => setTimeout(draw, 16);
globalThis.cancelAnimationFrame = clearTimeout;
const passFrames = (count) => jest.advanceTimersByTime(16 * count);

test('draws once a frame, except in the background', () => {
  const onFrame = jest.fn();
  const stop = createFrameLoop().run(onFrame);
  const drawn = ['active', 'inactive', 'background', 'active'].map((state) => {
    onFrame.mockClear();
    AppState.change(state);
    passFrames(3);
    return onFrame.mock.calls.length;
  });
  stop();
  expect(drawn).toEqual([3, 3, 0, 3]);
  expect(jest.getTimerCount()).toBe(0);
});

test('can be ended for good from within a frame', () => {
  const onFrame = jest.fn(() => stop());
  const stop = createFrameLoop().run(onFrame);
  passFrames(3);
  AppState.change('active');
  passFrames(3);
  expect(onFrame).toHaveBeenCalledTimes(1);
});

test.each([
  [0.5, 4],
  [Infinity, 1],
])('sleeps for the %d s that a frame asks for', (sleep, frames) => {
  const onFrame = jest.fn(() => sleep);
  const stop = createFrameLoop().run(onFrame);
  jest.advanceTimersByTime(1800);
  stop();
  expect([onFrame.mock.calls.length, jest.getTimerCount()]).toEqual([frames, 0]);
});
