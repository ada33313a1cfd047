import * as fc from 'fast-check';
import { parseMidi } from 'midi-file';

import { beatsOf } from '@/lib/sharing/take';
import { timeAtPhase } from '@/lib/timing/beat';
import { anyRecords } from '@/tests/arbitraries';
import { aGrid, aLayer, aMark, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { imported } from '@/tests/importing';
import { typed } from '@/tests/passages';
import { aTake, midiEvents, midiOf } from '@/tests/sharing';

const eventsOf = (type, take) => midiEvents(midiOf(take)).filter((event) => event.type === type);
const quarters = ({ tick }) => tick / 960;

/** Each as "7/8@4", with its place in quarter notes. */
const signaturesOf = (take) =>
  eventsOf('timeSignature', take).map(
    (event) => `${event.numerator}/${event.denominator}@${quarters(event)}`,
  );
const temposOf = (take) =>
  eventsOf('setTempo', take).map(
    (event) => `${+(6e7 / event.microsecondsPerBeat).toFixed(2)}@${quarters(event)}`,
  );

function expectWithin(seconds, found, wanted) {
  expect(found).toHaveLength(wanted.length);
  expect(found.filter((time, at) => Math.abs(time - wanted[at]) > seconds)).toEqual([]);
}

describe('signatures', () => {
  test.each([
    ['4/4x2 7/8 5/16 3/64', ['4/4@0', '7/8@8', '5/16@11.5', '3/64@12.75'], ['120@0']],
    ['25/16 3/8+2/4', ['25/16@0', '7/8@6.25'], ['120@0']],
    ['2/4 2/6 5/12', ['2/4@0', '5/8@4'], ['120@0', '180@2']],
  ])('%s', (passage, signatures, tempos) => {
    const take = aTake(typed(`q=120 ${passage}`));
    expect([signaturesOf(take), temposOf(take)]).toEqual([signatures, tempos]);
  });

  test('a pickup is a short bar, or fills the last bar of the count-in', () => {
    const piece = aSequence([aStep('1/8', { pickup: true }), aStep('3/4'), aStep('2/4')]);
    expect(signaturesOf(aTake(piece))).toEqual(['1/8@0', '3/4@0.5', '2/4@3.5']);
    const counted = aTake(piece, { countInBars: 2 });
    expect([signaturesOf(counted), temposOf(counted)]).toEqual([['3/4@0', '2/4@9'], ['120@0']]);
  });

  test('a bar of more than 255 beats is counted in longer notes', () => {
    const take = aTake(aSequence([aStep(Array(15).fill('20/16'))]));
    expect([signaturesOf(take), temposOf(take)]).toEqual([['150/8@0'], ['120@0']]);
  });

  test("a bar that is slower than MIDI's slowest tempo is written in longer notes", () => {
    const take = aTake(aPattern({ beatUnit: 16, bpm: 60, beats: [{}, { hold: 8 }] }), { bars: 1 });
    expect([signaturesOf(take), temposOf(take)]).toEqual([['2/8@0'], ['30@0', '3.75@0.5']]);
  });
});

describe('tempos', () => {
  test('a ramp steps once a beat', () => {
    const take = aTake(typed('q=60>120 4/4 q=120 4/4x8'));
    expect(temposOf(take)).toEqual(['60@0', '75@1', '90@2', '105@3', '120@4']);
  });

  test('a dotted pulse is given in quarters', () => {
    expect(temposOf(aTake(typed('q.=60 6/8')))).toEqual(['90@0']);
  });

  test('a fermata slows its own beat', () => {
    const take = aTake(aPattern({ beats: [{}, { hold: 3 }, {}] }), { bars: 1 });
    expect(temposOf(take)).toEqual(['120@0', '40@1', '120@2']);
  });

  test('a beat with a mark inside it gets the tempo that keeps its length', () => {
    const tempo = [aMark({ start: 120 }), aMark({ beat: 1.5, start: 60 })];
    expect(temposOf(aTake(aSequence([aStep('3/4', { tempo })])))).toEqual([
      '120@0',
      '80@1',
      '60@2',
    ]);
  });

  test('a lilt moves the beats', () => {
    const take = aTake(aSequence([aStep(aGrid('3/4', { lilt: 50 }))]));
    expect(temposOf(take)).toEqual(['80@0', '160@1']);
  });

  test('rounding does not add up over two hours, and takes few tempos to undo', () => {
    const bpm = 6e7 / 450_000.5;
    const events = midiEvents(
      midiOf(aTake(aPattern({ beatUnit: 1, bpm: bpm / 4 }), { bars: 1000 })),
    );
    const notes = events.filter(({ type }) => type === 'noteOn');
    const times = notes.map(({ time }) => time);
    expectWithin(
      0.000251,
      times,
      Array.from({ length: 4000 }, (_, at) => (at * 240) / bpm),
    );
    expect(events.filter(({ type }) => type === 'setTempo').length).toBeLessThan(20);
  });
});

describe('notes', () => {
  test('each click is a percussion note where it is heard, and a layer has its own track', () => {
    const beats = [{ subdivisions: 7 }, { accent: 'muted' }, { subdivisions: 2, hold: 1.5 }];
    const pattern = aPattern({
      beats,
      ramp: [97, 133.7],
      swing: 61,
      layers: [aLayer({ hits: 5 })],
    });
    const take = aTake(pattern, { countInBars: 1 });
    const notes = eventsOf('noteOn', take);
    const heard = [...beatsOf(take)].flatMap((beat) =>
      beat.events.flatMap(({ click, phase }) => (click ? timeAtPhase(beat, phase) : [])),
    );
    const times = notes.map(({ time }) => time);
    expectWithin(0.0005, times, heard);
    expect(new Set(notes.map(({ channel }) => channel))).toEqual(new Set([9]));
    expect(notes.filter(({ track }) => track === 2)).toHaveLength(10);
    expect(eventsOf('noteOff', take)).toHaveLength(3 + 2 * 14);
  });

  test('accents keep their order of loudness, and the count-in has its own sound', () => {
    const pattern = aPattern({ beats: [{}, {}, { accent: 'none', subdivisions: 2 }] });
    const notes = eventsOf('noteOn', aTake(pattern, { bars: 1, countInBars: 1 }));
    expect(notes.map(({ noteNumber, velocity }) => `${noteNumber}:${velocity}`).join(' ')).toBe(
      '56:127 56:98 56:98 75:127 37:98 37:70 37:49',
    );
  });
});

test('marks, section names and the title come back in any script', () => {
  const piece = aSequence([
    aSection([aStep('4/4', { repeats: 2 })], { name: 'Вступление', plays: 2 }),
    aSection([aStep('4/4', { label: 'सम 🥁' })], { name: 'Coda', plays: 2 }),
  ]);
  const take = aTake(piece, { countInBars: 1 });
  const { sequence, steps } = imported(midiOf(take, 'Türk aksağı'));
  expect(sequence.name).toBe('Türk aksağı');
  expect(steps.map(({ label }) => label)).toEqual([undefined, 'Вступление', 'सम 🥁', 'सम 🥁']);
  expect(eventsOf('marker', take).map(quarters)).toEqual([4, 20, 20, 24]);
});

test('a silence longer than one step of MIDI time keeps its length', () => {
  const beats = Array(20).fill({ accent: 'muted' });
  const take = aTake(aPattern({ beats, beatUnit: 1, pulse: '1/64', bpm: 20 }), { bars: 900 });
  expect(eventsOf('endOfTrack', take).map(({ time }) => time)).toEqual([3_456_000, 3_456_000]);
});

test.each([
  [{ beats: 20, subdivisions: 9 }, /up to 300,000 clicks.*after 0 pieces/],
  [
    { beats: Array(20).fill({ hold: 8 }), beatUnit: 1, pulse: '1/64', bpm: 20 },
    /Bar 1 is too slow.*after 0 pieces/,
  ],
])('what MIDI cannot hold is refused (%#)', (fields, problem) => {
  expect(() => midiOf(aTake(aPattern(fields), { bars: 1667 }))).toThrow(problem);
});

/** Counts of up to 99 would make most pieces too long to import. */
function shortened(sequence) {
  const sections = sequence.sections.map(({ plays, steps, ...section }) => ({
    ...section,
    plays: plays === 'cue' ? plays : 1 + (plays % 3),
    steps: steps.map(({ repeats, onPasses, ...step }) => ({
      ...step,
      repeats: 1 + (repeats % 4),
      onPasses: onPasses && [...new Set(onPasses.map((pass) => 1 + (pass % 3)))],
    })),
  }));
  return { ...sequence, sections };
}

test('a piece that is sent out and read back keeps its bar lines within 1 ms', () => {
  fc.assert(
    fc.property(anyRecords, (records) => {
      const take = aTake(shortened(records.at(-1)), { patterns: records });
      const beats = [...beatsOf(take)];
      const file = midiOf(take);
      // Past ♩ = 3200, one bar can span more tempos than a sequence can, and the import says so.
      const isTooFast = ({ microsecondsPerBeat }) => microsecondsPerBeat < 6e7 / 3200;
      fc.pre(beats.length > 0 && !parseMidi(file).tracks[0].some(isTooFast));
      const barEnds = beats.filter((_, at) => !beats[at + 1]?.inBar).map(({ end }) => end);
      const found = imported(file).heard.map(({ start, length }) => start + length);
      expectWithin(0.001, found, barEnds);
    }),
  );
});
