// Folding changes lengths, so a match has to be traced back to the original.
// Text cut between whole characters folds piece by piece to the same result.
import { fold } from './fold';

/** What belongs to the character before it: marks, jamo and emoji parts. */
const TAIL =
  /(?:\u200D\p{Extended_Pictographic}|[\p{M}\p{Cf}\p{Emoji_Modifier}\u1160-\u11FF\uFF9E\uFF9F])*/uy;

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

/** Long strides first, so that a whole letter takes a few dozen folds. */
const STRIDES = [2048, 256, 32, 4, 1];

/** The first place at or after `index` that splits no character. */
export function boundaryFrom(text: string, index: number): number {
  if (index <= 0) return 0;
  if (index >= text.length) return text.length;
  TAIL.lastIndex = LOW_SURROGATE.test(text.charAt(index)) ? index + 1 : index;
  TAIL.test(text);
  return TAIL.lastIndex;
}

/** Where the character starts that folds to what lies at `foldedOffset`. */
export function originalOffset(text: string, foldedOffset: number): number {
  let start = 0;
  let left = foldedOffset;
  for (const stride of STRIDES) {
    while (start < text.length) {
      const end = boundaryFrom(text, start + stride);
      const { length } = fold(text.slice(start, end));
      if (length > left) break;
      left -= length;
      start = end;
    }
  }
  return start;
}
