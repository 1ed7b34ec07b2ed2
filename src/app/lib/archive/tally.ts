import { Failure } from '../failure';
import { countFrames, type Frame, hasMedia, type Summary } from './frames';

/** Checks what no single frame can show: order, repeats and totals. */
interface Tally {
  add(frame: Frame): void;
  finish(): void;
}

export function requireValid(holds: boolean): asserts holds {
  if (!holds) throw new Failure('archiveInvalid');
}

export function startTally({ kind, counts, mediaBytes }: Summary): Tally {
  requireValid(
    kind === 'backup' ||
      (counts.capsule === 1 && countFrames(counts) === 1 + counts.attachment)
  );
  const framesLeft = { ...counts };
  let bytesLeft = mediaBytes;
  let beforePhotosLeft = counts.project;
  const seen = new Set<string>();

  const once = (name: string): void => {
    requireValid(!seen.has(name));
    seen.add(name);
  };
  const fillRole = (projectId: string, role: string): void => {
    once(`${role} ${projectId}`);
    if (role === 'before') beforePhotosLeft--;
  };

  return {
    add(frame) {
      if (hasMedia(frame)) bytesLeft -= frame.bytes;
      requireValid(--framesLeft[frame.frame] >= 0 && bytesLeft >= 0);
      if ('id' in frame) once(`${frame.frame} ${frame.id}`);

      if (frame.frame === 'sealDay') {
        once(frame.day);
      } else if (frame.frame === 'attachment') {
        requireValid(seen.has(`capsule ${frame.capsuleId}`));
      } else if (frame.frame === 'projectPhoto') {
        requireValid(seen.has(`project ${frame.projectId}`));
        fillRole(frame.projectId, frame.role);
      } else if (frame.frame === 'project' && frame.lost?.includes('before')) {
        fillRole(frame.id, 'before');
      }
    },
    finish: () =>
      requireValid(
        countFrames(framesLeft) === 0 &&
          bytesLeft === 0 &&
          beforePhotosLeft === 0
      )
  };
}
