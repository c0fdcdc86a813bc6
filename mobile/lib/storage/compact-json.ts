/** A phone stores text as UTF-8, which needs no help. */
export const compactJson = (json: string): string => json;
