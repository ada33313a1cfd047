import type { StoreApi } from 'zustand/vanilla';

import { fileNameOf } from '@/lib/files';
import type { Settings } from '@/lib/model/settings';
import type * as Writers from '@/lib/sharing';
import type { Answers, Take } from '@/lib/sharing/take';
import type { Program } from '@/lib/timing/program';
import type { Seconds } from '@/lib/timing/units';

import { inSlices, type OnProgress } from './jobs';
import type { Device } from './ports';

const MIME_TYPES = { wav: 'audio/wav', mid: 'audio/midi' };
const NOT_SHARED = "Couldn't share the file. Storage may be full: make room and try again.";

export type Format = keyof typeof MIME_TYPES;

export interface Order {
  readonly format: Format;
  readonly title: string;
  readonly program: Program;
  readonly answers: Answers;
}

/** Sends music to those who have no Aksak. */
export interface Sharing {
  durationOf(program: Program, answers: Answers): Seconds;
  /** Resolves to what went wrong, if anything. Then, or after an abort, no part of a file is left. */
  send(order: Order, onProgress: OnProgress, signal: AbortSignal): Promise<string | undefined>;
}

interface Needs extends Pick<Device, 'files' | 'loadSamples'> {
  readonly settings: StoreApi<Settings>;
}

export function createSharing({ files, loadSamples, settings }: Needs): Sharing {
  const takeOf = (program: Program, answers: Answers): Take =>
    writers().takeOf(program, answers, settings.getState().soundByAccent);

  return {
    durationOf: (program, answers) => writers().takeDuration(takeOf(program, answers)),

    async send({ format, title, program, answers }, onProgress, signal) {
      const take = takeOf(program, answers);
      let problem: string | undefined;
      try {
        await files.share(fileNameOf(title, format), MIME_TYPES[format], async (append) => {
          const work =
            format === 'wav'
              ? writers().writeWav(take, await loadSamples(), append)
              : writers().writeMidi(take, title, append);
          const written = await inSlices(work, onProgress, signal);
          if (written?.ok) onProgress(1);
          else problem = written?.problem;
          return written?.ok ?? false;
        });
        return problem;
      } catch {
        return NOT_SHARED;
      }
    },
  };
}

/** Evaluated when Share is first opened. With `import()` a browser would have to fetch it then. */
function writers(): typeof Writers {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/lib/sharing');
}
