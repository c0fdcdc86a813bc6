import type { DocumentState } from '@docflow/domain';
import type { ReactElement } from 'react';
import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { phrase } from '@/lib/i18n/phrases';

export const stateLooks: Record<DocumentState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit-note' },
  in_circulation: { tone: 'info', icon: 'sync-alt' },
  approved: { tone: 'success', icon: 'verified' },
  returned: { tone: 'warning', icon: 'undo' },
  completed: { tone: 'success', icon: 'done-all' },
  archived: { tone: 'neutral', icon: 'inventory-2' },
};

export function StateBadge({ state }: { state: DocumentState }): ReactElement {
  return <Badge label={phrase(`documents:state.${state}`)} tone={stateLooks[state].tone} />;
}
