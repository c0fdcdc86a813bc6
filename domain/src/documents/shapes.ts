// What the API answers about documents. `view.ts` is the only maker of these.
import { z } from 'zod';
import { instant, plainDate, priorities } from '../basics/fields';
import { attachmentSchema } from '../files/attachments';

export const docTypes = ['letter', 'memo', 'decree', 'report', 'other'] as const;
export type DocType = (typeof docTypes)[number];

export const directions = ['incoming', 'outgoing', 'internal'] as const;
export type Direction = (typeof directions)[number];

export const documentStates = [
  'draft',
  'in_circulation',
  'approved',
  'returned',
  'completed',
  'archived',
] as const;
export type DocumentState = (typeof documentStates)[number];

/** `org` is an organization's registry: one's own, or a partner's. */
export const partyTypes = ['user', 'department', 'org'] as const;
export type PartyType = (typeof partyTypes)[number];

/** `reassign` is the passing of a hold whose holder has left. */
export const stepActions = [
  'route',
  'approve',
  'return',
  'complete',
  'archive',
  'receive',
  'recall',
  'reassign',
] as const;
export type StepAction = (typeof stepActions)[number];

export const forwardProgress = ['delivered', 'opened', 'received', 'approved', 'completed'] as const;
export const progresses = [...forwardProgress, 'sent_back', 'recalled'] as const;
export type Progress = (typeof progresses)[number];

const partySchema = z.object({ type: z.enum(partyTypes), id: z.string(), name: z.string() });
export type Party = z.infer<typeof partySchema>;

const holderSchema = partySchema.extend({
  since: instant,
  deadline: plainDate.nullable(),
  progress: z.enum(progresses).optional().describe('For a partner: its receipt'),
});
export type Holder = z.infer<typeof holderSchema>;

/** The part of a document's row that is the same for everyone in one organization. */
const summarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  refNo: z.string(),
  incomingNo: z.string().nullable(),
  title: z.string(),
  docType: z.enum(docTypes),
  direction: z.enum(directions).describe('As its owner registered it'),
  senderRef: z.string().nullable(),
  correspondent: z.string().nullable(),
  priority: z.enum(priorities),
  deadline: plainDate.nullable(),
  state: z.enum(documentStates),
  revision: z.int(),
  currentHolderIds: z.array(z.string()),
  holderNames: z.array(z.string()).describe('Of the first three holders'),
  participantOrgIds: z.array(z.string()),
  participantUserIds: z.array(z.string()),
  needsReassignment: z.boolean(),
  attachmentCount: z.int(),
  createdBy: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
  movedAt: instant.describe("When this organization's holders last changed"),
});
export type DocumentSummary = z.infer<typeof summarySchema>;

export const documentRowSchema = summarySchema
  .extend({
    waiting: z.boolean().describe("In the viewer's Documents tab"),
    unread: z.boolean(),
    dueOn: plainDate.nullable().describe("The viewer's own deadline, else the earliest among the holders"),
    overdue: z.boolean(),
    sentAt: instant.nullable().describe('When the viewer last routed or returned it'),
  })
  .meta({ id: 'DocumentRow' });
export type DocumentRow = z.infer<typeof documentRowSchema>;

export const documentSchema = documentRowSchema
  .extend({
    access: z
      .enum(['holder', 'former', 'copy', 'task'])
      .describe('Holds it; held it; has a copy for information; is assigned a linked task'),
    holders: z.array(holderSchema),
    attachments: z.array(attachmentSchema),
    replyToId: z.string().nullable(),
    awaitsReceipt: z.boolean().describe("The viewer's next action records a receive step"),
    handedOff: z.boolean().describe('It has crossed between organizations, so its fields are fixed'),
    returnTo: partySchema.nullable().describe('Whoever routed it to the viewer'),
    receivedFrom: z.array(partySchema).describe('Partners that sent it here and have not had it back'),
  })
  .meta({ id: 'Document' });
export type DocumentView = z.infer<typeof documentSchema>;

export const stepSchema = z
  .object({
    id: z.string(),
    documentId: z.string(),
    action: z.enum(stepActions),
    fromUserId: z.string().nullable().describe("Null for another organization's people"),
    fromOrgId: z.string(),
    fromName: z.string(),
    toType: z.enum(partyTypes),
    toId: z.string(),
    toName: z.string(),
    note: z.string().nullable(),
    deadline: plainDate.nullable(),
    at: instant,
    readAt: instant.nullable(),
    actedAt: instant.optional().describe("The device's time for an action made offline"),
    groupId: z.string().optional().describe('Shared by the steps of one route to several recipients'),
    copy: z.literal(true).optional(),
    sendBack: z.literal(true).optional(),
    recalled: z.literal(true).optional(),
    recallable: z.literal(true).optional().describe('The viewer can recall it now'),
    recallsId: z.string().optional().describe('On a recall step: the step that it withdrew'),
    handOff: z.enum(['sent', 'received']).optional().describe('Set on a step between organizations'),
    fromOrgName: z.string().optional(),
    progress: z.enum(progresses).optional(),
    incomingNo: z.string().optional(),
  })
  .meta({ id: 'RoutingStep' });
export type StepView = z.infer<typeof stepSchema>;

const locationSchema = documentSchema.pick({ state: true, holders: true, dueOn: true, overdue: true });

export const timelineSchema = z
  .object({ items: z.array(stepSchema), location: locationSchema })
  .meta({ id: 'Timeline' });
export type Timeline = z.infer<typeof timelineSchema>;

export const recipientSchema = z
  .object({
    toType: z.enum(partyTypes),
    toId: z.string(),
    name: z.string(),
    detail: z.string().nullable().describe("A user's department, or a partner's code"),
    recent: z.boolean().describe('The viewer routed something to them lately'),
  })
  .meta({ id: 'Recipient' });
export type Recipient = z.infer<typeof recipientSchema>;

export const registerLineSchema = summarySchema
  .pick({ id: true, refNo: true, incomingNo: true, senderRef: true, title: true, state: true })
  .extend({
    documentId: z.string(),
    date: plainDate,
    direction: z.enum(['incoming', 'outgoing']),
    party: z.string().describe('Whom it came from, or went to'),
    location: z.string().describe('The names of its holders'),
    readable: z.boolean().describe('Whether the viewer may open the document itself'),
  })
  .meta({ id: 'RegisterLine' });
export type RegisterLine = z.infer<typeof registerLineSchema>;
