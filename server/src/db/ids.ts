import { customAlphabet } from 'nanoid';

/** Random, so that an id tells nothing of time or volume; short, since ids are most of what sync cannot compress. */
export const newId: (length?: number) => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  16,
);
