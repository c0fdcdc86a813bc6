// Triggers that note what the database really applied, independently of the server's own bookkeeping.
import { runSql } from '../../../../server/test/support/cluster';

/** In a comment's text: the server fails on it, or is slow to commit it, for as long as the faults last. */
export const POISON = '[poison]';
export const SLOW = '[slow]';

export const installWitness = (databaseUrl: string) =>
  runSql(
    databaseUrl,
    `create table witnessed (seq bigint generated always as identity, token text not null, source text not null,
       xid xid8 not null default pg_current_xact_id());
     create function witness() returns trigger language plpgsql as $$
     declare fields jsonb := to_jsonb(new);
       token text := case tg_table_name when 'comments' then fields #>> '{data,text}'
         when 'steps' then fields #>> '{data,note}' else concat(fields ->> 'id', ' ', fields ->> 'state') end;
     begin
       if token is not null then insert into witnessed (token, source) values (token, tg_table_name); end if;
       return null;
     end $$;
     create trigger witness after insert on comments for each row execute function witness();
     create trigger witness after insert on steps for each row execute function witness();
     create trigger witness after update on tasks for each row when (old.state <> new.state) execute function witness();

     create function misbehave() returns trigger language plpgsql as $$
     begin
       if (select last_value from calm) > 1 then return null; end if;
       if strpos(new.data ->> 'text', '${POISON}') > 0 then raise 'a fault in the server'; end if;
       if strpos(new.data ->> 'text', '${SLOW}') > 0 then perform pg_sleep(0.05); end if;
       return null;
     end $$;
     create sequence calm;
     create constraint trigger misbehave after insert on comments initially deferred
       for each row execute function misbehave()`,
  );

export const calmDatabase = (databaseUrl: string) => runSql(databaseUrl, `select setval('calm', 2)`);

export interface Place {
  seq: number;
  xid: string;
  source: string;
}

/** What one transaction writes to different tables appears at once, so neither comes first. */
export const isAfter = (place: Place, other: Place) =>
  place.seq > other.seq && (place.xid !== other.xid || place.source === other.source);

/** For each token, the places in the database's history at which it was applied. */
export async function readWitness(databaseUrl: string) {
  const applied = new Map<string, Place[]>();
  for (const { token, ...place } of await runSql(
    databaseUrl,
    'select seq::int, xid::text, source, token from witnessed order by seq',
  ))
    applied.set(token, [...(applied.get(token) ?? []), place as Place]);
  return applied;
}
