// What a backup had to leave out comes back as these marks. To the rest of the
// app they are damage, so a sound copy replaces them in any later merge. A later
// backup knows them, and does not ask about the same loss again.
import { startsWith, utf8 } from '../bytes/streams';

/** Stored in place of a sealed text. It is too short ever to unseal. */
export const LOST_TEXT = utf8('lost');

export const isLostText = (sealed: Uint8Array): boolean =>
  sealed.length === LOST_TEXT.length && startsWith(sealed, LOST_TEXT);

/** The size of a before photo that has a row and no file. */
export const LOST_PHOTO_BYTES = 0;
