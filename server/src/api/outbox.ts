import type { AuditAction, NotificationKind } from '@docflow/domain';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import { forRows, together, type Statement, type Writer } from '../db/statements';
import { LockedDocuments } from '../documents/locked';
import { refreshInboxesOfDocuments } from '../inbox/refresh';
import { subjects, type FeedEntry } from '../sync/feed';

export interface Announcement {
  /** A user, a department or a registry. */
  audience: string;
  kind: NotificationKind;
  refId: string;
  title: string;
  fromName?: string;
  stepId?: string;
  stranded?: number;
  /** The actor, who needs no telling. */
  except?: string;
}

interface AuditNote {
  orgId: string;
  action: AuditAction;
  actorName: string;
  subject: string;
  detail?: string | null;
}

/** What follows from a write, gathered and stored at the end of its transaction. */
export class Outbox {
  /** Work for after the commit, such as mail. It must handle its own failures. */
  readonly afterCommit: (() => Promise<void>)[] = [];
  readonly documents = new LockedDocuments();
  private readonly feed = new Map<string, FeedEntry>();
  private readonly announcements: Announcement[] = [];
  private readonly audits: AuditNote[] = [];
  private readonly inboxes = new Map<string, { documentId: string; orgId: string }>();
  private readonly deferred = new Map<Writer, object[]>();
  /** Rises with everything that is added. */
  additions = 0;

  /** Tells the audience's devices that the subject has changed. */
  publish(entry: FeedEntry): void {
    this.feed.set(`${entry.audience} ${entry.subject} ${entry.commentId}`, entry);
    this.additions++;
  }

  /** Notifies each active member of the audience, once however many of their audiences are told. */
  notify(announcement: Announcement): void {
    this.announcements.push(announcement);
    this.publish({ audience: announcement.audience, subject: subjects.notifications });
  }

  audit(note: AuditNote): void {
    this.audits.push(note);
    this.additions++;
  }

  refreshInboxes(documentId: string, orgId: string): void {
    this.inboxes.set(`${documentId} ${orgId}`, { documentId, orgId });
  }

  /** A row that nothing later in the transaction needs to see. */
  defer(writer: Writer, row: object): void {
    const rows = this.deferred.get(writer) ?? [];
    rows.push(row);
    this.deferred.set(writer, rows);
    this.additions++;
  }

  audiences(): string[] {
    return [...this.feed.values()].map((entry) => entry.audience);
  }

  statementsAt(now: Date): Statement[] {
    const at = now.toISOString();
    const following = together([
      ...refreshInboxesOfDocuments([...this.inboxes.values()]),
      ...[...this.deferred].flatMap(([writer, rows]) => writer(rows)),
      ...forRows(
        [...this.feed.values()],
        'audience text, subject text, "commentId" text, since bigint',
        (rows) => sql`insert into feed (audience, subject, comment_id, since)
          select audience, subject, "commentId", coalesce(since, 0) from ${rows}`,
      ),
      ...forRows(
        this.announcements,
        'audience id, kind text, "refId" text, title text, "fromName" text, "stepId" text, stranded int, "except" text',
        (
          rows,
        ) => sql`insert into notifications (user_id, kind, ref_id, step_ids, title, from_name, stranded, at)
          select m.user_id, kind, "refId", array_agg("stepId"), title, "fromName", stranded, ${at}
          from ${rows} cross join lateral (select user_id from members where audience = t.audience offset 0) m
          where m.user_id is distinct from "except" group by m.user_id, kind, "refId", title, "fromName", stranded`,
      ),
      ...forRows(
        this.audits.map((note) => ({ ...note, id: newId() })),
        'id text, "orgId" text, action text, "actorName" text, subject text, detail text',
        (rows) => sql`insert into audit_log (id, org_id, action, actor_name, subject, detail, at)
          select *, ${at} from ${rows}`,
      ),
    ]);
    return [...this.documents.flush(), ...following];
  }
}
