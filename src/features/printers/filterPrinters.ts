import type {PrinterSummary, StatusFilter} from './printerSelectors';

/** Drops case, accents and hyphens, so that "tn760" finds "TN-760" and "buro" finds "Büro". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();
}

function getSearchText({printer, cartridges}: PrinterSummary): string {
  const {name, location, brand, model, ip_address} = printer;
  const partNumbers = cartridges.map(({part_number}) => part_number);
  return normalizeText([name, location, brand, model, ip_address, ...partNumbers].join(' '));
}

/** Keeps the printers that have a cartridge in status `filter` and match every word of `query`. */
export function filterPrinters(
  summaries: PrinterSummary[],
  filter: StatusFilter,
  query: string,
): PrinterSummary[] {
  const inStatus = summaries.filter(({counts}) => filter === 'all' || counts[filter] > 0);
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return inStatus;
  }
  return inStatus.filter(summary => {
    const searchText = getSearchText(summary);
    return words.every(word => searchText.includes(word));
  });
}
