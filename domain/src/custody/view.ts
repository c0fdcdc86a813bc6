import { earliest } from '../basics/dates';
import type { Standing } from '../documents/actions';
import type { DocumentView, StepView, Timeline } from '../documents/shapes';
import type { Attachment } from '../files/attachments';
import { isDocumentOverdue } from '../lists/inbox';
import type { Viewer } from '../people/rights';
import { readerOf } from './access';
import { progressOf } from './receipts';
import { crosses, isHandOff, isRecalled, type DocumentRecord, type Step, type StoredFile } from './record';
import { sliceFor, type Slice } from './slice';
import { isOwnDelivery, isSentByDefault, isUntouched, removalProblem, standingOf } from './standing';
import { holdersOf, summaryOf, watchedDeadline } from './summary';

export interface ViewContext {
  viewer: Viewer;
  today: string;
  /** The latest revision that the viewer has opened, or 0. */
  readRevision: number;
}

export interface Viewed {
  document: DocumentView;
  /** Made on demand, as most calls need none. Empty for a reader through a task. */
  steps: () => StepView[];
}

/** The document as one person may see it, or null when they may not. Every answer about a document starts here. */
export function viewDocument(
  record: DocumentRecord,
  { viewer, today, readRevision }: ViewContext,
): Viewed | null {
  const slice = sliceFor(record, viewer.orgId);
  const reader = slice && readerOf(slice, viewer);
  if (!slice || !reader) return null;

  const holders = holdersOf(slice);
  const standing = standingOf(slice, viewer, reader);
  const held = reader.current.filter((entry) => entry.waiting);
  const unread = reader.current.some((entry) => entry.revision > readRevision);
  const dueOn =
    held.length > 0 ? earliest(held.map((entry) => entry.dueOn)) : watchedDeadline(slice, holders);
  // Spreading the summary into a larger object would be the slowest part of a view.
  const document: DocumentView = Object.assign(summaryOf(slice, holders), standing, {
    waiting: held.length > 0 || unread,
    unread,
    dueOn,
    overdue: isDocumentOverdue({ state: standing.state, dueOn }, today),
    sentAt: slice.steps.filter((step) => isOwnDelivery(step, viewer)).pop()?.at ?? null,
    holders,
    attachments: slice.files.map((file) => viewFile(file, slice, standing, viewer)),
    replyToId: slice.custody.knowsReplyTo ? slice.facts.replyToId : null,
  });
  const steps = (): StepView[] =>
    reader.access === 'task' ? [] : slice.steps.map((step) => viewStep(step, slice, viewer));
  return { document, steps };
}

export const timelineOf = ({ document: { state, holders, dueOn, overdue }, steps }: Viewed): Timeline => ({
  items: steps(),
  location: { state, holders, dueOn, overdue },
});

function viewFile(file: StoredFile, slice: Slice, standing: Standing, viewer: Viewer): Attachment {
  return {
    id: file.id,
    documentId: slice.facts.id,
    taskId: null,
    fileName: file.fileName,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    sha256: file.sha256,
    storagePath: file.id,
    uploadedBy: file.orgId === viewer.orgId ? file.uploadedBy : null,
    uploadedAt: file.uploadedAt,
    afterApproval: file.afterApproval,
    sentByDefault: isSentByDefault(file, viewer),
    removable: removalProblem(file, standing, viewer) === null,
  };
}

function viewStep(step: Step, slice: Slice, viewer: Viewer): StepView {
  const own = step.fromOrgId === viewer.orgId;
  // A recall takes back all that the hand-off gave, its note included.
  const withheld = !own && isRecalled(step);
  const view: StepView = {
    id: step.id,
    documentId: slice.facts.id,
    action: step.action,
    fromUserId: own ? step.fromUserId : null,
    fromOrgId: step.fromOrgId,
    fromName: step.fromName,
    toType: step.toType,
    toId: step.toId,
    toName: step.toName,
    note: withheld ? null : (step.note ?? null),
    deadline: withheld ? null : (step.deadline ?? null),
    at: step.at,
    readAt: step.readAt ?? null,
  };
  if (own && step.actedAt) view.actedAt = step.actedAt;
  if (own && step.groupId) view.groupId = step.groupId;
  if (step.copy) view.copy = true;
  if (step.sendBack) view.sendBack = true;
  if (step.recallsId) view.recallsId = step.recallsId;
  if (isRecalled(step)) view.recalled = true;
  if (isOwnDelivery(step, viewer) && isUntouched(slice, step)) view.recallable = true;
  if (crosses(step)) {
    view.handOff = own ? 'sent' : 'received';
    view.fromOrgName = step.fromOrgName ?? '';
  }
  if (isHandOff(step)) {
    view.progress = progressOf(step);
    if (step.receipt.incomingNo) view.incomingNo = step.receipt.incomingNo;
  }
  return view;
}
