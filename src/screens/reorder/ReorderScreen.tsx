import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildBlockRow, RowList} from '../../components/RowList';
import {Screen} from '../../components/Screen';
import {selectLowSoonItems, selectStaleLevelCount} from '../../features/forecast/forecastSelectors';
import {formatPurchase} from '../../features/reorder/formatPurchase';
import {
  selectOrderedCount,
  selectPurchase,
  selectReorderCount,
  selectReorderGroups,
} from '../../features/reorder/reorderSelectors';
import {isBelowMinimum} from '../../features/stock/parts';
import {selectParts} from '../../features/stock/partSelectors';
import {selectIsHistoryLoaded} from '../../features/workspace/workspaceSelectors';
import {useAction} from '../../hooks/useAction';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useNow} from '../../hooks/useNow';
import {usePlatform} from '../../platform/PlatformContext';
import {joinTexts} from '../../utils/joinTexts';
import {LoadingScreen} from '../startup/LoadingScreen';
import {PartSheet, type PartSheetRequest} from '../stock/components/PartSheet';
import {StaleLevelsBanner} from './components/StaleLevelsBanner';
import {StockedState} from './components/StockedState';
import {ViewSwitcher, type ReorderView} from './components/ViewSwitcher';
import {buildLowSoonRows, buildPartViewRows, buildPrinterViewRows} from './reorderRows';

function useSubtitle(toBuyCount: number): string {
  const {t} = useTranslation('reorder');
  const lowCount = useFocusedSelector(selectReorderCount);
  const orderedCount = useFocusedSelector(selectOrderedCount);
  return joinTexts([
    lowCount > 0 && t('cartridgeCount', {count: lowCount}),
    orderedCount > 0 && t('orderedCount', {count: orderedCount}),
    toBuyCount > 0
      ? t('toBuyCount', {count: toBuyCount})
      : t(lowCount > 0 ? 'nothingMore' : 'nothingToBuy'),
  ]);
}

export function ReorderScreen(): ReactElement {
  const {t} = useTranslation('reorder');
  const {files} = usePlatform();
  const formatMoney = useMoneyFormatter();
  const {runAction} = useAction();
  const now = useNow();
  const isLoaded = useFocusedSelector(selectIsHistoryLoaded);
  const groups = useFocusedSelector(selectReorderGroups);
  const parts = useFocusedSelector(selectParts);
  const purchase = useFocusedSelector(selectPurchase);
  const lowSoonItems = useFocusedSelector(state => selectLowSoonItems(state, now));
  const staleCount = useFocusedSelector(state => selectStaleLevelCount(state, now));
  const subtitle = useSubtitle(purchase.unitCount);
  const [view, setView] = useState<ReorderView>('printer');
  const [sheet, setSheet] = useState<PartSheetRequest | null>(null);

  if (!isLoaded) {
    return <LoadingScreen title={t('title')} />;
  }

  const isStocked = groups.length === 0 && !parts.some(isBelowMinimum);
  const rowProps = {formatMoney, onOpenSheet: setSheet};
  const rows = [
    ...(view === 'part' && !isStocked
      ? buildPartViewRows(purchase, parts, rowProps)
      : buildPrinterViewRows(groups, parts, rowProps)),
    ...buildLowSoonRows(lowSoonItems),
  ];
  const stockedState = <StockedState staleCount={staleCount} />;
  const shareAction = {
    icon: 'share-variant-outline',
    label: t('purchase.share'),
    onPress: () => runAction(() => files.shareText(formatPurchase(purchase, formatMoney))),
  } as const;

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      actions={purchase.unitCount > 0 ? [shareAction] : []}>
      <RowList
        header={
          <>
            <ViewSwitcher view={isStocked ? null : view} onChange={setView} />
            {!isStocked && staleCount > 0 && <StaleLevelsBanner staleCount={staleCount} />}
          </>
        }
        rows={
          isStocked && rows.length > 0 ? [buildBlockRow('stocked', stockedState), ...rows] : rows
        }
        empty={stockedState}
      />
      {sheet && <PartSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
