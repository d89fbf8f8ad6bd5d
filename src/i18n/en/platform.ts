export const platform = {
  alertChannel: {
    name: 'Low-stock alerts',
    description: 'Tells you when a cartridge runs low or out.',
  },
  purchasesUnavailable: "Purchases aren't available in this version of Tonerly.",
} as const;
