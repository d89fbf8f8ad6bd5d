// Actions that several slices handle.
import {createAction} from '@reduxjs/toolkit';
import type {SyncResponse} from '../../services/api/types';

export interface Pull {
  response: SyncResponse;
  /** The device clock at the start and the end of the request, in epoch milliseconds. */
  startTime: number;
  endTime: number;
}

export const changesPulled = createAction<Pull>('sync/changesPulled');

/** Resets every slice that holds data of a workspace. */
export const cacheCleared = createAction('sync/cacheCleared');
