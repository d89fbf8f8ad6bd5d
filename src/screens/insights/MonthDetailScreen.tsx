import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {FilterChips} from '../../components/FilterChips';
import {buildSectionRows, RowList, type Row} from '../../components/RowList';
import {Screen, ScrollScreen} from '../../components/Screen';
import type {MonthReport} from '../../features/insights/buildMonthReport';
import {selectMonthReport} from '../../features/insights/insightSelectors';
import {formatMonth, shiftMonth} from '../../features/insights/months';
import {selectIsPro} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {LockCard} from './components/LockedInsights';
import {MonthEntryRow, SpendGroupRow} from './components/MonthRows';
import {MonthTotals} from './components/MonthTotals';
import {useCurrentMonth} from './useCurrentMonth';
import {useEditReplacement} from './useEditReplacement';

const VIEWS = ['replacements', 'printers', 'locations'] as const;

type MonthView = (typeof VIEWS)[number];

export function MonthDetailScreen({route}: StaticScreenProps<{month: string}>): ReactElement {
  const {t} = useTranslation('insights');
  const navigation = useAppNavigation();
  const {month} = route.params;
  const currentMonth = useCurrentMonth();
  const isPro = useAppSelector(selectIsPro);
  const title = formatMonth(month, 'full');

  if (!isPro) {
    return (
      <ScrollScreen title={title}>
        <LockCard />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      title={title}
      actions={[
        {
          icon: 'chevron-left',
          label: t('month.previous'),
          onPress: () => navigation.setParams({month: shiftMonth(month, -1)}),
        },
        {
          icon: 'chevron-right',
          label: t('month.next'),
          isDisabled: month >= currentMonth,
          onPress: () => navigation.setParams({month: shiftMonth(month, 1)}),
        },
      ]}>
      <MonthList month={month} />
    </Screen>
  );
}

function buildRows(report: MonthReport, view: MonthView): Row[] {
  if (view === 'replacements') {
    return buildSectionRows({
      key: view,
      items: report.entries,
      getKey: ({replacement}) => replacement.id,
      renderItem: entry => <MonthEntryRow {...entry} />,
    });
  }
  return buildSectionRows({
    key: view,
    items: report[view],
    getKey: ({key}) => key,
    renderItem: group => <SpendGroupRow group={group} totalCents={report.spend.cents} />,
  });
}

function MonthList({month}: {month: string}): ReactElement {
  const {t} = useTranslation('insights');
  const report = useAppSelector(state => selectMonthReport(state, month));
  const [view, setView] = useState<MonthView>('replacements');

  const header = (
    <>
      <MonthTotals spend={report.spend} />
      <MissingCostBanner report={report} />
      <FilterChips
        label={t('month.view')}
        options={VIEWS.map(value => ({value, label: t(`month.views.${value}`)}))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <RowList
      key={month}
      header={report.entries.length > 0 ? header : undefined}
      rows={buildRows(report, view)}
      empty={
        <EmptyState
          illustration="history"
          title={t('month.emptyTitle')}
          message={t('month.emptyMessage', {month: formatMonth(month, 'full')})}
        />
      }
    />
  );
}

function MissingCostBanner({report}: {report: MonthReport}): ReactElement | null {
  const {t} = useTranslation('insights');
  const editReplacement = useEditReplacement();
  const entry = report.entries.find(({replacement}) => replacement.cost === null);
  if (!entry) {
    return null;
  }
  const count = report.spend.missingCostCount;
  return (
    <Banner
      tone="low"
      title={t('missingCount', {count})}
      message={t('month.missingMessage', {count})}
      actions={[{label: t('month.addCost'), onPress: () => editReplacement(entry.replacement)}]}
    />
  );
}
