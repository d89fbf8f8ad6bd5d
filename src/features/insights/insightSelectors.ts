import {createSelector} from '@reduxjs/toolkit';
import type {Replacement} from '../../services/api/types';
import type {RootState} from '../../store';
import {compareNewestFirst, selectReplacements} from '../replacements/replacementSelectors';
import {buildInsights, type Insights} from './buildInsights';
import {buildMonthReport, type MonthReport} from './buildMonthReport';
import {getMonth} from './months';

function selectMonthArgument(_state: RootState, month: string): string {
  return month;
}

export const selectInsights: (state: RootState, currentMonth: string) => Insights = createSelector(
  selectReplacements,
  selectMonthArgument,
  buildInsights,
);

/** Newest first. */
export const selectMonthReplacements: (state: RootState, month: string) => Replacement[] =
  createSelector(selectReplacements, selectMonthArgument, (replacements, month) =>
    replacements
      .filter(({replaced_on}) => getMonth(replaced_on) === month)
      .sort(compareNewestFirst),
  );

export const selectMonthReport: (state: RootState, month: string) => MonthReport = createSelector(
  selectMonthReplacements,
  (state: RootState) => state.view.cartridges,
  (state: RootState) => state.view.printers,
  buildMonthReport,
);
