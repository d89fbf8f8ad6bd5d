import {MonthDetailScreen} from '../../screens/insights/MonthDetailScreen';
import {PaywallScreen} from '../../screens/plan/PaywallScreen';
import type {ScreenList} from './screenList';

/** The route to open after a purchase. */
type NextRoute = {name: 'PrinterForm'; params?: {duplicateOfId?: string}};

export type PlanParams = {
  Paywall: {next?: NextRoute} | undefined;
  /** `month` is `YYYY-MM`. */
  MonthDetail: {month: string};
};

export const planScreens: ScreenList<PlanParams> = {
  Paywall: PaywallScreen,
  MonthDetail: MonthDetailScreen,
};
