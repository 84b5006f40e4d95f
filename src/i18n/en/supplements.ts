export const supplements = {} as const;
