import { setTimeout } from 'node:timers/promises';
import { foundOffice, foundOrganization, link, type Person } from '../support/offices';
import type { Dice } from './dice';

const to = (toType: string) => (toId: string) => ({ toType, toId });

/** A ministry, a province and a one-person NGO, all linked, and who shares which tablet. */
export async function foundWorld(serverUrl: string) {
  const [ministry, province, ngo] = await Promise.all([
    foundOffice(serverUrl, 'ministry'),
    foundOffice(serverUrl, 'province'),
    foundOrganization(serverUrl, 'ngo'),
  ]);
  await link(ministry, province);
  await link(province, ngo);
  await link(ngo, ministry);
  const partnersOf = (own: { id: string }) =>
    [ministry, province, ngo].filter((other) => other !== own).map(({ id }) => to('org')(id));
  const [inMinistry, inProvince] = [ministry, province].map((office) => [
    ...[office.clerk, office.manager, office.manager, office.staff].map(({ id }) => to('user')(id)),
    ...[office.finance, office.finance].map(to('department')),
    ...partnersOf(office),
  ]);
  return {
    offices: [ministry, province],
    writers: [
      { person: ministry.clerk, recipients: inMinistry! },
      { person: province.clerk, recipients: inProvince! },
      { person: ngo.admin, recipients: partnersOf(ngo) },
    ],
    desks: [
      { people: [ministry.clerk], tabs: 2, recipients: inMinistry! },
      { people: [ministry.manager], tabs: 1, recipients: inMinistry! },
      { people: [ministry.staff], tabs: 1, recipients: inMinistry! },
      { people: [province.clerk, province.staff], tabs: 1, recipients: inProvince! },
      { people: [province.manager], tabs: 1, recipients: inProvince! },
      { people: [ngo.admin], tabs: 1, recipients: partnersOf(ngo) },
    ],
  };
}
type World = Awaited<ReturnType<typeof foundWorld>>;

/** One thing that happens elsewhere in the offices, behind the devices' backs. */
export async function officeEvent({ offices, writers }: World, dice: Dice) {
  const office = dice.pick(offices)!;
  const { person, recipients } = dice.pick(writers)!;
  const listed = async (reader: Person, tab: string) =>
    dice.pick<{ id: string }>((await reader.get(`/inbox?tab=${tab}&limit=10`)).items)?.id;
  const events = {
    async letter() {
      const { toType, toId } = dice.pick(recipients)!;
      await person.issue(toId, toType);
    },
    async 'deleted draft'() {
      const id = await person.draft();
      await setTimeout(20);
      await person.delete(`/documents/${id}`);
    },
    async recall() {
      const id = await listed(person, 'sent');
      const step = id && (await person.bundle(id)).steps.find(({ recallable }) => recallable);
      if (step) await person.post(`/documents/${id}/recall`, { stepId: step.id });
    },
    task: () => office.manager.assign(dice.pick([office.staff, office.clerk])!),
    async 'cancelled task'() {
      const id = await listed(office.manager, 'tasks');
      if (id) await office.manager.patch(`/tasks/${id}`, { state: 'cancelled' });
    },
    'department move': () =>
      office.admin.patch(`/users/${office.staff.id}`, {
        departmentId: dice.pick([office.finance, office.legal]),
      }),
  };
  const name = dice.weighted({
    letter: 24,
    task: 8,
    recall: 4,
    'deleted draft': 2,
    'cancelled task': 1,
    'department move': 1,
  });
  // A device may have been quicker, and then the server rightly refuses.
  await events[name]().catch((error) => {
    if (!/: (403|404|409|422) /.test(error.message)) throw error;
  });
}
