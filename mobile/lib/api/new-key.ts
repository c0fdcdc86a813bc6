import { getRandomValues } from 'expo-crypto';

/** 96 random bits in 16 characters: a queued action's key crosses the link both ways, and cannot be compressed. */
export const newKey = (): string =>
  btoa(String.fromCharCode(...getRandomValues(new Uint8Array(12))))
    .replace(/\+/g, '-')
    .replace(/\//g, '_');
