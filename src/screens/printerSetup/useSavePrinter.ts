import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {
  parsePrinterFields,
  type PrinterFormValues,
} from '../../features/printerSetup/printerFormValues';
import {
  addPrinter,
  editPrinter,
  type TestedReading,
} from '../../features/printerSetup/printerSetupThunks';
import {getErrorMessage} from '../../features/validation/getErrorMessage';
import {
  MAX_PRINTER_COUNT,
  selectNeedsProForPrinter,
  selectPrinterAllowance,
} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Printer} from '../../services/api/types';

type SavePrinter = (
  values: PrinterFormValues,
  test: TestedReading | null,
  onSaved: () => void,
) => Promise<void>;

/** Saves `printer`, or adds a printer when it is undefined, and then leaves the form. */
export function useSavePrinter(
  printer: Printer | undefined,
  storedValues: PrinterFormValues,
): SavePrinter {
  const {t} = useTranslation('printerSetup');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const needsPro = useAppSelector(selectNeedsProForPrinter);
  const isWorkspaceFull = useAppSelector(state => selectPrinterAllowance(state) === 0);

  return async (values, test, onSaved) => {
    const setup = {fields: parsePrinterFields(values), drafts: values.drafts, test};
    try {
      if (printer) {
        await dispatch(editPrinter(printer, parsePrinterFields(storedValues), setup));
        onSaved();
        navigation.goBack();
        showToast({message: t('saved', {name: setup.fields.name})});
      } else if (needsPro) {
        // The form stays on the stack, so closing the Paywall returns to what was typed.
        navigation.navigate('Paywall');
      } else if (isWorkspaceFull) {
        showToast({message: t('workspaceFull', {limit: MAX_PRINTER_COUNT}), tone: 'out'});
      } else {
        const printerId = await dispatch(addPrinter(setup));
        onSaved();
        navigation.replace('PrinterDetail', {printerId});
      }
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'out'});
    }
  };
}
