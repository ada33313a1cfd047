import { act, renderHook } from '@testing-library/react-native';

import { useRowWindow } from '@/components/sequenceEditor/list/useRowWindow';

jest.useFakeTimers();

/** 100 rows of 50 points, with ten in view. */
async function aList() {
  const { result } = await renderHook(() => useRowWindow(100, 50, 500));
  const [{ follow }, , { ref, onScroll }] = result.current;
  const turns = [];
  ref.current = { scrollTo: ({ y }) => turns.push(y) };
  const reportScroll = (y) => act(() => onScroll({ nativeEvent: { contentOffset: { y } } }));
  return { follow, turns, reportScroll };
}

test('the page turns when the next row is out of view, and its own turn is not taken for the user', async () => {
  const { follow, turns, reportScroll } = await aList();
  follow(8);
  expect(turns).toEqual([]);
  follow(9);
  await reportScroll(150);
  await reportScroll(400);
  follow(17);
  expect(turns).toEqual([400, 800]);
});

test('a list that the user has scrolled stays put for four seconds', async () => {
  const { follow, turns, reportScroll } = await aList();
  await reportScroll(2000);
  jest.advanceTimersByTime(3900);
  follow(3);
  expect(turns).toEqual([]);
  jest.advanceTimersByTime(200);
  follow(3);
  expect(turns).toEqual([100]);
});
