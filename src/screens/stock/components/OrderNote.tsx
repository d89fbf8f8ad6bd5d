import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../components/Note';
import {groupOrders, sumQuantities, type OpenOrder} from '../../../features/stock/openOrders';
import {useOrigin} from '../hooks/useOrigin';

interface OrderNoteProps {
  /** `ownOrder` is a cartridge's tick, `otherOrder` other cartridges' ticks, `partOrder` any order. */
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
