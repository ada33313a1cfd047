import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

// Sent as text, because tsx compiles a call to a helper of its own into every named function.
const pageSource = readFileSync(require.resolve('./earPage.js'), 'utf8');
const workletSource = readFileSync(require.resolve('./earWorklet.js'), 'utf8');

const POLL_MS = 100;
const PATIENCE_MS = 60_000;

/**
 * Listens to the samples that the page renders. Attach it before the page opens.
 *
 * An onset is `{ frame, time, peak, pitch }`: the click's first sample on its context's clock, and
 * its level and brightness (in Hz, from zero crossings) over its first 5 ms. The ear runs script
 * in the page only when asked; there, `window.ear.context()` is the newest AudioContext.
 */
export async function attachEar(page, { sampleRate, resumeDelayMs } = {}) {
  const settings = JSON.stringify({ workletSource, sampleRate, resumeDelayMs });
  await page.addInitScript(`{ const settings = ${settings};\n${pageSource} }`);

  /** All since the page opened or `clear`. Frames and rate are those of the newest context. */
  async function report() {
    const reports = await page.evaluate(() => window.ear.reports(false));
    return {
      frame: 0,
      lastSoundFrame: null,
      ...reports.at(-1),
      onsets: reports.flatMap(({ onsets }) => onsets),
      peak: Math.max(0, ...reports.map(({ peak }) => peak)),
    };
  }

  const state = () => page.evaluate(() => window.ear.context()?.state);
  const now = () => page.evaluate(() => window.ear.context()?.currentTime ?? 0);

  async function waitFor(what, isHeard) {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
      const heard = await report();
      if (await isHeard(heard)) return heard;
      if (Date.now() > deadline) {
        const found = `${heard.onsets.length} onsets, with the audio ${(await state()) ?? 'absent'}`;
        throw new Error(`Waited for ${what}, and heard ${found}.`);
      }
      await sleep(POLL_MS);
    }
  }

  return {
    report,
    state,
    now,
    onsets: async () => (await report()).onsets,
    peak: async () => (await report()).peak,

    async clear() {
      await page.evaluate(() => window.ear.reports(true));
    },

    /** Resolves to the first `count` onsets. */
    async waitForOnsets(count) {
      const heard = await waitFor(`${count} onsets`, ({ onsets }) => onsets.length >= count);
      return heard.onsets.slice(0, count);
    },

    /** Resolves to a report once the audio clock has passed `time`. */
    waitForTime: (time) => waitFor(`${time} s`, (heard) => heard.frame / heard.sampleRate >= time),

    /** Resolves to a report once `seconds` more have rendered in silence, or rendering has ended. */
    async waitForSilence(seconds = 0.5) {
      const start = await report();
      await waitFor('silence', async (heard) => {
        const quietFrames = heard.frame - Math.max(start.frame, heard.lastSoundFrame ?? 0);
        return quietFrames >= seconds * heard.sampleRate || (await state()) !== 'running';
      });
      return report();
    },
  };
}
