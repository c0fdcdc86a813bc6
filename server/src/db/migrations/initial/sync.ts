export const sync = `
create table idempotency_keys (
  user_id id not null,
  key text collate "C" not null,
  fingerprint text not null,
  record_id text,
  at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys using brin (at);

-- What changed, for whom, and in which transaction.
create table feed (
  audience id not null,
  xid xid8 not null default pg_current_xact_id(),
  subject text collate "C" not null,
  comment_id id,
  since bigint not null default 0,
  at timestamptz not null default now()
);
create index on feed (audience, xid);
create index on feed using brin (at);

-- An era is one unbroken run of PostgreSQL. A cursor from an earlier one holds only if no later era
-- began below the cursor's transactions: otherwise the database has gone back in time.
create table eras (
  seq bigint generated always as identity primary key,
  id text not null unique default substr(md5(gen_random_uuid()::text), 1, 12),
  origin text not null,
  first_xid xid8 not null default pg_current_xact_id()
);
-- Unlogged, so crash recovery empties it even when the postmaster itself lives on.
create unlogged table running_era (mark text primary key);

create function begin_era() returns void language plpgsql as $$
declare
  here text := concat_ws(' ', (select system_identifier from pg_control_system()),
    (select oid from pg_database where datname = current_database()), pg_relation_filenode('eras'));
  run text := concat_ws(' ', here, extract(epoch from pg_postmaster_start_time()));
begin
  if exists (select from running_era where mark = run) then return; end if;
  insert into running_era values (run) on conflict do nothing;
  if not found then return; end if;
  delete from running_era where mark <> run;
  -- Rows loaded from a dump carry another cluster's transaction ids, which mean nothing here.
  if not exists (select from eras where origin = here) then
    delete from eras;
    delete from feed;
  end if;
  insert into eras (origin) values (here);
end $$;
`;
