export const cartridge = {} as const;
