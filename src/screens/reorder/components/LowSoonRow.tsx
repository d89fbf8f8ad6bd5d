import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import type {LowSoonItem} from '../../../features/forecast/forecastSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function LowSoonRow({printer, cartridge, daysUntilLow}: LowSoonItem): ReactElement {
  const {t} = useTranslation('reorder');
  const navigation = useAppNavigation();
  const estimate =
    daysUntilLow > 0 ? t('lowSoon.days', {count: daysUntilLow}) : t('lowSoon.overdue');
  return (
    <ListRow
      icon="clock-outline"
      tone="low"
      title={cartridge.part_number}
      subtitle={`${printer.name} · ${cartridge.name}\n${estimate}`}
      onPress={() => navigation.navigate('PrinterDetail', {printerId: printer.id})}
    />
  );
}
