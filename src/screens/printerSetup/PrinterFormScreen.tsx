import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPrinter} from '../../features/printers/printerSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {DiscoveredPrinter} from '../../platform/printerTypes';
import {MissingRecordScreen} from '../printer/MissingRecordScreen';
import {PrinterForm} from './components/PrinterForm';

export type PrinterFormParams = {
  printerId?: string;
  duplicateOfId?: string;
  /** Opens with auto-read on, and tests the printer's address if it has one. */
  startsAutoRead?: boolean;
  /** The choice made in Find printers. */
  discovered?: DiscoveredPrinter;
};

export function PrinterFormScreen({
  route,
}: StaticScreenProps<PrinterFormParams | undefined>): ReactElement {
  const {t} = useTranslation('printerSetup');
  const {
    printerId = '',
    duplicateOfId = '',
    startsAutoRead = false,
    discovered,
  } = route.params ?? {};
  const printer = useAppSelector(state => selectPrinter(state, printerId));
  const original = useAppSelector(state => selectPrinter(state, duplicateOfId));
  if (printerId && !printer) {
    return <MissingRecordScreen title={t('title.edit')} kind="printer" />;
  }
  return <PrinterForm key={printerId} {...{printer, original, startsAutoRead, discovered}} />;
}
