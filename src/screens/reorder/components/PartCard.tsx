import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {groupOrders} from '../../../features/stock/openOrders';
import type {Part} from '../../../features/stock/parts';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/tokens';
import type {MoneyFormatter} from '../../../utils/money';
import {CopyPartButton} from '../../stock/components/CopyPartButton';
import {OrderRow} from '../../stock/components/OrderRow';
import type {PartSheetRequest} from '../../stock/components/PartSheet';
import {PartTitle} from '../../stock/components/PartTitle';
import {PurchaseSum} from '../../stock/components/PurchaseSum';
import {describePart} from '../../stock/describePart';

interface PartCardProps {
  part: Part;
  formatMoney: MoneyFormatter;
  onOpenSheet(request: PartSheetRequest): void;
}

export function PartCard({part, formatMoney, onOpenSheet}: PartCardProps): ReactElement {
  const {t} = useTranslation('stock');
  const navigation = useAppNavigation();
  const {partNumber, toBuyCount, onOrderCount} = part;
  const getLabel = (action: string): string => t('actionLabel', {action, partNumber});

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          aria-label={`${partNumber}, ${describePart(part)}`}
          onPress={() => navigation.navigate('PartDetail', {partNumber})}
          style={styles.title}>
          <View style={styles.titleTexts}>
            <PartTitle part={part} />
          </View>
          <Icon name="chevron-right" />
        </Touchable>
        <CopyPartButton partNumber={partNumber} />
      </View>
      <PurchaseSum part={part} formatMoney={formatMoney} />
      {onOrderCount > 0 && (
        <View style={styles.orders}>
          {groupOrders(part.orders).map(orders => (
            <OrderRow key={orders[0].id} partNumber={partNumber} orders={orders} />
          ))}
        </View>
      )}
      {toBuyCount + onOrderCount > 0 && (
        <ButtonRow
          buttons={[
            toBuyCount > 0 && {
              icon: 'cart-plus',
              label: t('order.action'),
              accessibilityLabel: getLabel(t('order.action')),
              onPress: () => onOpenSheet({kind: 'order', partNumber}),
            },
            onOrderCount > 0 && {
              icon: 'package-down',
              label: t('receive.action'),
              accessibilityLabel: getLabel(t('receive.action')),
              onPress: () => onOpenSheet({kind: 'receive', partNumber}),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE},
  titleTexts: {flex: 1},
  orders: {marginVertical: -spacing.md},
});
