/** A phone has run every module by the time that a screen shows. */
export const warmUp = (): void => undefined;
