import { conflict, forbidden, MOVED_ON, Refusal } from '../basics/refusal';
import type { UserProfile } from '../people/accounts';
import { may, type Rights } from '../people/rights';
import type { DocumentState, DocumentView } from './shapes';

/** What decides which actions a person has on a document. */
export type Standing = Pick<
  DocumentView,
  'state' | 'access' | 'orgId' | 'createdBy' | 'awaitsReceipt' | 'handedOff' | 'returnTo' | 'receivedFrom'
>;
type Person = Rights & Pick<UserProfile, 'id' | 'orgId'>;

interface Rule {
  states: DocumentState[];
  role?: [allowed: (rights: Rights) => boolean, message: string];
  /** The state that follows, where it depends on nothing else. */
  leadsTo?: DocumentState;
}

const routable: DocumentState[] = ['draft', 'in_circulation', 'approved', 'returned'];
const unarchived: DocumentState[] = [...routable, 'completed'];
const issued = unarchived.filter((state) => state !== 'draft');

const rules = {
  route: { states: routable },
  approve: {
    states: ['in_circulation'],
    role: [may.decide, 'Only a manager can approve'],
    leadsTo: 'approved',
  },
  return: {
    states: ['in_circulation'],
    role: [may.decide, 'Only a manager can return'],
    leadsTo: 'returned',
  },
  complete: { states: ['in_circulation', 'approved'], leadsTo: 'completed' },
  archive: { states: ['completed'], leadsTo: 'archived' },
  receive: { states: issued },
  comment: { states: unarchived },
  attach: { states: unarchived },
  assignTask: { states: issued, role: [may.assignTasks, 'Only a manager can assign a task'] },
  edit: { states: ['draft', 'returned'] },
} satisfies Record<string, Rule>;

/** The actions that need a hold. */
export type HolderAction = keyof typeof rules;
export type DocumentAction = HolderAction | 'delete' | 'sendBack' | 'reply';

/** The actions that a device may queue, and that take only a note. */
export const stateActions = ['approve', 'return', 'complete', 'archive', 'receive'] as const;
export type StateAction = (typeof stateActions)[number];

export const stateAfter = (action: StateAction, state: DocumentState): DocumentState =>
  (rules[action] as Rule).leadsTo ?? state;

/** Why this person cannot take this action now, or null when they can. */
export function actionRefusal(action: HolderAction, document: Standing, person: Person): Refusal | null {
  const { states, role }: Rule = rules[action];
  if (role && !role[0](person)) return forbidden(role[1]);
  if (action === 'edit' && document.orgId !== person.orgId)
    return forbidden('Only the organization that owns a document can edit it');
  if (document.access === 'copy' || document.access === 'task')
    return forbidden('Only a holder of this document can do that');
  if (document.access === 'former') return conflict('moved_on', MOVED_ON);
  if (!states.includes(document.state)) return conflict('wrong_state', MOVED_ON);
  if (action === 'edit' && document.handedOff)
    return conflict('handed_off', 'It has been sent to a partner, so a correction goes as a new document');
  if (action === 'return' && !document.returnTo)
    return conflict('no_sender', 'Nobody routed this document to you, so it cannot be returned');
  return null;
}

export const deleteRefusal = (document: Standing, person: Person): Refusal | null =>
  document.state === 'draft' && document.createdBy === person.id
    ? null
    : forbidden('Only a draft can be deleted, and only by its creator');

/** The actions to offer, the likeliest next one first. */
export function offeredActions(document: Standing, person: Person): DocumentAction[] {
  const can = (action: HolderAction): boolean => actionRefusal(action, document, person) === null;
  const offers: [DocumentAction, boolean][] = [
    ['receive', can('receive') && document.awaitsReceipt && document.receivedFrom.length > 0],
    ['approve', can('approve')],
    ['archive', can('archive')],
    ['route', can('route')],
    ['return', can('return')],
    ['complete', can('complete')],
    ['receive', can('receive') && document.awaitsReceipt && document.receivedFrom.length === 0],
    ['edit', can('edit')],
    ['reply', may.createDocuments(person) && document.access !== 'task' && isAnswerable(document, person)],
    ['sendBack', can('route') && document.receivedFrom.length > 0],
    ['assignTask', can('assignTask')],
    ['comment', can('comment')],
    ['attach', can('attach')],
    ['delete', deleteRefusal(document, person) === null],
  ];
  return offers.filter(([, offered]) => offered).map(([action]) => action);
}

const isAnswerable = (document: Standing, person: Person): boolean =>
  document.orgId !== person.orgId || document.receivedFrom.length > 0;

/** The document as it will stand once the server confirms a queued action; for choosing the next buttons. */
export function previewAction<Document extends Standing>(
  document: Document,
  action: StateAction | 'comment',
): Document {
  return {
    ...document,
    awaitsReceipt: false,
    state: action === 'comment' ? document.state : stateAfter(action, document.state),
    access: action === 'return' ? 'former' : document.access,
  };
}
