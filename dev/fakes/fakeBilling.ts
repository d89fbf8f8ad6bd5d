import {addMonths} from 'date-fns/addMonths';
import type {Billing, BillingPlan, Entitlement} from '../../src/platform/billingTypes';
import {createGate, type Gate} from './createGate';

export const FAKE_PLANS: BillingPlan[] = [
  {id: 'pro_monthly', period: 'monthly', priceCents: 499, currency: 'USD'},
  {id: 'pro_yearly', period: 'yearly', priceCents: 3999, currency: 'USD'},
];

export const BILLING_FAILURE_MESSAGE = 'The store declined the request. You were not charged.';

export type BillingOutcome = 'succeed' | 'cancel' | 'fail';

export interface FakeBilling extends Billing {
  plans: BillingPlan[];
  /** Applies to `purchase`. `restore` also rejects while it is `fail`. */
  outcome: BillingOutcome;
  /** The store account's subscription, which a successful purchase sets. */
  entitlement: Entitlement | null;
  purchasedPlanIds: string[];
  /** Stalls or fails every call. */
  calls: Gate;
}

/** Builds a receipt that the development server accepts. A past `expiresAt` lapses the plan. */
export function createReceipt(expiresAt: Date, transactionId = createTransactionId()): string {
  return `dev:${transactionId}:${expiresAt.toISOString()}`;
}

function createTransactionId(): string {
  return Math.random().toString(36).slice(2);
}

export function createFakeBilling(): FakeBilling {
  const fake: FakeBilling = {
    plans: FAKE_PLANS,
    outcome: 'succeed',
    entitlement: null,
    purchasedPlanIds: [],
    calls: createGate(),
    async getPlans() {
      await fake.calls.pass();
      return fake.plans;
    },
    async purchase(planId) {
      await fake.calls.pass();
      const plan = fake.plans.find(({id}) => id === planId);
      if (!plan) {
        throw new Error(`Unknown planId "${planId}"`);
      }
      if (fake.outcome === 'fail') {
        throw new Error(BILLING_FAILURE_MESSAGE);
      }
      if (fake.outcome === 'cancel') {
        return {outcome: 'cancelled'};
      }
      const expiresAt = addMonths(new Date(), plan.period === 'yearly' ? 12 : 1);
      fake.entitlement = {receipt: createReceipt(expiresAt)};
      fake.purchasedPlanIds.push(planId);
      return {outcome: 'purchased', entitlement: fake.entitlement};
    },
    async restore() {
      if (fake.outcome === 'fail') {
        throw new Error(BILLING_FAILURE_MESSAGE);
      }
      return fake.currentEntitlement();
    },
    async currentEntitlement() {
      await fake.calls.pass();
      return fake.entitlement;
    },
  };
  return fake;
}
