import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {rowStyles} from '../../../components/ListRow';
import {buildSectionRows, type Row} from '../../../components/RowList';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {isBelowMinimum, type Part} from '../../../features/stock/parts';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import {describePart} from '../describePart';
import {OrderNote} from './OrderNote';
import {PartTitle} from './PartTitle';

export function buildPartRows(key: string, label: string, parts: Part[]): Row[] {
  return buildSectionRows({
    key,
    label,
    items: parts,
    getKey: part => part.key,
    renderItem: part => <PartRow part={part} />,
  });
}

/** A part with its spare count. It opens the part's detail. */
function PartRow({part}: {part: Part}): ReactElement {
  const {t} = useTranslation('stock');
  const navigation = useAppNavigation();
  const {partNumber, spareCount, minimum, onOrderCount} = part;
  const isShort = isBelowMinimum(part);
  const unit = t('spareUnit', {count: spareCount});
  const minimumLabel =
    minimum > 0 && t(isShort ? 'belowMinimumOf' : 'minimumCount', {count: minimum});
  const orderLabel = onOrderCount > 0 && t('onOrderCount', {count: onOrderCount});
  const labelParts = [
    partNumber,
    describePart(part),
    `${spareCount} ${unit}`,
    minimumLabel,
    orderLabel,
  ];
  const countColor = spareCount > 0 ? 'text' : 'textSecondary';

  return (
    <Touchable
      aria-label={joinTexts(labelParts, ', ')}
      onPress={() => navigation.navigate('PartDetail', {partNumber})}
      style={rowStyles.row}>
      <View style={styles.texts}>
        <PartTitle part={part} />
        {minimumLabel && (
          <View style={styles.badge}>
            <Badge
              label={minimumLabel}
              tone={isShort ? 'low' : 'neutral'}
              icon={isShort ? 'alert' : undefined}
            />
          </View>
        )}
        {orderLabel && <OrderNote kind="partOrder" orders={part.orders} />}
      </View>
      <View style={styles.count}>
        <Text variant="figure" color={isShort ? 'low' : countColor}>
          {spareCount}
        </Text>
        <Text variant="caption" color="textSecondary">
          {unit}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: spacing.xs},
  badge: {flexDirection: 'row'},
  count: {alignItems: 'center', minWidth: 40},
});
