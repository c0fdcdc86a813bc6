import { getRandomValues } from 'expo-crypto';
import { keySeries } from './key-series';

export const newKey = keySeries((count) => getRandomValues(new Uint8Array(count)));
