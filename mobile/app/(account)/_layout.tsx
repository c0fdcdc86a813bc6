import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestsOnly } from '@/components/account/guests-only';

export default function AccountLayout(): ReactElement {
  return (
    <GuestsOnly>
      <Stack screenOptions={{ headerShown: false }} />
    </GuestsOnly>
  );
}
