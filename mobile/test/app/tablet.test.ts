import { screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { draft } from '../../../server/test/support/office';
import { newOffice, openAs, press, type } from './support/app';

test('beside the list, each opened document has its own address and unsent comment', async () => {
  const window = { ...Dimensions.get('window'), width: 1180, height: 820 };
  Dimensions.set({ window, screen: window });
  const { clerk } = await newOffice();
  const [first, second] = [await draft(clerk), await draft(clerk)];
  const open = async ({ id, refNo }: { id: string; refNo: string }) => {
    await press(new RegExp(refNo));
    await screen.findByRole('heading', { name: refNo });
    await waitFor(() => expect(screen).toHavePathname(`/documents/${id}`));
  };
  await openAs(clerk);

  await open(first);
  await type('Add a comment', 'Half a thought');
  await open(second);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  await open(first);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
});
