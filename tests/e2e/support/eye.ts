import { expect } from './test';

/**
 * Notes what the screen in front shows in each frame, as `{ time, beat, ball, bpm, counter }`: the
 * audio clock, the number under the lit cell (0 when none is lit), whether the ball is 'down' on
 * that cell, 'up' or 'hidden', the live tempo and the step counter.
 */
export async function watch(page) {
  const sightings = await page.evaluateHandle(() => {
    const seen = [];
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].find(
        (element) =>
          element.checkVisibility({ opacityProperty: true }) &&
          element.getBoundingClientRect().width > 0,
      );

    function litBeat() {
      const light = shown('[data-testid=lit-cell]');
      if (!light) return 0;
      const { left, right, top } = light.getBoundingClientRect();
      const caption = [...light.closest('[aria-hidden]').querySelectorAll('[dir]')].find((text) => {
        const { x, y, width } = text.getBoundingClientRect();
        return y > top && x + width / 2 > left && x + width / 2 < right;
      });
      return parseInt(caption?.textContent);
    }

    function ballPlace() {
      const [ball, cell] = ['ball', 'lit-cell'].map((id) =>
        shown(`[data-testid=${id}]`)?.getBoundingClientRect(),
      );
      if (!ball) return 'hidden';
      const over = cell && ball.left > cell.left && ball.right < cell.right;
      return over && Math.abs(cell.top - ball.bottom) < ball.height ? 'down' : 'up';
    }

    requestAnimationFrame(function look() {
      seen.push({
        time: window.ear.context()?.currentTime,
        beat: litBeat(),
        ball: ballPlace(),
        bpm: shown('[data-testid=live-bpm]')?.textContent,
        counter: shown('main')?.innerText.match(/Step \S+ · Rep \S+/)?.[0],
      });
      requestAnimationFrame(look);
    });
    return seen;
  });

  return {
    /** Waits for `read` to give these values in a row. In a loop, a dropped frame only delays it. */
    async expectRun(read, values) {
      const changes = async () =>
        (await sightings.jsonValue()).map(read).filter((value, at, all) => value !== all[at - 1]);
      const line = (list) => `| ${list.join(' | ')} |`;
      await expect.poll(() => changes().then(line), { intervals: [100] }).toContain(line(values));
    },
  };
}
