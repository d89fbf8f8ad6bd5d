import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../../components/ActionMenu';
import {useConfirm} from '../../components/ConfirmDialog';
import {deletePrinter} from '../../features/printers/printerThunks';
import {selectNeedsProForPrinter} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import type {Printer} from '../../services/api/types';

/** Returns a function that opens the printer form, or the Paywall at the plan's limit. */
export function useAddPrinter(): (params?: {duplicateOfId: string}) => void {
  const navigation = useAppNavigation();
  const needsPro = useAppSelector(selectNeedsProForPrinter);
  return params => {
    if (needsPro) {
      navigation.navigate('Paywall', {next: {name: 'PrinterForm', params}});
    } else {
      navigation.navigate('PrinterForm', params ?? {});
    }
  };
}

type PrinterActions = Record<'edit' | 'duplicate' | 'remove', MenuAction>;

/** `onDelete` runs once the user has confirmed, just before the printer disappears. */
export function usePrinterActions({id, name}: Printer, onDelete?: () => void): PrinterActions {
  const {t} = useTranslation(['printer', 'common']);
  const navigation = useAppNavigation();
  const addPrinter = useAddPrinter();
  const askConfirmation = useConfirm();
  const dispatchWithToast = useDispatchWithToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title', {name}),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete?.();
      await dispatchWithToast(deletePrinter(id), t('deletion.done', {name}));
    }
  }

  return {
    edit: {
      icon: 'pencil-outline',
      label: t('common:edit'),
      onPress: () => navigation.navigate('PrinterForm', {printerId: id}),
    },
    duplicate: {
      icon: 'content-duplicate',
      label: t('duplicate'),
      description: t('duplicateDescription'),
      onPress: () => addPrinter({duplicateOfId: id}),
    },
    remove: {
      icon: 'trash-can-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  };
}
