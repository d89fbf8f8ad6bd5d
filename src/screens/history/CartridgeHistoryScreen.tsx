import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {selectCartridge} from '../../features/cartridges/cartridgeSelectors';
import type {HistoryEntry} from '../../features/levelHistory/levelHistorySelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useAppSelector} from '../../hooks/useStore';
import type {Cartridge} from '../../services/api/types';
import {spacing} from '../../theme/tokens';
import {joinTexts} from '../../utils/joinTexts';
import {CartridgeSummary} from '../cartridge/CartridgeSummary';
import {useCartridgeSubtitle} from '../cartridge/useCartridgeSubtitle';
import {MissingRecordScreen} from '../printer/MissingRecordScreen';
import {HistoryRow} from './components/HistoryRow';
import {useLevelHistory} from './useLevelHistory';

export function CartridgeHistoryScreen({
  route,
}: StaticScreenProps<{cartridgeId: string}>): ReactElement {
  const {t} = useTranslation('cartridge');
  const cartridge = useAppSelector(state => selectCartridge(state, route.params.cartridgeId));
  if (!cartridge) {
    return <MissingRecordScreen title={t('actions.history')} kind="cartridge" />;
  }
  return <CartridgeHistory cartridge={cartridge} />;
}

function CartridgeHistory({cartridge}: {cartridge: Cartridge}): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const subtitle = useCartridgeSubtitle(cartridge);
  const {entries, hasOlder, isLoading, errorMessage, loadNewest, loadOlder} = useLevelHistory(
    cartridge.id,
  );

  const retryAction = {label: t('common:retry'), onPress: loadNewest, isLoading};
  const replaceAction = {
    icon: 'swap-horizontal',
    label: t('actions.logReplacement'),
    onPress: () => navigation.navigate('ReplacementForm', {cartridgeId: cartridge.id}),
  } as const;
  const caption = joinTexts([
    t('history.currentLevel', {value: cartridge.level_pct}),
    t('reorderAt', {value: cartridge.threshold_pct}),
  ]);

  function renderEmptyState(): ReactElement {
    if (errorMessage) {
      return (
        <EmptyState
          illustration="offline"
          title={t('history.error.title')}
          message={errorMessage}
          action={retryAction}
        />
      );
    }
    if (isLoading) {
      return <Skeleton />;
    }
    return (
      <EmptyState
        illustration="history"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={replaceAction}
      />
    );
  }

  return (
    <Screen title={t('actions.history')} subtitle={subtitle}>
      <FlatList
        data={entries}
        renderItem={({item, index}) => (
          <HistoryRow
            entry={item}
            cartridge={cartridge}
            isFirstOfMonth={!isSameMonth(item, entries[index - 1])}
            isLastOfMonth={!isSameMonth(item, entries[index + 1])}
          />
        )}
        onEndReached={loadOlder}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <CartridgeSummary cartridge={cartridge} caption={caption} />
            {errorMessage && entries.length > 0 ? (
              <Banner tone="low" message={t('history.loadFailed')} actions={[retryAction]} />
            ) : null}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          hasOlder ? (
            <Button
              variant="text"
              label={t('history.loadOlder')}
              isLoading={isLoading}
              onPress={loadOlder}
            />
          ) : null
        }
      />
    </Screen>
  );
}

function isSameMonth(entry: HistoryEntry, neighbour: HistoryEntry | undefined): boolean {
  return entry.date.slice(0, 7) === neighbour?.date.slice(0, 7);
}

const styles = StyleSheet.create({
  list: {gap: 0},
  listHeader: {gap: spacing.md, marginBottom: spacing.md},
});
