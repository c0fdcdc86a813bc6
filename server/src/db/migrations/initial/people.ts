export const people = `
create domain id as text collate "C";

create table settings (name text primary key, value text not null);

create table organizations (
  id id primary key,
  name text not null,
  code text not null unique,
  search_text text collate "C" not null,
  type text not null,
  time_zone text not null,
  created_at timestamptz not null
);

create table departments (
  id id primary key,
  org_id id not null references organizations,
  name text not null,
  name_key text collate "C" not null,
  search_text text collate "C" not null,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create unique index department_names on departments (org_id, name_key) where deleted_at is null;

create table users (
  id id primary key,
  org_id id references organizations,
  department_id id references departments,
  display_name text not null,
  search_text text collate "C" not null,
  email text not null unique,
  password_hash text not null,
  role text,
  active boolean not null default true,
  push_enabled boolean not null default true,
  acts_as_clerk boolean not null default false,
  acts_as_manager boolean not null default false,
  former jsonb not null default '{}',
  created_at timestamptz not null
);
create index on users (org_id);
create index on users (department_id);

-- The active people behind each audience: a user, a department or a registry.
create table members (
  audience id not null,
  user_id id not null references users on delete cascade,
  primary key (audience, user_id)
);
create index on members (user_id);

-- Orders deliveries against people leaving a department or the registry.
create sequence ticks;

create table sessions (
  id id primary key,
  user_id id not null references users on delete cascade,
  generation integer not null default 0,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table invitations (
  id id primary key,
  org_id id not null references organizations,
  email text collate "C" not null,
  role text not null,
  department_id id references departments,
  code_hash text not null unique,
  expires_at timestamptz not null,
  unique (org_id, email)
);
create index on invitations (department_id);

create table reset_codes (
  user_id id primary key references users on delete cascade,
  code_hash text not null unique,
  expires_at timestamptz not null
);

create table sign_up_codes (code_hash text primary key, expires_at timestamptz not null);

-- How often something limited has happened in its current window.
create table tallies (key text collate "C" primary key, count integer not null, expires_at timestamptz not null);

create table partner_links (
  id id primary key,
  from_org_id id not null references organizations,
  to_org_id id not null references organizations,
  state text not null,
  requested_by_name text not null,
  created_at timestamptz not null
);
create unique index on partner_links (least(from_org_id, to_org_id), greatest(from_org_id, to_org_id));
create index on partner_links (from_org_id);
create index on partner_links (to_org_id);

create table audit_log (
  id id primary key,
  seq bigint generated always as identity,
  org_id id not null references organizations,
  action text not null,
  actor_name text not null,
  subject text not null,
  detail text,
  at timestamptz not null
);
create index on audit_log (org_id, seq);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only';
end $$;
create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_change();
`;
