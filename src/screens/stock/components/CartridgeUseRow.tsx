import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {StatusChip} from '../../../components/StatusChip';
import {selectPrinter} from '../../../features/printers/printerSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import type {Cartridge} from '../../../services/api/types';
import {getStatus} from '../../../sync/cartridgeRules';

/** A printer that uses the part. It opens the printer's detail. */
export function CartridgeUseRow({cartridge}: {cartridge: Cartridge}): ReactElement {
  const {t} = useTranslation(['reorder', 'common']);
  const navigation = useAppNavigation();
  const printerId = cartridge.printer_id;
  const printerName = useAppSelector(state => selectPrinter(state, printerId)?.name ?? '');
  const level = t('row.level', {name: cartridge.name, level: cartridge.level_pct});
  const status = getStatus(cartridge);
  return (
    <ListRow
      icon="printer"
      title={printerName}
      subtitle={level}
      trailing={<StatusChip status={status} />}
      accessibilityLabel={[printerName, level, t(`common:status.${status}`)].join(', ')}
      onPress={() => navigation.navigate('PrinterDetail', {printerId})}
    />
  );
}
