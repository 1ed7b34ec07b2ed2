// What launch loads takes zod by name and uses it only inside functions, so
// that zod itself waits for the first form.
import { string, type ZodString, type ZodType } from 'zod';
import { Failure, type FailureCode } from './failure';

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const VISIBLE = /[^\s\u200B-\u200F\u2060]/;

/** Counts code points, so most emoji count once. */
export const textLength = (text: string): number =>
  text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

/** Input rules carry a failure code where zod expects a message. */
export const because = (code: FailureCode): { error: FailureCode } => ({
  error: code
});

export const MAX_TITLE_LENGTH = 80;

/** One line: pasted line breaks and tabs become spaces. */
export const titleRule = (): ZodString =>
  string()
    .overwrite(title => title.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim())
    .refine(title => !isBlank(title), because('titleEmpty'))
    .refine(
      title => textLength(title) <= MAX_TITLE_LENGTH,
      because('titleTooLong')
    );

/** Applies a form's rules where its data is stored. */
export function enforce<Output>(
  rules: ZodType<Output>,
  input: unknown
): Output {
  const result = rules.safeParse(input, { error: () => 'unexpected' });
  if (result.success) return result.data;
  throw new Failure(result.error.issues[0]?.message as FailureCode);
}
