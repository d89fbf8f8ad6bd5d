import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {RowList} from '../../components/RowList';
import {Screen, ScrollScreen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {isBelowMinimum, keepsSpares} from '../../features/stock/parts';
import {filterParts, selectParts} from '../../features/stock/partSelectors';
import {selectIsHistoryLoaded} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {joinTexts} from '../../utils/joinTexts';
import {LoadingScreen} from '../startup/LoadingScreen';
import {buildPartRows} from './components/PartRow';

export function SparesScreen(): ReactElement {
  const {t} = useTranslation('stock');
  const navigation = useAppNavigation();
  const isLoaded = useFocusedSelector(selectIsHistoryLoaded);
  const parts = useFocusedSelector(selectParts);
  const [query, setQuery] = useState('');

  if (!isLoaded) {
    return <LoadingScreen title={t('title')} />;
  }
  if (parts.length === 0) {
    return (
      <ScrollScreen title={t('title')}>
        <EmptyState
          illustration="cartridge"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Dashboard'}),
          }}
        />
      </ScrollScreen>
    );
  }

  const matches = filterParts(parts, query);
  const spareTotal = parts.reduce((sum, {spareCount}) => sum + spareCount, 0);
  const shortCount = parts.filter(isBelowMinimum).length;
  const subtitleParts = [
    t('spareTotal', {count: spareTotal}),
    shortCount > 0 && t('belowMinimumCount', {count: shortCount}),
  ];

  return (
    <Screen title={t('title')} subtitle={joinTexts(subtitleParts)}>
      <RowList
        header={
          <>
            <SearchBar label={t('search')} value={query} onChangeText={setQuery} />
            {query === '' && !parts.some(keepsSpares) && (
              <Banner icon="package-variant-closed" message={t('intro')} />
            )}
          </>
        }
        rows={[
          ...buildPartRows('short', t('belowMinimum'), matches.filter(isBelowMinimum)),
          ...buildPartRows(
            'kept',
            t('sections.kept'),
            matches.filter(part => keepsSpares(part) && !isBelowMinimum(part)),
          ),
          ...buildPartRows(
            'other',
            t('sections.other'),
            matches.filter(part => !keepsSpares(part)),
          ),
        ]}
        empty={
          <EmptyState
            illustration="search"
            title={t('noResults.title')}
            message={t('noResults.message')}
            action={{label: t('noResults.action'), onPress: () => setQuery('')}}
          />
        }
      />
    </Screen>
  );
}
