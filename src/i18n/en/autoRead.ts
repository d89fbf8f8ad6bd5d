export const autoRead = {} as const;
