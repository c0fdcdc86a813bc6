import type { DocumentView } from '@docflow/domain';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';

/** The fields that have a value, as one organization reads them. */
export function factsOf(
  document: DocumentView,
  orgId: string | null,
  zone?: string,
): { label: string; value: string }[] {
  const foreign = orgId !== document.orgId;
  const facts = [
    ['incomingNo', document.incomingNo],
    ['issuedBy', foreign && document.orgName],
    ['direction', phrase(`documents:direction.${foreign ? 'incoming' : document.direction}`)],
    ['docType', phrase(`documents:docType.${document.docType}`)],
    ['priority', phrase(`priority.${document.priority}`)],
    ['deadline', document.deadline && formatDate(document.deadline)],
    ['correspondent', document.correspondent],
    ['senderRef', document.senderRef],
    ['createdAt', formatDateTime(document.createdAt, zone)],
  ] as const;
  return facts.flatMap(([name, value]) =>
    value ? [{ label: phrase(`documents:field.${name}`), value }] : [],
  );
}
