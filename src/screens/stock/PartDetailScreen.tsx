import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {FilterChips} from '../../components/FilterChips';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {buildBlockRow, buildSectionRows, RowList} from '../../components/RowList';
import {Screen, ScrollScreen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {selectPart} from '../../features/stock/partSelectors';
import {selectIsHistoryLoaded} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {LoadingScreen} from '../startup/LoadingScreen';
import {CartridgeUseRow} from './components/CartridgeUseRow';
import {PartSheet, type PartSheetRequest} from './components/PartSheet';
import {PartSummary} from './components/PartSummary';
import {StockLogRow} from './components/StockLogRow';
import {describePart} from './describePart';
import {useCopyText} from './hooks/useCopyText';

export function PartDetailScreen({route}: StaticScreenProps<{partNumber: string}>): ReactElement {
  const {partNumber} = route.params;
  const {t} = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const isLoaded = useFocusedSelector(selectIsHistoryLoaded);
  const part = useFocusedSelector(state => selectPart(state, partNumber));
  const [tab, setTab] = useState<'log' | 'printers'>('log');
  const [sheetKind, setSheetKind] = useState<PartSheetRequest['kind'] | null>(null);

  if (!isLoaded) {
    return <LoadingScreen title={partNumber} />;
  }
  if (!part) {
    return (
      <ScrollScreen title={partNumber}>
        <EmptyState
          illustration="search"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{label: t('detail.missingAction'), onPress: navigation.goBack}}
        />
      </ScrollScreen>
    );
  }

  const logRows = buildSectionRows({
    key: 'log',
    items: [...part.ledger].reverse(),
    getKey: ({movement}) => movement.id,
    renderItem: entry => <StockLogRow {...entry} />,
  });
  const emptyLogRow = buildBlockRow(
    'emptyLog',
    <ListGroup>
      <ListRow
        icon="history"
        tone="neutral"
        title={t('detail.logEmpty')}
        subtitle={t('detail.logEmptyHint')}
      />
    </ListGroup>,
  );
  const printerRows = buildSectionRows({
    key: 'printers',
    items: [...part.cartridges].sort((left, right) => left.level_pct - right.level_pct),
    getKey: ({id}) => id,
    renderItem: cartridge => <CartridgeUseRow cartridge={cartridge} />,
  });
  const rowsByTab = {log: logRows.length > 0 ? logRows : [emptyLogRow], printers: printerRows};

  return (
    <Screen
      title={partNumber}
      subtitle={describePart(part)}
      actions={[
        {
          icon: 'content-copy',
          label: t('copy', {partNumber}),
          onPress: () => copyText(partNumber, t('copied', {partNumber})),
        },
      ]}>
      <RowList
        header={
          <>
            <PartSummary part={part} onOpenSheet={setSheetKind} />
            {printerRows.length > 0 ? (
              <FilterChips
                label={t('detail.tabs')}
                options={[
                  {value: 'log', label: t('detail.log')},
                  {value: 'printers', label: t('detail.usedBy')},
                ]}
                value={tab}
                onChange={setTab}
              />
            ) : (
              <SectionLabel label={t('detail.log')} />
            )}
          </>
        }
        rows={rowsByTab[printerRows.length > 0 ? tab : 'log']}
      />
      {sheetKind && (
        <PartSheet kind={sheetKind} partNumber={partNumber} onClose={() => setSheetKind(null)} />
      )}
    </Screen>
  );
}
