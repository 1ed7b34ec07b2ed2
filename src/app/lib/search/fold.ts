// Folding is done by a few passes of the engine's own string functions, because
// a loop over each character of every letter would take seconds on a phone.
const NOT_ASCII = /[\u0080-\uFFFF]/;

/**
 * All but the characters that taking apart would turn into others: the acute
 * typed as an apostrophe, Thai and Lao AM, and Korean letters that stand alone.
 */
const DECOMPOSABLE = /[^\u00B4\u0E33\u0EB3\u3131-\u318E\uFFA0-\uFFDC]+/g;

/** Japanese voicing marks and Indic vowel signs spell words, so they stay. */
const IGNORED = new RegExp(
  // eslint-disable-next-line no-misleading-character-class -- each mark is meant alone
  `[${[
    '\u0300-\u036F\u1AB0-\u1AFF\u1DC0-\u1DFF\uFE20-\uFE2F', // accents
    '\u0483-\u0489', // Cyrillic
    '\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7', // Hebrew
    '\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED', // Arabic
    '\u0730-\u074A', // Syriac
    '\uFE00-\uFE0F', // variation selectors
    '\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2064\u2066-\u2069\uFEFF' // invisible
  ].join('')}]`,
  'g'
);

/** Forms of one character that Unicode's decompositions do not relate. */
const PLAIN_FORMS = new Map(
  Object.entries({
    ae: 'æ',
    d: 'đð',
    h: 'ħ',
    i: 'ı',
    l: 'ł',
    o: 'ø',
    oe: 'œ',
    ss: 'ß',
    t: 'ŧ',
    σ: 'ς',
    '\u0627': '\u0671', // alef, and alef with wasla
    "'": '‘’‚‛′´ʼʻ\u05F3',
    '"': '“”„‟«»\u05F4',
    '-': '‐‒–—'
  }).flatMap(([plain, forms]) => [...forms].map(form => [form, plain] as const))
);

const VARIANTS = new RegExp(`[${[...PLAIN_FORMS.keys()].join('')}]`, 'g');

/**
 * From a non-ASCII character up to the next ASCII letter. Hermes matches large
 * character classes slowly, so `IGNORED` and `VARIANTS` scan only these runs.
 */
const NON_ASCII_RUN = /[\u0080-\uFFFF][^a-z]*/g;

const simplifyCharacters = (text: string): string =>
  text
    .replace(IGNORED, '')
    .replace(VARIANTS, form => PLAIN_FORMS.get(form) ?? form);

/** Text without what a search ignores: case, accents, width and quote style. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(DECOMPOSABLE, run => run.normalize('NFKD'))
    .toLowerCase()
    .replace(NON_ASCII_RUN, simplifyCharacters)
    .normalize('NFC');
}

/** What the owner typed, as folded words. No character has a special meaning. */
export const searchWords = (query: string): string[] => [
  ...new Set(fold(query).match(/\S+/g))
];

/** A text beside its folded form. */
export interface Searchable {
  text: string;
  folded: string;
}

export const searchable = (text: string): Searchable => ({
  text,
  folded: fold(text)
});
