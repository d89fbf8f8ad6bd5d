import {StaleLevelsScreen} from '../../screens/reorder/StaleLevelsScreen';
import {PartDetailScreen} from '../../screens/stock/PartDetailScreen';
import {SparesScreen} from '../../screens/stock/SparesScreen';
import type {ScreenList} from './screenList';

export type StockParams = {
  Spares: undefined;
  PartDetail: {partNumber: string};
  StaleLevels: undefined;
};

export const stockScreens: ScreenList<StockParams> = {
  Spares: SparesScreen,
  PartDetail: PartDetailScreen,
  StaleLevels: StaleLevelsScreen,
};
