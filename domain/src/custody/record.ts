// A document as it is stored. Nothing here goes to a client except through `view.ts`.
import type { Priority } from '../basics/fields';
import type {
  Direction,
  DocType,
  DocumentState,
  forwardProgress,
  Party,
  PartyType,
  StepAction,
} from '../documents/shapes';

export interface DocumentFacts {
  id: string;
  orgId: string;
  orgName: string;
  refNo: string;
  title: string;
  docType: DocType;
  direction: Direction;
  senderRef: string | null;
  correspondent: string | null;
  priority: Priority;
  deadline: string | null;
  replyToId: string | null;
  createdBy: string;
  createdByClerk: boolean;
  createdAt: string;
}

/** One delivery in force. A party has several when it was sent the document again while holding it. */
export interface Hold extends Party {
  /** Null for the creator's hold on a draft. */
  stepId: string | null;
  since: string;
  deadline: string | null;
  /** The custody's revision that brought it; 0 when it is no news to its holder. */
  revision: number;
  awaitsReceipt?: boolean;
  stranded?: boolean;
}

/** One organization's part in a document. */
export interface Custody {
  orgId: string;
  state: DocumentState;
  revision: number;
  holds: Hold[];
  incomingNo: string | null;
  /** Whether this organization may know which document this one answers. */
  knowsReplyTo: boolean;
  /** Assignees of linked tasks. */
  taskReaders: string[];
  movedAt: string;
  updatedAt: string;
}

/** All that the sender of a hand-off ever learns about the recipient. */
export interface Receipt {
  progress: (typeof forwardProgress)[number];
  state: DocumentState;
  incomingNo?: string | undefined;
  /** The step that sent it back. */
  sentBackBy?: string | undefined;
}

export interface Step {
  id: string;
  action: StepAction;
  /** Orders this step against people leaving a department or the registry. */
  tick: number;
  at: string;
  actedAt?: string | undefined;
  fromUserId: string;
  fromName: string;
  fromOrgId: string;
  toType: PartyType;
  toId: string;
  toName: string;
  note?: string | undefined;
  deadline?: string | undefined;
  groupId?: string | undefined;
  copy?: boolean | undefined;
  sendBack?: boolean | undefined;
  /** On a delivery: the recipient custody's revision that first showed it. */
  revision?: number;
  readAt?: string;
  actedOn?: boolean;
  /** The recipient custody's revision after this delivery was recalled. */
  recalledAt?: number;
  /** The recipient custody's state before this delivery changed it, for a recall to restore. */
  priorState?: DocumentState | undefined;
  recallsId?: string;
  /** Between organizations only. */
  fromOrgName?: string;
  fileIds?: string[];
  receipt?: Receipt;
}

export interface StoredFile {
  id: string;
  orgId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  uploadedBy: string;
  uploadedAt: string;
  inDraft: boolean;
  afterApproval: boolean;
  /** An approval or a hand-off has included it, so it stays for good. */
  covered: boolean;
}

/**
 * Commands need the whole record. A view needs only one organization's slice:
 * its custody and the steps from or to it.
 */
export interface DocumentRecord {
  facts: DocumentFacts;
  custodies: Custody[];
  steps: Step[];
  files: StoredFile[];
}

export const custodyOf = (record: DocumentRecord, orgId: string): Custody | undefined =>
  record.custodies.find((custody) => custody.orgId === orgId);

/** The organization in which a step ends. */
export const toOrgOf = (step: Step): string => (step.toType === 'org' ? step.toId : step.fromOrgId);

export const crosses = (step: Step): boolean => toOrgOf(step) !== step.fromOrgId;

export const isDelivery = (step: Step): boolean => step.revision !== undefined;

export const isRecalled = (step: Step): boolean => step.recalledAt !== undefined;

export type HandOff = Step & { receipt: Receipt };
export const isHandOff = (step: Step): step is HandOff => step.receipt !== undefined;

export const recipientOf = (step: Step): Party => ({ type: step.toType, id: step.toId, name: step.toName });
