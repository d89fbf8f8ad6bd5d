import {createSelector} from '@reduxjs/toolkit';
import type {Member} from '../../services/api/types';
import type {RootState} from '../../store';
import {compareNames} from '../../utils/collections';
import {selectMembers} from '../workspace/workspaceSelectors';

export interface Team {
  /** The owner first, then alphabetical. */
  active: Member[];
  invited: Member[];
}

function compareMembers(left: Member, right: Member): number {
  const ownerOrder = Number(right.role === 'owner') - Number(left.role === 'owner');
  return ownerOrder || compareNames(left.email, right.email);
}

export const selectTeam: (state: RootState) => Team = createSelector(selectMembers, members => {
  const sorted = [...members].sort(compareMembers);
  return {
    active: sorted.filter(({status}) => status === 'active'),
    invited: sorted.filter(({status}) => status === 'invited'),
  };
});
