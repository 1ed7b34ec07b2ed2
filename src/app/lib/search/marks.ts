import { fold, type Searchable } from './fold';
import { boundaryFrom, originalOffset } from './offsets';

/** A stretch of the original text, marked where it matches. */
export interface Piece {
  text: string;
  marked: boolean;
}

const MAX_EXCERPTS = 3;
const CONTEXT_BEFORE = 30;
const CONTEXT_AFTER = 55;

/** How far an excerpt gives way to end between words, where there are spaces. */
const PART_WORD_BEFORE = /^\S{0,15}\s/;
const PART_WORD_AFTER = /\s\S{0,15}$/;

/** Characters that fold one for one, so that a run of them is a single step. */
const PLAIN_RUN = /[ -~]+(?=[ -~]|$)/y;

/** Splits a short text at every match of the folded `words`. */
export function markWords(text: string, words: string[]): Piece[] {
  const folded = fold(text);
  const hits = new Uint8Array(folded.length);
  for (const word of words) {
    let at = -1;
    while ((at = folded.indexOf(word, at + 1)) >= 0) {
      hits.fill(1, at, at + word.length);
    }
  }

  const pieces: Piece[] = [];
  for (let start = 0, offset = 0; start < text.length;) {
    PLAIN_RUN.lastIndex = start;
    const plain = PLAIN_RUN.exec(text)?.[0].length ?? 1;
    const edge = hits.indexOf(hits[offset] ? 0 : 1, offset);
    const stride = edge < 0 ? plain : Math.min(plain, edge - offset);
    const part = text.slice(start, boundaryFrom(text, start + stride));
    const { length } = fold(part);
    const marked = hits.subarray(offset, offset + length).includes(1);
    const last = pieces.at(-1);
    if (last && (last.marked === marked || length === 0)) last.text += part;
    else pieces.push({ text: part, marked });
    start += part.length;
    offset += length;
  }
  return pieces;
}

/**
 * One line that shows the first `words` to occur in a letter, each among its
 * neighbours. Empty when none occurs.
 */
export function snippetOf(
  { text, folded }: Searchable,
  words: string[]
): string {
  const spans = words
    .map(word => ({ at: folded.indexOf(word), length: word.length }))
    .filter(({ at }) => at >= 0)
    .slice(0, MAX_EXCERPTS)
    .sort((a, b) => a.at - b.at)
    .map(({ at, length }) => ({
      start: boundaryFrom(text, originalOffset(text, at) - CONTEXT_BEFORE),
      end: boundaryFrom(text, originalOffset(text, at + length) + CONTEXT_AFTER)
    }));

  const joined: typeof spans = [];
  for (const span of spans) {
    const last = joined.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else joined.push(span);
  }

  return joined
    .map(({ start, end }, index) => {
      let excerpt = text.slice(start, end);
      if (start > 0) excerpt = excerpt.replace(PART_WORD_BEFORE, '');
      if (end < text.length) excerpt = excerpt.replace(PART_WORD_AFTER, '');
      const opening = start > 0 && index === 0 ? '…' : '';
      return opening + excerpt.trim() + (end < text.length ? '…' : '');
    })
    .join(' ')
    .replace(/\s+/g, ' ');
}
