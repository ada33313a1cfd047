import { NOTE_NAMES } from './notes';

// These patterns only find where a token ends, in plain text of small letters. What it means is
// read in `metre`, `tempoMark` and `markings`.

const { raw } = String;
const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;
const maybe = (pattern: string): string => `(?:${pattern})?`;
const bracketed = (pattern: string): string => raw`[([] ?${pattern} ?[)\]]`;

/**
 * A token ends only where no sign carries on. That settles a comma: `q=92,5 7/8` is 92.5, while in
 * `q=92,5/8` the slash claims the 5, and the comma parts two tokens.
 */
const END = raw`(?=$|[\n,;|:@()[\]]|\.(?!\d)| (?![+/]|=(?! ?>)))`;
const NO_REPEAT_COLON = raw`:(?!\|)`;

const LETTER = raw`[a-z\u00c0-\u1fff\u3040-\ud7a3]`;
const WORD = raw`${LETTER}${anyOf(LETTER, `[.'-]`)}{0,30}(?!${LETTER}),?`;
const GRADUAL = raw`\b(?:(?:rit|rall|accel|allarg)(?:ard|ent|er)?(?:ando)?|stringendo)\b\.{0,3}`;

// Bars

const SUM = raw`\d+(?: ?\+ ?\d+)*`;
const SIGNATURE = anyOf(raw`${anyOf(SUM, bracketed(SUM))} ?/ ?\d+`, '[cC¢]');
/** With a beat unit after them, the same figures would be the next bar. */
const GROUPING = anyOf(
  raw` ?${bracketed(raw`\d+(?:(?: ?[+,.-] ?| )\d+)+`)}(?! ?/)`,
  raw` \d+(?:(?: ?\+ ?|-)\d+)+(?!\d| ?[+/])`,
);
const METRE = SIGNATURE + maybe(GROUPING);
const BAR = raw`${METRE}(?: ?\+ ?${METRE})*${anyOf('(?=x)', END)}`;

// Tempos

const NOTE_SYMBOL = raw`[♩-♬]|(?:\ud834[\udd00-\uddff]){1,4}`;
/** Takes any word for a note, so that a wrong one can be named. */
const NAMED_NOTE =
  raw`(?:(?:dotted|double|triplet|thirty)[ -]?){0,2}` +
  anyOf(raw`\d+(?:th|nd)`, `${LETTER}{1,20}`, NOTE_SYMBOL) +
  raw`(?:[ -]notes?)?(?: ?\.)?\d?`;
const NOTE = anyOf(NAMED_NOTE, raw`\d+(?: ?/ ?\d+)?(?: ?\.)?`);

const FIGURE = raw`(?:(?:~|circa|ca?\.?) ?)?\d+(?:,\d+|\.\d*)?`;
const CAPTION = raw`(?:bpm|tempo|m\. ?m\.?) ?[:=]? ?`;
const LEAD = anyOf(`${maybe(CAPTION)}${NOTE} ?= ?`, CAPTION);
const SIDE = `${maybe(LEAD)}${FIGURE}(?: ?bpm)?`;
const STEADY = anyOf(`${LEAD}${FIGURE}(?: ?bpm)?`, `${FIGURE} ?bpm`);
const ARROW = anyOf('(?:(?:--?|=) ?)?>', `to(?<=${GRADUAL} to)`);
const RAMP_START = maybe(`${SIDE} ?`) + ARROW;
const STEADY_OR_RANGE = STEADY + maybe(` ?- ?${FIGURE}(?: ?bpm)?`);
const RETURN = anyOf('(?:a )?tempo (?:primo|[i1][º°o]?)', 'a tempo');
const MARK = anyOf(RETURN, `${RAMP_START} ?${SIDE}`, STEADY_OR_RANGE, `${NOTE} ?= ?${NAMED_NOTE}`);
const TEMPO = `${anyOf(bracketed(MARK), MARK)}${END}`;
const TEMPO_START = `[([]? ?${anyOf(RETURN, LEAD, `${maybe(`${FIGURE} ?`)}(?:bpm|${ARROW})`)}`;
const AT = raw`(?:@|at\b)`;
const TEMPO_OF_ROW = `${AT} ?${anyOf(TEMPO, FIGURE + END)}`;

// Repeats

const TIMES = raw`\d+ ?(?:x|times)`;
/** "4x" can follow its bar or lead the next, so it is a count only where no bar can follow. */
const COUNT = anyOf(
  raw`x ?\d+(?:\.\d+)?${END}`,
  raw`${bracketed(anyOf(raw`x ?\d+`, TIMES))}(?! ?/)`,
  raw`${TIMES}(?= ?(?:$|[\n,;)]|:\|))`,
);
/** "|1 ", "|1,2 ", "|1-3 " or "| 2. ", unless the figure opens a bar or a tempo. */
const ENDING =
  anyOf(raw`(?<=\|)`, raw`(?<=\| )(?=[\d,-]{1,20}\.)`) +
  raw`(?!\d${FIGURE} ${anyOf('bpm', ARROW)})\d\d?(?:(?:\.?, ?|\.?-|\.)\d\d?){0,98}\.?(?=$|\n| (?![+/=.x]))`;

// Names, and what must not pass for one

const LOOSE_COUNT = anyOf(TIMES, raw`\d+ (?:bars?|measures?)(?: of)?`);
const BAR_RANGE = raw`(?:(?:bars?|measures?|mm?\.?) ?)?\d+ ?- ?\d+`;
const JUMP = raw`(?:d\. ?[cs]|da capo|dal segno)\b\.?`;
const FERMATA = raw`fermata\b|\ud834\udd10`;
const INSTRUCTION = anyOf(raw`c?x ?\d`, raw`\d+ ?(?:x|times|bars|bpm)\b`, GRADUAL, JUMP, FERMATA);

const NAME_WORD = raw`(?!${INSTRUCTION})(?:[^ \n,;|:=>@/+()[\]]|[/+](?! ?\d)){1,200}`;
/** Within a row, a C or a figure before a name belongs to the music before it. */
const NAME = raw`(?!¢|(?<!(?:^|[\n,;]) ?)(?:c|\d+) [^:])${NAME_WORD}(?: ${NAME_WORD}){0,20}? ?`;

/** All up to the next separator. A space beside a sign parts nothing. */
const ANYTHING = raw`[^ \n,;|]+(?:(?:(?<=[+/=>]) | (?=[+/=]))[^ \n,;|]+)*`;

function rule<Kind extends string>(kind: Kind, pattern: string): [Kind, RegExp] {
  return [kind, new RegExp(pattern, 'y')];
}

/** The first rule that matches makes the token. */
export const VOCABULARY = [
  // Phone keyboards turn two spaces into a full stop.
  rule('filler', raw` |\.(?!\d)|-(?= (?!>))`),
  rule('rowEnd', raw`[\n,;]`),
  rule('open', raw`\|:|(?<=\|):`),
  rule('close', raw`:\|{1,2}|[)\]]`),
  rule('barLine', raw`\|]?`),
  rule('ending', ENDING),
  rule('count', COUNT),
  rule('barOrTempo', raw`(?<=(?:^|\n) ?)3 ?/ ?\d+ ?= ?${FIGURE}(?: ?bpm)?(?=[ ,;.]*(?:$|\n))`),
  rule('tempo', `${TEMPO}:?`),
  rule('tempoOfRow', TEMPO_OF_ROW + maybe(NO_REPEAT_COLON)),
  rule('barNumber', raw`(?:bar|measure|m\.?) ?\d+${END}${maybe(NO_REPEAT_COLON)}`),
  rule('pickup', raw`(?:pick[ -]?up|anacrusis)\b:?`),
  rule('cue', raw`(?:(?:until|on) )?cue\b(?!(?: \d+)? ?${NO_REPEAT_COLON})`),
  rule('barRange', `${BAR_RANGE}(?= ?:| ${BAR})`),
  rule('name', NAME + NO_REPEAT_COLON),
  rule('bar', BAR),
  rule('label', raw`\[(?! ?(?:]|${INSTRUCTION}))[^\n|=>/+()[\]]+](?! ?/)`),
  rule('open', '[([]'),

  // Common mistakes, each of which gets advice of its own.
  rule('looseCount', raw`(?:${LOOSE_COUNT}|x(?= ?${BAR}))(?: ?${BAR})?`),
  rule('count', raw`x(?!${LETTER})(?: ?[\d.-]+)?`),
  rule('noTarget', raw`${GRADUAL}(?!\.|(?: ${WORD}){0,4}[ (-]{0,9}${RAMP_START})`),
  rule('looseNote', raw`${anyOf(...NOTE_NAMES, 'note', 'triplet')}s?\.?(?= ?(?:[\d>]|${AT}|trip))`),
  rule('jump', anyOf(JUMP, raw`repeat\b`, 'twice')),
  rule('fermata', FERMATA),
  rule('metreInWords', '(?:common|cut) time'),

  // "Verse:|:" and "Verse q=120:"
  rule(
    'name',
    NAME +
      anyOf(
        raw`:(?=\|:)`,
        raw`(?:(?<= )|(?=[([]))(?=${TEMPO_START}[\d.,> -]{0,20}(?:bpm)?[)\]]?:)`,
      ),
  ),
  // The words of "Allegro ma non troppo q=120" add nothing to its figure.
  rule('filler', `${WORD}(?=(?: ${WORD}){0,12}[ -]{0,9}${anyOf(TEMPO_START, AT)})`),
  rule('figure', raw`\d+${END}`),
  rule('unknown', ANYTHING),
] as const;

export type TokenKind = (typeof VOCABULARY)[number][0];
