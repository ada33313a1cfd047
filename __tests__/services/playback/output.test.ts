import { aPattern } from '@/tests/builders';
import { launchOn, storageWith } from '@/tests/storedLibrary';

test('that the sound could not start is said only until it does', async () => {
  const pattern = aPattern();
  const app = await launchOn(storageWith(pattern));
  jest.spyOn(app.clock, 'start').mockRejectedValueOnce(new Error('No output'));
  await app.hear(pattern);
  expect(app.showing()).toMatchObject([{ message: "Couldn't start the sound. Try again" }]);
  await app.hear(pattern);
  expect(app.showing()).toEqual([]);
});
