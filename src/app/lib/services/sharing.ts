import type { Job } from '../job';

export interface Sharing {
  /**
   * Shows the share sheet, which never says whether the owner cancelled.
   * `stillNeeded` is true where the receiving app may go on reading the file.
   */
  shareFile(uri: string, mime: string): Promise<{ stillNeeded: boolean }>;
  shareText(text: string): Promise<void>;
  /** Copies a file into a folder that the owner picks, under an unused name. */
  saveToFolder(uri: string): Promise<'saved' | 'cancelled'>;
  /**
   * Lets the owner pick any file and gives the URI of the app's own copy, for
   * the caller to remove, or null on cancel. Throws the `Failure` `noSpace`.
   * Where the app makes that copy itself, `run` is handed the work.
   */
  pickFile(
    run?: (copy: (job: Job) => Promise<void>) => Promise<void>
  ): Promise<string | null>;
}
