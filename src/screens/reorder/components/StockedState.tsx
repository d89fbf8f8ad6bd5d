import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {STALE_AFTER_DAYS} from '../../../features/forecast/forecast';
import {selectPrinterCount} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';

/** "Everything is stocked", which says so when it rests on stale levels. */
export function StockedState({staleCount}: {staleCount: number}): ReactElement {
  const {t} = useTranslation(['reorder', 'stock']);
  const navigation = useAppNavigation();
  const hasPrinters = useAppSelector(state => selectPrinterCount(state) > 0);
  const stockedProps = {illustration: 'stocked', title: t('empty.title')} as const;

  if (staleCount > 0) {
    return (
      <EmptyState
        {...stockedProps}
        message={t('empty.staleMessage', {count: staleCount, days: STALE_AFTER_DAYS})}
        action={{
          icon: 'clock-alert-outline',
          label: t('stale.action'),
          onPress: () => navigation.navigate('StaleLevels'),
        }}
      />
    );
  }
  return (
    <EmptyState
      {...stockedProps}
      message={t('empty.message')}
      action={
        hasPrinters
          ? {label: t('empty.countSpares'), onPress: () => navigation.navigate('Spares')}
          : {
              label: t('stock:empty.action'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Dashboard'}),
            }
      }
    />
  );
}
