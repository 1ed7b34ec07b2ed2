// The first half of a restore: media goes to disk under new names, which no row
// knows yet.
import { and, eq, max, or } from 'drizzle-orm';
import { type Frame, type FrameOf, type MediaFrame } from '../archive/frames';
import { requireValid } from '../archive/tally';
import { type ByteSource, nowhere } from '../bytes/streams';
import type { Step } from '../job';
import type { Journal } from '../journal/journal';
import type { Db } from '../storage/database';
import { attachments, projectPhotos } from '../storage/schema';
import {
  type SealedFile,
  tryReadSealedFile,
  verifySealedFile,
  writeSealedFile
} from '../storage/sealedFiles';

type AttachmentRow = typeof attachments.$inferSelect;
type PhotoRow = typeof projectPhotos.$inferSelect;

export interface Staging {
  attachments: AttachmentRow[];
  projectPhotos: PhotoRow[];
  /** Every file written so far. */
  written: string[];
  /** The phone's damaged files, whose rows the staged ones take over from. */
  superseded: string[];
  /** Whether the phone keeps a sound copy of its own. */
  isHeld(frame: MediaFrame): Promise<boolean>;
  take(frame: Frame, media: ByteSource): Promise<void>;
}

async function findAttachment(
  db: Db,
  { id, capsuleId }: FrameOf<'attachment'>
): Promise<AttachmentRow | undefined> {
  const [row] = await db
    .select()
    .from(attachments)
    .where(eq(attachments.id, id));
  // Ids are random, so only a forged file gives one to a second capsule.
  requireValid(!row || row.capsuleId === capsuleId);
  return row;
}

async function findPhoto(
  db: Db,
  { id, projectId, role }: FrameOf<'projectPhoto'>
): Promise<PhotoRow | undefined> {
  const inRole = and(
    eq(projectPhotos.projectId, projectId),
    eq(projectPhotos.role, role)
  );
  const rows = await db
    .select()
    .from(projectPhotos)
    .where(or(inRole, eq(projectPhotos.id, id)));
  requireValid(
    rows.every(row => row.projectId === projectId && row.role === role)
  );
  return rows[0];
}

async function lastPosition(db: Db, capsuleId: string): Promise<number | null> {
  const [last] = await db
    .select({ position: max(attachments.position) })
    .from(attachments)
    .where(eq(attachments.capsuleId, capsuleId));
  return last?.position ?? null;
}

export function startStaging(
  journal: Journal,
  { merging, draftId }: { merging: boolean; draftId: string | undefined },
  step: Step
): Staging {
  const validityByFile = new Map<string, boolean>();
  const positions = new Map<string, number>();
  /** Projects that keep a photo to which the file's adjustment was not fitted. */
  const otherPairs = new Set<string>();

  /** Replace all keeps no row, and the draft is never merged into. */
  const onPhone = async <Found>(
    parentId: string,
    find: (db: Db) => Promise<Found>
  ): Promise<Found | undefined> =>
    merging && parentId !== draftId ? journal.read(find) : undefined;

  const ownAttachment = (
    frame: FrameOf<'attachment'>
  ): Promise<AttachmentRow | undefined> =>
    onPhone(frame.capsuleId, db => findAttachment(db, frame));

  const ownPhoto = (
    frame: FrameOf<'projectPhoto'>
  ): Promise<PhotoRow | undefined> =>
    onPhone(frame.projectId, db => findPhoto(db, frame));

  const hasValidCopy = async (
    { frame, id }: MediaFrame,
    own: Omit<SealedFile, 'table'> | undefined
  ): Promise<boolean> => {
    if (!own) return false;
    if (!validityByFile.has(own.file)) {
      const file: SealedFile = { ...own, table: `${frame}s` };
      // An unreadable file is replaced only by a copy of itself. A project
      // photo with another id has other content, which a restart may recover.
      const isValid =
        own.id === id
          ? await tryReadSealedFile(journal, file, nowhere, () => step(0))
          : await verifySealedFile(journal, file, () => step(0));
      validityByFile.set(own.file, isValid);
    }
    return validityByFile.get(own.file) === true;
  };

  const write = async (
    { frame, id }: MediaFrame,
    media: ByteSource,
    own: { file: string } | undefined
  ): Promise<string> => {
    const { file } = await writeSealedFile(
      journal,
      { table: `${frame}s`, id },
      media,
      step
    );
    staging.written.push(file);
    if (own) staging.superseded.push(own.file);
    return file;
  };

  const nextPosition = async (capsuleId: string): Promise<number> => {
    const last =
      positions.get(capsuleId) ??
      (await onPhone(capsuleId, db => lastPosition(db, capsuleId))) ??
      -1;
    positions.set(capsuleId, last + 1);
    return last + 1;
  };

  const takeAttachment = async (
    frame: FrameOf<'attachment'>,
    media: ByteSource
  ): Promise<void> => {
    const own = await ownAttachment(frame);
    if (await hasValidCopy(frame, own)) return;
    staging.attachments.push({
      ...frame,
      position: own?.position ?? (await nextPosition(frame.capsuleId)),
      file: await write(frame, media, own)
    });
  };

  const takePhoto = async (
    frame: FrameOf<'projectPhoto'>,
    media: ByteSource
  ): Promise<void> => {
    const own = await ownPhoto(frame);
    if (await hasValidCopy(frame, own)) {
      if (own?.id !== frame.id) otherPairs.add(frame.projectId);
      return;
    }
    const fitting = otherPairs.has(frame.projectId) ? null : frame.adjustment;
    staging.projectPhotos.push({
      ...frame,
      adjustment: own?.id === frame.id ? own.adjustment : fitting,
      file: await write(frame, media, own)
    });
  };

  const staging: Staging = {
    attachments: [],
    projectPhotos: [],
    written: [],
    superseded: [],
    isHeld: async frame =>
      hasValidCopy(
        frame,
        await (frame.frame === 'attachment'
          ? ownAttachment(frame)
          : ownPhoto(frame))
      ),
    async take(frame, media) {
      if (frame.frame === 'attachment') await takeAttachment(frame, media);
      if (frame.frame === 'projectPhoto') await takePhoto(frame, media);
    }
  };
  return staging;
}
