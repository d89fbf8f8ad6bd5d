import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../../components/ActionMenu';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Cartridge} from '../../services/api/types';

type CartridgeActions = Record<'updateLevel' | 'replace' | 'history' | 'edit', MenuAction>;

/** A cartridge's actions in menu order. */
export function useCartridgeActions(
  {id: cartridgeId, printer_id: printerId}: Cartridge,
  onUpdateLevel: () => void,
): CartridgeActions {
  const {t} = useTranslation('cartridge', {keyPrefix: 'actions'});
  const {navigate} = useAppNavigation();
  return {
    updateLevel: {icon: 'tune-variant', label: t('updateLevel'), onPress: onUpdateLevel},
    replace: {
      icon: 'swap-horizontal',
      label: t('logReplacement'),
      onPress: () => navigate('ReplacementForm', {cartridgeId}),
    },
    history: {
      icon: 'history',
      label: t('history'),
      onPress: () => navigate('CartridgeHistory', {cartridgeId}),
    },
    edit: {
      icon: 'pencil-outline',
      label: t('edit'),
      onPress: () => navigate('CartridgeForm', {printerId, cartridgeId}),
    },
  };
}
