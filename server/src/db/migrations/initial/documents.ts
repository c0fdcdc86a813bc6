// The JSON columns hold the domain's record types as they are. Every other column is a key or a projection.
export const documents = `
create table counters (
  org_id id not null references organizations,
  series text not null,
  year integer not null,
  last integer not null,
  primary key (org_id, series, year)
);

create table documents (
  id id primary key,
  ref_no text not null unique,
  reply_to_id id references documents,
  facts json not null
);
create index on documents (reply_to_id) where reply_to_id is not null;

-- The projected columns are null while every hand-off to the organization stands recalled.
create table custodies (
  document_id id not null references documents on delete cascade,
  org_id id not null,
  data json not null,
  summary text,
  state text,
  priority text,
  rank text collate "C",
  search_text text collate "C",
  register_at timestamptz,
  register_number text collate "C",
  register_direction text,
  register_party text,
  primary key (document_id, org_id)
);
create index on custodies (org_id, rank);
create index on custodies (org_id, state, rank);
create index on custodies (org_id, register_at, register_number) where register_at is not null;

-- Apart from custodies, so that routing, which changes no searched text, never touches the trigram index.
create table searchable (
  document_id id not null references documents on delete cascade,
  org_id id not null,
  text text collate "C" not null,
  grams integer[] not null,
  primary key (document_id, org_id)
);
create index on searchable (org_id);
create index on searchable using gin (grams) with (gin_pending_list_limit = 256);

create table steps (
  document_id id not null references documents on delete cascade,
  position integer not null,
  from_org_id id not null,
  to_org_id id not null,
  data json not null,
  primary key (document_id, position)
);

create table access (
  document_id id not null references documents on delete cascade,
  audience id not null,
  org_id id not null,
  since bigint not null,
  task_only boolean not null,
  waiting boolean not null,
  pending boolean not null,
  revision integer not null,
  due text collate "C",
  primary key (document_id, audience)
);
create index on access (audience, document_id) include (since);
create index on access (audience) where waiting or revision > 0;
create index on access (org_id, audience, document_id) where pending;

-- Each user's Documents tab, in order.
create table inbox (
  document_id id not null,
  user_id id not null,
  rank text collate "C" not null,
  primary key (document_id, user_id)
);
create index on inbox (user_id, rank) include (document_id);

create table reads (
  document_id id not null references documents on delete cascade,
  user_id id not null,
  revision integer not null,
  at timestamptz not null,
  primary key (document_id, user_id)
);
create index on reads (user_id, at);

create table sent (
  document_id id not null,
  user_id id not null,
  rank text collate "C" not null,
  at text not null,
  recipient_ids text[] not null,
  primary key (document_id, user_id)
);
create index on sent (user_id, rank);

create table tasks (
  id id primary key,
  org_id id not null references organizations,
  title text not null,
  search_text text collate "C" not null,
  description text not null,
  assigner_id id not null references users,
  assignee_id id not null references users,
  former_assignee_ids text[] not null default '{}',
  department_id id references departments,
  document_id id references documents,
  priority text not null,
  due_date date not null,
  state text not null,
  created_at timestamptz not null,
  completed_at timestamptz,
  -- Each "assignee date" pair that has had its reminder.
  reminded text[] not null default '{}'
);
create index on tasks (assignee_id, due_date);
create index on tasks (assigner_id, due_date);
create index on tasks (org_id, due_date) where state in ('open', 'in_progress');
create index on tasks (document_id) where document_id is not null;

create table attachments (
  id id primary key,
  seq bigint generated always as identity,
  document_id id references documents on delete cascade,
  task_id id references tasks,
  data json not null,
  sha256 text generated always as (data ->> 'sha256') stored,
  size_bytes integer generated always as ((data ->> 'sizeBytes')::integer) stored,
  check ((document_id is null) <> (task_id is null))
);
create index on attachments (document_id);
create index on attachments (task_id) where task_id is not null;

create table comments (
  id id primary key,
  seq bigint generated always as identity,
  parent_id id not null,
  org_id id not null,
  data json not null
);
create index on comments (parent_id, org_id, seq);

create table notifications (
  id id primary key default translate(encode(substr(uuid_send(gen_random_uuid()), 1, 15), 'base64'), '+/', '-_'),
  seq bigint generated always as identity,
  user_id id not null,
  kind text not null,
  ref_id id not null,
  step_ids text[],
  title text not null,
  from_name text,
  stranded integer,
  read boolean not null default false,
  at timestamptz not null
);
create index on notifications (user_id, seq);
create index on notifications (user_id) where not read;
create index on notifications (ref_id);
`;
