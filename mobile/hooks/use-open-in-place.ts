// Beside its list, a detail shows the next row at once. The navigators, the list's order and read marks follow.
import { useIsFocused, useLocalSearchParams, useNavigation, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useAfterFrame } from './use-after-frame';

const useChange = create<{ from?: string; to?: string }>(() => ({}));

/** Has the open screen, which must use `useShownId`, show another document or task. */
export function showInPlace(from: string, to: string): void {
  useChange.setState(from === to ? {} : { from, to }, true);
}

function forgetChangeOf(id: string): void {
  if (useChange.getState().from === id) useChange.setState({}, true);
}

/** The document or task in the address. */
export const useOpenId = (): string | undefined => usePathname().split('/')[2];

export const useIsShown = (id: string, inAddress: boolean): boolean =>
  useChange(({ to }) => (to ? to === id : inAddress));

export const useAddressLags = (): boolean => useChange(({ to }) => to !== undefined);

/** What a screen with an `[id]` in its address is to show. */
export function useShownId(): string {
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const successor = useChange(({ from, to }) => (from === id ? to : undefined));
  const focused = useIsFocused();
  const shown = (focused && successor) || id;
  const drawn = useAfterFrame(shown);
  useEffect(() => {
    if (drawn && shown !== id) navigation.setParams({ id: shown });
  }, [drawn, shown, id, navigation]);
  useEffect(() => (focused ? () => forgetChangeOf(id) : undefined), [id, focused]);
  return shown;
}
