import { randomUUID } from 'expo-crypto';

export const newKey = (): string => randomUUID();
