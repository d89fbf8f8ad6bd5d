import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {Part} from '../../../features/stock/parts';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '../../../theme/tokens';

/** The arithmetic behind `part.toBuyCount`. Screen readers hear it as one sentence. */
export function PurchaseSum({part}: {part: Part}): ReactElement {
  const {t} = useTranslation('reorder');
  const styles = useStyles();
  const counts = {
    low: part.lowCartridges.length,
    minimum: part.minimum,
    spares: part.spareCount,
    onOrder: part.onOrderCount,
    toBuy: part.toBuyCount,
  };
  const isSurplus = counts.spares + counts.onOrder > counts.low + counts.minimum;
  const terms = [
    {name: 'low', operator: null},
    {name: 'minimum', operator: '+'},
    {name: 'spares', operator: '−'},
    {name: 'onOrder', operator: '−'},
    // A surplus is rounded up to zero, which an equals sign would misstate.
    {name: 'toBuy', operator: isSurplus ? '→' : '='},
  ] as const;

  return (
    <View accessible role="img" aria-label={t('sum.label', counts)} style={styles.sum}>
      {terms.map(({name, operator}) => {
        const termColor = counts[name] > 0 ? 'text' : 'textSecondary';
        return (
          <Fragment key={name}>
            {operator && (
              <Text
                variant="rowTitle"
                color="textSecondary"
                allowFontScaling={false}
                isCentered
                style={styles.operator}>
                {operator}
              </Text>
            )}
            <View style={styles.term}>
              <Text
                variant="heading"
                color={name === 'toBuy' ? 'accent' : termColor}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {counts[name]}
              </Text>
              <Text
                variant="caption"
                color={name === 'toBuy' ? 'accent' : 'textSecondary'}
                isCentered
                numberOfLines={2}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}>
                {t(`sum.${name}`)}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  sum: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  term: {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
  // The operator overlaps the gap between two terms, so the labels keep the whole width.
  operator: {width: 16, marginHorizontal: -6, marginTop: 2},
  label: {fontWeight: '500'},
}));
