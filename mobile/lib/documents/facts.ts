import type { DocumentView } from '@docflow/domain';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';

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
    ['direction', i18n.t(`documents:direction.${foreign ? 'incoming' : document.direction}`)],
    ['docType', i18n.t(`documents:docType.${document.docType}`)],
    ['priority', i18n.t(`priority.${document.priority}`)],
    ['deadline', document.deadline && formatDate(document.deadline)],
    ['correspondent', document.correspondent],
    ['senderRef', document.senderRef],
    ['createdAt', formatDateTime(document.createdAt, zone)],
  ] as const;
  return facts.flatMap(([name, value]) =>
    value ? [{ label: i18n.t(`documents:field.${name}`), value }] : [],
  );
}
