// A text that a backup had to leave out comes back as this mark. To the rest of
// the app it is damage, so a sound copy replaces it in any later merge. A later
// backup knows the mark, and does not ask about the same loss again.
import { startsWith, utf8 } from '../bytes/streams';

/** Too short ever to unseal. */
export const LOST_TEXT = utf8('lost');

export const isLostText = (sealed: Uint8Array): boolean =>
  sealed.length === LOST_TEXT.length && startsWith(sealed, LOST_TEXT);
