import { z } from 'zod';
import {
  actedAtField,
  filter,
  idField,
  optionalDate,
  optionalText,
  priorityField,
  searchQuery,
  titleField,
} from '../basics/fields';
import { limits } from '../basics/limits';
import { directions, docTypes, partyTypes } from './shapes';

const editableFields = z.object({
  title: titleField,
  direction: z.enum(directions, 'Choose a direction'),
  docType: z.enum(docTypes, 'Choose a document type'),
  priority: priorityField,
  senderRef: optionalText('Sender reference', limits.name),
  correspondent: optionalText('Correspondent', limits.name),
  deadline: optionalDate,
});

export const documentInput = editableFields.extend({ replyToId: idField().nullish() });
export type DocumentInput = z.output<typeof documentInput>;

/** The revision that the caller saw. An action that names an older one is refused. */
export const revisionInput = z.object({ revision: z.int().min(0).max(2_000_000_000).nullish() });

export const documentChangeInput = editableFields.partial().extend(revisionInput.shape);
export type DocumentChangeInput = z.output<typeof documentChangeInput>;

const note = optionalText('Note', limits.note);

export const actionInput = revisionInput.extend({ note, actedAt: actedAtField });
export type ActionInput = z.output<typeof actionInput>;

const NO_RECIPIENT = 'Choose at least one recipient';

export const routeInput = revisionInput
  .extend({
    recipients: z
      .array(
        z.object({ toType: z.enum(partyTypes), toId: idField(), copy: z.boolean().optional() }),
        NO_RECIPIENT,
      )
      .min(1, { error: NO_RECIPIENT, abort: true })
      .max(limits.recipients, `A route has at most ${limits.recipients} recipients`)
      .refine((list) => list.some(({ copy }) => !copy), 'At least one recipient must be for action')
      .refine(
        (list) => !list.some(({ toType, copy }) => copy && toType === 'org'),
        'Only colleagues and departments can get a copy for information',
      ),
    note,
    deadline: optionalDate,
    attachmentIds: z.array(idField()).max(1_000).nullish(),
    sendBack: z.boolean().optional(),
  })
  .refine((route) => !route.sendBack || Boolean(route.note), {
    path: ['note'],
    error: 'Give the reason for sending it back',
  });
export type RouteInput = z.output<typeof routeInput>;

export const recallInput = z.object({ stepId: idField() });

export const registerQuery = searchQuery.extend({
  year: filter(z.coerce.number().int().min(1900).max(9998)),
  direction: filter(z.enum(['incoming', 'outgoing'])),
  format: filter(z.enum(['json', 'csv'])),
});
export type RegisterQuery = z.output<typeof registerQuery>;
