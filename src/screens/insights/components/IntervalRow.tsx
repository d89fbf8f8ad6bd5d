import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ColorDot} from '../../../components/ColorDot';
import {ListRow} from '../../../components/ListRow';
import type {Cartridge} from '../../../services/api/types';

interface IntervalRowProps {
  cartridge: Pick<Cartridge, 'name' | 'color' | 'supply_type'>;
  printerName: string;
  averageDays: number;
  onPress?(): void;
}

export function IntervalRow({
  cartridge,
  printerName,
  averageDays,
  onPress,
}: IntervalRowProps): ReactElement {
  const {t} = useTranslation('insights');
  return (
    <ListRow
      leading={<ColorDot color={cartridge.color} supplyType={cartridge.supply_type} />}
      title={cartridge.name}
      subtitle={printerName}
      value={t('intervals.days', {count: averageDays})}
      onPress={onPress}
    />
  );
}
