export interface BillingPlan {
  id: string;
  period: 'monthly' | 'yearly';
  priceCents: number;
  /** ISO 4217 code of the store's price. */
  currency: string;
}

export interface Entitlement {
  /** Opaque proof of purchase, which the server verifies. */
  receipt: string;
}

export type PurchaseResult =
  {outcome: 'purchased'; entitlement: Entitlement} | {outcome: 'cancelled'};

/** Store billing. A failure rejects with an `Error` whose message can be shown to the user. */
export interface Billing {
  /** Resolves to an empty list while no store is bound. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  /** The store account's active subscription, without prompting the user. */
  currentEntitlement(): Promise<Entitlement | null>;
}
