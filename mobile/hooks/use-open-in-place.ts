// Beside its list, a detail shows the next row at once. The navigators, the list's order and read marks follow.
import { useIsFocused, useLocalSearchParams, useNavigation, usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useAfterFrame } from './use-after-frame';

/** The document or task that is shown, but not in the address yet. */
const useAhead = create<string | null>(() => null);

/** Has the open screen, which must use `useShownId`, show another document or task. */
export const showInPlace = (id: string): void => useAhead.setState(id);

const followAddress = (): void => useAhead.setState(null);

export const useAddressLags = (): boolean => useAhead((ahead) => ahead !== null);

export const useIsShown = (id: string, inAddress: boolean): boolean =>
  useAhead((ahead) => (ahead ? ahead === id : inAddress));

/** The document or task in the Inbox's address, also while another tab is in front. */
export function useOpenId(): string | undefined {
  const inInbox = useSegments().includes('(inbox)');
  const [, , id] = usePathname().split('/');
  const [last, setLast] = useState<string>();
  if (inInbox && id !== last) setLast(id);
  return inInbox ? id : last;
}

/** What a screen with an `[id]` in its address is to show. */
export function useShownId(): string {
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const focused = useIsFocused();
  const shown = useAhead((ahead) => (focused && ahead) || id);
  const caughtUp = useAhead((ahead) => focused && ahead === id);
  const drawn = useAfterFrame(shown);
  useEffect(() => {
    if (drawn && shown !== id) navigation.setParams({ id: shown });
  }, [drawn, shown, id, navigation]);
  useEffect(() => {
    // Another row may have been pressed since this was drawn.
    if (caughtUp && useAhead.getState() === id) followAddress();
  }, [caughtUp, id]);
  useEffect(() => (focused ? followAddress : undefined), [focused]);
  return shown;
}
