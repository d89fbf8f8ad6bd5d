import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {Mutation} from '../mutations';
import {changesPulled} from './actions';

export interface QueueState {
  /** Accepted by the server, and applied locally until the next pull delivers their effect. */
  accepted: Mutation[];
  /** Not accepted yet, oldest first. */
  pending: Mutation[];
}

export const queueReplaced = createAction<Mutation[]>('queue/replaced');
export const mutationsQueued = createAction<Mutation[]>('queue/mutationsQueued');
/** The payload is a prefix of the pending mutations. */
export const mutationsAccepted = createAction<Mutation[]>('queue/mutationsAccepted');
/** The server rejected the first pending mutation. */
export const mutationRejected = createAction<{message: string}>('queue/mutationRejected');

const EMPTY_QUEUE: QueueState = {accepted: [], pending: []};

export function reduceQueue(state: QueueState = EMPTY_QUEUE, action: UnknownAction): QueueState {
  const {accepted, pending} = state;
  if (queueReplaced.match(action)) {
    return {accepted: [], pending: action.payload};
  }
  if (mutationsQueued.match(action)) {
    return {accepted, pending: [...pending, ...action.payload]};
  }
  if (mutationsAccepted.match(action)) {
    const batch = action.payload;
    return {accepted: [...accepted, ...batch], pending: pending.slice(batch.length)};
  }
  if (mutationRejected.match(action)) {
    return {accepted, pending: pending.slice(1)};
  }
  // Pushes and pulls never overlap, so a pull holds the effect of every accepted mutation.
  if (changesPulled.match(action) && accepted.length > 0) {
    return {accepted: [], pending};
  }
  return state;
}
