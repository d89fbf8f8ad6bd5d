import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {Note} from '../../../components/Note';
import {Text} from '../../../components/Text';
import {formatPurchase, formatTotal} from '../../../features/reorder/formatPurchase';
import {markAllOrdered} from '../../../features/reorder/orderThunks';
import type {Purchase} from '../../../features/reorder/reorderSelectors';
import {useAction} from '../../../hooks/useAction';
import {useAppDispatch} from '../../../hooks/useStore';
import {spacing} from '../../../theme/tokens';
import type {MoneyFormatter} from '../../../utils/money';
import {useCopyText} from '../../stock/hooks/useCopyText';
import {useOrderedToast} from '../../stock/hooks/useOrderedToast';

/** A longer total needs smaller type to stay on one line. */
const MAX_LARGE_TYPE_LENGTH = 11;

interface PurchaseCardProps {
  purchase: Purchase;
  formatMoney: MoneyFormatter;
}

/** The whole order: its estimated total, and the actions on all of it. */
export function PurchaseCard({purchase, formatMoney}: PurchaseCardProps): ReactElement {
  const {t} = useTranslation('reorder');
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const showOrderedToast = useOrderedToast();
  const {runAction, isRunning} = useAction();
  const {parts, unitCount, missingCostCount} = purchase;
  const totalText = formatTotal(purchase, formatMoney) ?? t('purchase.noTotal');

  async function orderAll(): Promise<void> {
    showOrderedToast(await dispatch(markAllOrdered()), unitCount);
  }

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconBox icon="cart" size={52} />
        <View style={styles.texts}>
          <Text variant="label">{t('purchase.total')}</Text>
          <Text variant={totalText.length > MAX_LARGE_TYPE_LENGTH ? 'heading' : 'title'}>
            {totalText}
          </Text>
          <Text variant="secondary">
            {t('toBuyCount', {count: unitCount})} · {t('purchase.partCount', {count: parts.length})}
          </Text>
        </View>
      </View>
      {missingCostCount > 0 && (
        <Note
          icon="alert-outline"
          color="low"
          text={t('purchase.costMissing', {count: missingCostCount})}
        />
      )}
      <ButtonRow
        buttons={[
          {
            icon: 'content-copy',
            label: t('purchase.copy'),
            onPress: () => copyText(formatPurchase(purchase, formatMoney), t('purchase.copied')),
          },
          {
            variant: 'primary',
            icon: 'check-all',
            label: t('purchase.markAll'),
            isLoading: isRunning,
            onPress: () => runAction(orderAll),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
