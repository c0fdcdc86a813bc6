import type { Progress, StepView } from '../documents/shapes';
import { staysOf, type Stay } from './stays';

/** One recipient's part in an entry. */
export interface Leg {
  step: StepView;
  stay: Stay | null;
  /** Null for a step that delivers nothing. A colleague's goes no further than `opened`. */
  progress: Progress | null;
}

/** One act of one person: a route to many recipients is one entry with a leg for each. */
export interface TimelineEntry {
  /** Has what the legs share: sender, action, time, note and deadline. */
  lead: StepView;
  legs: Leg[];
}

function legProgress(step: StepView): Progress | null {
  if (step.progress) return step.progress;
  if (!['route', 'return', 'reassign'].includes(step.action)) return null;
  return step.recalled ? 'recalled' : step.readAt ? 'opened' : 'delivered';
}

/** Oldest first, as the steps are. Within an entry, copies follow those who are to act. */
export function timelineEntries(steps: StepView[]): TimelineEntry[] {
  const stays = staysOf(steps);
  const groups = new Map<string, TimelineEntry>();
  for (const step of steps) {
    const key = step.groupId ?? step.id;
    const entry = groups.get(key) ?? { lead: step, legs: [] };
    entry.legs.push({ step, stay: stays.get(step.id) ?? null, progress: legProgress(step) });
    groups.set(key, entry);
  }
  return [...groups.values()].map(({ lead, legs }) => ({
    lead,
    legs: [...legs.filter(({ step }) => !step.copy), ...legs.filter(({ step }) => step.copy)],
  }));
}

export interface ReceiptCount {
  progress: Progress;
  count: number;
}

const furthestFirst = [
  'completed',
  'approved',
  'received',
  'opened',
  'delivered',
  'sent_back',
  'recalled',
] as const satisfies Progress[];

/** How many stand at each point, the furthest first. Points that nobody stands at are left out. */
export const countReceipts = (recipients: { progress?: Progress | null | undefined }[]): ReceiptCount[] =>
  furthestFirst
    .map((progress) => ({ progress, count: recipients.filter((one) => one.progress === progress).length }))
    .filter(({ count }) => count > 0);
