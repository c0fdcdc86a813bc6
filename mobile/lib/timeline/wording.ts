// The Timeline in words, for the screen, the screen reader and the routing slip alike.
import { countReceipts, type Leg, type StepView, type TimelineEntry } from '@docflow/domain';
import { formatDate, formatDateTime, formatDuration } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';
import type { timeline } from '@/locales/en/timeline';

const t = i18n.getFixedT(null, 'timeline');

export interface Clock {
  /** The organization's. */
  zone: string;
  now: number;
}

export type EntryKind = keyof typeof timeline.heading;

/** More recipients than this are summed up. */
export const MOST_LISTED = 4;

// An action made online reaches the server within moments of the device's own time.
const OFFLINE_FROM_MS = 60_000;

export const crossesOver = ({ legs }: TimelineEntry): boolean => legs.some(({ step }) => step.handOff);

export function kindOf(entry: TimelineEntry): EntryKind {
  const { action, handOff, sendBack, copy } = entry.lead;
  const arrives = handOff === 'received';
  if (action === 'recall') return arrives ? 'withdrawal' : copy ? 'recallCopy' : 'recall';
  if (action !== 'route' && action !== 'return') return action;
  if (arrives) return sendBack || action === 'return' ? 'cameBack' : 'arrival';
  if (entry.legs.some(({ step }) => step.sendBack)) return 'sendBack';
  return action === 'route' && entry.legs.every(({ step }) => step.handOff || step.copy) ? 'handOff' : action;
}

function namesIn({ lead, legs }: TimelineEntry): { by: string; org: string; to: string } {
  const acting = legs.filter(({ step }) => !step.copy);
  const many = acting.every(({ step }) => step.handOff) ? 'now.partners' : 'step.recipients';
  const to = acting.length > 1 ? t(many, { count: acting.length }) : (acting[0]?.step ?? lead).toName;
  return { by: lead.fromName, org: lead.fromOrgName ?? '', to };
}

export const headingOf = (entry: TimelineEntry): string => t(`heading.${kindOf(entry)}`, namesIn(entry));

/** A reassignment is nobody's act, although an administrator's change set it off. */
export const bylineOf = ({ action, fromName }: StepView): string =>
  action === 'reassign' ? t('step.holderLeft') : t('step.by', { name: fromName });

export const dueText = ({ deadline }: StepView): string | null =>
  deadline && t('step.due', { date: formatDate(deadline) });

export const offlineText = ({ actedAt, at }: StepView, { zone }: Clock): string | null =>
  actedAt && Date.parse(at) - Date.parse(actedAt) >= OFFLINE_FROM_MS
    ? t('step.actedAt', { time: formatDateTime(actedAt, zone) })
    : null;

export interface LegFact {
  kind: 'copy' | 'number' | 'opened' | 'openedAfterRecall' | 'stay';
  text: string;
}

export function legFacts({ step, stay }: Leg, { zone, now }: Clock): LegFact[] {
  const facts: LegFact[] = [];
  if (step.copy && step.action !== 'recall') facts.push({ kind: 'copy', text: t('step.copy') });
  if (step.incomingNo) {
    const key = step.handOff === 'sent' ? 'step.theirNumber' : 'step.ourNumber';
    facts.push({ kind: 'number', text: t(key, { number: step.incomingNo }) });
  }
  if (step.readAt) {
    const time = formatDateTime(step.readAt, zone);
    facts.push(
      step.recalled
        ? { kind: 'openedAfterRecall', text: t('step.openedAfterRecall', { time }) }
        : { kind: 'opened', text: t('step.openedAt', { time }) },
    );
  }
  if (stay) {
    const duration = formatDuration((stay.until ? Date.parse(stay.until) : now) - Date.parse(stay.from));
    const key = step.action === 'recall' ? 'step.hadBack' : stay.until ? 'step.had' : 'step.has';
    facts.push({ kind: 'stay', text: t(key, { duration, name: step.fromName }) });
  }
  return facts;
}

/** A recipient's progress and facts, with no word said twice. */
export function legTexts(leg: Leg, clock: Clock): string[] {
  const { progress, step } = leg;
  const named = progress && !(progress === 'opened' && step.readAt) ? [t(`progress.${progress}`)] : [];
  return [...named, ...legFacts(leg, clock).map(({ text }) => text)];
}

/** "41 received, 12 opened, 7 not opened". */
export const receiptsText = (legs: Leg[]): string =>
  countReceipts(legs)
    .map(({ progress, count }) => t(`counted.${progress}`, { count }))
    .join(', ');

export const legSentence = (leg: Leg, clock: Clock): string =>
  `${leg.step.toName}: ${legTexts(leg, clock).join(', ')}`;

export function sentenceOf(entry: TimelineEntry, clock: Clock): string {
  const { lead, legs } = entry;
  const what = t(`sentence.${kindOf(entry)}`, namesIn(entry));
  const recipients =
    legs.length > MOST_LISTED
      ? [receiptsText(legs)]
      : legs.flatMap((leg) => (legs.length > 1 ? legSentence(leg, clock) : legTexts(leg, clock)));
  return [
    t('sentence.at', { what, time: formatDateTime(lead.at, clock.zone) }),
    offlineText(lead, clock),
    dueText(lead),
    ...recipients,
    lead.note && t('sentence.note', { note: lead.note }),
  ]
    .filter(Boolean)
    .join('. ');
}
