// Run by __tests__/lib/score/fuzz.test.ts in a process of its own, whose time and memory are capped.
import assert from 'node:assert/strict';

import fc from 'fast-check';
import * as v from 'valibot';

import { sequenceSchema, shortSequence } from '@/lib/model/sequence';

import { previewOf } from './importing';
import {
  backup,
  barline,
  bytesOf,
  close,
  ending,
  fermata,
  FINAL,
  metronome,
  midi,
  midiFile,
  musicXml,
  mxl,
  note,
  offset,
  OPEN,
  sound,
  tag,
  tempo,
  time,
  titled,
  words,
} from './scoreFiles';
import './setup/fastCheck';

const numRuns = 3 * fc.readConfigureGlobal().numRuns;
const tally = { imported: 0, refused: 0 };

/** A file is refused with a cause, or gives sequences that could be stored and read back. */
function check(file) {
  const preview = previewOf(file);
  tally[preview.ok ? 'imported' : 'refused']++;
  for (const result of preview.ok ? preview.value.movements.map(({ built }) => built) : [preview]) {
    if (!result.ok) assert.match(result.problem, /^(?!.*(undefined|NaN)).+\.$/s);
    for (const { sequence, summary } of result.ok
      ? [true, false].map(result.value.rendition)
      : []) {
      v.parse(sequenceSchema, JSON.parse(JSON.stringify(shortSequence(sequence))));
      assert.doesNotMatch(summary, /NaN|Infinity/);
    }
  }
}

const figure = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(0.5, 1, 1.5, 2, 3, 4, 6, 8, 60) },
  { weight: 1, arbitrary: fc.constantFrom(0, -1, 1 / 480, 1e-320, 64, 999, 1e9, 1e305, NaN) },
);

const anyElement = fc.oneof(
  figure.map((length) => note(length)),
  figure.map(fermata),
  figure.map(backup),
  figure.map((bpm) => tempo(30 * bpm)),
  figure.map((times) => close({ times })),
  figure.map((number) => ending(number, '')),
  figure.map((divisions) => tag('attributes', tag('divisions', 120 * divisions))),
  figure.map((by) => words('rit.', offset(by - 2, { sound: 'yes' }) + tempo(50))),
  fc.tuple(figure, figure).map((fraction) => time(fraction.join('/'))),
  fc
    .constantFrom('dacapo', 'dalsegno', 'segno', 'coda', 'tocoda', 'fine')
    .map((sign) => sound({ [sign]: 'yes' })),
  fc
    .constantFrom('II.', 'Trio', 'D.S. al Fine', 'Tempo I', 'a tempo', 'q. = 0')
    .map((text) => words(text)),
  fc.constantFrom(
    OPEN,
    FINAL,
    metronome('eighth', 'half.'),
    barline('<repeat direction="backward"/><fermata/>', 'middle'),
  ),
);

const anyMeasure = fc.tuple(
  fc.oneof(figure, fc.constant('X1')),
  fc.array(anyElement, { maxLength: 6 }).map((elements) => elements.join('')),
);

const XML = musicXml([
  ['0', time('3+2/8') + metronome('quarter.', 60) + note(1)],
  OPEN + fermata(2.5) + close(),
]);
const MIDI = midiFile([
  [
    midi.signature(0, 7, 8),
    midi.tempo(0, 90),
    midi.marker(2, 'A'),
    midi.tempo(2.2, 70),
    midi.end(8),
  ],
  [midi.note(0), midi.signature(5, 3, 4), midi.end(9)],
]);

const spoiled = (file) =>
  fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { maxLength: 4 }).map((changes) => {
    const bytes = file.slice();
    for (const [at, byte] of changes) bytes[at] = byte;
    return bytes;
  });

for (const files of [
  fc.array(anyMeasure).map((measures) => musicXml(measures)),
  ...[bytesOf(XML), mxl(XML), MIDI].map(spoiled),
]) {
  fc.assert(fc.property(files, check), { numRuns });
}

// Each of these is small for a file, and large for whatever works on it more than once.
const many = (make) => Array.from({ length: 20_000 }, (_, index) => make(index));
check(
  musicXml([many((index) => words('rit.', tempo(60 + (index % 7))) + fermata(1 / 480)).join('')]),
);
check(musicXml(many(() => sound({ dacapo: 'yes' }))));
check(musicXml(many(() => ending('1', '') + close())));
check(musicXml(many(() => words('rit.', offset(1e9, { sound: 'yes' })))));
check(musicXml(many((index) => [1 + (index % 2), ''])));
check(musicXml([note(1)], { header: titled('𝄞 '.repeat(300_000)) }));
check(`<score-partwise>${'<part>'.repeat(1e6)}`);
check(`<score-partwise><a ${'b '.repeat(1e7)}`);
check(`<score-partwise>${`<a/><!-- ${'<stem>'.repeat(10_000)} -->`.repeat(100)}`);
check(midiFile([[midi.signature(0, 1, 64), midi.end(500_000)]]));

console.log(JSON.stringify(tally));
