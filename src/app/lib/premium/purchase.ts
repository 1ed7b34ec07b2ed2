import { Failure, type FailureCode } from '../failure';
import type { Journal } from '../journal/journal';
import type { Entitlement, PurchaseService } from '../services/purchases';
import { updateSettings } from '../settings/settings';

/** No store, or one that fails in a way of its own, counts as unreachable. */
async function askStore<Answer>(
  { services: { purchases } }: Journal,
  ask: (store: PurchaseService) => Promise<Answer>
): Promise<Answer> {
  if (!purchases) throw new Failure('storeUnreachable');
  try {
    return await ask(purchases);
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('storeUnreachable');
  }
}

async function grant(
  journal: Journal,
  { premium, token }: Entitlement,
  otherwise: FailureCode
): Promise<void> {
  if (!premium) throw new Failure(otherwise);
  await updateSettings(journal, { premium, purchaseToken: token });
}

export const readPrice = (journal: Journal): Promise<string> =>
  askStore(journal, store => store.getPrice());

export async function buyPremium(journal: Journal): Promise<void> {
  const entitlement = await askStore(journal, store => store.buy());
  await grant(journal, entitlement, 'purchaseRefused');
}

export async function restorePremium(journal: Journal): Promise<void> {
  const entitlement = await askStore(journal, store => store.restore());
  await grant(journal, entitlement, 'nothingToRestore');
}
