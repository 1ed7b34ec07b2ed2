import { MAX_TITLE_LENGTH, textLength } from '../input';

/** The title that Write back suggests. It is prefixed once, if there is room. */
export function replyTitle(prefix: string, title: string | null): string {
  if (title === null) return '';
  const reply = title.startsWith(prefix) ? title : `${prefix} ${title}`;
  return textLength(reply) <= MAX_TITLE_LENGTH ? reply : title;
}
