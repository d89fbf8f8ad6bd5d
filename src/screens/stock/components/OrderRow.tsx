import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListRow} from '../../../components/ListRow';
import {cancelOrders} from '../../../features/reorder/orderThunks';
import {sumQuantities, type OpenOrder} from '../../../features/stock/openOrders';
import {useAction} from '../../../hooks/useAction';
import {useOrigin} from '../hooks/useOrigin';

interface OrderRowProps {
  partNumber: string;
  /** One group from `groupOrders`. */
  orders: OpenOrder[];
}

export function OrderRow({partNumber, orders}: OrderRowProps): ReactElement {
  const {t} = useTranslation(['stock', 'common']);
  const askConfirmation = useConfirm();
  const {runAction} = useAction();
  const origin = useOrigin(orders[0]);
  const count = sumQuantities(orders);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('order.cancelTitle'),
      message: t('order.cancelMessage', {count, partNumber}),
      confirmLabel: t('order.cancelConfirm'),
      cancelLabel: t('order.cancelKeep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(cancelOrders(orders), t('order.cancelled'));
    }
  }

  return (
    <ListRow
      icon="truck-outline"
      title={t('onOrderCount', {count})}
      subtitle={origin}
      trailing={
        <Button
          variant="destructiveText"
          size="compact"
          label={t('common:cancel')}
          accessibilityLabel={t('order.cancel', {count, partNumber})}
          onPress={confirmCancellation}
        />
      }
    />
  );
}
