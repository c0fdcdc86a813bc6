import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A stack of their own, so that signing in leaves none of these screens behind the Inbox. */
export default function AccountLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
