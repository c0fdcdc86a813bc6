// The server tests' offices, with people who stay signed in however far a test moves the clock.
import type { DocumentBundle } from '@docflow/domain';
import { comment, createOrganization, draft, renew, route } from '../../../../server/test/support/office';
import type { Organization, Person as Member } from '../../../../server/test/support/office';

export { many } from '../../../../server/test/support/many';
export { link, PASSWORD } from '../../../../server/test/support/office';

/** A colleague at a desk, whose connection never fails. */
export function atDesk(member: Member) {
  const client: Member = {
    ...member,
    async send(...call) {
      const reply = await member.send(...call);
      if (reply.status !== 401) return reply;
      await renew(member);
      return member.send(...call);
    },
  };
  const bundle = (documentId: string): Promise<DocumentBundle> =>
    client.get(`/documents/${documentId}/bundle`);
  const person = {
    ...client,
    bundle,
    comments: async (id: string) => (await bundle(id)).comments.map(({ text }) => text),
    steps: async (id: string) => (await bundle(id)).steps.map(({ action }) => action),
    comment: (id: string, text: string) => comment(client, { id }, text),
    route: (id: string, toId: string, toType = 'user') => route(client, { id }, [{ toType, toId }]),
    draft: async (title = 'Budget request'): Promise<string> => (await draft(client, { title })).id,
    async issue(toId: string, toType?: string, title?: string) {
      const id = await person.draft(title);
      await person.route(id, toId, toType);
      return id;
    },
    async assign(assignee: { id: string }): Promise<string> {
      const task = {
        title: 'Check the figures',
        assigneeId: assignee.id,
        dueDate: '2999-01-01',
        priority: 'normal',
      };
      return (await client.post('/tasks', task)).id;
    },
  };
  return person;
}
export type Person = ReturnType<typeof atDesk>;

export async function foundOrganization(url: string, type: string) {
  const organization = await createOrganization(url, { type });
  return { ...organization, admin: atDesk(organization.admin) };
}

export const hire = async (organization: Organization, role: string, departmentId: string) =>
  atDesk(await organization.hire(role, departmentId, `Test ${role}`));

/** An office with a clerk, a manager and a staff member in Finance, and an empty Legal department. */
export async function foundOffice(url: string, type = 'province') {
  const organization = await foundOrganization(url, type);
  const finance = await organization.addDepartment('Finance');
  const legal = await organization.addDepartment('Legal');
  const clerk = await hire(organization, 'clerk', finance);
  const manager = await hire(organization, 'manager', finance);
  const staff = await hire(organization, 'staff', finance);
  return { ...organization, finance, legal, clerk, manager, staff };
}
export type Office = Awaited<ReturnType<typeof foundOffice>>;
