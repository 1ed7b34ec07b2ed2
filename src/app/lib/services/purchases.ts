export interface Entitlement {
  premium: boolean;
  token: string;
}

/**
 * The one-time premium purchase. Each method may throw a `Failure` with the
 * code `storeUnreachable`; `buy` also `purchaseCancelled` or `purchaseRefused`.
 */
export interface PurchaseService {
  /** As the store formats it for this owner. */
  getPrice(): Promise<string>;
  buy(): Promise<Entitlement>;
  /** `premium` is false when the store knows of no purchase. */
  restore(): Promise<Entitlement>;
}
