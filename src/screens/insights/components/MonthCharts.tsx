import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {MonthSpend} from '../../../features/insights/buildInsights';
import {formatMonth} from '../../../features/insights/months';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import {BarChart, type Bar} from './BarChart';

interface MonthChartsProps {
  /** Oldest first. */
  months: MonthSpend[];
  spendBadge?: ReactNode;
  replacementBadge?: ReactNode;
  onSelectMonth?(month: string): void;
}

function buildBar(month: string, value: number, details: (string | false)[]): Bar {
  const description = joinTexts([formatMonth(month, 'full'), ...details], ', ');
  return {key: month, value, axisLabel: formatMonth(month, 'initial'), description};
}

/** The spend card and the replacement card. */
export function MonthCharts({
  months,
  spendBadge,
  replacementBadge,
  onSelectMonth,
}: MonthChartsProps): ReactElement {
  const {t} = useTranslation('insights');
  const formatMoney = useMoneyFormatter();
  const current = months[months.length - 1];
  const monthName = formatMonth(current.month, 'name');
  const openCurrentMonth = onSelectMonth && (() => onSelectMonth(current.month));

  const spendBars = months.map(({month, cents, missingCostCount: count}) => ({
    ...buildBar(month, cents, [formatMoney(cents), count > 0 && t('missingCount', {count})]),
    hasMarker: count > 0,
  }));
  const replacementBars = months.map(({month, replacementCount: count}) =>
    buildBar(month, count, [t('replacementCount', {count})]),
  );

  return (
    <>
      <Card style={styles.card}>
        <ChartHeading
          label={t('spendIn', {month: monthName})}
          figure={formatMoney(current.cents)}
          badge={spendBadge}
          onPress={openCurrentMonth}
        />
        <BarChart
          label={t('spendChart')}
          bars={spendBars}
          height={112}
          formatMaxValue={cents => t('highest', {value: formatMoney(cents)})}
          onSelect={onSelectMonth}
        />
        {onSelectMonth && <MissingCostLegend months={months} onSelectMonth={onSelectMonth} />}
      </Card>
      <Card style={styles.card}>
        <ChartHeading
          label={t('replacementsIn', {month: monthName})}
          figure={String(current.replacementCount)}
          badge={replacementBadge}
          onPress={openCurrentMonth}
        />
        <BarChart
          label={t('replacementChart')}
          bars={replacementBars}
          height={48}
          formatMaxValue={value => t('highest', {value})}
          onSelect={onSelectMonth}
        />
      </Card>
    </>
  );
}

type MissingCostLegendProps = Required<Pick<MonthChartsProps, 'months' | 'onSelectMonth'>>;

/** Explains the bars' markers, and opens the latest month that has one. */
function MissingCostLegend({months, onSelectMonth}: MissingCostLegendProps): ReactElement | null {
  const {t} = useTranslation('insights');
  const latest = months.filter(({missingCostCount}) => missingCostCount > 0).at(-1);
  if (!latest) {
    return null;
  }
  const label = t('missingIn', {month: formatMonth(latest.month, 'name')});
  return (
    <Touchable aria-label={label} onPress={() => onSelectMonth(latest.month)} style={styles.legend}>
      <Icon name="circle" size={7} color="low" />
      <Text variant="secondaryStrong" color="low" style={styles.shrink}>
        {label}
      </Text>
      <Icon name="chevron-right" size={16} color="low" />
    </Touchable>
  );
}

interface ChartHeadingProps {
  label: string;
  figure: string;
  badge: ReactNode;
  onPress?(): void;
}

function ChartHeading({label, figure, badge, onPress}: ChartHeadingProps): ReactElement {
  const content = (
    <>
      <Text variant="label">{label}</Text>
      <View style={styles.figure}>
        <Text variant="title" style={styles.shrink}>
          {figure}
        </Text>
        {onPress && <Icon name="chevron-right" />}
      </View>
    </>
  );
  return (
    <View style={styles.heading}>
      {onPress ? (
        <Touchable aria-label={`${label}, ${figure}`} onPress={onPress} style={styles.shrink}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.shrink}>{content}</View>
      )}
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  figure: {flexDirection: 'row', alignItems: 'center'},
  shrink: {flexShrink: 1},
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -spacing.sm,
  },
});
