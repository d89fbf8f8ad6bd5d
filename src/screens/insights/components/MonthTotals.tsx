import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {Text} from '../../../components/Text';
import type {Spend} from '../../../features/insights/spend';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';

export function MonthTotals({spend}: {spend: Spend}): ReactElement {
  const {t} = useTranslation('insights');
  const formatMoney = useMoneyFormatter();
  return (
    <Card style={styles.card}>
      <IconBox icon="cash-multiple" size={48} />
      <View accessible style={styles.texts}>
        <Text variant="title">{formatMoney(spend.cents)}</Text>
        <Text variant="secondary">{t('replacementCount', {count: spend.replacementCount})}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
});
