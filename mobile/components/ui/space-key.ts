/** A phone's keyboard and screen reader already press every kind of control. */
export const pressOnSpace = (_role: string, _press: () => void): object => ({});
