import type {BillingPlan} from '../../platform/billingTypes';

const MONTHS_PER_YEAR = 12;

export function getMonthlyCents({period, priceCents}: BillingPlan): number {
  return period === 'yearly' ? Math.round(priceCents / MONTHS_PER_YEAR) : priceCents;
}

/** What `plan` saves against the monthly one of `plans`, rounded down so as not to overstate it. */
export function getSavingPct(plan: BillingPlan, plans: BillingPlan[]): number {
  const monthly = plans.find(({period}) => period === 'monthly');
  if (plan.period !== 'yearly' || !monthly || monthly.currency !== plan.currency) {
    return 0;
  }
  const fullCents = monthly.priceCents * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor(((fullCents - plan.priceCents) * 100) / fullCents));
}
