export const printerSetup = {} as const;
