// An API call is declared once. HTTP, the sync queue and the OpenAPI document all use that declaration.
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { Account, Member } from '../accounts/account';
import type { Db } from '../db/connect';
import type { Services } from './services';
import type { Lock, Write } from './transaction';

interface Actors {
  public: null;
  account: Account;
  member: Member;
}

/** What every use case knows: who asks, and when. */
export interface Context<Actor = Member> {
  services: Services;
  db: Db;
  actor: Actor;
  now: Date;
  /** In the actor's organization. */
  today: string;
}

export interface Call<Actor = Member, Input = unknown> extends Context<Actor> {
  /** The `:id` in the path. */
  id: string;
  /** The body, or a GET's query, as it came. */
  raw: unknown;
  /** Parses it, or refuses with 422. Call it after the 404, 403 and 409 checks, which win. */
  input(): Input;
}

export type QueryCall<Actor = Member, Input = unknown> = Call<Actor, Input> & {
  request: FastifyRequest;
  reply: FastifyReply;
};

export type CommandCall<Actor = Member, Input = unknown> = Call<Actor, Input> & Write;

export interface Received {
  /** Becomes the call's `raw`. */
  raw: unknown;
  /** Tells it from another upload under the same key. */
  identity: unknown;
  /** Told the id of the record in the answer, or none after a refusal. Not called when the outcome is unknown. */
  settle(recordId?: string): Promise<void>;
}

interface Declaration<Access extends keyof Actors, Input extends z.ZodType, Reply> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it at all: anyone, any signed-in account, or (the default) a member of an organization. */
  access?: Access;
  /** The input names a record, so that an account with no organization gets 404, as for an `:id`. */
  namesRecord?: boolean;
  input?: Input;
  reply?: z.ZodType<Reply>;
  /** 200 unless given. */
  status?: 200 | 201 | 204;
  transport?: Pick<RouteShorthandOptions, 'bodyLimit' | 'compress' | 'decompress'>;
}

/** A list that is already JSON text, sent as it is. */
export class JsonText<Value> {
  declare readonly value: Value;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

interface QueryDeclaration<Access extends keyof Actors, Input extends z.ZodType, Reply> extends Declaration<
  Access,
  Input,
  Reply
> {
  run(
    call: QueryCall<Actors[Access], z.output<Input>>,
  ): Promise<NoInfer<Reply> | JsonText<NoInfer<Reply>> | FastifyReply>;
}

interface CommandDeclaration<
  Access extends 'account' | 'member',
  Input extends z.ZodType,
  Reply,
  Ahead = unknown,
> extends Declaration<Access, Input, Reply> {
  /** `people` for a change to users, departments or links; it waits for other writes, and they for it. */
  lock?: Lock;
  /**
   * The document that it changes, for a call that can share a transaction with others: one that writes only
   * through `saveChange` and the outbox, and never refuses after that.
   */
  document?: (request: { id: string | undefined; raw: unknown }) => string | undefined;
  /** Whether a device may send it, with this body, through its queue. */
  queueable?: (body: unknown) => boolean;
  /** Runs before a direct call's transaction, to count an attempt that a refusal would roll back. */
  throttle?(call: Call<Actors[Access]>): Promise<void>;
  /** For a multipart body: reads it before the transaction. On a repeat, `run` is not called. */
  receive?(call: QueryCall<Actors[Access]>, isRepeat: boolean): Promise<Received>;
  /** What each of these calls will need as its `ahead`, read for all at once in the round trip that takes the locks. */
  readAhead?(db: Db, jobs: Job[]): Promise<Ahead[]>;
  /** A reply's `id` is kept with the idempotency key. */
  run(
    call: CommandCall<Actors[Access], z.output<Input>> & { ahead: NoInfer<Ahead> },
  ): Promise<NoInfer<Reply>>;
  /** The record as the caller may see it now, for the answer to a repeat. */
  show?(context: Context<Actors[Access]>, id: string): Promise<NoInfer<Reply>>;
}

export type Query = QueryDeclaration<keyof Actors, z.ZodType, unknown> & { kind: 'query' };
export type Command = CommandDeclaration<'account' | 'member', z.ZodType, unknown> & { kind: 'command' };
export type Endpoint = Query | Command;

/** One call of a command, made directly or through a device's queue. */
export interface Job {
  endpoint: Command;
  /** As they were when their token was checked. */
  caller: Pick<Account, 'id' | 'sessionId' | 'orgId'>;
  id: string | undefined;
  raw: unknown;
  key: string | undefined;
  /** What makes two calls the same, where that is not `raw`. */
  identity?: unknown;
}

/** A call outside any transaction: every read, and the `/auth` and `/sync` calls, which open their own. */
export const query = <Input extends z.ZodType, Reply = void, Access extends keyof Actors = 'member'>(
  declaration: QueryDeclaration<Access, Input, Reply>,
): Query => ({ ...declaration, kind: 'query' }) as Query;

/** A write: one transaction, with the idempotency key inside it. */
export const command = <
  Input extends z.ZodType,
  Reply = void,
  Access extends 'account' | 'member' = 'member',
  Ahead = undefined,
>(
  declaration: CommandDeclaration<Access, Input, Reply, Ahead>,
): Command => ({ ...declaration, kind: 'command' }) as Command;
