import { createOffice, draft, route, toUser } from '../../server/test/support/office';

export async function letterWithManager(url: string, title?: string) {
  const office = await createOffice(url);
  const letter = await draft(office.clerk, title ? { title } : {});
  await route(office.clerk, letter, [toUser(office.manager)]);
  return { ...office, letter };
}
