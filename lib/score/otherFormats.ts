const exportFrom = (program: string): string =>
  `This is a ${program} file. In ${program}, export it as MusicXML, and import that.`;

/** Each is known by the file's opening, by its root element or by a name within its zip. */
const OTHER_FORMATS: readonly (readonly [clue: RegExp, advice: string])[] = [
  [/^museScore$|\.mscx$/, exportFrom('MuseScore')],
  [/^.FICHIER GUITARE? PRO|^BCF[SZ]|^GPIF$|score\.gpif$/, exportFrom('Guitar Pro')],
  [/^.SIBELIUS/, exportFrom('Sibelius')],
  [/^ENIGMA |^NotationMetadata\.xml$/, exportFrom('Finale')],
  [/^score\.dtn$/, exportFrom('Dorico')],
  [
    /^%PDF/,
    'This is a PDF, which holds only a picture of the music. Export MusicXML or MIDI from the program that made it.',
  ],
];

/** Says what to export instead, for a format that Aksak knows but does not read. */
export function adviceOn(clue: string): string | undefined {
  return OTHER_FORMATS.find(([known]) => known.test(clue))?.[1];
}
