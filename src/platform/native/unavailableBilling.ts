import {i18n} from '../../i18n/i18n';
import type {Billing} from '../billingTypes';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error(i18n.t('platform:purchasesUnavailable'));
}

/** The billing of a build that has no store bound. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: async () => null,
};
