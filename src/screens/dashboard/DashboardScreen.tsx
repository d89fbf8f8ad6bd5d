import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';
import type {ListRenderItemInfo} from 'react-native';
import {FilterChips} from '../../components/FilterChips';
import {FloatingButton} from '../../components/FloatingButton';
import type {HeaderAction} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {filterPrinters} from '../../features/printers/filterPrinters';
import {
  selectPrinterSummaries,
  selectStatusCounts,
  type PrinterSummary,
  type StatusFilter,
} from '../../features/printers/printerSelectors';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {useTheme} from '../../theme/ThemeProvider';
import {spacing} from '../../theme/tokens';
import {joinTexts} from '../../utils/joinTexts';
import {RefreshProgress} from '../autoRead/RefreshProgress';
import {useRefreshPrinters} from '../autoRead/useRefreshPrinters';
import {useAddPrinter} from '../printer/usePrinterActions';
import {InvitationBanner} from '../team/InvitationBanner';
import {JoinNotice} from './components/JoinNotice';
import {NoMatches} from './components/NoMatches';
import {NoPrinters} from './components/NoPrinters';
import {PrinterRow} from './components/PrinterRow';
import {StatCards} from './components/StatCards';

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation(['dashboard', 'common']);
  const {colors} = useTheme();
  const now = useNow();
  const addPrinter = useAddPrinter();
  const {refreshPrinters, isRefreshing} = useRefreshPrinters();
  const summaries = useAppSelector(selectPrinterSummaries);
  const counts = useAppSelector(selectStatusCounts);
  const [filter, setFilter] = useState<StatusFilter>('all');
  // Null while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [isPulled, setIsPulled] = useState(false);
  const list = useRef<FlatList<PrinterSummary>>(null);
  useScrollToTop(list);

  const hasPrinters = summaries.length > 0;
  const isSearching = hasPrinters && query !== null;
  const isFocused = useIsFocused();
  useAndroidBack(() => setQuery(null), isSearching && isFocused);

  const matches = useMemo(
    () => filterPrinters(summaries, filter, query ?? ''),
    [summaries, filter, query],
  );
  const hasFloatingButton = matches.length > 0 && !isSearching;
  const contentStyle = useContentStyle({hasFloatingButton});
  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<PrinterSummary>) => <PrinterRow summary={item} now={now} />,
    [now],
  );

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await refreshPrinters();
    setIsPulled(false);
  }

  function resetFilters(): void {
    setFilter('all');
    setQuery(null);
  }

  const subtitle = joinTexts([
    t('printerCount', {count: summaries.length}),
    t('reorderCount', {count: counts.low + counts.out}),
  ]);
  const actions: HeaderAction[] = [
    {icon: 'refresh', label: t('refresh'), onPress: refreshPrinters, isLoading: isRefreshing},
    isSearching
      ? {icon: 'close', label: t('search.close'), onPress: () => setQuery(null)}
      : {icon: 'magnify', label: t('search.open'), onPress: () => setQuery('')},
  ];

  return (
    <Screen title={t('common:tabs.Dashboard')} {...(hasPrinters && {subtitle, actions})}>
      {isSearching && (
        <View style={styles.search}>
          <SearchBar
            autoFocus
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        ref={list}
        data={matches}
        renderItem={renderRow}
        keyExtractor={getPrinterId}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refreshOnPull}
            tintColor={colors.accent}
            colors={[colors.primary]}
          />
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <JoinNotice />
            <InvitationBanner />
            <RefreshProgress />
            {hasPrinters && !isSearching && <StatCards counts={counts} />}
            {hasPrinters && (
              <FilterChips
                label={t('filter.label')}
                value={filter}
                onChange={setFilter}
                options={[
                  {value: 'all', label: t('filter.all')},
                  {value: 'low', label: t('common:status.low')},
                  {value: 'out', label: t('common:status.out')},
                ]}
              />
            )}
          </>
        }
        ListEmptyComponent={
          hasPrinters ? (
            <NoMatches filter={filter} query={query ?? ''} onReset={resetFilters} />
          ) : (
            <NoPrinters />
          )
        }
      />
      {hasFloatingButton && <FloatingButton label={t('addPrinter')} onPress={addPrinter} />}
    </Screen>
  );
}

function getPrinterId({printer}: PrinterSummary): string {
  return printer.id;
}

const styles = StyleSheet.create({
  search: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg},
  listHeader: {gap: spacing.md},
});
