import { dateIn, idField, notFound, parseInput, Refusal } from '@docflow/domain';
import { isMember, type Account } from '../accounts/account';
import type { Db } from '../db/connect';
import type { Call, Context, Endpoint } from './endpoint';
import type { Services } from './services';

const anId = idField();
export const isId = (text: string): boolean => anId.safeParse(text).success;

export const contextOf = <Actor extends Account | null>(
  services: Services,
  db: Db,
  actor: Actor,
  now = services.clock(),
): Context<Actor> => ({ services, db, actor, now, today: dateIn(actor?.org?.timeZone ?? 'UTC', now) });

/** Makes the call that an endpoint runs with, after the checks that every endpoint shares. */
export function callOf<Actor extends Account | null>(
  endpoint: Endpoint,
  context: Context<Actor>,
  request: { id: string | undefined; raw: unknown },
): Call<Actor> {
  const { id, raw } = request;
  if (id !== undefined && !isId(id)) throw notFound();
  if (context.actor && endpoint.access !== 'account' && !isMember(context.actor)) {
    if (id !== undefined || endpoint.namesRecord) throw notFound();
    throw new Refusal(403, 'no_organization', 'Create or join an organization first');
  }
  return {
    id: id ?? '',
    raw,
    input: () => endpoint.input && parseInput(endpoint.input, raw ?? {}),
    ...context,
  };
}
