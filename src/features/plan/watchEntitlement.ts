import type {Unsubscribe} from '../../platform/types';
import type {Runtime} from '../../runtime';
import type {RootState} from '../../store';
import {selectIsOffline, selectIsOwner} from '../workspace/workspaceSelectors';
import {deliverEntitlement} from './planThunks';

/** The workspace that can take a receipt now: null for a member, offline or signed out. */
function selectTargetWorkspaceId(state: RootState): string | null {
  const canDeliver = state.syncStatus.isLoaded && selectIsOwner(state) && !selectIsOffline(state);
  return canDeliver ? (state.records.workspace?.id ?? null) : null;
}

/**
 * Sends the store's current receipt on start, foreground and reconnection, without any message.
 * That delivers renewals, and purchases that completed while the server was unreachable.
 */
export function watchEntitlement({store, platform}: Runtime): Unsubscribe {
  let targetWorkspaceId: string | null = null;
  // Each delivery makes every phone of the team pull, so an answered one is not repeated.
  const answeredDeliveries = new Set<string>();

  async function deliverUnansweredReceipt(): Promise<void> {
    const entitlement = await platform.billing.currentEntitlement();
    if (!entitlement || targetWorkspaceId === null) {
      return;
    }
    const deliveryKey = `${targetWorkspaceId}:${entitlement.receipt}`;
    if (answeredDeliveries.has(deliveryKey)) {
      return;
    }
    const {outcome} = await store.dispatch(deliverEntitlement(entitlement));
    if (outcome !== 'pending') {
      answeredDeliveries.add(deliveryKey);
    }
  }

  function startDelivery(): void {
    if (targetWorkspaceId !== null) {
      // A store that is unreachable now is queried again at the next trigger.
      deliverUnansweredReceipt().catch(() => undefined);
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const workspaceId = selectTargetWorkspaceId(store.getState());
    if (workspaceId !== targetWorkspaceId) {
      targetWorkspaceId = workspaceId;
      startDelivery();
    }
  });

  const unsubscribeFromLifecycle = platform.lifecycle.subscribe(isInForeground => {
    if (isInForeground) {
      startDelivery();
    }
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
