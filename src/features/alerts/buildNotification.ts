import {i18n} from '../../i18n/i18n';
import type {LocalNotification} from '../../platform/types';
import type {Cartridge, Printer} from '../../services/api/types';
import type {RecordMap} from '../../utils/collections';
import {joinTexts} from '../../utils/joinTexts';

const MAX_LISTED_DROPS = 4;

function getTextValues({name, level_pct, part_number}: Cartridge): {
  name: string;
  level: number;
  partNumber: string;
} {
  return {name, level: level_pct, partNumber: part_number};
}

/** One line per cartridge, emptiest first. */
function listDrops(drops: Cartridge[], formatLine: (drop: Cartridge) => string): string {
  const listed = [...drops]
    .sort((left, right) => left.level_pct - right.level_pct)
    .slice(0, MAX_LISTED_DROPS);
  const count = drops.length - listed.length;
  const remainder = count > 0 && i18n.t('alerts:notification.more', {count});
  return joinTexts([...listed.map(formatLine), remainder], '\n');
}

function formatDrop(drop: Cartridge): string {
  return i18n.t('alerts:notification.line', getTextValues(drop));
}

/** `drops` must not be empty. The link opens their printer, or the reorder list for several. */
export function buildNotification(
  drops: Cartridge[],
  printers: RecordMap<Printer>,
): LocalNotification {
  const [first] = drops;
  const count = drops.length;
  if (drops.some(({printer_id}) => printer_id !== first.printer_id)) {
    return {
      title: i18n.t('alerts:notification.fleetTitle', {count}),
      body: listDrops(drops, drop => `${printers[drop.printer_id].name}: ${formatDrop(drop)}`),
      url: 'tonerly://reorder',
    };
  }

  const printer = printers[first.printer_id].name;
  const url = `tonerly://printers/${first.printer_id}`;
  if (count > 1) {
    const title = i18n.t('alerts:notification.printerTitle', {printer, count});
    return {title, body: listDrops(drops, formatDrop), url};
  }
  const status = first.level_pct === 0 ? 'out' : 'low';
  return {
    title: i18n.t(`alerts:notification.title.${status}`, {printer, name: first.name}),
    body: i18n.t(`alerts:notification.body.${status}`, getTextValues(first)),
    url,
  };
}
