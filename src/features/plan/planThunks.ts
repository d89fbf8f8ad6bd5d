import {i18n} from '../../i18n/i18n';
import type {Entitlement} from '../../platform/billingTypes';
import {isRejection} from '../../services/api/errors';
import type {AppThunk} from '../../store';
import {getErrorMessage} from '../validation/getErrorMessage';
import {selectIsOwner, selectIsPro} from '../workspace/workspaceSelectors';

/** `pending`: the store has completed the purchase, and the server has not confirmed it yet. */
export type PlanResult =
  {outcome: 'active' | 'pending' | 'cancelled'} | {outcome: 'failed'; message: string};

type PlanThunk = AppThunk<Promise<PlanResult>>;

/** `Billing` rejects with an `Error` whose message is written for users. */
export function getBillingErrorMessage(error: unknown): string {
  return error instanceof Error && error.message ? error.message : getErrorMessage(error);
}

function createFailure(message: string): PlanResult {
  return {outcome: 'failed', message};
}

function checkConnection(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {platform, sync}) =>
    (await platform.network.getStatus()).isConnected && sync.syncNow();
}

/** Sends the receipt to the server and pulls the resulting plan. Never rejects. */
export function deliverEntitlement({receipt}: Entitlement): PlanThunk {
  return async (_dispatch, getState, {api, sync}) => {
    try {
      await api.submitReceipt(receipt);
    } catch (error) {
      if (isRejection(error)) {
        return createFailure(error.message);
      }
      // A failed sync marks the app offline, and the reconnection then repeats the delivery.
      sync.syncNow();
      return {outcome: 'pending'};
    }
    const isSynced = await sync.syncNow();
    if (selectIsPro(getState())) {
      return {outcome: 'active'};
    }
    return isSynced ? createFailure(i18n.t('plan:result.expired')) : {outcome: 'pending'};
  };
}

/** Resolves to null for a member, and when the store reports no subscription or fails. */
function deliverCurrentEntitlement(): AppThunk<Promise<PlanResult | null>> {
  return async (dispatch, getState, {platform}) => {
    const entitlement = selectIsOwner(getState())
      ? await platform.billing.currentEntitlement().catch(() => null)
      : null;
    return entitlement && dispatch(deliverEntitlement(entitlement));
  };
}

/** Pulls the plan, after the owner's phone has delivered any renewal. Never rejects. */
export function refreshPlan(): AppThunk {
  return async (dispatch, _getState, {sync}) => {
    await dispatch(deliverCurrentEntitlement());
    await sync.syncNow();
  };
}

export function purchasePlan(planId: string): PlanThunk {
  return async (dispatch, getState, {platform}) => {
    if (!(await dispatch(checkConnection()))) {
      return createFailure(i18n.t('plan:result.offline'));
    }
    // The pull may have delivered a purchase from another phone, which must not be paid twice.
    if (selectIsPro(getState())) {
      return {outcome: 'active'};
    }
    // Nor must an earlier purchase that is still undelivered.
    const earlierResult = await dispatch(deliverCurrentEntitlement());
    if (earlierResult && earlierResult.outcome !== 'failed') {
      return earlierResult;
    }
    try {
      const purchase = await platform.billing.purchase(planId);
      return purchase.outcome === 'purchased'
        ? dispatch(deliverEntitlement(purchase.entitlement))
        : purchase;
    } catch (error) {
      return createFailure(getBillingErrorMessage(error));
    }
  };
}

export function restorePurchases(): PlanThunk {
  return async (dispatch, _getState, {platform}) => {
    if (!(await dispatch(checkConnection()))) {
      return createFailure(i18n.t('plan:result.offline'));
    }
    try {
      const entitlement = await platform.billing.restore();
      return entitlement
        ? dispatch(deliverEntitlement(entitlement))
        : createFailure(i18n.t('plan:result.notFound'));
    } catch (error) {
      return createFailure(getBillingErrorMessage(error));
    }
  };
}
