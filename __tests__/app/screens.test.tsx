import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { Providers } from '@/components/shell/Providers';
import { stepsOf } from '@/lib/model/sequence';
import { linkedIds } from '@/lib/model/step';
import { createServices } from '@/services/createServices';
import { aPattern, aSequence, aLink } from '@/tests/builders';
import { fakeDevice } from '@/tests/fakes/fakeDevice';
import { musicXml, mxl, note, time } from '@/tests/scoreFiles';

const mockScoreCodeEvaluated = jest.fn();
jest.mock('@/lib/score/score', () => {
  mockScoreCodeEvaluated();
  return jest.requireActual('@/lib/score/score');
});

const seven = aPattern({ name: 'Seven', beats: 7 });
const five = aPattern({ name: 'Five', beats: 5, ramp: [60, 110], pulse: '1/4' });
const piece = aSequence([aLink(seven), aLink(five, { repeats: 2 })]);

async function launch(initialUrl) {
  const device = fakeDevice();
  const services = createServices(device);
  await services.load();
  await services.library.save({ patterns: [seven, five], sequences: [piece] });
  const wrapper = ({ children }) => <Providers services={services}>{children}</Providers>;
  const show = (url) => renderRouter('./app', { initialUrl: url, wrapper });
  await show(initialUrl);

  return {
    ...services,
    show,
    stored: (key) => JSON.parse(device.storage.data.get(key)),
    session: device.session,
    files: device.files,
    advance: (duration) =>
      act(() => {
        device.clock.advance(duration);
        device.frames.draw();
      }),
  };
}

/** Jest lays nothing out, and grids and graphs wait for their size. */
async function layOut() {
  const layout = { x: 0, y: 0, width: 358, height: 300 };
  for (const view of screen.container.queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  }
}

const linksIn = (sequence) => stepsOf(sequence).flatMap(linkedIds);
const control = (name, role = 'button') => screen.findByRole(role, { name });
const press = async (name, role) => fireEvent.press(await control(name, role));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const actOn = async (name, actionName, role) =>
  fireEvent(await control(name, role), 'accessibilityAction', { nativeEvent: { actionName } });

test('a new grid is saved with a tempo whose field still has the focus', async () => {
  await launch('/');
  await press(/New$/);
  await type('Name', 'Limping');
  await press('Add beat');
  await type('BPM', '92,5');
  await press('Save');
  await press('Back');
  const row = await control(/Limping · 5 beats/);
  expect(within(row).getByText(/92\.5 BPM/)).toBeOnTheScreen();
});

test("a screen reader opens a beat's sheet, and the other sheets edit the grid", async () => {
  const app = await launch(`/pattern/${seven.id}`);
  await layOut();
  await actOn(/^Beat 3,/, 'Edit beat');
  await press('Muted', 'radio');
  await press('Increase Subdivisions');
  expect(await control('Beat 3, muted, 2 subdivisions')).toBeOnTheScreen();

  await press(/Tempo ramp/);
  await press('Tempo change across grid', 'switch');
  await layOut();
  await actOn('Curve handle', 'increment', 'adjustable');
  await press(/Metre and pulse/);
  await type('Metre', '2+2+3/8');
  await press(/Layers/);
  await press(/Add layer/);
  await press('Save');
  expect(app.stored(`pattern:${seven.id}`)).toMatchObject({
    rampEnabled: true,
    curveType: 'custom',
    curveTension: 0.1,
    groups: [2, 2, 3],
    layers: [{ kind: 'polyrhythm' }],
  });
});

test("an entry counts once Android's Back has hidden the keyboard", async () => {
  const app = await launch(`/pattern/${seven.id}`);
  await type('BPM', '96');
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
  expect(app.drafts.pattern.find(seven.id).baseBpm).toBe(96);
});

test('a press acts on what was typed, although the field keeps the focus', async () => {
  const app = await launch(`/pattern/${seven.id}`);
  await layOut();
  await actOn(/^Beat 3,/, 'Edit beat');
  await type('Beat', '2');
  await press('Muted', 'radio');
  const accents = app.drafts.pattern.find(seven.id).beats.map(({ accent }) => accent);
  expect(accents.slice(0, 3)).toEqual(['strong', 'muted', 'normal']);
});

