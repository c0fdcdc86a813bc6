// Commands on what a document says: its fields and files.
import { requireNotPast } from '../../basics/dates';
import { notFound } from '../../basics/refusal';
import type { DocumentChangeInput, DocumentInput } from '../../documents/inputs';
import { fileCountRefusal } from '../../files/attachments';
import { Change, type Moment } from '../change';
import type { Custody, DocumentFacts, StoredFile } from '../record';
import { removalProblem } from '../standing';
import { takeUp, type Position } from './begin';

export function createDraft(
  input: DocumentInput,
  moment: Moment,
  origin: { refNo: string; byClerk: boolean },
): Change {
  const { actor, now } = moment;
  const facts: DocumentFacts = {
    id: moment.newId(),
    orgId: actor.orgId,
    orgName: moment.orgName,
    refNo: origin.refNo,
    title: input.title,
    docType: input.docType,
    direction: input.direction,
    senderRef: input.senderRef ?? null,
    correspondent: input.correspondent ?? null,
    priority: input.priority,
    deadline: input.deadline ?? null,
    replyToId: input.replyToId ?? null,
    createdBy: actor.id,
    createdByClerk: origin.byClerk,
    createdAt: now,
  };
  const custody: Custody = {
    orgId: actor.orgId,
    state: 'draft',
    revision: 1,
    holds: [
      {
        type: 'user',
        id: actor.id,
        name: actor.displayName,
        stepId: null,
        since: now,
        deadline: null,
        revision: 0,
      },
    ],
    incomingNo: null,
    knowsReplyTo: true,
    taskReaders: [],
    movedAt: now,
    updatedAt: now,
  };
  return new Change({ facts, custodies: [custody], steps: [], files: [] }, moment, true);
}

export function edit(change: Change, position: Position, input: DocumentChangeInput, today: string): void {
  const { facts } = change.record;
  requireNotPast(input.deadline, { field: 'deadline', today, saved: facts.deadline });
  const edited = Object.entries(input).filter(
    ([field, value]) =>
      field !== 'revision' && value !== undefined && value !== facts[field as keyof DocumentFacts],
  );
  takeUp(change, position);
  if (edited.length === 0) return;
  change.record.facts = { ...facts, ...Object.fromEntries(edited) };
  change.revise();
}

export type Upload = Pick<StoredFile, 'id' | 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256'>;

export function attach(change: Change, position: Position, upload: Upload): void {
  const { slice, viewer } = position;
  const refusal = fileCountRefusal(slice.files.length);
  if (refusal) throw refusal;
  takeUp(change, position);
  const file: StoredFile = {
    ...upload,
    orgId: viewer.orgId,
    uploadedBy: viewer.id,
    uploadedAt: change.moment.now,
    inDraft: slice.custody.state === 'draft',
    afterApproval: slice.steps.some((step) => step.action === 'approve'),
    covered: false,
  };
  change.record.files = [...change.record.files, file];
  change.revise();
}

export function detach(change: Change, position: Position, fileId: string): StoredFile {
  const file = position.slice.files.find(({ id }) => id === fileId);
  if (!file) throw notFound();
  const problem = removalProblem(file, position.standing, position.viewer);
  if (problem) throw problem();
  takeUp(change, position);
  change.record.files = change.record.files.filter((other) => other !== file);
  change.revise();
  return file;
}
