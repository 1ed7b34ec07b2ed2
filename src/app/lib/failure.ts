/** Every cause that the app can name to its owner. Each has one message. */
export type FailureCode =
  | 'cancelled'
  | 'damaged'
  | 'readFailed'
  | 'noSpace'
  | 'notFound'
  | 'stillLocked'
  | 'alreadyOpened'
  | 'limitReached'
  | 'premiumNeeded'
  // What the owner typed or chose
  | 'titleEmpty'
  | 'titleTooLong'
  | 'bodyTooLong'
  | 'contentMissing'
  | 'dateTooSoon'
  | 'dateTooFar'
  | 'dateNotLater'
  | 'dayInPast'
  | 'dayInFuture'
  | 'daysOutOfOrder'
  | 'photoMissing'
  | 'statementEmpty'
  | 'statementIncomplete'
  | 'statementTooLong'
  | 'passphraseTooShort'
  | 'passphrasesDiffer'
  // Picked media
  | 'fileEmpty'
  | 'fileVanished'
  | 'videoTooLarge'
  | 'notAPicture'
  // Backups and exports
  | 'passphraseOrDamage'
  | 'archiveNewer'
  | 'archiveForeign'
  | 'archiveRepacked'
  | 'archiveInvalid'
  | 'readBackFailed'
  | 'exportTooLarge'
  // The store
  | 'storeUnreachable'
  | 'purchaseCancelled'
  | 'purchaseRefused'
  | 'nothingToRestore'
  | 'unexpected';

/** An error that holds a code and nothing else, so it never holds content. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.name = 'Failure';
    this.code = code;
  }
}

export const failureCode = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'unexpected';

/** Gives null for damage, so that one damaged item never hides the rest. */
export const unlessDamaged = <T>(work: Promise<T>): Promise<T | null> =>
  work.catch((error: unknown) => {
    if (failureCode(error) === 'damaged') return null;
    throw error;
  });
