import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/Toast';
import {cancelOrders} from '../../../features/reorder/orderThunks';
import type {OrderReference} from '../../../features/stock/openOrders';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAction} from './useAction';

/** Returns a function that confirms an order of `unitCount` units and offers to undo it. */
export function useOrderedToast(): (orders: OrderReference[], unitCount: number) => void {
  const {t} = useTranslation(['stock', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {runAction} = useAction();
  return (orders, unitCount) =>
    showToast({
      message: t('order.done', {count: unitCount}),
      action: {
        label: t('common:undo'),
        onPress: () => runAction(() => dispatch(cancelOrders(orders))),
      },
    });
}
