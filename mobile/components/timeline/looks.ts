import type { Progress } from '@docflow/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { EntryKind, LegFact } from '@/lib/timeline/wording';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const entryLooks: Record<EntryKind, Look> = {
  route: { icon: 'arrow-forward', tone: 'accent' },
  return: { icon: 'undo', tone: 'warning' },
  handOff: { icon: 'north-east', tone: 'info' },
  sendBack: { icon: 'undo', tone: 'warning' },
  arrival: { icon: 'south-west', tone: 'info' },
  cameBack: { icon: 'undo', tone: 'warning' },
  approve: { icon: 'verified', tone: 'success' },
  complete: { icon: 'done-all', tone: 'success' },
  archive: { icon: 'inventory-2', tone: 'neutral' },
  receive: { icon: 'move-to-inbox', tone: 'neutral' },
  recall: { icon: 'settings-backup-restore', tone: 'danger' },
  recallCopy: { icon: 'settings-backup-restore', tone: 'danger' },
  withdrawal: { icon: 'settings-backup-restore', tone: 'danger' },
  reassign: { icon: 'person-off', tone: 'warning' },
};

export const progressLooks: Record<Progress, Look> = {
  delivered: { icon: 'mail-outline', tone: 'neutral' },
  opened: { icon: 'drafts', tone: 'info' },
  received: { icon: 'check', tone: 'success' },
  approved: { icon: 'verified', tone: 'success' },
  completed: { icon: 'done-all', tone: 'success' },
  sent_back: { icon: 'undo', tone: 'warning' },
  recalled: { icon: 'block', tone: 'danger' },
};

export const factIcons: Record<LegFact['kind'], IconName> = {
  copy: 'content-copy',
  number: 'tag',
  opened: 'visibility',
  openedAfterRecall: 'warning-amber',
  stay: 'timelapse',
};
