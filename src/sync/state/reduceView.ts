import type {UnknownAction} from '@reduxjs/toolkit';
import {hasSameItems} from '../../utils/collections';
import {applyMutations} from '../applyMutations';
import type {View} from '../view';
import {mutationsAccepted, mutationsQueued} from './queueReducer';
import type {SyncState} from './syncState';

type ViewSources = Pick<SyncState, 'records' | 'history' | 'queue'>;

function getConfirmedView({records, history}: ViewSources): View {
  const {printers, cartridges, orderLines, partMinimums} = records;
  const {replacements, stockMovements} = history;
  return {printers, cartridges, orderLines, partMinimums, replacements, stockMovements};
}

function hasSameSources(previous: ViewSources, next: ViewSources): boolean {
  return (
    previous.queue === next.queue &&
    hasSameItems(Object.values(getConfirmedView(previous)), Object.values(getConfirmedView(next)))
  );
}

/** A save applies only its own mutations, so its cost does not depend on the queue's length. */
export function reduceView(
  previous: SyncState | undefined,
  next: ViewSources,
  action: UnknownAction,
): View {
  if (previous && mutationsQueued.match(action)) {
    return applyMutations(previous.view, action.payload);
  }
  if (previous && (mutationsAccepted.match(action) || hasSameSources(previous, next))) {
    return previous.view;
  }
  return applyMutations(getConfirmedView(next), [...next.queue.accepted, ...next.queue.pending]);
}
