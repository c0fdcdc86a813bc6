// Random histories of four organizations, and what must hold after every move, for any implementation of `World`.
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Custody, DocumentView, Role, StepView } from '../../src';

export type Member = { id: string; orgId: string; role: Role; departmentId: string | null; active: boolean };
export type Seen = { document: DocumentView; steps: StepView[] };

export interface World {
  orgs: { id: string; departments: string[] }[];
  members: Member[];
  create(author: Member): Promise<string | null>;
  /** Resolves to the result, or to null when the rules refuse it. */
  act(actor: Member, id: string, action: string, body: any): Promise<any>;
  changeMember(member: Member, change: Partial<Member>): Promise<void>;
  setLink(a: string, b: string, active: boolean): Promise<void>;
  custodies(id: string): Promise<Custody[]>;
  see(member: Member, id: string): Promise<Seen | null>;
  /** Whatever else this person can be told: lists, notifications, sync. */
  overhear?(member: Member): Promise<unknown>;
}

/** The staff of each organization, as role and department. The last is an NGO of one person. */
export const staffing: [Role, number | null][][] = [
  [
    ['admin', null],
    ['clerk', 0],
    ['manager', 1],
    ['staff', 1],
  ],
  [
    ['admin', 0],
    ['clerk', 0],
    ['manager', 1],
    ['staff', 0],
  ],
  [
    ['admin', null],
    ['clerk', 0],
    ['staff', 1],
  ],
  [['admin', null]],
];

const weights = {
  ...{
    route: 10,
    sendBack: 2,
    return: 3,
    approve: 2,
    complete: 1,
    archive: 1,
    receive: 2,
    recall: 4,
    read: 3,
  },
  ...{ comment: 1, attach: 2, create: 1, toggleActive: 3, move: 2, promote: 1, toggleLink: 1 },
};
const kinds = Object.entries(weights).flatMap(([kind, weight]) => Array<string>(weight).fill(kind));
const dice = fc.noBias(fc.array(fc.nat(9_999), { minLength: 8, maxLength: 8 }));
const move = fc.record({ kind: fc.noBias(fc.constantFrom(...kinds)), dice });
export const histories = (length: number) => fc.array(move, { maxLength: length, size: 'max' });
export type Move = { kind: string; dice: number[] };

/** What one organization has sent to another, so that everything else can be called internal. */
class Ledger {
  readonly files = new Map<string, { documentId: string; knownTo: Set<string> }>();
  readonly contacts = new Map<string, Set<string>>();
  readonly unlinked = new Set<string>();
  readonly done: Record<string, number> = {};

  contactsOf(documentId: string, orgId: string) {
    const key = `${documentId} ${orgId}`;
    return this.contacts.get(key) ?? this.contacts.set(key, new Set([orgId])).get(key)!;
  }
}

const internalNote = (orgId: string) => `internal-${orgId}`;
const externalNote = (orgIds: string[]) =>
  `sent-among-${orgIds.map((id) => id.split('').reverse().join('')).join('-')}`;

async function makeMove(world: World, ledger: Ledger, documents: string[], { kind, dice }: Move) {
  const rolls = [...dice];
  const roll = (sides: number) => (rolls.push(rolls.shift()! + 1), rolls.at(-1)! % sides);
  const pick = <T>(items: T[]) => items[roll(items.length)]!;
  const active = world.members.filter((member) => member.active);
  const someone = pick(world.members.filter((member) => member.role !== 'admin'));
  const orgOf = (member: Member) => world.orgs.find((org) => org.id === member.orgId)!;

  if (kind === 'create' || documents.length === 0) {
    const id = await world.create(pick(active));
    if (id) documents.push(id);
    return null;
  }
  if (['toggleActive', 'move', 'promote'].includes(kind)) {
    const change = {
      toggleActive: { active: !someone.active },
      move: { departmentId: pick(orgOf(someone).departments) },
      promote: { role: pick<Role>(['clerk', 'manager', 'staff']) },
    }[kind]!;
    await world.changeMember(someone, change);
    return { orgId: someone.orgId, kind };
  }
  if (kind === 'toggleLink') {
    const [a, b] = [pick(world.orgs).id, pick(world.orgs).id].sort() as [string, string];
    if (a === b) return null;
    const wasUnlinked = ledger.unlinked.delete(a + b);
    if (!wasUnlinked) ledger.unlinked.add(a + b);
    await world.setLink(a, b, wasUnlinked);
    return null;
  }

  const id = pick(documents);
  const views = await Promise.all(
    active.map(async (member) => ({ member, seen: await world.see(member, id) })),
  );
  const suits = ({ seen }: (typeof views)[number]) =>
    kind === 'recall' ? seen?.steps.some((step) => step.recallable) : seen?.document.access === 'holder';
  const { member: actor, seen } = pick(roll(8) > 0 && views.some(suits) ? views.filter(suits) : views);
  const colleagues = world.members.filter((member) => member.orgId === actor.orgId);

  let partners: string[] = [];
  let body: any = {};
  if (kind === 'route') {
    const candidates = [
      ...colleagues.map(({ id }) => ({ toType: 'user', toId: id })),
      ...orgOf(actor).departments.map((toId) => ({ toType: 'department', toId })),
      ...world.orgs.flatMap(({ id }) =>
        id === actor.orgId ? [] : Array(2).fill({ toType: 'org', toId: id }),
      ),
    ];
    const recipients = Array.from({ length: 1 + roll(3) }, (_, index) => {
      const to = pick(candidates);
      return { ...to, copy: index > 0 && to.toType !== 'org' && roll(3) === 0 };
    });
    partners = recipients.filter(({ toType }) => toType === 'org').map(({ toId }) => toId);
    body = {
      recipients,
      attachmentIds: seen?.document.attachments.map((file) => file.id).filter(() => roll(2)),
    };
  } else if (kind === 'sendBack') {
    partners = [(seen?.document.receivedFrom[0] ?? pick(world.orgs)).id];
    body = { recipients: [{ toType: 'org', toId: partners[0] }], sendBack: true, attachmentIds: [] };
  } else if (kind === 'return' && seen?.document.returnTo?.type === 'org') {
    partners = [seen.document.returnTo.id];
  } else if (kind === 'recall') {
    const steps = seen?.steps ?? [];
    body = {
      stepId: pick(steps.some((s) => s.recallable) ? steps.filter((s) => s.recallable) : steps)?.id ?? 'none',
    };
  }
  body.note = partners.length > 0 ? externalNote([actor.orgId, ...partners]) : internalNote(actor.orgId);

  const result = await world.act(actor, id, kind === 'sendBack' ? 'route' : kind, body);
  if (result === null) return { orgId: actor.orgId, kind: 'refused' };
  if (kind === 'attach') ledger.files.set(result.id, { documentId: id, knownTo: new Set([actor.orgId]) });
  for (const partner of partners) {
    expect(
      ledger.unlinked.has([actor.orgId, partner].sort().join('')),
      'a hand-off over a revoked link',
    ).toBe(false);
    ledger.contactsOf(id, actor.orgId).add(partner);
    ledger.contactsOf(id, partner).add(actor.orgId);
    for (const fileId of body.attachmentIds ?? []) ledger.files.get(fileId)!.knownTo.add(partner);
  }
  const recalled = seen?.steps.find((step) => step.id === body.stepId);
  return { orgId: actor.orgId, kind, stepId: body.stepId, reached: recalled ? [recalled.toId] : partners };
}

