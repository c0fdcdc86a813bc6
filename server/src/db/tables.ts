// The tables that are queried through Kysely's builder. Instants are ISO strings, dates `YYYY-MM-DD`.
import type {
  AuditAction,
  Comment,
  LinkState,
  NotificationKind,
  OrganizationType,
  Priority,
  Role,
  Series,
  StoredFile,
  TaskState,
} from '@docflow/domain';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

type Json<Value> = ColumnType<Value, string, string>;

export interface Tables {
  settings: { name: string; value: string };
  organizations: {
    id: string;
    name: string;
    code: string;
    search_text: string;
    type: OrganizationType;
    time_zone: string;
    created_at: string;
  };
  departments: {
    id: string;
    org_id: string;
    name: string;
    name_key: string;
    search_text: string;
    created_at: string;
    deleted_at: string | null;
  };
  users: {
    id: string;
    org_id: string | null;
    department_id: string | null;
    display_name: string;
    search_text: string;
    email: string;
    password_hash: string;
    role: Role | null;
    active: Generated<boolean>;
    push_enabled: Generated<boolean>;
    acts_as_clerk: Generated<boolean>;
    acts_as_manager: Generated<boolean>;
    former: ColumnType<Record<string, number>, never, string>;
    created_at: string;
  };
  members: { audience: string; user_id: string };
  sessions: { id: string; user_id: string; generation: Generated<number>; created_at: string };
  invitations: {
    id: string;
    org_id: string;
    email: string;
    role: Role;
    department_id: string | null;
    code_hash: string;
    expires_at: string;
  };
  reset_codes: { user_id: string; code_hash: string; expires_at: string };
  sign_up_codes: { code_hash: string; expires_at: string };
  tallies: { key: string; count: number; expires_at: string };
  partner_links: {
    id: string;
    from_org_id: string;
    to_org_id: string;
    state: LinkState;
    requested_by_name: string;
    created_at: string;
  };
  audit_log: {
    id: string;
    seq: GeneratedAlways<number>;
    org_id: string;
    action: AuditAction;
    actor_name: string;
    subject: string;
    detail: string | null;
    at: string;
  };
  counters: { org_id: string; series: Series; year: number; last: number };
  tasks: {
    id: string;
    org_id: string;
    title: string;
    search_text: string;
    description: string;
    assigner_id: string;
    assignee_id: string;
    former_assignee_ids: Generated<string[]>;
    department_id: string | null;
    document_id: string | null;
    priority: Priority;
    due_date: string;
    state: TaskState;
    created_at: string;
    completed_at: string | null;
    reminded: Generated<string[]>;
  };
  attachments: {
    id: string;
    seq: GeneratedAlways<number>;
    document_id: string | null;
    task_id: string | null;
    data: Json<StoredFile>;
    sha256: GeneratedAlways<string>;
    size_bytes: GeneratedAlways<number>;
  };
  comments: {
    id: string;
    seq: GeneratedAlways<number>;
    parent_id: string;
    org_id: string;
    data: Json<Comment>;
  };
  notifications: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    user_id: string;
    kind: NotificationKind;
    ref_id: string;
    step_ids: string[] | null;
    title: string;
    from_name: string | null;
    stranded: number | null;
    read: Generated<boolean>;
    at: string;
  };
}
