import { screen, waitFor } from 'expo-router/testing-library';
import { draft, route, toUser } from '../../../server/test/support/office';
import { newOffice, openAs, press, reconnect, type } from './support/app';
import { network } from './support/network';

test('a comment made offline shows as pending, Route says why it cannot go, and the comment syncs on reconnect', async () => {
  const { clerk, manager } = await newOffice();
  const { id } = await route(clerk, await draft(clerk), [toUser(manager)]);
  const comments = () => clerk.all(`/comments?parentType=document&parentId=${id}`);
  await openAs(manager, `/documents/${id}`);
  await screen.findByLabelText('Add a comment');

  network.disconnect();
  await type('Add a comment', 'Check the second annex');
  await press('Send comment');
  expect(await screen.findAllByText('Pending')).not.toHaveLength(0);
  await press('Route');
  expect(await screen.findByText("You're offline — try again when connected")).toBeOnTheScreen();
  expect(await comments()).toEqual([]);

  reconnect();
  await waitFor(() => expect(screen.queryAllByText('Pending')).toHaveLength(0));
  expect(screen.getByText('Check the second annex')).toBeOnTheScreen();
  expect(await comments()).toMatchObject([{ text: 'Check the second annex', authorId: manager.id }]);
});
