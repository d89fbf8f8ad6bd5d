import {parseInventoryFile, type ParsedInventory} from '../../src/features/transfer/parseInventory';

export function parseCsvText(text: string): ParsedInventory {
  return parseInventoryFile(new TextEncoder().encode(text));
}

export function parseCsvLines(...lines: string[]): ParsedInventory {
  return parseCsvText(lines.join('\n'));
}

/** Each printer as "name@location: part, part". */
export function listPrinters(printers: ParsedInventory['printers']): string[] {
  return printers.map(({fields, cartridges}) => {
    const partNumbers = cartridges.map(cartridge => cartridge.fields.part_number);
    return `${fields.name}${fields.location ? `@${fields.location}` : ''}: ${partNumbers.join(', ')}`;
  });
}
