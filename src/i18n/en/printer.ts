export const printer = {} as const;
