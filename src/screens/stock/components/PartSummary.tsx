import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {groupOrders} from '../../../features/stock/openOrders';
import {isBelowMinimum, type Part} from '../../../features/stock/parts';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';
import {spacing} from '../../../theme/tokens';
import {OrderRow} from './OrderRow';
import type {PartSheetRequest} from './PartSheet';
import {PurchaseSum} from './PurchaseSum';

interface PartSummaryProps {
  part: Part;
  onOpenSheet(kind: PartSheetRequest['kind']): void;
}

/** The top of a part's detail: its count, minimum and orders, each with its actions. */
export function PartSummary({part, onOpenSheet}: PartSummaryProps): ReactElement {
  const {t} = useTranslation('stock');
  const formatMoney = useMoneyFormatter();
  const {partNumber, spareCount, minimum, onOrderCount} = part;
  const isShort = isBelowMinimum(part);
  return (
    <>
      <Card>
        <View style={styles.countRow}>
          <IconBox icon="package-variant-closed" size={52} tone={isShort ? 'low' : 'accent'} />
          <View accessible style={styles.count}>
            <Text variant="label">{t('detail.inStock')}</Text>
            <Text variant="title">{t('spareCount', {count: spareCount})}</Text>
          </View>
          {isShort && <Badge label={t('belowMinimum')} tone="low" icon="alert" />}
        </View>
        <ButtonRow
          buttons={[
            {
              variant: 'primary',
              icon: onOrderCount > 0 ? 'package-down' : 'plus',
              label: t(onOrderCount > 0 ? 'receive.action' : 'receive.addAction'),
              onPress: () => onOpenSheet('receive'),
            },
            {
              icon: 'pencil-outline',
              label: t('correct.action'),
              onPress: () => onOpenSheet('correct'),
            },
          ]}
        />
      </Card>
      <ListGroup label={t('detail.reordering')}>
        <View style={styles.sum}>
          <PurchaseSum part={part} formatMoney={formatMoney} />
        </View>
        <ListRow
          icon="arrow-collapse-down"
          title={t('detail.minimum')}
          value={minimum > 0 ? String(minimum) : t('detail.noMinimum')}
          onPress={() => onOpenSheet('minimum')}
        />
        {groupOrders(part.orders).map(orders => (
          <OrderRow key={orders[0].id} partNumber={partNumber} orders={orders} />
        ))}
        <ListRow icon="cart-plus" title={t('order.action')} onPress={() => onOpenSheet('order')} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  countRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  count: {flexGrow: 1},
  sum: {paddingVertical: spacing.md},
});
