import type { AuditAction } from '@docflow/domain';
import type { MemberWrite } from '../documents/save';

/** Records the actor's act in their organization's audit log. */
export const audit = (
  { outbox, actor }: MemberWrite,
  action: AuditAction,
  subject: string,
  detail?: string,
): void => outbox.audit({ orgId: actor.orgId, actorName: actor.displayName, action, subject, detail });

export const fromTo = (before: string | number | null, after: string | number | null): string =>
  `${before ?? '—'} → ${after ?? '—'}`;