function checkNobodyIsStranded(world: World, custodies: Custody[]) {
  for (const { orgId, state, holds } of custodies) {
    if (state === 'archived' || holds.length === 0) continue;
    const staff = world.members.filter((member) => member.orgId === orgId && member.active);
    const movable = holds.some(
      ({ id }) => id === orgId || staff.some((m) => m.id === id || m.departmentId === id),
    );
    expect(movable, 'a custody with no active holder').toBe(true);
  }
  expect(
    custodies.flatMap((custody) => custody.holds),
    'a document that nobody holds',
  ).not.toEqual([]);
}

function checkNothingLeaks(world: World, ledger: Ledger, viewer: Member, told: unknown, documentId?: string) {
  const text = JSON.stringify(told);
  const others = world.orgs.filter((org) => org.id !== viewer.orgId);
  const known = documentId && ledger.contactsOf(documentId, viewer.orgId);
  const secrets = [
    ...others.flatMap((org) => [internalNote(org.id), ...org.departments]),
    ...world.members.filter((member) => member.orgId !== viewer.orgId).map((member) => member.id),
    ...[...ledger.files].filter(([, file]) => !file.knownTo.has(viewer.orgId)).map(([fileId]) => fileId),
    ...(known
      ? others.map((org) => org.id).filter((id) => !known.has(id) && id !== (told as Seen).document.orgId)
      : []),
  ];
  expect(
    secrets.filter((secret) => text.includes(secret)),
    'a leak',
  ).toEqual([]);
  const mine = externalNote([viewer.orgId]).replace('sent-among-', '');
  for (const [note] of text.matchAll(/sent-among-[\w-]+/g)) expect(note, 'a leak').toContain(mine);
}

/** All that a partner's act may change in a view is its receipts and the state that they decide. */
const apartFromReceipts = (seen: Seen | null) =>
  JSON.stringify(seen, (field, value) =>
    /^(progress|incomingNo|readAt|recallable|state|updatedAt|dueOn|overdue)$/.test(field) ? undefined : value,
  );

/** Plays the moves, and returns the documents and how often each kind of move went through. */
export async function play(world: World, moves: Move[]) {
  const ledger = new Ledger();
  const documents: string[] = [];
  const holdsBefore = new Map<string, Custody[]>();
  const seenBefore = new Map<string, Seen | null>();

  for (const next of moves) {
    const made = await makeMove(world, ledger, documents, next);
    if (made) ledger.done[made.kind] = (ledger.done[made.kind] ?? 0) + 1;
    for (const id of documents) {
      const custodies = await world.custodies(id);
      checkNobodyIsStranded(world, custodies);
      for (const before of holdsBefore.get(id) ?? []) {
        if (before.orgId === made?.orgId) continue;
        const after = custodies.find(({ orgId }) => orgId === before.orgId)!;
        const kept = before.holds.filter((hold) => made?.kind !== 'recall' || hold.stepId !== made.stepId);
        expect(after.holds, "another organization's hold was removed").toEqual(expect.arrayContaining(kept));
      }
      holdsBefore.set(id, custodies);

      const look = async (viewer: Member) => {
        const seen = await world.see(viewer, id);
        if (seen) checkNothingLeaks(world, ledger, viewer, seen, id);
        const before = seenBefore.get(viewer.id + id);
        seenBefore.set(viewer.id + id, seen);
        if (before === undefined || made?.orgId === viewer.orgId || made?.reached?.includes(viewer.orgId))
          return;
        expect(apartFromReceipts(seen), 'a leak of activity').toBe(apartFromReceipts(before));
        if (seen?.document.state === before?.document.state)
          expect(seen?.document.updatedAt, 'a leak of activity').toBe(before?.document.updatedAt);
      };
      await Promise.all(world.members.filter((member) => member.active).map(look));
    }
  }
  for (const viewer of world.members.filter((member) => member.active))
    checkNothingLeaks(world, ledger, viewer, (await world.overhear?.(viewer)) ?? null);
  return { documents, done: ledger.done };
}
