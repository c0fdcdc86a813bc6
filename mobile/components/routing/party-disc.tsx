import type { ReactElement } from 'react';
import { Avatar, IconDisc } from '@/components/ui';
import type { Chosen } from '@/lib/documents/recipients';

export function PartyDisc({ party: { toType, name } }: { party: Chosen }): ReactElement {
  if (toType === 'user') return <Avatar name={name} />;
  return toType === 'org' ? (
    <IconDisc icon="account-balance" tone="info" />
  ) : (
    <IconDisc icon="groups" tone="neutral" />
  );
}
