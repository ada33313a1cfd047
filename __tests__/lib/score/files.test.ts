import { imported, previewOf } from '@/tests/importing';
import {
  bytesOf,
  midi,
  midiFile,
  musicXml,
  mxl,
  note,
  tempo,
  time,
  titled,
  zip,
} from '@/tests/scoreFiles';

const MEASURES = [time('3/4') + note(3), time('7/8') + note(3.5)];
const OPTIONS = { header: titled('Rêverie'), parts: [[tempo(60) + MEASURES[0], MEASURES[1]]] };
const XML = musicXml(MEASURES, OPTIONS);
const declared = (encoding) => XML.replace('UTF-8', encoding);
const utf16 = (text) => Buffer.from(text, 'utf16le');

test.each([
  ['partwise', XML],
  ['timewise', musicXml(MEASURES, { ...OPTIONS, timewise: true })],
  ['with a byte-order mark and Windows line ends', `\ufeff${XML.replaceAll('\n', '\r\n')}`],
  ['in UTF-16', utf16(`\ufeff${declared('UTF-16')}`)],
  ['in big-endian UTF-16', utf16(`\ufeff${declared('UTF-16')}`).swap16()],
  ['in UTF-16 without a mark', utf16(declared('UTF-16'))],
  ['in UTF-8 that says it is UTF-16', declared('UTF-16')],
  ['in Latin-1', Buffer.from(declared('ISO-8859-1'), 'latin1')],
  [
    'with a letter across two pieces',
    XML.replace('<work>', `${' '.repeat(65_535 - XML.indexOf('ê'))}<work>`),
  ],
  ['compressed, beside one of its parts', mxl(XML, { 'part.xml': musicXml([note(1)]) })],
  ['compressed in UTF-16', mxl(utf16(`\ufeff${XML}`))],
  ['zipped by hand', zip({ '__MACOSX/._a.xml': '\0', 'a.musicxml': XML })],
])('a score %s reads the same', (_, file) => {
  expect(imported(file)).toMatchObject({
    sequence: { name: 'Rêverie' },
    metres: ['3/4', '7/8'],
    lengths: [3, 3.5],
  });
});

test('entities that a file defines are neither fetched nor expanded', () => {
  const doctype =
    '<!DOCTYPE score-partwise [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "other.txt">]>';
  const file = musicXml(MEASURES, { header: titled('&b; &c;') }).replace('\n', doctype);
  expect(imported(file).sequence.name).toBe('&b; &c;');
});

const MIDI = midiFile([[midi.end(4)], [midi.note(0), midi.end(4)]]);

test.each([
  ['MusicXML', bytesOf(XML), 1],
  ['a zip', mxl(XML), 2],
  ['MIDI', MIDI, 4],
])('%s that is cut short anywhere is refused as such', (_, file, shortest) => {
  for (let length = shortest; length < file.length; length++) {
    expect(previewOf(file.subarray(0, length)).problem).toMatch(/cut short/);
  }
});

test.each([
  ['text', 'Dear Ana,', "isn't a MusicXML score"],
  ['a web page', '<!doctype html><html><br></html>', "isn't a MusicXML score"],
  ['a zip of other things', zip({ 'notes.txt': 'C D E' }), "isn't a MusicXML score"],
  ['tags that do not match', XML.replace('</note>', '</rest>'), 'damaged'],
  ['a score without measures', musicXml([]), 'no bars'],
  ['MIDI without length', midiFile([[midi.end(0)]]), 'no bars'],
  ['a PDF', '%PDF-1.7', 'Export MusicXML or MIDI'],
  ['a MuseScore file', zip({ 'a.mscx': '<museScore/>' }), 'In MuseScore, export it as MusicXML'],
  ['an unpacked MuseScore file', '<?xml version="1.0"?><museScore version="4"/>', 'In MuseScore'],
  ['Guitar Pro 5', '\x18FICHIER GUITAR PRO v5.00', 'In Guitar Pro'],
  ['Guitar Pro 6', 'BCFZ', 'In Guitar Pro'],
  ['Guitar Pro 7', zip({ 'Content/score.gpif': '<GPIF/>' }), 'In Guitar Pro'],
  ['a Sibelius file', '\x0fSIBELIUS', 'In Sibelius'],
])('%s is refused with the cause', (_, file, cause) => {
  expect(previewOf(file).problem).toContain(cause);
});

describe('a small zip that unpacks to over 64 MB', () => {
  const filler = `<a/>${' '.repeat(999_996)}`.repeat(65);
  const bomb = Buffer.from(zip({ 'a.xml': `<score-partwise><skipped>${filler}` }));

  test('is refused', () => {
    expect(previewOf(bomb).problem).toContain('over 64 MB');
  });

  test('is refused even if its list of contents lies', () => {
    const lying = Buffer.from(bomb);
    lying.writeUInt32LE(1000, lying.lastIndexOf('PK\x01\x02') + 24);
    expect(previewOf(lying).problem).toContain('over 64 MB');
  });
});
