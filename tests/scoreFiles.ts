import { strToU8, zipSync } from 'fflate';
import { writeMidi } from 'midi-file';

/** Lengths and places in these helpers are in quarter notes. */
const DIVISIONS = 480;
const ticks = (quarters) => Math.round(quarters * DIVISIONS);

const attributes = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => (value === undefined ? '' : ` ${name}="${value}"`))
    .join('');

export const tag = (name, content = '', fields = {}) =>
  `<${name}${attributes(fields)}>${content}</${name}>`;

const duration = (quarters) => tag('duration', ticks(quarters));
const PITCH = tag('pitch', tag('step', 'C') + tag('octave', 4));

export const note = (quarters, more = '') => tag('note', PITCH + duration(quarters) + more);
export const fermata = (quarters) => note(quarters, tag('notations', tag('fermata')));
export const backup = (quarters) => tag('backup', duration(quarters));
export const forward = (quarters) => tag('forward', duration(quarters));
export const offset = (quarters, fields) => tag('offset', ticks(quarters), fields);

/** Each fraction is such as "3+2/8". */
export function time(...fractions) {
  const pairs = fractions
    .map((fraction) => fraction.split('/'))
    .map(([beats, unit]) => tag('beats', beats) + tag('beat-type', unit));
  return tag('attributes', tag('time', pairs.join('') || tag('senza-misura')));
}

export const sound = (fields) => tag('sound', '', fields);
export const direction = (printed, more = '') =>
  tag('direction', tag('direction-type', printed) + more);
export const words = (text, more) => direction(tag('words', text), more);
export const tempo = (quartersPerMinute) => sound({ tempo: quartersPerMinute });

/** `metronome('quarter.', 60)`, or `metronome('quarter', 'half')` for a modulation. */
export function metronome(left, right, more) {
  const unit = (name) =>
    tag('beat-unit', name.replace('.', '')) + (name.endsWith('.') ? '<beat-unit-dot/>' : '');
  const isNote = /^(whole|half|quarter|eighth)/.test(right);
  return direction(
    tag('metronome', unit(left) + (isNote ? unit(right) : tag('per-minute', right))),
    more,
  );
}

export const barline = (content, location = 'right') => tag('barline', content, { location });
export const OPEN = barline('<repeat direction="forward"/>', 'left');
export const close = (fields) => barline(tag('repeat', '', { direction: 'backward', ...fields }));
export const FINAL = barline(tag('bar-style', 'light-heavy'));

/** One bar under a bracket. */
export const ending = (number, music) =>
  barline(tag('ending', '', { number, type: 'start' }), 'left') +
  music +
  barline(tag('ending', '', { number, type: 'stop' }));

/** A measure is its content, or `[number, content]`. A number such as "0" or "X1" is implicit. */
function numbered(measures) {
  let latest = 0;
  return measures.map((measure, index) => {
    const [number, content] = Array.isArray(measure) ? measure : [latest + 1, measure];
    if (typeof number === 'number') latest = number;
    const divisions = index === 0 ? tag('attributes', tag('divisions', DIVISIONS)) : '';
    const implicit = /^(0|X\d+)$/.test(number) ? 'yes' : undefined;
    return { fields: { number, implicit }, content: divisions + content };
  });
}

/** `parts` are the measures of any further parts. */
export function musicXml(measures, { header = '', parts = [], timewise = false } = {}) {
  const all = [measures, ...parts].map(numbered);
  const each = (list, write) => list.map(write).join('\n');
  const list = each(all, (_, at) =>
    tag('score-part', tag('part-name', 'Violin'), { id: `P${at}` }),
  );
  const body = timewise
    ? each(all[0], ({ fields }, bar) =>
        tag(
          'measure',
          each(all, (part, at) => tag('part', part[bar].content, { id: `P${at}` })),
          fields,
        ),
      )
    : each(all, (part, at) =>
        tag(
          'part',
          each(part, ({ fields, content }) => tag('measure', content, fields)),
          { id: `P${at}` },
        ),
      );
  const root = timewise ? 'score-timewise' : 'score-partwise';
  const score = tag(root, header + tag('part-list', list) + body, { version: '4.0' });
  return `<?xml version="1.0" encoding="UTF-8"?>\n${score}`;
}

export const titled = (title) => tag('work', tag('work-title', title));

export const FROM_MUSESCORE = {
  header: tag('identification', tag('encoding', tag('software', 'MuseScore 4.5'))),
};

export function zip(files) {
  const entries = Object.entries(files).map(([name, text]) => [name, bytesOf(text)]);
  return zipSync(Object.fromEntries(entries));
}

export function mxl(xml, others = {}) {
  const rootfile = tag('rootfile', '', { 'full-path': 'music/score.xml' });
  const container = tag('container', tag('rootfiles', rootfile));
  return zip({ ...others, 'music/score.xml': xml, 'META-INF/container.xml': container });
}

export const bytesOf = (file) => (typeof file === 'string' ? strToU8(file) : file);

/** Events for `midiFile`, each at a place from the start of its track. */
export const midi = {
  tempo: (at, bpm) => ({ at, type: 'setTempo', microsecondsPerBeat: Math.round(60e6 / bpm) }),
  signature: (at, numerator, denominator) => ({
    at,
    type: 'timeSignature',
    numerator,
    denominator,
  }),
  marker: (at, text) => ({ at, type: 'marker', text }),
  name: (text) => ({ at: 0, type: 'trackName', text }),
  note: (at) => ({ at, type: 'noteOn', channel: 0, noteNumber: 60, velocity: 90 }),
  end: (at) => ({ at, type: 'endOfTrack' }),
};

export function midiFile(tracks, header = { format: 1, ticksPerBeat: DIVISIONS }) {
  const timed = tracks.map((events) =>
    events.map((event, index) => ({
      ...event,
      deltaTime: ticks(event.at) - ticks(events[index - 1]?.at ?? 0),
    })),
  );
  return Uint8Array.from(writeMidi({ header, tracks: timed }));
}
