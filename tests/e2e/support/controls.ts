const CONTROLS = 'button, input, textarea, [tabindex="0"]:not([role=none])';

/** The controls of the topmost sheet or dialog, or else of the screen in front. */
export function controlsOf(page) {
  const front = page.locator('main, [aria-modal]').filter({ visible: true }).last();
  return front.locator(CONTROLS).filter({ visible: true });
}

/**
 * Each control as `{ name, x, y, width, height, whole, exposed }`, with x and y at its centre. It is
 * `exposed` if a finger there would land on it: with `scroll`, after scrolling as a user could.
 */
export function measure(controls, { scroll = false } = {}) {
  return controls.evaluateAll((elements, scroll) => {
    const icons = /\p{Private_Use}/gu;
    const scrollerOf = (element, overflow = 'overflowY') =>
      element && !/auto|scroll/.test(getComputedStyle(element)[overflow])
        ? scrollerOf(element.parentElement, overflow)
        : element;
    const middleOf = (element) => {
      const { top, height } = element.getBoundingClientRect();
      return top + height / 2;
    };

    return elements.map((element) => {
      const scroller = (scroll && scrollerOf(element.parentElement)) || undefined;
      const scrolledTo = scroller?.scrollTop;
      scroller?.scrollBy(0, middleOf(element) - middleOf(scroller));
      const row = (scroll && scrollerOf(element.parentElement, 'overflowX')) || undefined;
      row?.scrollBy(element.getBoundingClientRect().x - row.getBoundingClientRect().x, 0);
      const { left, right, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, middleOf(element)];
      const hit = document
        .elementsFromPoint(x, y)
        .filter(({ dataset }) => dataset.testid !== 'second-tap-cover');
      if (scroller) scroller.scrollTop = scrolledTo;
      if (row) row.scrollLeft = 0;
      return {
        name: element.ariaLabel ?? element.textContent.replace(icons, ''),
        isField: element.matches('input, textarea'),
        swipedAside: element.closest('[style*="translateX(-"]') !== null,
        underToast: hit.includes(element) && hit[0].closest('[role=alert]') !== null,
        whole: left > -1 && right < innerWidth + 1,
        exposed: element.contains(hit[0] ?? null),
        ...{ x, y, width, height },
      };
    });
  }, scroll);
}

export async function canStop(page) {
  const stops = await measure(controlsOf(page).and(page.locator('[aria-label^=Stop]:enabled')));
  return stops.some(({ exposed }) => exposed);
}

/** The names of the controls that no scrolling brings whole into view, and clear of `insets`. */
export async function hiddenControls(page, insets) {
  const controls = await measure(controlsOf(page), { scroll: true });
  const isSeen = (each) => each.whole && (each.exposed || each.underToast);
  const isClear = (each) => !insets || isWithin(page.viewportSize(), insets, each);
  return controls
    .filter((each) => !each.swipedAside && !(isSeen(each) && isClear(each)))
    .map(({ name }) => name);
}

/** Gives the window a notch and a home bar. */
export async function setInsets(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function isWithin(window, { top, right, bottom, left }, { x, y, width, height }) {
  const gaps = [
    y - height / 2 - top,
    x - width / 2 - left,
    window.height - bottom - y - height / 2,
    window.width - right - x - width / 2,
  ];
  return gaps.every((gap) => gap > -1);
}
