import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../components/Note';
import {groupOrders, sumQuantities, type OpenOrder} from '../../../features/stock/openOrders';
import {useOrigin} from '../../stock/hooks/useOrigin';

interface OrderNoteProps {
  /** `ownOrder` is the row's tick, `partOrder` the part's lines, and `otherOrder` other rows' ticks. */
  kind: 'ownOrder' | 'partOrder' | 'otherOrder';
  /** Oldest first, and not empty. */
  orders: OpenOrder[];
}

export function OrderNote({kind, orders}: OrderNoteProps): ReactElement {
  const {t} = useTranslation('reorder');
  const latestOrigin = useOrigin(orders[orders.length - 1]);
  const origin =
    groupOrders(orders).length > 1 ? t('row.latestOrigin', {origin: latestOrigin}) : latestOrigin;
  return (
    <Note
      icon="truck-outline"
      color={kind === 'otherOrder' ? 'textSecondary' : 'accent'}
      text={t(`row.${kind}`, {count: sumQuantities(orders), origin})}
    />
  );
}
