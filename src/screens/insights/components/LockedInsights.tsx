import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {RowContent} from '../../../components/ListRow';
import {getChartMonths} from '../../../features/insights/months';
import {selectPlanStatus} from '../../../features/plan/planSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {spacing} from '../../../theme/tokens';
import {useCurrentMonth} from '../useCurrentMonth';
import {IntervalRow} from './IntervalRow';
import {MonthCharts} from './MonthCharts';

const SAMPLE_REPLACEMENT_COUNTS = [2, 3, 1, 2, 1, 0, 1, 4, 3, 2, 4, 2];
const SAMPLE_COST_CENTS = 7200;
const SAMPLE_INTERVALS = [
  {color: 'black', printer: 'first', averageDays: 45},
  {color: 'black', printer: 'second', averageDays: 70},
  {color: 'cyan', printer: 'first', averageDays: 110},
] as const;

export function LockCard(): ReactElement {
  const {t} = useTranslation('insights');
  const navigation = useAppNavigation();
  const isLapsed = useAppSelector(selectPlanStatus) === 'lapsed';
  return (
    <Card>
      <View style={styles.row}>
        <RowContent
          icon="lock-outline"
          title={t(isLapsed ? 'locked.lapsedTitle' : 'locked.title')}
          subtitle={t(isLapsed ? 'locked.lapsedMessage' : 'locked.message')}
        />
      </View>
      <Button
        icon="crown-outline"
        label={t('locked.action')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

/** The way to the Paywall above a preview that shows none of the workspace's own figures. */
export function LockedInsights(): ReactElement {
  const {t} = useTranslation(['insights', 'common']);
  const months = getChartMonths(useCurrentMonth()).map((month, index) => ({
    month,
    cents: SAMPLE_REPLACEMENT_COUNTS[index] * SAMPLE_COST_CENTS,
    replacementCount: SAMPLE_REPLACEMENT_COUNTS[index],
    missingCostCount: 0,
  }));
  const badge = <Badge tone="neutral" label={t('locked.sample')} />;
  return (
    <>
      <LockCard />
      <MonthCharts months={months} spendBadge={badge} replacementBadge={badge} />
      <ListGroup label={t('intervals.label')}>
        {SAMPLE_INTERVALS.map(({color, printer, averageDays}) => (
          <IntervalRow
            key={`${printer}:${color}`}
            cartridge={{name: t(`common:color.${color}`), color, supply_type: 'toner'}}
            printerName={t(`locked.samplePrinters.${printer}`)}
            averageDays={averageDays}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
