import {useCallback, useEffect, useState} from 'react';
import {getBillingErrorMessage} from '../../features/plan/planThunks';
import type {BillingPlan} from '../../platform/billingTypes';
import {usePlatform} from '../../platform/PlatformContext';

export type PlansState =
  | {status: 'loading'}
  | {status: 'failed'; message: string}
  | {status: 'loaded'; plans: BillingPlan[]};

function compareYearlyFirst(left: BillingPlan, right: BillingPlan): number {
  return Number(right.period === 'yearly') - Number(left.period === 'yearly');
}

/** The store's plans, yearly first, and a function that loads them again. */
export function useBillingPlans(): [PlansState, () => Promise<void>] {
  const {billing} = usePlatform();
  const [state, setState] = useState<PlansState>({status: 'loading'});

  const loadPlans = useCallback(async () => {
    setState({status: 'loading'});
    try {
      const plans = await billing.getPlans();
      setState({status: 'loaded', plans: [...plans].sort(compareYearlyFirst)});
    } catch (error) {
      setState({status: 'failed', message: getBillingErrorMessage(error)});
    }
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return [state, loadPlans];
}