test('only the edge of a screen swipes back, which leaves other drags to the sliders', async () => {
  await launch(`/player?pattern=${seven.id}`);
  await control('Volume', 'adjustable');
  const screens = screen.container.queryAll(({ type }) => type === 'RNSScreen');
  expect(screens.at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

test('leaving with changes asks first, and Discard keeps what was saved', async () => {
  await launch('/');
  await press(/Seven · 7 beats/);
  await press('Remove beat');
  await press('Back');
  await press('Discard');
  await press(/Seven · 7 beats/);
  expect(await screen.findByText('7/4')).toBeOnTheScreen();
});

test('a screen reader reorders steps', async () => {
  const app = await launch(`/sequence/${piece.id}`);
  await actOn('Reorder step 2', 'Move up');
  await press('Save');
  expect(linksIn(app.stored(`sequence:${piece.id}`))).toEqual([five.id, seven.id]);
});

test('a screen reader says a note by its name', async () => {
  await launch(`/sequence/${piece.id}`);
  const row = await control('Five, saved pattern, bar 2, quarter note = 60 → 110, ×2');
  expect(within(row).getByText('♩ = 60 → 110')).toHaveAccessibleName('quarter note = 60 → 110');
});

/**
 * iOS drops a touch if its view, or one round it, is remounted, reordered, wrapped to clip a shadow
 * or flattened into its parent. A view that cannot be flattened may still move, fade or be rounded.
 */
function structureOver(view) {
  if (!view.parent) return [];
  const isFree = (key) => view.props.collapsable === false && /transform|opacity|Radius/.test(key);
  const style = Object.entries(StyleSheet.flatten([view.props.style])).filter(
    ([key]) => !isFree(key),
  );
  const place = view.parent.children.indexOf(view);
  return [{ type: view.type, place, style }, ...structureOver(view.parent)];
}

test.each([
  ['reorder', 'Reorder step 1', { absoluteY: 160 }, [five.id, seven.id]],
  ['swipe', /^Seven/, { translationX: -200 }, [five.id]],
])('no view under a finger changes its structure in a %s', async (name, target, moved, links) => {
  const app = await launch(`/sequence/${piece.id}`);
  const touched = await control(target);
  const atRest = structureOver(touched);
  const finger = createGestureController(name);

  await act(() => finger.begin({ y: 10, absoluteY: 10 }));
  await act(() => finger.activate(moved));
  await act(() => finger.update(moved));
  expect(screen.getAllByText('Seven', { includeHiddenElements: true })).toHaveLength(2);
  expect(touched).toBeOnTheScreen();
  expect(structureOver(touched)).toEqual(atRest);

  await act(() => finger.end(moved));
  expect(linksIn(app.drafts.sequence.find(piece.id))).toEqual(links);
});

test('the Player follows the sound, and reports an interruption', async () => {
  const app = await launch(`/player?sequence=${piece.id}`);
  await layOut();
  await press('Play');
  await app.advance(4.6);
  expect(screen.getByText('Step 2/2 · Rep 1/2')).toBeOnTheScreen();
  expect(screen.getByTestId('live-bpm')).toHaveTextContent('70');
  await act(() => app.session.emit('interrupted'));
  expect(screen.getAllByText('Playback interrupted')).not.toEqual([]);
  await actOn('Volume', 'decrement', 'adjustable');
  expect(app.stored('settings').volume).toBe(0.75);
});

test('a screen reader deletes a used pattern, after the warning', async () => {
  const app = await launch('/');
  await actOn(/Five · 5 beats/, 'Delete');
  expect(await screen.findByText(/Used in 1 sequence/)).toBeOnTheScreen();
  await press('Delete');
  expect(linksIn(app.stored(`sequence:${piece.id}`))).toEqual([seven.id]);
});

test('a preset becomes an ordinary pattern', async () => {
  await launch('/presets');
  await press('Add Rupak');
  await layOut();
  expect(await control(/^Beat 1, .*wave/)).toBeOnTheScreen();
});

test('a setting is stored as it is chosen', async () => {
  const app = await launch('/settings');
  await press('2 bars', 'radio');
  expect(app.stored('settings').countInBars).toBe(2);
});

test('the sound stops when the app is swiped away', async () => {
  const { session, transport } = await launch(`/player?pattern=${seven.id}`);
  await press('Play');
  expect(session.state).toBe('playing');
  await screen.unmount();
  expect([transport.state.getState().status, session.state]).toEqual(['idle', 'inactive']);
});

test('work that was open when the app was swiped away is offered in the Library', async () => {
  const { drafts, show } = await launch(`/pattern/${seven.id}`);
  await press('Add beat');
  await screen.unmount();
  await show('/');
  expect(drafts.pattern.find(seven.id).beats).toHaveLength(7);
  await press('Continue Seven');
  expect(await screen.findByLabelText('Beats')).toHaveDisplayValue('8');
});

test('a delete warns of the unsaved work that it touches', async () => {
  const { drafts } = await launch('/');
  const sketch = aSequence([aLink(seven)], { name: 'Sketch' });
  await act(() => drafts.setAside([sketch, { ...seven, baseBpm: 90 }]));
  await actOn(/Seven · 7 beats/, 'Delete');
  expect(await screen.findByText(/“Sketch” and “Piece”.* unsaved changes/)).toBeOnTheScreen();
});

test('the code for scores waits for the first import, which opens its sequence', async () => {
  const app = await launch('/');
  await control('Import from a file');
  expect(mockScoreCodeEvaluated).not.toHaveBeenCalled();

  app.files.offer(mxl(musicXml([time('7/8') + note(3.5)])), { name: 'Horo.mxl' });
  await press('Import from a file');
  await press('Add 1 sequence');
  expect(await screen.findByDisplayValue('Horo')).toBeOnTheScreen();
  expect(mockScoreCodeEvaluated).toHaveBeenCalled();
});

describe('a notice', () => {
  const failure = { tone: 'error', message: "Couldn't save", topic: 'saving' };
  const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

  test('gets its whole time, although the one before runs out just as it appears', async () => {
    const { notices } = await launch('/settings');
    await act(() => notices.post({ tone: 'done', message: 'Saved' }));
    await wait(1199);
    jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockImplementationOnce(() => jest.advanceTimersByTime(1));
    await act(() => notices.post(failure));
    await wait(5900);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    await wait(200);
    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  test('stays when the sheet that it came on closes', async () => {
    const { notices } = await launch(`/sequence/${piece.id}`);
    await press(/Add step/);
    await act(() => notices.post(failure));
    await press('Done');
    await wait(500);
    expect(screen.queryByText('Done')).toBeNull();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test('is withdrawn from behind a sheet', async () => {
    const { notices } = await launch(`/sequence/${piece.id}`);
    await act(() => notices.post(failure));
    await press(/Add step/);
    await act(() => notices.withdraw('saving'));
    expect(screen.queryByText("Couldn't save", { includeHiddenElements: true })).toBeNull();
  });
});
