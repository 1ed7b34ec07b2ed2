/** Content is centred, and at most this many points wide. */
export const CONTENT_WIDTH = 640;
