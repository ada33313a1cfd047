import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate as settle } from 'node:timers/promises';
import { AppState } from 'react-native';

import { createWakeLock } from '@/services/device/wakeLock';

jest.mock('react-native', () => ({
  AppState: jest.requireActual('@/tests/fakes/fakeAppState').fakeAppState(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const held = new Set();
activateKeepAwakeAsync.mockImplementation(async (tag) => held.add(tag));
deactivateKeepAwake.mockImplementation(async (tag) => {
  if (!held.delete(tag)) throw new Error('The wake lock has not activated yet');
});

const isAwake = () => settle().then(() => held.size > 0);

function hideAndShowTab() {
  AppState.change('background');
  held.clear();
  AppState.change('active');
}

test('the screen stays on until the last hold ends', async () => {
  const wakeLock = createWakeLock();
  const [first, second] = [wakeLock.hold(), wakeLock.hold()];
  first();
  expect(await isAwake()).toBe(true);
  second();
  expect(await isAwake()).toBe(false);
});

test('a tab that returns regains the lock, unless it was released', async () => {
  const release = createWakeLock().hold();
  await settle();
  hideAndShowTab();
  expect(await isAwake()).toBe(true);
  release();
  hideAndShowTab();
  expect(await isAwake()).toBe(false);
});

test('a lock that is granted after its release is let go', async () => {
  let grant;
  activateKeepAwakeAsync.mockImplementationOnce(
    (tag) => new Promise((resolve) => (grant = () => resolve(held.add(tag)))),
  );
  createWakeLock().hold()();
  await settle();
  grant();
  expect(await isAwake()).toBe(false);
});

test('a lock that was refused is asked for again when the tab returns', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Not allowed'));
  const release = createWakeLock().hold();
  expect(await isAwake()).toBe(false);
  hideAndShowTab();
  expect(await isAwake()).toBe(true);
  release();
});
