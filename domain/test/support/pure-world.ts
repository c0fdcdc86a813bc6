// The domain's commands with no server around them.
import * as domain from '../../src';
import { staffing, type Member, type World } from './history';

const TODAY = '2027-01-06';

export function pureWorld(): World & { records: Map<string, domain.DocumentRecord> } {
  let count = 0;
  const newId = (kind = 'id') => `${kind}${1000 + ++count}x`;
  const orgs = staffing.map(() => ({ id: newId('org'), departments: [newId('dep'), newId('dep')] }));
  const members: Member[] = orgs.flatMap((org, index) =>
    staffing[index]!.map(([role, department]) => ({
      id: newId('user'),
      orgId: org.id,
      role,
      departmentId: department === null ? null : org.departments[department]!,
      active: true,
    })),
  );
  const former = new Map<string, Record<string, number>>();
  const unlinked = new Set<string>();
  const records = new Map<string, domain.DocumentRecord>();

  const staffOf = (orgId: string) =>
    members
      .filter((member) => member.orgId === orgId)
      .map((member) => ({ ...member, displayName: 'A person' }));
  const viewerOf = (member: Member): domain.Viewer => {
    const person = { ...member, displayName: 'A person' };
    return {
      ...person,
      ...domain.standInRule(staffOf(member.orgId))(person),
      former: former.get(member.id) ?? {},
    };
  };
  const audiencesOf = (member: Member) => (member.active ? domain.audiencesOf(viewerOf(member)) : []);
  const momentOf = (member: Member): domain.Moment => ({
    actor: viewerOf(member),
    orgName: 'An office',
    now: new Date(Date.parse(TODAY) + ++count * 1000).toISOString(),
    tick: count,
    newId: () => newId(),
  });
  const reachable = ({ orgId }: Member): domain.Party[] => [
    ...staffOf(orgId)
      .filter((person) => person.active)
      .flatMap(({ id, departmentId }) => [
        { type: 'user' as const, id, name: 'A person' },
        { type: 'department' as const, id: departmentId ?? '', name: 'A department' },
      ]),
    ...orgs
      .filter(({ id }) => id !== orgId && !unlinked.has([id, orgId].sort().join()))
      .map(({ id }) => ({ type: 'org' as const, id, name: 'An office' })),
  ];

  function save(change: domain.Change) {
    if (change.wantsIncomingNo) domain.giveIncomingNo(change, newId('IN'));
    domain.conclude(change);
    records.set(change.record.facts.id, JSON.parse(JSON.stringify(change.record)));
  }

  function run(change: domain.Change, actor: Member, action: string, body: any) {
    const viewer = viewerOf(actor);
    if (action === 'read') return domain.open(change, viewer, null);
    if (action === 'recall')
      return domain.recall(change, domain.requireReader(change.before!, viewer), body.stepId);
    const position = domain.authorize(change.before!, viewer, action as domain.HolderAction);
    if (action === 'comment') return domain.takeUp(change, position);
    if (action === 'route')
      return domain.route(change, position, body, {
        today: TODAY,
        reachable: reachable(actor),
        replyPartners: [],
      });
    if (action === 'attach') {
      const upload = {
        id: newId('file'),
        fileName: 'a.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 1,
        sha256: '',
      };
      domain.attach(change, position, upload);
      return upload;
    }
    if (action !== 'return') return domain.act(change, position, action as 'approve', body);
    const to = position.standing.returnTo!;
    domain.requireReturnable(
      change,
      to,
      reachable(actor).some(({ id }) => id === to.id),
    );
    domain.returnDocument(change, position, to, body);
    domain.rescue(change, staffOf(actor.orgId));
  }

  return {
    orgs,
    members,
    records,
    async create(author) {
      if (!domain.may.createDocuments(viewerOf(author))) return null;
      const input = {
        title: 'A letter',
        direction: 'outgoing',
        docType: 'letter',
        priority: 'normal',
      } as const;
      const change = domain.createDraft(input, momentOf(author), { refNo: newId('REF'), byClerk: true });
      save(change);
      return change.record.facts.id;
    },
    async act(actor, id, action, body) {
      const change = new domain.Change(records.get(id)!, momentOf(actor));
      try {
        const result = run(change, actor, action, body);
        save(change);
        return result ?? {};
      } catch (error) {
        if (error instanceof domain.Refusal) return null;
        throw error;
      }
    },
    async changeMember(member, patch) {
      const colleagues = members.filter(({ orgId }) => orgId === member.orgId);
      const before = colleagues.map(audiencesOf);
      Object.assign(member, patch);
      colleagues.forEach((colleague, index) => {
        const left = before[index]!.filter((audience) => !audiencesOf(colleague).includes(audience));
        former.set(colleague.id, {
          ...former.get(colleague.id),
          ...Object.fromEntries(left.map((id) => [id, count])),
        });
      });
      for (const record of records.values()) {
        if (!domain.custodyOf(record, member.orgId)) continue;
        const change = new domain.Change(record, momentOf(colleagues[0]!));
        domain.rescue(change, staffOf(member.orgId));
        save(change);
      }
    },
    async setLink(a, b, active) {
      unlinked[active ? 'delete' : 'add']([a, b].sort().join());
    },
    custodies: async (id) => records.get(id)!.custodies,
    async see(member, id) {
      const viewed = domain.viewDocument(records.get(id)!, {
        viewer: viewerOf(member),
        today: TODAY,
        readRevision: 0,
      });
      return viewed && { document: viewed.document, steps: viewed.steps() };
    },
  };
}
