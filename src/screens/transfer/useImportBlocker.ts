import {canBeSameCurrency} from '../../features/transfer/currencies';
import type {SizeLimit} from '../../features/transfer/importLimits';
import type {ImportPreview} from '../../features/transfer/importSelectors';
import {countNewPrinters} from '../../features/transfer/planImport';
import {selectCurrency, selectPrinterAllowance} from '../../features/workspace/workspaceSelectors';
import {useAppSelector} from '../../hooks/useStore';

export type ImportBlocker =
  | {kind: 'size'; limit: SizeLimit}
  | {kind: 'currency'; currencyMark: string; currency: string}
  | {kind: 'plan'; printerCount: number; allowance: number};

/** The first reason why the whole of `preview` cannot be imported, or null. */
export function useImportBlocker(
  preview: ImportPreview,
  currencyMark: string,
): ImportBlocker | null {
  const currency = useAppSelector(selectCurrency);
  const allowance = useAppSelector(selectPrinterAllowance);
  const printerCount = countNewPrinters(preview.additions);
  const hasCosts = preview.additions.some(({cartridges}) =>
    cartridges.some(({fields}) => fields.unit_cost !== null),
  );
  if (preview.exceededLimit) {
    return {kind: 'size', limit: preview.exceededLimit};
  }
  if (hasCosts && currencyMark !== '' && !canBeSameCurrency(currencyMark, currency)) {
    return {kind: 'currency', currencyMark, currency};
  }
  return printerCount > allowance ? {kind: 'plan', printerCount, allowance} : null;
}
