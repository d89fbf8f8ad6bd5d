import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {ColorDot} from '../../../components/ColorDot';
import {ListRow} from '../../../components/ListRow';
import {Meter} from '../../../components/Meter';
import type {MonthEntry, SpendGroup} from '../../../features/insights/buildMonthReport';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';
import {useTheme} from '../../../theme/ThemeProvider';
import {spacing} from '../../../theme/tokens';
import {formatShortDate} from '../../../utils/dates';
import {joinTexts} from '../../../utils/joinTexts';
import {toCents} from '../../../utils/money';
import {useEditReplacement} from '../useEditReplacement';

export function MonthEntryRow({replacement, cartridge, printer}: MonthEntry): ReactElement {
  const {t} = useTranslation('insights');
  const formatMoney = useMoneyFormatter();
  const editReplacement = useEditReplacement();
  const cost = replacement.cost === null ? undefined : formatMoney(toCents(replacement.cost));
  const title = joinTexts([cartridge.name, replacement.part_number]);
  const subtitle = joinTexts([formatShortDate(replacement.replaced_on, Date.now()), printer.name]);
  return (
    <ListRow
      leading={<ColorDot color={cartridge.color} supplyType={cartridge.supply_type} />}
      title={title}
      subtitle={subtitle}
      maxLineCount={2}
      value={cost}
      trailing={!cost && <Badge tone="low" label={t('month.costMissing')} />}
      hasChevron={false}
      accessibilityLabel={joinTexts([title, subtitle, cost ?? t('month.costMissing')], ', ')}
      onPress={() => editReplacement(replacement)}
    />
  );
}

interface SpendGroupRowProps {
  group: SpendGroup;
  totalCents: number;
}

/** The spend of a printer or location, with a bar for its share of `totalCents`. */
export function SpendGroupRow({group, totalCents}: SpendGroupRowProps): ReactElement {
  const {t} = useTranslation('insights');
  const {colors} = useTheme();
  const formatMoney = useMoneyFormatter();
  const {name, cents, replacementCount, missingCostCount} = group;
  return (
    <View accessible style={styles.group}>
      <ListRow
        title={name || t('month.noLocation')}
        subtitle={joinTexts([
          t('replacementCount', {count: replacementCount}),
          missingCostCount > 0 && t('missingCount', {count: missingCostCount}),
        ])}
        maxLineCount={2}
        value={formatMoney(cents)}
      />
      <View style={styles.share}>
        <Meter
          valuePct={totalCents > 0 ? (cents / totalCents) * 100 : 0}
          fills={[colors.chart]}
          isAnimated={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {paddingBottom: spacing.lg},
  share: {marginTop: -spacing.xs},
});
