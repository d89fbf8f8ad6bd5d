import type {AppThunk} from '../../store';
import {getToday} from '../../utils/dates';
import {selectCurrency} from '../workspace/workspaceSelectors';
import {formatInventoryCsv, formatReplacementsCsv, formatTemplateCsv} from './exportCsv';
import {selectInventory, selectReplacementEntries} from './exportSelectors';
import type {DateRange} from './periods';

export function shareTemplateCsv(): AppThunk {
  return (_dispatch, _getState, {platform}) =>
    platform.files.shareCsvFile('tonerly-template.csv', formatTemplateCsv());
}

export function shareInventoryCsv(): AppThunk {
  return (_dispatch, getState, {platform}) =>
    platform.files.shareCsvFile(
      `tonerly-inventory-${getToday()}.csv`,
      formatInventoryCsv(selectInventory(getState())),
    );
}

/** A null `range` shares every replacement. */
export function shareReplacementsCsv(range: DateRange | null): AppThunk {
  return (_dispatch, getState, {platform}) => {
    const state = getState();
    return platform.files.shareCsvFile(
      `tonerly-replacements-${range ? `${range.start}-to-${range.end}` : 'all'}.csv`,
      formatReplacementsCsv(selectReplacementEntries(state, range), selectCurrency(state)),
    );
  };
}
