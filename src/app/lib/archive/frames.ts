// What an .amberpost file holds. docs/format.md specifies it. Decoding gives
// instants in milliseconds, and both directions drop unknown fields.
import * as z from 'zod';
import { CATEGORIES } from '../capsules/categories';
import { MAX_BODY_LENGTH } from '../capsules/rules';
import { isBlank, MAX_TITLE_LENGTH, textLength } from '../input';
import { MAX_VIDEO_BYTES } from '../media/intake';
import {
  CONFIDENCE,
  MAX_STATEMENT_LENGTH,
  OUTCOMES,
  PREDICTION_CATEGORIES
} from '../predictions/kinds';
import { adjustmentRule, PHOTO_ROLES, PROJECT_TYPES } from '../traveler/kinds';

export const LENGTH_BYTES = 4;
export const MAX_FRAME_BYTES = 1_048_576;

export const UNKNOWN_MIME = 'application/octet-stream';

/** No `+xml` type such as SVG, which a browser would run as a page. */
const MEDIA_MIME =
  /^(image|video|audio)\/[\w.-]{1,100}(;[\w .,;="-]{1,100})?$/i;

export const safeMime = (claimed: string): string =>
  MEDIA_MIME.test(claimed) ? claimed : UNKNOWN_MIME;

const id = z.guid().lowercase();
const count = z.int().nonnegative();
const day = z.iso.date();
const time = z.codec(z.iso.datetime(), z.number(), {
  decode: text => Date.parse(text),
  encode: instant => new Date(instant).toISOString()
});
const textUpTo = (most: number): z.ZodString =>
  z.string().refine(text => text.length <= most || textLength(text) <= most);
const wordsUpTo = (most: number): z.ZodString =>
  textUpTo(most).refine(text => !isBlank(text));

const record = {
  id,
  createdAt: time,
  /** The parts that were damaged when the file was written. */
  lost: z.array(z.enum(['title', 'body', 'statement', 'before'])).optional()
};

const media = {
  id,
  mime: z.string().refine(mime => safeMime(mime) === mime),
  bytes: z.int().positive()
};

export const summaryFrame = z.object({
  frame: z.literal('summary'),
  kind: z.enum(['backup', 'export']),
  createdAt: time,
  counts: z.object({
    capsule: count.default(0),
    attachment: count.default(0),
    project: count.default(0),
    projectPhoto: count.default(0),
    prediction: count.default(0),
    sealDay: count.default(0),
    settings: count.max(1).default(0)
  }),
  mediaBytes: count
});

export const contentFrame = z.discriminatedUnion('frame', [
  z
    .object({
      frame: z.literal('capsule'),
      ...record,
      title: wordsUpTo(MAX_TITLE_LENGTH),
      category: z.enum(CATEGORIES),
      templateId: textUpTo(MAX_TITLE_LENGTH).nullable(),
      body: textUpTo(MAX_BODY_LENGTH),
      unlockAt: time,
      openedAt: time.nullable(),
      openedEarly: z.boolean()
    })
    .refine(({ openedAt, openedEarly }) => openedAt !== null || !openedEarly),
  z
    .object({
      frame: z.literal('attachment'),
      ...media,
      capsuleId: id,
      kind: z.enum(['photo', 'video', 'audio']),
      durationSec: count.nullable()
    })
    .refine(({ kind, bytes }) => kind !== 'video' || bytes <= MAX_VIDEO_BYTES),
  z.object({
    frame: z.literal('project'),
    ...record,
    title: wordsUpTo(MAX_TITLE_LENGTH),
    type: z.enum(PROJECT_TYPES),
    targetDate: day
  }),
  z.object({
    frame: z.literal('projectPhoto'),
    ...media,
    projectId: id,
    role: z.enum(PHOTO_ROLES),
    addedAt: time,
    adjustment: adjustmentRule().nullable()
  }),
  z
    .object({
      frame: z.literal('prediction'),
      ...record,
      statement: wordsUpTo(MAX_STATEMENT_LENGTH),
      category: z.enum(PREDICTION_CATEGORIES),
      confidence: z.int().min(CONFIDENCE.min).max(CONFIDENCE.max).nullable(),
      revealAt: time,
      outcome: z.enum(OUTCOMES).nullable(),
      judgedAt: time.nullable()
    })
    .refine(
      ({ outcome, judgedAt }) => (outcome === null) === (judgedAt === null)
    ),
  z.object({ frame: z.literal('sealDay'), day }),
  z.object({
    frame: z.literal('settings'),
    dailyReminder: z.boolean(),
    reminderTime: z.iso.time({ precision: -1 })
  })
]);

export type Summary = z.output<typeof summaryFrame>;

/** Any frame after the summary. */
export type Frame = z.output<typeof contentFrame>;

export type FrameOf<Kind extends Frame['frame']> = Extract<
  Frame,
  { frame: Kind }
>;

export type MediaFrame = FrameOf<'attachment' | 'projectPhoto'>;

export type RecordFrame = FrameOf<'capsule' | 'project' | 'prediction'>;

export type TextField = 'title' | 'body' | 'statement';

export const countFrames = (counts: Summary['counts']): number =>
  Object.values(counts).reduce((sum, frames) => sum + frames, 0);

export const hasMedia = (frame: Frame): frame is MediaFrame =>
  frame.frame === 'attachment' || frame.frame === 'projectPhoto';

/** A record's text, or null where the file holds only a stand-in for it. */
export const textOf = <Field extends TextField>(
  frame: RecordFrame & Record<Field, string>,
  field: Field
): string | null => (frame.lost?.includes(field) ? null : frame[field]);
