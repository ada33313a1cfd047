import {
  close,
  direction,
  ending,
  fermata,
  metronome,
  midi,
  midiFile,
  musicXml,
  mxl,
  note,
  OPEN,
  tag,
  tempo,
  time,
  titled,
  words,
} from '../scoreFiles';
import { button, field, open, sheet, toggle } from './support/app';
import { evaluatedBy } from './support/evaluated';
import { importFile, row } from './support/libraryActions';
import { expectToHearOnly, loudest, steady } from './support/score';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

const QUARTET = musicXml(
  [
    ['0', time('6/8') + words('I. Vivo') + metronome('quarter.', 160) + note(0.5)],
    OPEN + direction(tag('rehearsal', 'A')) + note(3),
    ending('1', time('2/4') + note(1) + tempo(120) + note(1)) + close(),
    ending('2', words('rit.') + fermata(1) + note(1)),
    [1, words('II. Lento') + tempo(50) + note(2)],
  ],
  { header: titled('Quartet') },
);

test('a score is previewed and added without a network, and is heard', async ({
  page,
  context,
  ear,
}) => {
  const texts = [
    'Import from a file',
    'score-timewise',
    'unclosed cdata',
    'invalid zip data',
    'Bad MIDI file',
  ];
  expect(await evaluatedBy(page, () => open(page, '/'), texts)).toEqual(['Import from a file']);
  await context.setOffline(true);

  await importFile(page, mxl(QUARTET), 'quartet.mxl');
  await expect(toggle(page, 'I. Vivo')).toContainText('4 bars · 2 metres · 3 tempos · 0:03');
  await expect(sheet(page, 'Quartet')).toContainText('“rit.” at bar 3 has no tempo in the file');
  await toggle(page, 'II. Lento').tap();
  expect(await readRawStorage(page)).toEqual({});
  await button(page, 'Add 1 sequence').tap();

  await expect(field(page, 'Name')).toHaveValue('Quartet, I. Vivo');
  await button(page, 'Play').tap();
  const [pickup, bar] = [steady(1, 480), steady(6, 480)];
  const onsets = await expectToHearOnly(ear, [...pickup, ...bar, 0.25, 0.5, ...bar, 0.5, 0.25]);
  expect(loudest(onsets)).toEqual([2, 8, 10, 16]);
});

test('Settings refuses a PDF, forgets a cancelled file, and adds every movement', async ({
  page,
}) => {
  await open(page, '/settings');
  await importFile(page, '%PDF-1.7', 'part.xml');
  await expect(sheet(page, 'Nothing was imported')).toContainText('Export MusicXML or MIDI');
  await button(page, 'OK').tap();
  await importFile(page, midiFile([[midi.end(8)]]), 'Song.mid');
  await button(sheet(page, 'Song'), 'Cancel').tap();

  await importFile(page, QUARTET, 'quartet.musicxml');
  await toggle(page, 'Hold fermatas').tap();
  await button(page, 'Add 2 sequences').tap();
  await expect(row(page, 'Quartet, II. Lento')).toBeVisible();
  const { sequences } = await readStorage(page);
  expect(sequences).toHaveLength(2);
  expect(JSON.stringify(sequences)).not.toContain('hold');
});
