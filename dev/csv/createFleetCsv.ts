const HEADER =
  'Printer,Location,Brand,Model,IP address,Cartridge,Part number,Threshold,Unit cost,Level';

const SUPPLIES = [
  ['Black', 'W2030A', '$89.00'],
  ['Cyan', 'W2031A', '$112.00'],
  ['Magenta', 'W2033A', '$112.00'],
  ['Yellow', 'W2032A', '$112.00'],
  ['Waste toner box', 'B5L37A', '$24.50'],
];

/** A file of printers named "Classroom 1" and so on, with up to five cartridges each. */
export function createFleetCsv(printerCount: number, cartridgesPerPrinter: number): string {
  const rows = Array.from({length: printerCount}, (_, printerIndex) =>
    SUPPLIES.slice(0, cartridgesPerPrinter).map(([name, partNumber, cost], supplyIndex) => {
      const printer = `Classroom ${printerIndex + 1},Floor ${(printerIndex % 3) + 1},HP,M479fdw,`;
      const levelPct = (printerIndex * 37 + supplyIndex * 23 + 60) % 101;
      return `${printer},${name},${partNumber},20%,${cost},${levelPct}%`;
    }),
  );
  return [HEADER, ...rows.flat(), ''].join('\r\n');
}
