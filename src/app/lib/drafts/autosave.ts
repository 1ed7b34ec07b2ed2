import { Mutex } from 'async-mutex';
import type { CapsuleFields } from '../capsules/rules';
import { type FailureCode, failureCode } from '../failure';
import type { Journal } from '../journal/journal';
import type { Unsubscribe } from '../services/clock';
import { saveDraft } from './draft';

/** A failure stands until a later save succeeds. */
export type SaveState = 'untouched' | 'saving' | 'saved' | FailureCode;

export interface Autosave {
  change(fields: CapsuleFields): void;
  /** Saves now, and says whether every change is stored. It never throws. */
  flush(): Promise<boolean>;
  state(): SaveState;
  subscribe(listener: () => void): Unsubscribe;
}

const PAUSE_MS = 500;
/** For an owner who types without pausing. */
const LONGEST_UNSAVED_MS = 3000;

export function createAutosave(journal: Journal, draftId: string): Autosave {
  const listeners = new Set<() => void>();
  const saves = new Mutex();
  let state: SaveState = 'untouched';
  let unsaved: CapsuleFields | null = null;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: typeof pause;

  const report = (next: SaveState): void => {
    state = next;
    listeners.forEach(listener => listener());
  };
  const save = async (): Promise<boolean> => {
    const fields = unsaved;
    if (!fields) return true;
    try {
      await saveDraft(journal, draftId, fields);
      if (unsaved === fields) unsaved = null;
      report(unsaved ? 'saving' : 'saved');
    } catch (error) {
      report(failureCode(error));
    }
    return unsaved === null;
  };
  const flush = (): Promise<boolean> => {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    return saves.runExclusive(save);
  };

  return {
    flush,
    state: () => state,
    change(fields) {
      unsaved = { ...fields };
      clearTimeout(pause);
      pause = setTimeout(flush, PAUSE_MS);
      deadline ??= setTimeout(flush, LONGEST_UNSAVED_MS);
      if (state === 'untouched' || state === 'saved') report('saving');
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }
  };
}
