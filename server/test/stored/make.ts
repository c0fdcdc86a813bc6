// Stores a small backup made by this version, with what its people saw. Run it once for each new format:
//   npx tsx server/test/stored/make.ts
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { version } from '../../../package.json';
import { createBackup } from '../../src/backup/create-backup';
import {
  comment,
  createOffice,
  createOrganization,
  draft,
  link,
  route,
  toDepartment,
  toOrg,
  toUser,
  upload,
} from '../support/office';
import { startTestServer } from '../support/server';
import { act, stepsOf } from '../support/tracking';

const server = await startTestServer();
server.clock.set('2027-01-06T09:00:00Z');
const office = await createOffice(server.url, { code: 'MIN', timeZone: 'Asia/Bangkok' });
const ngo = await createOrganization(server.url, { code: 'NGO', type: 'ngo' });
const { admin, clerk, manager, staff } = office;
await link(office, ngo);

const letter = await draft(clerk, { title: 'Đề nghị cấp kinh phí', deadline: '2027-02-01' });
const file = await upload(clerk, letter, 'đề nghị.pdf');
await route(clerk, letter, [toDepartment(office.finance)], { note: 'Please review' });
await comment(staff, letter, 'The figures agree');
await manager.post('/tasks', {
  title: 'Check',
  assigneeId: staff.id,
  dueDate: '2027-01-07',
  priority: 'urgent',
  documentId: letter.id,
});
const approval = { key: 'approval', method: 'POST', path: `/documents/${letter.id}/approve` };
await manager.post('/sync', { actions: [approval] });
await route(manager, letter, [toOrg(ngo)]);
await act(ngo.admin, letter, 'read');
await act(ngo.admin, letter, 'receive');
const reply = await draft(ngo.admin, { title: 'Our answer', replyToId: letter.id });
await route(ngo.admin, reply, [toOrg(office)]);
const misdirected = await route(clerk, await draft(clerk), [toUser(staff)]);
await act(clerk, misdirected, 'recall', { stepId: (await stepsOf(clerk, misdirected))[0].id });
await admin.patch(`/users/${staff.id}`, { departmentId: office.records });

// Whether something is overdue depends on the day of the test.
const timeless = (value: unknown) =>
  JSON.parse(JSON.stringify(value, (name, item) => (name === 'overdue' ? undefined : item)));
const people = Object.entries({ clerk, manager, staff, partner: ngo.admin }).map(async ([role, person]) => {
  const { me, documents, tasks, notifications } = await person.post('/sync', {});
  const { email, password, refreshToken } = person;
  return [role, { email, password, refreshToken, saw: timeless({ me, documents, tasks, notifications }) }];
});
const seen = {
  people: Object.fromEntries(await Promise.all(people)),
  file,
  approval,
  letterId: letter.id,
  replyId: reply.id,
};

const folder = fileURLToPath(new URL(`./backups/${version}`, import.meta.url));
await createBackup(server, folder);
writeFileSync(`${folder}/seen.json`, `${JSON.stringify(seen)}\n`);
await server.close();
