import type {Cartridge} from '../../services/api/types';
import {getStatus} from '../../sync/cartridgeRules';
import type {RecordMap} from '../../utils/collections';

/** The cartridges whose `alert_count` grew from `previous` to `next` and that are still not OK. */
export function findDrops(previous: RecordMap<Cartridge>, next: RecordMap<Cartridge>): Cartridge[] {
  if (previous === next) {
    return [];
  }
  return Object.values(next).filter(
    cartridge =>
      cartridge.alert_count > (previous[cartridge.id]?.alert_count ?? 0) &&
      getStatus(cartridge) !== 'ok',
  );
}
