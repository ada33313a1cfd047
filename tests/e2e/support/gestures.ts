/**
 * Gestures as a hand makes them. A place is a locator, for its centre, or `{ x, y }`. Along a
 * path it can also be `{ dx, dy }` from the place before. Places are measured before the press.
 */
import { setTimeout as sleep } from 'node:timers/promises';

const LONG_PRESS_MS = 800;
const MOVES_PER_LEG = 12;
/** A finger that has gone this far no longer counts as held. */
const SLOP = 16;
const FLICK_SECONDS_A_MOVE = 0.01;

export async function tap(page, place) {
  const { x, y } = await startOf(page, place);
  // Sends the press and the release together, so a busy machine cannot make it a long press.
  await page.touchscreen.tap(x, y);
}

/** Two taps on one spot, whatever is there by the second. */
export async function doubleTap(page, place, gapMs = 60) {
  // Waits until nothing lies over the place, such as a sheet that is closing.
  await place.hover?.({ trial: true });
  const point = await startOf(page, place);
  // The taps carry their own times and wait for no answer, so a busy machine changes nothing.
  let time = Date.now();
  const finger = await fingerOn(page, () => time / 1000);
  const first = [finger.down(point), finger.lift()];
  await sleep(gapMs);
  time += gapMs;
  await Promise.all([...first, finger.down(point), finger.up()]);
}

/** Give `until`, such as a wait for a sheet, and the finger stays down for as long as that takes. */
export async function longPress(page, place, { until = () => rest(page, LONG_PRESS_MS) } = {}) {
  const finger = await fingerOn(page);
  await finger.down(await startOf(page, place));
  await until();
  await finger.up();
}

/** `holdMs` rests before the first move. `midDrag` runs at the path's end, before the release. */
export async function touchDrag(page, path, options = {}) {
  await drag(page, await fingerOn(page), path, options);
}

/** A drag that is brisk by its timestamps, so it ends in a fling however busy the machine is. */
export async function flick(page, place, by) {
  const from = await startOf(page, place);
  const to = await pointOf(by, from);
  let time = Date.now() / 1000 - (MOVES_PER_LEG + 2) * FLICK_SECONDS_A_MOVE;
  const finger = await fingerOn(page, () => (time += FLICK_SECONDS_A_MOVE));
  await finger.down(from);
  for (let move = 1; move <= MOVES_PER_LEG; move++) {
    await finger.move(between(from, to, move / MOVES_PER_LEG));
  }
  await finger.up();
}

export async function mouseDrag(page, path, options = {}) {
  await drag(page, mouseOn(page), path, options);
}

async function drag(page, pointer, [first, ...places], { holdMs = 0, midDrag }) {
  const points = [await startOf(page, first)];
  for (const place of places) points.push(await pointOf(place, points.at(-1)));

  await pointer.down(points[0]);
  if (holdMs > 0) await rest(page, holdMs);
  if (points.length > 1) {
    // It sets out briskly, or a busy machine would make a long press of it.
    const [from, to] = points;
    points[0] = between(from, to, Math.min(1, SLOP / Math.hypot(to.x - from.x, to.y - from.y)));
    await pointer.move(points[0]);
  }
  for (const [leg, to] of points.slice(1).entries()) {
    for (let move = 1; move <= MOVES_PER_LEG; move++) {
      await pointer.move(between(points[leg], to, move / MOVES_PER_LEG));
      await rest(page, 0);
    }
  }
  await midDrag?.();
  await pointer.up();
}

async function fingerOn(page, timestamp) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timestamp?.() });
  return {
    down: (point) => send('touchStart', [point]),
    move: (point) => send('touchMove', [point]),
    lift: () => send('touchEnd', []),
    up: () => send('touchEnd', []).then(() => session.detach()),
  };
}

function mouseOn({ mouse }) {
  return {
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  };
}

/** Waits on the page's own timers and then for a frame, so the page has seen the time pass. */
function rest(page, ms) {
  return page.evaluate(
    (ms) => new Promise((done) => setTimeout(() => requestAnimationFrame(done), ms)),
    ms,
  );
}

/** The point where a gesture begins, once it can be touched. */
export async function startOf(page, place) {
  // This also waits for the element to stand still, as after a sheet has slid in.
  await place.scrollIntoViewIfNeeded?.();
  const point = await pointOf(place);
  await page.waitForFunction(
    ({ x, y }) => document.elementFromPoint(x, y)?.dataset.testid !== 'second-tap-cover',
    point,
  );
  return point;
}

async function pointOf(place, previous) {
  if ('x' in place) return place;
  if (!place.boundingBox) {
    const { dx = 0, dy = 0 } = place;
    return { x: previous.x + dx, y: previous.y + dy };
  }
  const { x, y, width, height } = await place.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function between(from, to, share) {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
