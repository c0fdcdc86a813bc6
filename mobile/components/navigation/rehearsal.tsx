/** A phone has run every module, already compiled, by the time that a screen shows. */
export const Rehearsal = (): null => null;
