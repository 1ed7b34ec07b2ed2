import { Failure } from '~/app/lib/failure';
import type {
  Entitlement,
  PurchaseService
} from '~/app/lib/services/purchases';
import type { Handset } from './handset';

/** The test store: a fixed price, and the outcome that the handset is set to. */
export function createTestStore(handset: Handset): PurchaseService {
  const connect = (): void => {
    if (handset.get().store === 'unreachable') {
      throw new Failure('storeUnreachable');
    }
  };
  const entitlement = (): Entitlement => {
    const { purchased } = handset.get();
    return { premium: purchased, token: purchased ? 'test-purchase' : '' };
  };
  return {
    async getPrice() {
      connect();
      return '$14.99';
    },
    async buy() {
      connect();
      const { store } = handset.get();
      if (store === 'cancels') throw new Failure('purchaseCancelled');
      if (store === 'refuses') throw new Failure('purchaseRefused');
      handset.set({ purchased: true });
      return entitlement();
    },
    async restore() {
      connect();
      return entitlement();
    }
  };
}
