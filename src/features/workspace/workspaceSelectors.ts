import {createSelector} from '@reduxjs/toolkit';
import {i18n} from '../../i18n/i18n';
import type {Member} from '../../services/api/types';
import type {RootState} from '../../store';
import {getServerTime} from '../../sync/state/clockSlice';
import {isRehydrated} from '../../sync/state/syncState';

const FREE_PRINTER_LIMIT = 1;
export const MAX_PRINTER_COUNT = 2000;
export const MAX_CARTRIDGE_COUNT = 20_000;

/** False until the first pull after sign-in has arrived. */
export function selectHasWorkspace(state: RootState): boolean {
  return state.records.workspace !== null;
}

/** Replacements and stock movements load shortly after the Dashboard's records. */
export function selectIsHistoryLoaded(state: RootState): boolean {
  return selectHasWorkspace(state) && isRehydrated(state.history);
}

export function selectIsOffline(state: RootState): boolean {
  return state.syncStatus.isOffline;
}

export function selectPendingCount(state: RootState): number {
  return state.queue.pending.length;
}

export function selectCurrency(state: RootState): string {
  return state.records.workspace?.currency ?? 'USD';
}

export function selectUserId(state: RootState): string | null {
  return state.session.current?.user_id ?? null;
}

export function selectIsOwner(state: RootState): boolean {
  return state.records.workspace?.owner_user_id === selectUserId(state);
}

export function selectIsPro(state: RootState): boolean {
  const {workspace} = state.records;
  if (workspace?.plan !== 'pro') {
    return false;
  }
  const expiresAt = workspace.pro_expires_at;
  return expiresAt === null || Date.parse(expiresAt) > getServerTime(state);
}

export const selectPrinterCount: (state: RootState) => number = createSelector(
  (state: RootState) => state.view.printers,
  printers => Object.keys(printers).length,
);

/** How many more printers the plan allows. */
export function selectPrinterAllowance(state: RootState): number {
  const limit = selectIsPro(state) ? MAX_PRINTER_COUNT : FREE_PRINTER_LIMIT;
  return Math.max(0, limit - selectPrinterCount(state));
}

/** True when adding a printer has to go through the Paywall. */
export function selectNeedsProForPrinter(state: RootState): boolean {
  return !selectIsPro(state) && selectPrinterAllowance(state) === 0;
}

export const selectMembers: (state: RootState) => Member[] = createSelector(
  (state: RootState) => state.records.members,
  members => Object.values(members),
);

/** "You", the member's e-mail address, or "Former member". */
export function selectUserName(state: RootState, userId: string | null): string {
  if (userId !== null && userId === selectUserId(state)) {
    return i18n.t('sync:you');
  }
  const member = selectMembers(state).find(({user_id}) => user_id !== null && user_id === userId);
  return member?.email ?? i18n.t('sync:formerMember');
}
