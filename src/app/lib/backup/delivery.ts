import type { Services } from '../services';
import type { ScratchFile } from '../storage/scratch';

/** The ways out for a finished file. The owner may try them more than once. */
export interface Delivery {
  share(): Promise<void>;
  /** False when the owner picked no folder. */
  saveToFolder(): Promise<boolean>;
  /** Removes the app's copy, or leaves that to launch while it is in use. */
  finish(): Promise<void>;
}

export function startDelivery(
  { sharing, system }: Services,
  file: ScratchFile,
  mime: string
): Delivery {
  let inUse = false;
  return {
    async share() {
      inUse = (await sharing.shareFile(file.uri, mime)).stillNeeded;
    },
    saveToFolder: async () =>
      (await sharing.saveToFolder(file.uri).finally(system.keepAwake())) ===
      'saved',
    async finish() {
      if (!inUse) await file.remove();
    }
  };
}
