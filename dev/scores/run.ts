import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { DEFAULT_BPM } from '@/lib/model/limits';
import type { Mint } from '@/lib/model/record';
import { failure, success, type Result } from '@/lib/result';
import { previewScore, type Preview } from '@/lib/score/preview';
import { counted } from '@/lib/text/labels';

import { atOnce, barsHeard } from './reading';

const EXPECTED = 'expected.json';
const NOT_MUSIC = /^\.|^(?:readme|licen[cs]e)|^expected\.json$/i;
const TOLERANCE_MS = 2;

/** A file's bars in playing order, without fermatas. */
type ExpectedBars = readonly (readonly [measureNumber: string, startMs: number])[];

const mint: Mint = { id: randomUUID, timestamp: () => new Date().toISOString() };
const tally = { read: 0, refused: 0, matching: 0, expected: 0 };

function readFolder(folder: string): void {
  const list = join(folder, EXPECTED);
  const expected: Partial<Record<string, ExpectedBars>> = existsSync(list)
    ? JSON.parse(readFileSync(list, 'utf8'))
    : {};
  const names = readdirSync(folder).sort();
  tally.expected += Object.keys(expected).length;
  for (const name of names.filter((one) => !NOT_MUSIC.test(one))) {
    read(join(folder, name), name, expected[name]);
  }
  for (const name of Object.keys(expected).filter((one) => !names.includes(one))) {
    console.log(`${name}\n  DIFFERS: it is expected, but the folder lacks it`);
  }
}

function read(path: string, fileName: string, expected?: ExpectedBars): void {
  if (statSync(path).isDirectory()) return readFolder(path);
  const options = { fileName, defaultBpm: DEFAULT_BPM, mint };
  const preview = atOnce(previewScore(readFileSync(path), options));
  tally[preview.ok ? 'read' : 'refused']++;
  if (!preview.ok) return console.log(`${fileName}\n  Refused: ${preview.problem}`);

  console.log(`${fileName}: ${preview.value.title}`);
  for (const { title, built } of preview.value.movements) {
    console.log(`  ${title}: ${built.ok ? built.value.rendition(false).summary : built.problem}`);
    if (built.ok) built.value.remarks.forEach((remark) => console.log(`    ${remark}`));
  }
  if (!expected) return;
  const match = compare(preview.value, expected);
  if (match.ok) tally.matching++;
  console.log(match.ok ? `  Matches: ${match.value}` : `  DIFFERS: ${match.problem}`);
}

/** A pickup has no number in Aksak, and a measure such as "X1" none in the file. */
function compare({ movements }: Preview, expected: ExpectedBars): Result<string> {
  const heard = barsHeard(
    movements.flatMap(({ built }) => (built.ok ? built.value.rendition(false).sequence : [])),
  );
  let worst = 0;
  for (const [index, [name, startMs]] of expected.entries()) {
    const bar = heard[index];
    if (!bar) break;
    const number = Number.parseInt(name, 10);
    const isOther = bar.number !== undefined && !Number.isNaN(number) && number !== bar.number;
    worst = Math.max(worst, Math.abs(bar.start * 1000 - startMs));
    if (isOther || worst > TOLERANCE_MS) {
      const found = `bar ${bar.number ?? name} at ${Math.round(bar.start * 1000)} ms`;
      return failure(`expected bar ${name} at ${startMs} ms, found ${found}`);
    }
  }
  return heard.length === expected.length
    ? success(`${counted(heard.length, 'bar')} within ${worst.toFixed(1)} ms`)
    : failure(`expected ${counted(expected.length, 'bar')}, found ${heard.length}`);
}

const [given] = process.argv.slice(2);
// npm runs a script in the project's root, and says where it was called from.
const path = given && resolve(process.env.INIT_CWD ?? '', given);
if (!given || !path || !existsSync(path)) {
  console.error(given ? `There is no folder ${given}` : 'Usage: npm run scores -- <folder>');
  process.exit(2);
}
read(path, given);
console.log(`\n${counted(tally.read, 'file')} read, ${tally.refused} refused.`);
if (tally.expected > 0) console.log(`${tally.matching} of ${tally.expected} match ${EXPECTED}.`);
process.exitCode = tally.matching < tally.expected ? 1 : 0;
