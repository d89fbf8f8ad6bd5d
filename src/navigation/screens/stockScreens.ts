import type {ScreenList} from './screenList';

export type StockParams = {
  Spares: undefined;
  PartDetail: {partNumber: string};
};

export const stockScreens: ScreenList<StockParams> = {};
