/** A part of a letter that one text view sets. */
export interface Passage {
  text: string;
  direction: 'ltr' | 'rtl';
}

/** iOS draws a text view as one picture, which a whole letter can outgrow. */
export const MAX_PASSAGE_LENGTH = 1500;

/** A line break takes the room of about this many characters. */
const LINE_LENGTH = 35;

/** A line, with up to twenty of the line breaks before it. */
const LINES = /\n{0,20}[^\n]+/g;

const RUN = `.{1,${MAX_PASSAGE_LENGTH - 2}}`;

/** Ends an endless line at a sentence, else a word, else a whole emoji. */
const PIECES = new RegExp(
  [
    `${RUN}$`,
    `${RUN}(?:[.!?؟] |[。！？])`,
    `${RUN} `,
    `${RUN}(?<!\\u200D)(?!\\u200D|\\uFE0F|[\\u0300-\\u036F]|[\\u{1F3FB}-\\u{1F3FF}])`,
    RUN
  ].join('|'),
  'gsu'
);

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E800}-\u{1EFFF}]/u;

function directionOf(line: string): Passage['direction'] | null {
  const letter = LETTER.exec(line)?.[0];
  if (letter === undefined) return null;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/**
 * Cuts a letter where its direction changes, since a phone aligns a text view
 * by the app's language and not by its words.
 */
export function toPassages(body: string): Passage[] {
  const passages: Passage[] = [];
  const letter = body.replace(/\r\n?/g, '\n').replace(/^\n+/, '').trimEnd();
  let room = 0;
  for (const line of letter.match(LINES) ?? []) {
    const direction = directionOf(line) ?? passages.at(-1)?.direction ?? 'ltr';
    (line.match(PIECES) ?? []).forEach(piece => {
      const last = passages.at(-1);
      const size = piece.length + LINE_LENGTH * (piece.lastIndexOf('\n') + 1);
      if (last?.direction === direction && size <= room) {
        last.text += piece;
      } else {
        // A new view starts a line by itself.
        passages.push({ text: piece.replace(/^\n/, ''), direction });
        room = MAX_PASSAGE_LENGTH;
      }
      room -= size;
    });
  }
  return passages;
}
