import {selectPrinter} from '../../features/printers/printerSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {Cartridge} from '../../services/api/types';
import {joinTexts} from '../../utils/joinTexts';

/** "Cyan · Front desk". */
export function useCartridgeSubtitle(cartridge: Cartridge): string {
  const printerName = useAppSelector(state => selectPrinter(state, cartridge.printer_id)?.name);
  return joinTexts([cartridge.name, printerName]);
}
