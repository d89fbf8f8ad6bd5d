import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RowContent, rowStyles} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import type {LedgerEntry} from '../../../features/stock/ledger';
import {useOrigin} from '../hooks/useOrigin';

const appearances = {
  received: {icon: 'package-down', tone: 'ok'},
  used: {icon: 'swap-horizontal', tone: 'accent'},
  adjusted: {icon: 'pencil-outline', tone: 'neutral'},
} as const;

export function StockLogRow({movement, balance}: LedgerEntry): ReactElement {
  const {t} = useTranslation('stock');
  const origin = useOrigin(movement);
  const {reason, quantity} = movement;
  return (
    <View accessible style={rowStyles.row}>
      <RowContent {...appearances[reason]} title={t(`log.${reason}`)} subtitle={origin} />
      <View style={styles.figures}>
        <Text variant="rowTitle" color={quantity > 0 ? 'ok' : 'text'}>
          {quantity > 0 ? `+${quantity}` : `−${-quantity}`}
        </Text>
        <Text variant="secondary">{t('log.balance', {count: balance})}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({figures: {alignItems: 'flex-end'}});
