import { sql } from 'kysely';
import { createOffice, draft, route, toUser } from '../server/test/support/office';
import { expectAccessible } from './support/accessibility';
import { button } from './support/admin';
import { confirmRoute, openDocument, openPicker, routeTo, row, shown, startRoute } from './support/documents';
import { expect, test } from './support/fixtures';

test('a document whose holder has left reaches the manager marked, until it is routed on', async ({
  server,
  openAs,
}) => {
  const { admin, clerk, manager, staff } = await createOffice(server.url);
  const { refNo } = await route(clerk, await draft(clerk), [toUser(staff)]);
  const page = await openAs(manager);
  await admin.patch(`/users/${staff.id}`, { active: false });

  await expect(row(page, refNo)).toContainText('Needs reassignment');
  await openDocument(page, refNo);
  await expectAccessible(page);
  await routeTo(page, [clerk.name]);
  await expect(shown(page, 'Needs reassignment')).toHaveCount(0);
});

test('the picker draws only a few of 5,000 colleagues, and finds the last', async ({ server, openAs }) => {
  const { id, clerk, finance } = await createOffice(server.url);
  await sql`
    with hired as (
      insert into users (id, org_id, department_id, display_name, search_text, email, password_hash, role, created_at)
      select ${id}::text || n, ${id}, ${finance}, 'Demo Officer ' || n, 'demo officer ' || n, ${id}::text || n || '@example.org', '', 'staff', now()
      from generate_series(5000, 9999) n returning id)
    insert into members select id, id from hired`.execute(server.db);
  const { refNo, id: documentId } = await draft(clerk);
  const page = await openAs(clerk);
  await openDocument(page, refNo);
  await startRoute(page);

  const picker = await openPicker(page);
  await expect(picker.getByRole('checkbox', { name: /^Demo Officer 5000/ })).toBeVisible();
  expect(await picker.getByRole('checkbox').count()).toBeLessThan(200);
  await picker.getByRole('searchbox').fill('officer 9999');
  await picker.getByRole('checkbox', { name: /^Demo Officer 9999/ }).click();
  await button(picker, 'Done').click();
  await confirmRoute(page);
  expect((await clerk.get(`/documents/${documentId}`)).holderNames).toEqual(['Demo Officer 9999']);
});
