import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {buildSectionRows, RowList} from '../../components/RowList';
import {Screen} from '../../components/Screen';
import {STALE_AFTER_DAYS} from '../../features/forecast/forecast';
import {selectStalePrinters} from '../../features/forecast/forecastSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useNow} from '../../hooks/useNow';
import {formatAge} from '../../utils/dates';

export function StaleLevelsScreen(): ReactElement {
  const {t} = useTranslation('reorder');
  const navigation = useAppNavigation();
  const now = useNow();
  const stalePrinters = useFocusedSelector(state => selectStalePrinters(state, now));

  const rows = buildSectionRows({
    key: 'printers',
    label: t('stale.printers'),
    items: stalePrinters,
    getKey: ({printer}) => printer.id,
    renderItem: ({printer, cartridges, oldestLevelAt}) => (
      <ListRow
        icon="clock-alert-outline"
        tone="low"
        title={printer.name}
        subtitle={`${cartridges.map(({name}) => name).join(', ')} · ${formatAge(oldestLevelAt, now)}`}
        onPress={() => navigation.navigate('PrinterDetail', {printerId: printer.id})}
      />
    ),
  });

  return (
    <Screen title={t('stale.title')} subtitle={t('stale.subtitle', {days: STALE_AFTER_DAYS})}>
      <RowList
        rows={rows}
        empty={
          <EmptyState
            illustration="stocked"
            title={t('stale.emptyTitle')}
            message={t('stale.emptyMessage')}
            action={{label: t('stale.emptyAction'), onPress: navigation.goBack}}
          />
        }
      />
    </Screen>
  );
}
