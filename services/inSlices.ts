import type { Work } from '@/lib/work';

/** Short enough that the scheduler and a tap on Cancel never wait long. */
const SLICE_MS = 30;

/** Does a long job with pauses in which all else can run. Resolves to nothing if it is cancelled. */
export async function inSlices<Outcome>(
  work: Work<Outcome>,
  onProgress: (done: number) => void,
  signal: AbortSignal,
): Promise<Outcome | undefined> {
  let sliceBegan = performance.now();
  while (!signal.aborted) {
    const { done, value } = work.next();
    if (done) return value;
    if (performance.now() - sliceBegan < SLICE_MS) continue;
    onProgress(value);
    await new Promise((resume) => setTimeout(resume));
    sliceBegan = performance.now();
  }
  return undefined;
}
