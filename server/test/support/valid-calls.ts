// For every call that takes input, a way to make one that succeeds and names each of its fields.
import { randomUUID } from 'node:crypto';
import { assign, inDays, taskFor } from '../tasks/support';
import {
  clientOf,
  createOffice,
  createOrganization,
  draft,
  link,
  PASSWORD,
  route,
  signUp,
  toOrg,
  toUser,
  upload,
  type Client,
} from './office';

export type ValidCall = [caller: Client, input: object, id?: string];

const unique = () => randomUUID().slice(0, 8);
const newEmail = () => `${unique()}@example.org`;
const page = { limit: 5, cursor: '' };
const search = { ...page, q: 'budget' };
const actedAt = '2027-01-05T09:30:00+07:00';
const fields = {
  ...{ title: 'Budget request', direction: 'incoming', docType: 'memo', priority: 'urgent' },
  ...{ senderRef: '12/A', correspondent: 'A ministry', deadline: inDays(3) },
};

export async function validCalls(url: string): Promise<Record<string, () => Promise<ValidCall>>> {
  const [office, partner, spare] = await Promise.all([
    createOffice(url),
    createOrganization(url),
    createOrganization(url),
  ]);
  const { admin, clerk, manager, staff, finance } = office;
  const anyone = clientOf(url);
  await link(office, partner);
  const held = async () => route(clerk, await draft(clerk), [toUser(manager)]);
  const filed = await held();
  const parent = { parentType: 'document', parentId: filed.id };
  const password = PASSWORD;

  const list = (caller: Client, query: object) => async (): Promise<ValidCall> => [caller, query];
  const acting = (before?: string) => async (): Promise<ValidCall> => {
    const { id, revision } = await held();
    if (before) await manager.post(`/documents/${id}/${before}`);
    return [manager, { revision, note: 'Seen', actedAt }, id];
  };
  const withSession = async (): Promise<ValidCall> => [
    anyone,
    { refreshToken: (await signUp(url)).refreshToken },
  ];

  return {
    'POST /auth/register': async () => [
      anyone,
      { email: newEmail(), password, displayName: 'New', signUpCode: '' },
    ],
    'POST /auth/login': async () => [anyone, { email: staff.email, password }],
    'POST /auth/refresh': withSession,
    'POST /auth/logout': withSession,
    async 'POST /auth/activate'() {
      const { code } = await spare.admin.post('/invitations', { email: newEmail(), role: 'admin' });
      return [anyone, { code, password, displayName: 'New' }];
    },
    async 'POST /auth/reset-password'() {
      const { code } = await spare.admin.post(`/users/${(await spare.hire('admin', null)).id}/reset-code`);
      return [anyone, { code, password }];
    },
    'POST /auth/change-password': async () => [await signUp(url), { currentPassword: password, password }],
    'PATCH /me': async () => [staff, { displayName: unique(), pushEnabled: false }],

    'POST /organizations': async () => [
      await signUp(url),
      { name: 'Planning', type: 'ngo', code: unique(), timeZone: 'Asia/Bangkok' },
    ],
    async 'PATCH /organizations/:id'() {
      const own = await createOrganization(url);
      return [own.admin, { name: 'Planning', timeZone: 'Asia/Bangkok', nextNumber: 7 }, own.id];
    },
    'GET /departments': list(admin, page),
    'POST /departments': async () => [admin, { name: unique() }],
    'PATCH /departments/:id': async () => [admin, { name: unique() }, finance],
    'GET /audit': list(admin, page),
    'GET /invitations': list(admin, page),
    'POST /invitations': async () => [admin, { email: newEmail(), role: 'staff', departmentId: finance }],
    'GET /users': list(admin, { ...search, departmentId: finance, active: true }),
    'PATCH /users/:id': async () => [
      admin,
      { active: false, role: 'clerk', departmentId: office.records },
      (await office.hire('staff', finance)).id,
    ],
    'GET /partners': list(admin, page),
    'POST /partners': async () => [admin, { code: (await createOrganization(url)).code }],

    'POST /documents': async () => [clerk, { ...fields, replyToId: filed.id }],
    'PATCH /documents/:id': async () => [clerk, { ...fields, revision: 1 }, (await draft(clerk)).id],
    async 'POST /documents/:id/route'() {
      const document = await draft(clerk);
      const attachmentIds = [(await upload(clerk, document)).id];
      const recipients = [toUser(staff, true), toOrg(partner)];
      const terms = { note: 'Please act', deadline: inDays(3), sendBack: false, revision: 2 };
      return [clerk, { recipients, attachmentIds, ...terms }, document.id];
    },
    'POST /documents/:id/approve': acting(),
    'POST /documents/:id/return': acting(),
    'POST /documents/:id/complete': acting(),
    'POST /documents/:id/archive': acting('complete'),
    'POST /documents/:id/receive': acting(),
    async 'POST /documents/:id/recall'() {
      const { id } = await held();
      return [clerk, { stepId: (await clerk.get(`/documents/${id}/timeline`)).items[0].id }, id];
    },
    'POST /documents/:id/read': async () => [manager, { revision: 2 }, (await held()).id],
    'GET /recipients': list(clerk, { ...search, type: 'user' }),
    'POST /comments': async () => [manager, { ...parent, text: 'Noted', actedAt }],
    'GET /comments': list(manager, { ...parent, ...page }),
    'GET /notifications': list(manager, page),
    'GET /inbox': list(manager, {
      ...search,
      ...{ tab: 'documents', state: 'in_circulation', priority: 'normal', overdue: false },
    }),
    'GET /register': list(clerk, { ...search, year: 2027, direction: 'outgoing', format: 'json' }),

    'POST /tasks': async () => [
      manager,
      taskFor(staff, { description: 'All of them', documentId: filed.id }),
    ],
    'GET /tasks': list(manager, { ...page, assigneeId: staff.id, overdue: false, needsReassignment: false }),
    'PATCH /tasks/:id': async () => [
      manager,
      { state: 'cancelled', assigneeId: manager.id, dueDate: inDays(5), actedAt },
      (await assign(manager, staff)).id,
    ],

    async 'POST /sync'() {
      const action = { key: unique(), method: 'PATCH', path: '/tasks/none', body: {} };
      return [
        spare.admin,
        { cursor: (await spare.admin.post('/sync', {})).cursor, actions: [action], tight: true },
      ];
    },
    'POST /sync/wait': async () => [staff, { cursor: null }],
  };
}
