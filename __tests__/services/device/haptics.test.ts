import { impactAsync } from 'expo-haptics';
import { setImmediate as settle } from 'node:timers/promises';

import { createHaptics } from '@/services/device/haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy', Light: 'light' },
  impactAsync: jest.fn(),
}));

test('asks for a heavy or a light impact, and puts up with a device that has none', async () => {
  impactAsync.mockRejectedValue(new Error('Haptics are not available'));
  const haptics = createHaptics();
  haptics.vibrate('firm');
  haptics.vibrate('light');
  await settle();
  expect(impactAsync.mock.calls).toEqual([['heavy'], ['light']]);
});
