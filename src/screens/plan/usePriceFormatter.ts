import {useTranslation} from 'react-i18next';
import {getMonthlyCents} from '../../features/plan/planPrices';
import type {BillingPlan} from '../../platform/billingTypes';
import {usePlatform} from '../../platform/PlatformContext';
import {createMoneyFormatter} from '../../utils/money';

interface PriceTexts {
  /** "$39.99" */
  amount: string;
  /** "$39.99 a year" */
  recurring: string;
  /** "$3.33" */
  monthlyAmount: string;
}

/** Formats a plan's price in the store's currency, which may differ from the workspace's. */
export function usePriceFormatter(): (plan: BillingPlan) => PriceTexts {
  const {t} = useTranslation('plan');
  const {languageTag} = usePlatform().locale;
  return plan => {
    const formatMoney = createMoneyFormatter(plan.currency, languageTag);
    const amount = formatMoney(plan.priceCents);
    return {
      amount,
      recurring: t(`paywall.price.${plan.period}`, {price: amount}),
      monthlyAmount: formatMoney(getMonthlyCents(plan)),
    };
  };
}
