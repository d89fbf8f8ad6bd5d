import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {buildSectionRows, RowList} from '../../components/RowList';
import {Screen, ScrollScreen} from '../../components/Screen';
import {selectCartridge} from '../../features/cartridges/cartridgeSelectors';
import type {ReplacementInterval} from '../../features/insights/buildInsights';
import {selectInsights} from '../../features/insights/insightSelectors';
import {selectReplacements} from '../../features/replacements/replacementSelectors';
import {
  selectHasWorkspace,
  selectIsHistoryLoaded,
  selectIsPro,
} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {WorkspacePending} from '../startup/WorkspacePending';
import {ExportSheet} from '../transfer/ExportSheet';
import {IntervalRow} from './components/IntervalRow';
import {LockedInsights} from './components/LockedInsights';
import {MissingCostButton} from './components/MissingCostButton';
import {MonthCharts} from './components/MonthCharts';
import {useCurrentMonth} from './useCurrentMonth';

export function InsightsScreen(): ReactElement {
  const {t} = useTranslation(['insights', 'common']);
  const navigation = useAppNavigation();
  const isLocked = useAppSelector(state => selectHasWorkspace(state) && !selectIsPro(state));
  const isLoaded = useAppSelector(selectIsHistoryLoaded);
  const hasReplacements = useAppSelector(state => selectReplacements(state).length > 0);
  const title = t('common:tabs.Insights');

  if (isLocked) {
    return (
      <ScrollScreen title={title} subtitle={t('locked.preview')}>
        <LockedInsights />
      </ScrollScreen>
    );
  }
  if (isLoaded && hasReplacements) {
    return <InsightsReport />;
  }
  return (
    <ScrollScreen title={title}>
      {isLoaded ? (
        <EmptyState
          illustration="chart"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Dashboard'}),
          }}
        />
      ) : (
        <WorkspacePending />
      )}
    </ScrollScreen>
  );
}

function InsightsReport(): ReactElement {
  const {t} = useTranslation(['insights', 'common']);
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const currentMonth = useCurrentMonth();
  const {months, totalCents, intervals} = useAppSelector(state =>
    selectInsights(state, currentMonth),
  );
  const [isExporting, setIsExporting] = useState(false);

  return (
    <Screen
      title={t('common:tabs.Insights')}
      subtitle={t('period', {total: formatMoney(totalCents)})}
      actions={[{icon: 'tray-arrow-up', label: t('export'), onPress: () => setIsExporting(true)}]}>
      <RowList
        header={
          <>
            <MonthCharts
              months={months}
              spendBadge={<MissingCostButton month={currentMonth} />}
              onSelectMonth={month => navigation.navigate('MonthDetail', {month})}
            />
            {intervals.length === 0 && (
              <ListGroup label={t('intervals.label')}>
                <ListRow
                  icon="timer-sand"
                  title={t('intervals.emptyTitle')}
                  subtitle={t('intervals.emptyMessage')}
                />
              </ListGroup>
            )}
          </>
        }
        rows={buildSectionRows({
          key: 'intervals',
          label: t('intervals.label'),
          items: intervals,
          getKey: ({cartridgeId}) => cartridgeId,
          renderItem: interval => <CartridgeInterval {...interval} />,
        })}
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

function CartridgeInterval({cartridgeId, averageDays}: ReplacementInterval): ReactElement | null {
  const navigation = useAppNavigation();
  const cartridge = useAppSelector(state => selectCartridge(state, cartridgeId));
  const printer = useAppSelector(state => cartridge && state.view.printers[cartridge.printer_id]);
  if (!cartridge || !printer) {
    return null;
  }
  return (
    <IntervalRow
      cartridge={cartridge}
      printerName={printer.name}
      averageDays={averageDays}
      onPress={() => navigation.navigate('CartridgeHistory', {cartridgeId})}
    />
  );
}
