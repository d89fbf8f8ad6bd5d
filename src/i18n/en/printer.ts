export const printer = {
  title: 'Printer',
  edit: 'Edit printer',
  menu: 'More actions',
  duplicate: 'Duplicate',
  duplicateDescription: 'A new printer with the same cartridges',
  deletion: {
    title: 'Delete {{name}}?',
    message:
      "Its cartridges, their history and the spend logged for them are deleted with it. This can't be undone.",
    confirm: 'Delete printer',
    done: 'Deleted {{name}}',
  },
  cartridges: 'Cartridges',
  addCartridge: 'Add cartridge',
  empty: {
    title: 'No cartridges yet',
    message: 'Add each cartridge with its part number to start tracking its level.',
  },
  missing: {
    printer: 'This printer was deleted',
    cartridge: 'This cartridge was deleted',
    message: 'Someone on your team may have removed it.',
    back: 'Go back',
  },
} as const;
