import type { Href } from 'expo-router';
import { create } from 'zustand';

/** The link that was opened before sign-in, which opens after it. */
export const useWaitingLink = create<{ href: Href | null }>(() => ({ href: null }));
