import { z } from 'zod';
import { limits } from '../basics/limits';
import { errorSchema } from '../basics/refusal';
import { documentSchema, stepSchema } from '../documents/shapes';
import { userProfileSchema } from '../people/accounts';
import { commentSchema, type Comment } from '../people/comments';
import { notificationPageSchema } from '../people/notifications';
import { organizationSchema } from '../people/organizations';
import { taskSchema } from '../tasks/shapes';
import { documentTableSchema, fromDocumentTable } from './columns';

/** How much a fresh sync brings to a device. */
export const workingSet = {
  waiting: 3_000,
  sent: 300,
  opened: 200,
  finishedTasks: 100,
  comments: 200,
} as const;

const KEY_MESSAGE = `An idempotency key has 1 to ${limits.idempotencyKey} printable ASCII characters`;
export const idempotencyKeyField = z
  .string(KEY_MESSAGE)
  .regex(new RegExp(`^[ -~]{1,${limits.idempotencyKey}}$`), KEY_MESSAGE);

const syncActionSchema = z.object({
  key: idempotencyKeyField,
  method: z.string().max(10),
  path: z.string().max(300),
  body: z.unknown().optional(),
});
export type SyncAction = z.infer<typeof syncActionSchema>;

const cursorField = z.string().nullish();

export const syncInput = z.object({
  cursor: cursorField,
  tight: z
    .boolean()
    .nullish()
    .describe('Asks for the smallest answer: a packed `documentTable`, for fewer documents too, and echoes'),
  actions: z
    .array(syncActionSchema)
    .max(limits.syncActions, `A sync request has at most ${limits.syncActions} actions`)
    .nullish(),
});

export const syncWaitInput = z.object({ cursor: cursorField });

const thread = {
  comments: z.array(commentSchema).describe('The latest ones, oldest first'),
  olderComments: z.literal(true).optional(),
};

export const documentBundleSchema = z
  .object({
    document: documentSchema,
    steps: z.array(stepSchema).describe('Empty for a reader through a task, as are the comments'),
    ...thread,
  })
  .meta({ id: 'DocumentBundle' });
export type DocumentBundle = z.infer<typeof documentBundleSchema>;

export const taskBundleSchema = z.object({ task: taskSchema, ...thread }).meta({ id: 'TaskBundle' });
export type TaskBundle = z.infer<typeof taskBundleSchema>;

const syncResultSchema = z.object({ key: z.string(), status: z.int(), error: errorSchema.optional() });
export type SyncResult = z.infer<typeof syncResultSchema>;

/** What a pull brings. A part that has not changed is left out. */
const changesSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z
    .literal(true)
    .optional()
    .describe('A fresh sync begins: once `more` is false, drop whatever it has not sent'),
  total: z.int().optional().describe('With `reset`: how many waiting documents it will send'),
  partial: z.literal(true).optional().describe('With `reset`: more are waiting than it will send'),
  me: userProfileSchema.optional(),
  organization: organizationSchema.optional(),
  documents: z.array(documentBundleSchema).optional().describe('Each replaces the stored one'),
  documentTable: documentTableSchema
    .optional()
    .describe(
      'In place of `documents` when there are more than 50, or with `tight` more than 10, as one list per field',
    ),
  tasks: z.array(taskBundleSchema).optional(),
  notifications: notificationPageSchema.optional().describe('The first page of GET /notifications'),
  dropDocuments: z.array(z.string()).optional(),
  dropTasks: z.array(z.string()).optional(),
});
export type Changes = z.infer<typeof changesSchema> & { comments?: Comment[] };

/** The documents that a pull brings, in either form. */
export const pulledDocuments = ({ documents = [], documentTable }: Changes): DocumentBundle[] =>
  documentTable ? fromDocumentTable(documentTable) : documents;

const echoSchema = commentSchema.partial().extend({
  echoOf: z.int().describe("The place in `actions` of the one whose body has this comment's other fields"),
});
export type Echo = z.infer<typeof echoSchema>;

export const syncResponseSchema = changesSchema.extend({
  results: z.array(syncResultSchema),
  comments: z
    .array(z.union([commentSchema, echoSchema]))
    .optional()
    .describe('New comments, oldest first: add each by id to its document, if that is stored'),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
