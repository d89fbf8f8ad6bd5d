import type {RootState} from '../../store';
import {selectIsPro, selectMembers} from '../workspace/workspaceSelectors';

export type PlanStatus = 'free' | 'active' | 'lapsed';

export function selectProExpiry(state: RootState): string | null {
  return state.records.workspace?.pro_expires_at ?? null;
}

export function selectPlanStatus(state: RootState): PlanStatus {
  if (selectIsPro(state)) {
    return 'active';
  }
  return state.records.workspace?.plan === 'pro' ? 'lapsed' : 'free';
}

export function selectOwnerEmail(state: RootState): string {
  return selectMembers(state).find(({role}) => role === 'owner')?.email ?? '';
}
