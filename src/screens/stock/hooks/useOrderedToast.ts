import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/Toast';
import {cancelOrders} from '../../../features/reorder/orderThunks';
import type {OrderReference} from '../../../features/stock/openOrders';
import {useAction} from '../../../hooks/useAction';

/** Returns a function that confirms an order of `unitCount` units and offers to undo it. */
export function useOrderedToast(): (orders: OrderReference[], unitCount: number) => void {
  const {t} = useTranslation(['stock', 'common']);
  const showToast = useToast();
  const {runAction} = useAction();
  return (orders, unitCount) =>
    showToast({
      message: t('order.done', {count: unitCount}),
      action: {
        label: t('common:undo'),
        onPress: () => runAction(cancelOrders(orders)),
      },
    });
}
