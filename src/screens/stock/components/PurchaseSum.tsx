import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../../components/Divider';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Part} from '../../../features/stock/parts';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '../../../theme/tokens';
import type {MoneyFormatter} from '../../../utils/money';

const OPERATOR_WIDTH = 16;
/** A longer number needs smaller type to clear the operators. */
const MAX_LARGE_TYPE_COUNT = 999;
const TERMS = [
  {name: 'low', operator: null},
  {name: 'minimum', operator: '+'},
  {name: 'spares', operator: '−'},
  {name: 'onOrder', operator: '−'},
] as const;

interface PurchaseSumProps {
  part: Part;
  formatMoney: MoneyFormatter;
}

/** The arithmetic behind `part.toBuyCount`, and its cost. Screen readers hear the terms as a sentence. */
export function PurchaseSum({part, formatMoney}: PurchaseSumProps): ReactElement {
  const {t} = useTranslation('reorder');
  const styles = useStyles();
  const {toBuyCount: toBuy, unitCents} = part;
  const counts = {
    low: part.lowCartridges.length,
    minimum: part.minimum,
    spares: part.spareCount,
    onOrder: part.onOrderCount,
  };
  const isCompact = Math.max(...Object.values(counts)) > MAX_LARGE_TYPE_COUNT;
  const resultColor = toBuy > 0 ? 'accent' : 'ok';

  return (
    <View style={styles.panel}>
      <View
        accessible
        role="img"
        aria-label={t('sum.label', {...counts, toBuy})}
        style={styles.terms}>
        {TERMS.map(({name, operator}) => (
          <Fragment key={name}>
            {operator && (
              <Text
                variant="rowTitle"
                color="textSecondary"
                allowFontScaling={false}
                isCentered
                style={[styles.operator, isCompact && styles.compactOperator]}>
                {operator}
              </Text>
            )}
            <View style={styles.term}>
              <Text
                variant={isCompact ? 'bodyStrong' : 'heading'}
                color={counts[name] > 0 ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {counts[name]}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}>
                {t(`sum.${name}`)}
              </Text>
            </View>
          </Fragment>
        ))}
      </View>
      <Divider />
      <View accessible style={styles.result}>
        <Icon name={toBuy > 0 ? 'equal' : 'check-circle'} size={18} color={resultColor} />
        <Text variant="rowTitle" color={resultColor} style={styles.quantity}>
          {toBuy > 0 ? t('part.buy', {count: toBuy}) : t('nothingToBuy')}
        </Text>
        {toBuy > 0 && (
          <Text variant="secondary" color={unitCents === null ? 'low' : 'textSecondary'}>
            {unitCents === null
              ? t('part.costMissing')
              : t('part.cost', {
                  count: toBuy,
                  unitCost: formatMoney(unitCents),
                  total: formatMoney(toBuy * unitCents),
                })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {borderRadius: radii.input, backgroundColor: colors.background},
  terms: {flexDirection: 'row', paddingVertical: spacing.sm, paddingHorizontal: 2},
  term: {flex: 1, alignItems: 'center'},
  // An operator takes no width from the labels of its terms.
  operator: {width: OPERATOR_WIDTH, marginHorizontal: -OPERATOR_WIDTH / 2, marginTop: 2},
  compactOperator: {marginTop: -1},
  label: {fontWeight: '500'},
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  quantity: {flexGrow: 1},
}));
