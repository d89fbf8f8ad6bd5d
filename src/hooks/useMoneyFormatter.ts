import {useMemo} from 'react';
import {selectCurrency} from '../features/workspace/workspaceSelectors';
import {usePlatform} from '../platform/PlatformContext';
import {createMoneyFormatter, type MoneyFormatter} from '../utils/money';
import {useAppSelector} from './useStore';

/** Formats cents in the workspace's currency. */
export function useMoneyFormatter(): MoneyFormatter {
  const currency = useAppSelector(selectCurrency);
  const {languageTag} = usePlatform().locale;
  return useMemo(() => createMoneyFormatter(currency, languageTag), [currency, languageTag]);
}
